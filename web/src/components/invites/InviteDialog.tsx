import type { GroupData } from '@engawa/core/api/generated';
import { selectGroup } from '@engawa/core/groups/groupsSlice';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { useInvite } from '@engawa/core/invites/useInvite';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { MdCloudOff, MdTimerOff } from 'react-icons/md';

import { GroupCover } from '@/components/avatars/GroupCover';
import { EmptyStateView } from '@/components/ui/EmptyStateView';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { Modal } from '@/components/ui/Modal';
import { useSnackbar } from '@/components/ui/Snackbar';
import { UserText } from '@/components/ui/UserText';

import { CopyLinkRow } from './CopyLinkRow';
import { QrCodePanel, QrCodeSkeleton } from './QrCodePanel';
import { ShareInviteButton } from './ShareInviteButton';

function InviteContent({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const { formatInviteExpiry } = useDateFormats();
  const { showSnackbar } = useSnackbar();
  const { invite, isExpired, error, refetchInvite } = useInvite(group.id, () =>
    showSnackbar({ message: t('invites.replaced') }),
  );

  if (isExpired) {
    return (
      <EmptyStateView
        icon={MdTimerOff}
        tone="neutral"
        titleElement="h3"
        title={t('invites.expired.title')}
        description={t('invites.expired.memberMessage')}
      />
    );
  }
  return (
    <div className="flex flex-col gap-3">
      {error &&
        (invite && error.code === 'network_error' ? (
          <InlineAlert tone="neutral" icon={MdCloudOff} message={t('invites.offline')} />
        ) : (
          <ErrorAlert
            title={t('invites.loadFailed')}
            error={error}
            onRetry={() => void refetchInvite()}
          />
        ))}
      <div className="overflow-hidden rounded-card border *:rounded-none">
        <GroupCover name={group.name} minHeight={96}>
          <UserText className="text-balance text-headlineSmall tracking-tight">
            {group.name}
          </UserText>
          <p className="text-balance text-bodyMedium">{t('invites.scanPrompt')}</p>
        </GroupCover>
        {invite ? (
          <QrCodePanel
            url={invite.url}
            label={t('invites.qrCodeLabel')}
            expiry={formatInviteExpiry(invite.expiresAt)}
          />
        ) : (
          <QrCodeSkeleton isPaused={Boolean(error)} />
        )}
      </div>
      {invite && (
        <>
          <CopyLinkRow url={invite.url} />
          <ShareInviteButton groupName={group.name} invite={invite} />
          <p className="text-balance text-center text-bodyMedium text-textMuted">
            {t('invites.note')}
          </p>
        </>
      )}
    </div>
  );
}

export default function InviteDialog({
  groupId,
  onClose,
}: {
  groupId: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const group = useAppSelector((state) => selectGroup(state, groupId));
  return (
    <Modal title={t('invites.title')} onClose={onClose}>
      {group && <InviteContent group={group} />}
    </Modal>
  );
}

import { useTranslation } from 'react-i18next';
import { MdCheck, MdLinkOff, MdSwitchAccount } from 'react-icons/md';

import { NoticePage } from '@/components/layout/NoticePage';
import { LinkButton } from '@/components/ui/Button';
import { getGroupPath } from '@/utils/paths';

export function InvalidTransferNotice({ description }: { description: string }) {
  const { t } = useTranslation();
  return (
    <NoticePage
      icon={MdLinkOff}
      tone="error"
      title={t('join.transfer.invalid')}
      description={description}
    >
      <LinkButton to="/" variant="tonal" label={t('common.membershipEnd.action')} />
    </NoticePage>
  );
}

interface ExistingMemberNoticeProps {
  status: 'alreadyLinked' | 'otherProfile';
  groupId: string;
  token: string;
}

/** This browser is already in the group, and the link is still usable. */
export function ExistingMemberNotice({ status, groupId, token }: ExistingMemberNoticeProps) {
  const { t } = useTranslation();
  return (
    <NoticePage
      icon={status === 'alreadyLinked' ? MdCheck : MdSwitchAccount}
      title={t(`transfers.${status}.title`)}
      description={t(`transfers.${status}.message`)}
    >
      <LinkButton to={getGroupPath(groupId)} label={t('join.returning.openChat')} />
      <LinkButton href={`engawa://t/${token}`} variant="text" label={t('join.app.open')} />
    </NoticePage>
  );
}

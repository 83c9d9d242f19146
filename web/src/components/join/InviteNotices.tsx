import { useTranslation } from 'react-i18next';
import { MdBlock, MdGroups, MdLinkOff, MdRefresh } from 'react-icons/md';

import { NoticePage } from '@/components/layout/NoticePage';
import { Button, LinkButton } from '@/components/ui/Button';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { getGroupPath } from '@/utils/paths';

/** `memberGroupId` is set if this browser is already a member of the invite's group. */
export function InvalidInviteNotice({ memberGroupId }: { memberGroupId?: string }) {
  const { t } = useTranslation();
  return (
    <NoticePage
      icon={MdLinkOff}
      tone="error"
      title={t('join.invalid.title')}
      description={
        memberGroupId ? t('join.invalid.memberDescription') : t('join.invalid.description')
      }
    >
      {memberGroupId ? (
        <LinkButton to={getGroupPath(memberGroupId)} label={t('join.returning.openChat')} />
      ) : (
        <InlineAlert
          tone="neutral"
          title={t('join.invalid.hintTitle')}
          message={t('join.invalid.hint')}
        />
      )}
    </NoticePage>
  );
}

export function BannedNotice() {
  const { t } = useTranslation();
  return (
    <NoticePage
      icon={MdBlock}
      tone="error"
      title={t('join.banned.title')}
      description={t('join.banned.description')}
    />
  );
}

export function GroupFullNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <NoticePage
      icon={MdGroups}
      title={t('join.full.title')}
      description={t('join.full.description')}
    >
      <Button variant="tonal" icon={MdRefresh} label={t('common.retry')} onClick={onRetry} />
    </NoticePage>
  );
}

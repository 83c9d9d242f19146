import { useTranslation } from 'react-i18next';
import { MdBlock, MdCheck, MdDeleteOutline, MdLinkOff, MdLock, MdWavingHand } from 'react-icons/md';

import { DeleteDataButton } from '@/components/guest/DeleteDataButton';
import { NoticePage } from '@/components/layout/NoticePage';
import { LinkButton } from '@/components/ui/Button';
import type { SessionEndReason } from '@/services/GuestSessionController';

const APPEARANCES = {
  left: { icon: MdWavingHand, tone: 'primary' },
  removed: { icon: MdLock, tone: 'error' },
  banned: { icon: MdBlock, tone: 'error' },
  group_deleted: { icon: MdDeleteOutline, tone: 'neutral' },
  unknown: { icon: MdLock, tone: 'primary' },
  unlinked: { icon: MdLinkOff, tone: 'primary' },
  revoked: { icon: MdLinkOff, tone: 'primary' },
  moved: { icon: MdCheck, tone: 'positive' },
  suspended: { icon: MdBlock, tone: 'error' },
  data_deleted: { icon: MdCheck, tone: 'positive' },
} as const;

function getTextKey(reason: SessionEndReason) {
  switch (reason) {
    case 'left':
    case 'removed':
    case 'banned':
    case 'group_deleted':
    case 'unknown':
      return `common.membershipEnd.${reason}` as const;
    default:
      return `webChat.sessionEnd.${reason}` as const;
  }
}

export function SessionEndNotice({
  groupId,
  reason,
}: {
  groupId: string;
  reason: SessionEndReason;
}) {
  const { t } = useTranslation();
  const textKey = getTextKey(reason);
  return (
    <NoticePage
      {...APPEARANCES[reason]}
      title={t(`${textKey}.title`)}
      description={t(`${textKey}.message`)}
    >
      <LinkButton to="/" variant="tonal" label={t('common.membershipEnd.action')} />
      <DeleteDataButton groupId={groupId} reason={reason} />
    </NoticePage>
  );
}

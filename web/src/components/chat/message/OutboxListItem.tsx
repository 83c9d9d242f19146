import type { OutboxRow } from '@engawa/core/chat/rows';
import { selectUploadFraction } from '@engawa/core/media/uploadProgress';
import type { OutboxEntry } from '@engawa/core/outbox/outboxSlice';
import { selectIsOnline } from '@engawa/core/realtime/connectionSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';
import { MdError, MdSchedule } from 'react-icons/md';

import { OutboxAttachmentGrid } from '@/components/media/OutboxAttachmentGrid';

import { MessageBubble } from './MessageBubble';
import { MessageFrame } from './MessageFrame';
import { SendFailure } from './SendFailure';

function OutboxStatus({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const percent = useAppSelector((state) => Math.round(selectUploadFraction(state, entry) * 100));
  if (entry.error) return <MdError aria-hidden size={20} className="mb-2 text-errorForeground" />;

  const sendingText =
    entry.attachments.length > 0
      ? t('chat.outbox.uploading', { percent })
      : t('chat.outbox.sending');
  return (
    <span className="flex shrink-0 items-center gap-0.5 whitespace-pre text-end text-labelSmall text-textMuted">
      {!isOnline && <MdSchedule aria-hidden size={12} />}
      <span>{isOnline ? sendingText : t('chat.outbox.waiting')}</span>
    </span>
  );
}

export function OutboxListItem({ row }: { row: OutboxRow }) {
  const { entry } = row;
  return (
    <div className="ps-10">
      <MessageFrame isOwn status={<OutboxStatus entry={entry} />}>
        {entry.attachments.length > 0 && <OutboxAttachmentGrid entry={entry} />}
        <MessageBubble row={row} />
      </MessageFrame>
      {entry.error && <SendFailure clientId={entry.clientId} error={entry.error} />}
    </div>
  );
}

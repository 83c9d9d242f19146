import type { MessageRow } from '@engawa/core/chat/rows';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import clsx from 'clsx';
import { useTranslation } from 'react-i18next';

import { useMessageActions } from '@/hooks/chat/useMessageActions';

/** The read count and time. It is not a tab stop, because the menu also opens Read by. */
export function MessageStatus({ row }: { row: MessageRow }) {
  const { message, isOwn } = row;
  const { t } = useTranslation();
  const { formatTime, formatFullDateTime } = useDateFormats();
  const { openDialog } = useMessageActions();
  const { createdAt, readCount } = message;
  const classes = clsx(
    'flex shrink-0 flex-col text-labelSmall text-textMuted',
    isOwn ? 'items-end' : 'items-start',
  );
  const time = <time dateTime={createdAt}>{formatTime(createdAt)}</time>;

  if (message.deletedAt) return <span className={classes}>{time}</span>;
  return (
    <button
      type="button"
      tabIndex={-1}
      aria-haspopup="dialog"
      title={formatFullDateTime(createdAt)}
      className={clsx(classes, 'pressable touch-target rounded-sm')}
      onClick={() => openDialog({ type: 'readBy', row })}
    >
      {readCount > 0 && (
        <span className={clsx(isOwn && 'font-semibold text-primaryForeground')}>
          {t('chat.message.readCount', { readCount })}
        </span>
      )}
      {time}
    </button>
  );
}

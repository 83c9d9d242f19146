import type { ChatRow, MessageRow, OutboxRow } from '@engawa/core/chat/rows';
import { selectClockOffset } from '@engawa/core/groups/groupsSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import clsx from 'clsx';
import { memo, useState, type KeyboardEvent } from 'react';

import { useMessageActions } from '@/hooks/chat/useMessageActions';

import { getContentBounds } from '../message/MessageFrame';
import { MessageListItem } from '../message/MessageListItem';
import { OutboxListItem } from '../message/OutboxListItem';
import { BlockedMessages, DateSeparator, UnreadDivider } from './MarkerRows';

/** An older message is mounted by scrolling, not by its arrival, and is not animated. */
const MAX_ARRIVAL_AGE_MS = 2000;

interface RowProps<Row> {
  row: Row;
  isHighlighted: boolean;
  isEditing: boolean;
}

/** Stays mounted when an outbox entry becomes a message, so that its arrival is animated once. */
function MessageArticle({ row, isHighlighted, isEditing }: RowProps<MessageRow | OutboxRow>) {
  const { openMenu } = useMessageActions();
  const clockOffsetMs = useAppSelector(selectClockOffset);
  const { createdAt } = row.type === 'message' ? row.message : row.entry;
  const [isArriving] = useState(
    () => Date.now() + clockOffsetMs - Date.parse(createdAt) < MAX_ARRIVAL_AGE_MS,
  );

  function openMenuOnEnter(event: KeyboardEvent<HTMLElement>) {
    if (event.key === 'Enter' && event.target === event.currentTarget && row.type === 'message') {
      event.preventDefault();
      const anchor = getContentBounds(event.currentTarget);
      openMenu({ row, anchor, variant: 'full' });
    }
  }

  return (
    <article
      tabIndex={-1}
      data-row-key={row.key}
      aria-current={isHighlighted || undefined}
      className={clsx(
        'message-row px-3 pb-0.5 focus-visible:rounded-quote focus-visible:-outline-offset-2 tablet:px-6',
        row.isFirstInGroup ? 'pt-2' : 'pt-px',
        isArriving && 'animate-rise',
      )}
      onKeyDown={openMenuOnEnter}
    >
      {row.type === 'message' ? (
        <MessageListItem row={row} isEditing={isEditing} />
      ) : (
        <OutboxListItem row={row} />
      )}
    </article>
  );
}

export const ChatListRow = memo(function ChatListRow({ row, ...rowState }: RowProps<ChatRow>) {
  switch (row.type) {
    case 'date':
      return <DateSeparator createdAt={row.createdAt} />;
    case 'unread':
      return <UnreadDivider count={row.count} />;
    case 'blocked':
      return <BlockedMessages count={row.count} />;
    default:
      return <MessageArticle row={row} {...rowState} />;
  }
});

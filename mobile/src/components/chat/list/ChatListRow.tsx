import type { ChatRow } from '@engawa/core/chat/rows';
import { memo } from 'react';
import { View } from 'react-native';

import type { ScrollTarget } from '@/hooks/chat/useScrollTarget';

import { MessageListItem, type MessageListItemProps } from '../message/MessageListItem';
import { OutboxListItem } from '../message/OutboxListItem';
import { ArrivalAnimation } from './ArrivalAnimation';
import { BlockedMessages, DateSeparator, UnreadDivider } from './MarkerRows';
import { RowHighlight } from './RowHighlight';

interface ChatListRowProps extends Omit<MessageListItemProps, 'row'> {
  row: ChatRow;
  /** The list's scroll target if it is this row, or else null. */
  highlightTarget: ScrollTarget | null;
}

export const ChatListRow = memo(function ChatListRow({
  row,
  highlightTarget,
  ...itemProps
}: ChatListRowProps) {
  switch (row.type) {
    case 'date':
      return <DateSeparator createdAt={row.createdAt} />;
    case 'unread':
      return <UnreadDivider count={row.count} />;
    case 'blocked':
      return <BlockedMessages count={row.count} />;
  }
  const { createdAt } = row.type === 'message' ? row.message : row.entry;

  return (
    <ArrivalAnimation rowKey={row.key} createdAt={createdAt}>
      <View
        testID={highlightTarget ? 'highlightedRow' : undefined}
        className={row.isFirstInGroup ? 'mt-1 py-[3px]' : 'pb-[3px]'}
      >
        {highlightTarget && <RowHighlight target={highlightTarget} />}
        {row.type === 'message' ? (
          <MessageListItem row={row} {...itemProps} />
        ) : (
          <OutboxListItem row={row} actions={itemProps.actions} />
        )}
      </View>
    </ArrivalAnimation>
  );
});

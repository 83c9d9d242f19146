import type { GroupData } from '@engawa/core/api/generated';
import { getRowSequence } from '@engawa/core/chat/rows';
import { useReadTracking } from '@engawa/core/receipts/useReadTracking';
import { useTranslation } from 'react-i18next';
import { Virtualizer } from 'virtua';

import type { ChatNavigation } from '@/hooks/chat/useChatNavigation';
import { useListScroll } from '@/hooks/chat/useListScroll';
import { useRowFocus } from '@/hooks/chat/useRowFocus';
import { useIsDialogOpen } from '@/hooks/useIsDialogOpen';

import { ChatListRow } from './ChatListRow';
import { PagingStatus } from './PagingStatus';
import { ScrollToLatestButton } from './ScrollToLatestButton';

const BUFFER_SIZE_PX = 400;

interface MessageListProps {
  group: GroupData;
  chat: ChatNavigation;
  editedMessageId: string | undefined;
}

export function MessageList({ group, chat, editedMessageId }: MessageListProps) {
  const { t } = useTranslation();
  const setVisibleRows = useReadTracking(group.id, !useIsDialogOpen() && chat.isCaughtUp);
  const { scrollerRef, listRef, isPrepended, isAtEnd, handleScroll, handleResize } = useListScroll(
    chat,
    setVisibleRows,
  );
  const { mountedIndexes, handleFocus, handleKeyDown } = useRowFocus(chat.rows);

  return (
    <div className="relative h-full">
      <div
        ref={scrollerRef}
        role="region"
        aria-label={t('webChat.messageList')}
        aria-description={t('webChat.keyboardHint')}
        tabIndex={0}
        className="flex h-full flex-col overflow-y-auto overflow-x-hidden overscroll-contain [overflow-anchor:none] focus-visible:-outline-offset-2"
        onFocus={handleFocus}
        onKeyDown={handleKeyDown}
      >
        <div className="grow" />
        <Virtualizer
          ref={listRef}
          data={chat.rows}
          shift={isPrepended}
          bufferSize={BUFFER_SIZE_PX}
          keepMounted={mountedIndexes}
          onScroll={handleScroll}
          onResize={handleResize}
        >
          {(row) => (
            <ChatListRow
              key={row.key}
              row={row}
              isHighlighted={getRowSequence(row) === chat.highlightedSequence}
              isEditing={row.type === 'message' && row.message.id === editedMessageId}
            />
          )}
        </Virtualizer>
        <div className="h-2.5 shrink-0" />
      </div>
      {chat.paging && <PagingStatus paging={chat.paging} onRetry={chat.showPage} />}
      {!isAtEnd && (
        <ScrollToLatestButton
          unreadCount={group.unreadCount}
          onClick={() => chat.showPage('latest')}
        />
      )}
    </div>
  );
}

import type { GroupData } from '@engawa/core/api/generated';
import type { PageRequest } from '@engawa/core/chat/messageWindow';
import { type ChatRow, getRowSequence } from '@engawa/core/chat/rows';
import { isJumpRequest, type useChat } from '@engawa/core/chat/useChat';
import { useReadTracking } from '@engawa/core/receipts/useReadTracking';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { END_THRESHOLD, useListEnd } from '@/hooks/chat/useListEnd';
import { useListPosition } from '@/hooks/chat/useListPosition';
import type { MessageActions } from '@/hooks/chat/useMessageActions';
import type { ScrollTarget } from '@/hooks/chat/useScrollTarget';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

import { ChatListRow } from './ChatListRow';
import { PagingStatus } from './PagingStatus';
import { ScrollToLatestButton } from './ScrollToLatestButton';

/** In multiples of the list's height. */
const PAGING_THRESHOLD = 1;
// The padding also makes a short chat scroll once, from which FlashList learns its real offset.
const CONTENT_STYLE = { paddingBottom: 8 };

const getRowKey = (row: ChatRow) => row.key;
// An outbox row keeps its cell when it becomes a message.
const getRowType = (row: ChatRow) => (row.type === 'outbox' ? 'message' : row.type);

interface MessageListProps {
  group: GroupData;
  chat: ReturnType<typeof useChat>;
  scrollTarget: ScrollTarget;
  editedMessageId: string | undefined;
  actions: MessageActions;
  showPage: (request: PageRequest) => void;
}

export function MessageList({
  group,
  chat,
  scrollTarget,
  editedMessageId,
  actions,
  showPage,
}: MessageListProps) {
  const { hasOlder, hasNewer, paging } = chat;
  const { isReadOnly } = group;
  const ownProfileId = group.currentProfile.id;
  // FlashList anchors to the first visible row, and an older page can remove the leading date row.
  const rows = useMemo(() => (hasOlder ? chat.rows.slice(1) : chat.rows), [chat.rows, hasOlder]);
  const { listRef, initialScrollIndex, isPositioning, handleLoad } = useListPosition(
    rows,
    scrollTarget,
  );
  const setVisibleRows = useReadTracking(group.id, useIsScreenVisible());
  const { isAtEnd, updateIsAtEnd, handleLayout } = useListEnd(listRef);
  const isJumping = paging !== null && !paging.error && isJumpRequest(paging.request);
  const isSettled = !isPositioning && !isJumping && !chat.isCatchingUp;
  // A failed request waits for Retry, and does not block the other direction.
  const canLoadPage = (request: PageRequest) =>
    !isPositioning && (!paging || (paging.error !== null && paging.request !== request));
  const loadOlder = hasOlder && canLoadPage('older') ? () => showPage('older') : undefined;
  // `newer` would replace a failed `latest` as the request that Retry repeats.
  const loadNewer =
    hasNewer && canLoadPage('newer') && canLoadPage('latest') ? () => showPage('newer') : undefined;

  // `onViewableItemsChanged` compares indexes, so it would miss a row that replaces another.
  function reportVisibleRows() {
    const range = isSettled ? listRef.current?.computeVisibleIndices() : undefined;
    setVisibleRows(range ? rows.slice(range.startIndex, range.endIndex + 1) : []);
    // `onStartReached` does not repeat after a page that adds no height, such as a blocked run.
    if (range?.startIndex === 0 && !paging) {
      loadOlder?.();
    }
  }

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<ChatRow>) => {
      const isTarget =
        scrollTarget.type === 'message' && scrollTarget.sequence === getRowSequence(row);
      return (
        <ChatListRow
          row={row}
          ownProfileId={ownProfileId}
          isReadOnly={isReadOnly}
          isBeingEdited={row.type === 'message' && row.message.id === editedMessageId}
          highlightTarget={isTarget ? scrollTarget : null}
          actions={actions}
        />
      );
    },
    [actions, editedMessageId, isReadOnly, ownProfileId, scrollTarget],
  );

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        testID="messageList"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={initialScrollIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : END_THRESHOLD,
          // A message that arrives during the animation would find the list short of its end.
          animateAutoScrollToBottom: false,
        }}
        contentContainerStyle={CONTENT_STYLE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onCommitLayoutEffect={reportVisibleRows}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReachedThreshold={PAGING_THRESHOLD}
        onStartReached={loadOlder}
        onEndReached={loadNewer}
        onScroll={({ nativeEvent }) => {
          updateIsAtEnd(nativeEvent);
          reportVisibleRows();
        }}
        onLoad={handleLoad}
      />
      {paging && (
        <PagingStatus hasFailed={paging.error !== null} onRetry={() => showPage(paging.request)} />
      )}
      {(hasNewer || !isAtEnd) && (
        <ScrollToLatestButton unreadCount={group.unreadCount} onPress={() => showPage('latest')} />
      )}
    </View>
  );
}

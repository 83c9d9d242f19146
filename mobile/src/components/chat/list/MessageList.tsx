import type { GroupData } from '@engawa/core/api/generated';
import type { PageRequest } from '@engawa/core/chat/messageWindow';
import { type ChatRow, getRowSequence } from '@engawa/core/chat/rows';
import type { useChat } from '@engawa/core/chat/useChat';
import { useReadTracking } from '@engawa/core/receipts/useReadTracking';
import { useIsFocused } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo, type ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { type NativeScrollEvent, View } from 'react-native';

import { useListPosition } from '@/hooks/chat/useListPosition';
import type { MessageActions } from '@/hooks/chat/useMessageActions';
import type { ScrollTarget } from '@/hooks/chat/useScrollTarget';

import { ChatListRow } from './ChatListRow';
import { PagingStatus } from './PagingStatus';
import { ScrollToLatestButton } from './ScrollToLatestButton';

// Both thresholds are multiples of the list's height.
const FOLLOW_THRESHOLD = 0.2;
const PAGING_THRESHOLD = 1;
// A row is viewable when it is fully visible, or covers this much of the list.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 4, minimumViewTime: 100 };
const CONTENT_STYLE = { paddingBottom: 8 };

const getRowKey = (row: ChatRow) => row.key;
// An outbox row keeps its cell when it becomes a message.
const getRowType = (row: ChatRow) => (row.type === 'outbox' ? 'message' : row.type);

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= layoutMeasurement.height * FOLLOW_THRESHOLD;
}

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
  const setVisibleRows = useReadTracking(group.id, useIsFocused());
  const [isAtEnd, setIsAtEnd] = useState(true);
  const canPage = !isPositioning && !paging;
  const loadOlder = canPage && hasOlder ? () => showPage('older') : undefined;
  const loadNewer = canPage && hasNewer ? () => showPage('newer') : undefined;

  // FlashList reports viewability by index, so it misses a row that replaces another.
  useEffect(() => listRef.current?.recomputeViewableItems(), [listRef, rows]);

  function handleViewableItems({ viewableItems }: { viewableItems: ViewToken<ChatRow>[] }) {
    setVisibleRows(viewableItems.map((token) => token.item));
    // `onStartReached` does not repeat after a page that adds no height, such as a blocked run.
    if (viewableItems[0]?.index === 0) {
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
    <View className="flex-1">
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
          autoscrollToBottomThreshold: hasNewer ? undefined : FOLLOW_THRESHOLD,
        }}
        contentContainerStyle={CONTENT_STYLE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItems}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReachedThreshold={PAGING_THRESHOLD}
        onStartReached={loadOlder}
        onEndReached={loadNewer}
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
        onLoad={handleLoad}
      />
      {paging && <PagingStatus paging={paging} onRetry={() => showPage(paging.request)} />}
      {(hasNewer || !isAtEnd) && (
        <ScrollToLatestButton unreadCount={group.unreadCount} onPress={() => showPage('latest')} />
      )}
    </View>
  );
}

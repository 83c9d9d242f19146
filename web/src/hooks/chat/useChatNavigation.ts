import type { GroupData } from '@engawa/core/api/generated';
import type { PageRequest } from '@engawa/core/chat/messageWindow';
import { buildUnreadMarker, useChat } from '@engawa/core/chat/useChat';
import { usePagingRetry } from '@engawa/core/chat/usePagingRetry';
import { useCallback, useEffect, useState } from 'react';

import { useCatchUp } from './useCatchUp';

const HIGHLIGHT_DURATION_MS = 1600;

/** A number is a message's sequence. `unread` means `end` when there is no unread divider. */
export type ScrollTarget = 'unread' | 'end' | number;

/** Adds the position to which the list has to scroll to `useChat`. */
export function useChatNavigation(group: GroupData) {
  const { loadPage, setUnreadMarker, ...chat } = useChat(group);
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget | null>('unread');
  const [highlightedSequence, setHighlightedSequence] = useState<number | null>(null);

  const isCaughtUp = useCatchUp(group.id, (currentGroup) => {
    const unreadMarker = buildUnreadMarker(currentGroup);
    if (!unreadMarker) return;
    setUnreadMarker(unreadMarker);
    setScrollTarget('unread');
  });

  const showPage = useCallback(
    (request: PageRequest) =>
      void loadPage(request).then((isLoaded) => {
        if (request === 'latest') {
          setScrollTarget('end');
        } else if (isLoaded && typeof request === 'object') {
          setScrollTarget(request.aroundSequence);
          setHighlightedSequence(request.aroundSequence);
        }
      }),
    [loadPage],
  );
  usePagingRetry(chat.paging, showPage);

  useEffect(() => {
    const timer = setTimeout(() => setHighlightedSequence(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedSequence]);

  return {
    ...chat,
    isCaughtUp,
    scrollTarget,
    highlightedSequence,
    showPage,
    clearScrollTarget: useCallback(() => setScrollTarget(null), []),
    jumpToMessage: useCallback(
      (aroundSequence: number) => showPage({ aroundSequence }),
      [showPage],
    ),
  };
}

export type ChatNavigation = ReturnType<typeof useChatNavigation>;

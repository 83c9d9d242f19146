import { type ChatRow, getRowSequence } from '@engawa/core/chat/rows';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { ScrollTarget } from './useScrollTarget';

/** FlashList returns to `initialScrollIndex` on each commit for 100 ms after it loads. */
const INITIAL_SCROLL_DURATION_MS = 150;
/** Rows this close to the visible ones are already measured. */
const MEASURED_ROW_COUNT = 2;

/** Returns undefined for the end of the list. */
function findTargetIndex(rows: ChatRow[], target: ScrollTarget): number | undefined {
  if (target.type === 'latest') {
    return undefined;
  }
  const index = rows.findIndex((row) =>
    target.type === 'message' ? getRowSequence(row) >= target.sequence : row.type === 'unread',
  );
  return index < 0 ? undefined : index;
}

/** Opens a FlashList at `target`, and scrolls to each later target. */
export function useListPosition(rows: ChatRow[], target: ScrollTarget) {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const animated = !useReducedMotion();
  const [phase, setPhase] = useState<'loading' | 'initialScroll' | 'ready'>('loading');
  const [reachedTarget, setReachedTarget] = useState<ScrollTarget | null>(null);

  useEffect(() => {
    if (phase === 'initialScroll') {
      const timer = setTimeout(() => setPhase('ready'), INITIAL_SCROLL_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [phase]);

  // FlashList's own `scrollToEnd` throws from a timer if the list unmounts during the scroll.
  async function scrollToEnd() {
    const list = listRef.current;
    const lastIndex = rows.length - 1;
    if (list && lastIndex - list.computeVisibleIndices().endIndex > MEASURED_ROW_COUNT) {
      await list.scrollToIndex({ index: lastIndex, animated });
    }
    // The native content size includes a new row from the next frame.
    await new Promise(requestAnimationFrame);
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated });
  }

  const scrollToTarget = useEffectEvent(async () => {
    const index = findTargetIndex(rows, target);
    if (target.type === 'latest') {
      await scrollToEnd();
    } else if (target.type === 'message' && index !== undefined) {
      await listRef.current?.scrollToIndex({ index, animated, viewPosition: 0.5 });
    }
  });

  useEffect(() => {
    if (phase === 'ready') {
      void scrollToTarget().then(() => setReachedTarget(target));
    }
  }, [phase, target]);

  return {
    listRef,
    initialScrollIndex: phase === 'ready' ? undefined : findTargetIndex(rows, target),
    /** FlashList does not keep its position if rows are prepended while this is true. */
    isPositioning: phase !== 'ready' || (target.type === 'message' && reachedTarget !== target),
    handleLoad: () => setPhase('initialScroll'),
  };
}

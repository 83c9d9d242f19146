import { getRowSequence, type ChatRow } from '@engawa/core/chat/rows';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { VirtualizerHandle } from 'virtua';

import type { ChatNavigation, ScrollTarget } from './useChatNavigation';

const END_TOLERANCE_PX = 24;
const PAGING_DISTANCE_PX = 600;
const MIN_VISIBLE_PX = 16;
const UNREAD_MARGIN_PX = 56;
// virtua keeps correcting a `scrollToIndex` until 150 ms after it last measured a row.
const SCROLL_SETTLE_MS = 300;

function getFirstSequence(rows: ChatRow[]): number {
  const firstRow = rows.find(getRowSequence);
  return firstRow ? getRowSequence(firstRow) : 0;
}

/** Whether the last change of `rows` added rows at the start only. */
function useIsPrepended(rows: ChatRow[]): boolean {
  const [previous, setPrevious] = useState({ rows, isPrepended: false });
  if (previous.rows === rows) return previous.isPrepended;
  const isPrepended =
    getFirstSequence(rows) < getFirstSequence(previous.rows) &&
    rows.at(-1)?.key === previous.rows.at(-1)?.key;
  setPrevious({ rows, isPrepended });
  return isPrepended;
}

/** Returns -1 for the end of the list. */
function findTargetIndex(rows: ChatRow[], target: ScrollTarget | null): number {
  if (typeof target === 'number') return rows.findIndex((row) => getRowSequence(row) >= target);
  return target === 'unread' ? rows.findIndex((row) => row.type === 'unread') : -1;
}

/** Scrolls to the target, follows new messages while at the end, and pages near either edge. */
export function useListScroll(chat: ChatNavigation, onVisibleRows: (rows: ChatRow[]) => void) {
  const { rows, hasOlder, paging, scrollTarget, showPage, clearScrollTarget } = chat;
  // Until a requested latest page arrives, the outbox rows are the end of the list.
  const hasNewer = chat.hasNewer && paging?.request !== 'latest';
  const scrollerRef = useRef<HTMLDivElement>(null);
  const listRef = useRef<VirtualizerHandle>(null);
  const isFollowingRef = useRef(false);
  const previousOffsetRef = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(true);
  // The unread divider does not take the reader away from a position in the history.
  const isTargetIgnored = scrollTarget === 'unread' && !isAtEnd;
  const targetIndex = findTargetIndex(rows, scrollTarget);

  function loadAdjacentPage(startDistance: number, endDistance: number) {
    if (paging && !paging.error) return;
    if (hasOlder && startDistance < PAGING_DISTANCE_PX && paging?.request !== 'older') {
      showPage('older');
    } else if (hasNewer && endDistance < PAGING_DISTANCE_PX && paging?.request !== 'newer') {
      showPage('newer');
    }
  }

  function handleScroll() {
    const list = listRef.current;
    if (!scrollerRef.current || !list?.viewportSize || targetIndex >= 0) return;
    const { scrollTop, scrollHeight, clientHeight } = scrollerRef.current;
    const endDistance = scrollHeight - scrollTop - clientHeight;
    if (endDistance < END_TOLERANCE_PX) {
      isFollowingRef.current = !hasNewer;
    } else if (scrollTop < previousOffsetRef.current) {
      isFollowingRef.current = false;
    }
    previousOffsetRef.current = scrollTop;
    setIsAtEnd(isFollowingRef.current);
    loadAdjacentPage(scrollTop, endDistance);
    const firstIndex = list.findItemIndex(scrollTop + MIN_VISIBLE_PX);
    const lastIndex = list.findItemIndex(scrollTop + clientHeight - MIN_VISIBLE_PX);
    onVisibleRows(rows.slice(firstIndex, lastIndex + 1));
  }

  function handleResize() {
    const scroller = scrollerRef.current;
    if (isFollowingRef.current && !hasNewer) scroller?.scrollTo({ top: scroller.scrollHeight });
    handleScroll();
  }

  const clearVisibleRows = useEffectEvent(() => onVisibleRows([]));
  useLayoutEffect(() => {
    if (scrollTarget === null) return;
    isFollowingRef.current = !isTargetIgnored && targetIndex < 0;
    if (!isTargetIgnored && targetIndex >= 0) {
      clearVisibleRows();
      listRef.current?.scrollToIndex(
        targetIndex,
        scrollTarget === 'unread' ? { offset: -UNREAD_MARGIN_PX } : { align: 'center' },
      );
    }
    const timer = setTimeout(clearScrollTarget, targetIndex < 0 ? 0 : SCROLL_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [clearScrollTarget, isTargetIgnored, scrollTarget, targetIndex]);

  // Deferred by a frame, because a page that replaces the rows renders before its scroll target.
  const onRowsChange = useEffectEvent(handleResize);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => onRowsChange());
    return () => cancelAnimationFrame(frameId);
  }, [rows, scrollTarget]);

  return {
    scrollerRef,
    listRef,
    isPrepended: useIsPrepended(rows),
    isAtEnd,
    handleScroll,
    handleResize,
  };
}

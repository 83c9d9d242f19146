import { useCallback, useEffect, useMemo, useRef } from 'react';

import { FETCH_ONCE } from '../api/baseApi';
import { api } from '../api/generated';
import { LIMITS } from '../api/limits.generated';
import { selectChat } from '../chat/chatsSlice';
import { type ChatRow, getRowSequence } from '../chat/rows';
import { advanceReadCursor, selectGroup } from '../groups/groupsSlice';
import { recomputeSummary } from '../groups/summary';
import { selectIsForeground, selectIsOnline } from '../realtime/connectionSlice';
import type { AppThunk } from '../store/context';
import { useAppDispatch, useAppSelector, useClientContext } from '../store/hooks';
import { VisibilityTracker } from './VisibilityTracker';

function markRead(groupId: string, sequence: number): AppThunk {
  return (dispatch, getState, { receiptSender }) => {
    receiptSender.queueReadCursor(groupId, sequence);
    dispatch(advanceReadCursor({ groupId, sequence }));
    if (selectGroup(getState(), groupId)?.unreadCount) {
      recomputeSummary({ dispatch, getState }, groupId);
    }
  };
}

/** Read counts are outside the revision, so synchronization does not recover missed ones. */
function refreshReadCounts(groupId: string, visibleRows: ChatRow[]): AppThunk {
  return (dispatch, getState) => {
    const messages = selectChat(getState(), groupId)?.messages ?? [];
    const sequences = messages.map((message) => message.sequence);
    const visibleIndex = sequences.indexOf(Math.max(...visibleRows.map(getRowSequence)));
    // The server returns one batch, which ends at `lastSequence`. Centre it on the visible rows.
    const centeredLastSequence =
      visibleIndex < 0 ? undefined : sequences[visibleIndex + LIMITS.receiptBatchSize / 2];
    const firstSequence = sequences[0];
    const lastSequence = centeredLastSequence ?? sequences.at(-1);
    if (firstSequence && lastSequence) {
      const query = { groupId, firstSequence, lastSequence };
      void dispatch(api.endpoints.listReadCounts.initiate(query, FETCH_ONCE));
    }
  };
}

function listReceiptIds(rows: ChatRow[]): string[] {
  return rows.flatMap((row) =>
    row.type === 'message' && !row.isOwn && !row.message.deletedAt ? row.message.id : [],
  );
}

/**
 * Sends receipts and moves the read cursor while the chat is focused and in the foreground.
 * Call the returned function whenever the rows on screen change.
 */
export function useReadTracking(groupId: string, isFocused: boolean): (rows: ChatRow[]) => void {
  const dispatch = useAppDispatch();
  const { receiptSender } = useClientContext();
  const isReading = useAppSelector(selectIsForeground) && isFocused;
  const isOnline = useAppSelector(selectIsOnline);
  const visibleRows = useRef<ChatRow[]>([]);
  const markedSequence = useRef(0);
  const tracker = useMemo(
    () => new VisibilityTracker((messageId) => receiptSender.queueReceipts(groupId, [messageId])),
    [groupId, receiptSender],
  );

  const setVisibleRows = useCallback(
    (rows: ChatRow[]) => {
      visibleRows.current = rows;
      if (!isReading) {
        return;
      }
      tracker.setVisibleIds(listReceiptIds(rows));
      const sequence = Math.max(...rows.map(getRowSequence));
      if (sequence > markedSequence.current) {
        markedSequence.current = sequence;
        dispatch(markRead(groupId, sequence));
      }
    },
    [dispatch, groupId, isReading, tracker],
  );

  useEffect(() => {
    setVisibleRows(visibleRows.current);
    return () => tracker.setVisibleIds([]);
  }, [setVisibleRows, tracker]);

  useEffect(() => {
    if (isOnline) {
      dispatch(refreshReadCounts(groupId, visibleRows.current));
    }
  }, [dispatch, groupId, isOnline]);

  return setVisibleRows;
}

import { useCallback, useEffect, useMemo, useRef } from 'react';

import { type ChatRow, getRowSequence } from '../chat/rows';
import { advanceReadCursor, selectGroup } from '../groups/groupsSlice';
import { recomputeSummary } from '../groups/summary';
import { selectIsForeground } from '../realtime/connectionSlice';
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
  const { receiptSender, synchronizer } = useClientContext();
  const isReading = useAppSelector(selectIsForeground) && isFocused;
  const visibleRows = useRef<ChatRow[]>([]);
  const markedSequence = useRef(0);
  const tracker = useMemo(
    () => new VisibilityTracker((messageId) => receiptSender.queueReceipts(groupId, [messageId])),
    [groupId, receiptSender],
  );

  const setVisibleRows = useCallback(
    (rows: ChatRow[]) => {
      const sequence = Math.max(...rows.map(getRowSequence));
      visibleRows.current = rows;
      synchronizer.getGroup(groupId).setVisibleSequence(sequence);
      if (!isReading) {
        return;
      }
      tracker.setVisibleIds(listReceiptIds(rows));
      if (sequence > markedSequence.current) {
        markedSequence.current = sequence;
        dispatch(markRead(groupId, sequence));
      }
    },
    [dispatch, groupId, isReading, synchronizer, tracker],
  );

  useEffect(() => {
    setVisibleRows(visibleRows.current);
    return () => tracker.setVisibleIds([]);
  }, [setVisibleRows, tracker]);

  return setVisibleRows;
}

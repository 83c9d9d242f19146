import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { selectBlockedIds } from '../blocks/blocksSlice';
import { selectGroup } from '../groups/groupsSlice';
import { selectOutboxEntries } from '../outbox/outboxSlice';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/reducer';
import { selectChat } from './chatsSlice';
import { selectPendingChanges } from './pendingChangesSlice';
import { buildChatRows, type ChatRow, reuseUnchangedRows, type UnreadMarker } from './rows';

function createRowsSelector(groupId: string, unreadMarker: UnreadMarker | null) {
  let rows: ChatRow[] = [];
  return createSelector(
    [
      (state: RootState) => selectChat(state, groupId),
      (state: RootState) => selectGroup(state, groupId)?.currentProfile.id,
      (state: RootState) => selectBlockedIds(state),
      (state: RootState) => selectOutboxEntries(state),
      (state: RootState) => selectPendingChanges(state),
    ],
    (chat, ownProfileId, blockedIds, entries, pendingChanges) => {
      if (!chat || !ownProfileId) {
        return [];
      }
      const outboxEntries = entries.filter((entry) => entry.groupId === groupId);
      const sources = {
        chat,
        ownProfileId,
        blockedIds,
        outboxEntries,
        pendingChanges,
        unreadMarker,
      };
      rows = reuseUnchangedRows(rows, buildChatRows(sources));
      return rows;
    },
    { memoize: lruMemoize },
  );
}

/** Returns the rows, oldest first. A row object changes only when its content does. */
export function useChatRows(groupId: string, unreadMarker: UnreadMarker | null): ChatRow[] {
  return useAppSelector(
    useMemo(() => createRowsSelector(groupId, unreadMarker), [groupId, unreadMarker]),
  );
}

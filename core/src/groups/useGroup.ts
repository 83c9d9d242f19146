import { useCallback, useEffect } from 'react';

import { selectChat, selectSyncError, setSyncError } from '../chat/chatsSlice';
import { useAppDispatch, useAppSelector, useClientContext } from '../store/hooks';
import { selectGroup, selectMembershipEndReason } from './groupsSlice';

/** Returns the cached group, and keeps it, its profiles and its messages synchronized. */
export function useGroup(groupId: string) {
  const dispatch = useAppDispatch();
  const synchronizer = useClientContext().synchronizer.getGroup(groupId);

  useEffect(() => synchronizer.observeGroup(), [synchronizer]);

  const retrySync = useCallback(() => {
    dispatch(setSyncError({ groupId, error: null }));
    void synchronizer.synchronizeGroup();
  }, [dispatch, groupId, synchronizer]);

  return {
    group: useAppSelector((state) => selectGroup(state, groupId)),
    /** Whether the profiles and messages are cached. */
    isLoaded: useAppSelector((state) => selectChat(state, groupId) !== undefined),
    syncError: useAppSelector((state) => selectSyncError(state, groupId)),
    endReason: useAppSelector((state) => selectMembershipEndReason(state, groupId)),
    retrySync,
  };
}

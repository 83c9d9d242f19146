import type { GroupData } from '@engawa/core/api/generated';
import { selectGroup } from '@engawa/core/groups/groupsSlice';
import { selectIsForeground } from '@engawa/core/realtime/connectionSlice';
import type { AppThunk } from '@engawa/core/store/context';
import { useAppDispatch, useAppSelector } from '@engawa/core/store/hooks';
import { useEffect, useEffectEvent, useState } from 'react';

function fetchCurrentGroup(groupId: string): AppThunk<Promise<GroupData | undefined>> {
  return async (_, getState, { synchronizer }) => {
    await synchronizer.getGroup(groupId).synchronizeGroup();
    return selectGroup(getState(), groupId);
  };
}

/**
 * Synchronizes whenever the page is opened or its tab becomes visible, because the cache does not
 * know what is unread. Returns whether that attempt has finished.
 */
export function useCatchUp(groupId: string, handleGroup: (group: GroupData) => void): boolean {
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const [isCaughtUp, setIsCaughtUp] = useState(false);
  const onGroup = useEffectEvent(handleGroup);

  useEffect(() => {
    if (!isForeground) return;
    let isCurrent = true;
    void dispatch(fetchCurrentGroup(groupId)).then((group) => {
      if (!isCurrent || !group) return;
      onGroup(group);
      setIsCaughtUp(true);
    });
    return () => {
      isCurrent = false;
      setIsCaughtUp(false);
    };
  }, [dispatch, groupId, isForeground]);

  return isCaughtUp;
}

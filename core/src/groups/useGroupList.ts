import { useCallback } from 'react';

import { useAppSelector, useClientContext } from '../store/hooks';
import { selectGroupListError, selectGroups, selectIsGroupListLoaded } from './groupsSlice';

export function useGroupList() {
  const { synchronizer } = useClientContext();
  return {
    groups: useAppSelector(selectGroups),
    isLoaded: useAppSelector(selectIsGroupListLoaded),
    error: useAppSelector(selectGroupListError),
    refreshGroups: useCallback(() => synchronizer.synchronizeAccount(), [synchronizer]),
  };
}

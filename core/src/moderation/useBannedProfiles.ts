import { useMemo } from 'react';

import type { ProfileData } from '../api/generated';
import { selectProfiles } from '../chat/chatsSlice';
import { useAppSelector } from '../store/hooks';

/** Returns the banned profiles of a cached group, most recently changed first. */
export function useBannedProfiles(groupId: string): ProfileData[] {
  const profiles = useAppSelector((state) => selectProfiles(state, groupId));
  return useMemo(
    () =>
      Object.values(profiles ?? {})
        .filter((profile) => profile.status === 'banned')
        .sort((a, b) => b.revision - a.revision),
    [profiles],
  );
}

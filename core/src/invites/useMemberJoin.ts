import { useEffect, useEffectEvent, useRef } from 'react';

import type { ProfileData } from '../api/generated';
import { selectProfiles } from '../chat/chatsSlice';
import { useAppSelector } from '../store/hooks';

/** Calls `onJoin` when someone becomes a member while the component is mounted. */
export function useMemberJoin(groupId: string, onJoin: (profile: ProfileData) => void): void {
  const profiles = useAppSelector((state) => selectProfiles(state, groupId));
  const previousProfiles = useRef(profiles);
  const reportJoin = useEffectEvent(onJoin);

  useEffect(() => {
    const previous = previousProfiles.current;
    previousProfiles.current = profiles;
    if (profiles && previous) {
      Object.values(profiles)
        .filter((profile) => profile.isMember && !previous[profile.id]?.isMember)
        .forEach((profile) => reportJoin(profile));
    }
  }, [profiles]);
}

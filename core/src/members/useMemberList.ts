import { useDeferredValue, useMemo, useState } from 'react';

import { selectBlockedIds } from '../blocks/blocksSlice';
import { selectProfiles } from '../chat/chatsSlice';
import { selectGroup } from '../groups/groupsSlice';
import { useLanguage } from '../i18n/useLanguage';
import { useAppSelector } from '../store/hooks';
import { buildMemberList, filterMembers } from './memberList';

/** A shorter list fits on one screen. */
const MIN_FILTERABLE_COUNT = 8;

/** Returns the cached members of a group whose names match `query`. */
export function useMemberList(groupId: string) {
  const language = useLanguage();
  const profiles = useAppSelector((state) => selectProfiles(state, groupId));
  const ownProfileId = useAppSelector((state) => selectGroup(state, groupId)?.currentProfile.id);
  const blockedIds = useAppSelector(selectBlockedIds);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const allMembers = useMemo(
    () => buildMemberList(Object.values(profiles ?? {}), { ownProfileId, blockedIds, language }),
    [profiles, ownProfileId, blockedIds, language],
  );
  const members = useMemo(
    () => filterMembers(allMembers, deferredQuery),
    [allMembers, deferredQuery],
  );

  return {
    members,
    hasFilter: allMembers.length >= MIN_FILTERABLE_COUNT || query !== '',
    query,
    setQuery,
  };
}

import { useState } from 'react';

import type { ProfileData } from '../api/generated';

const FIRST_PAGE_SIZE = 12;
const PAGE_SIZE = 100;

/** Limits the rendered names, because a group can have 2,000 members. */
export function useMemberPages(members: ProfileData[]) {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  return {
    visibleMembers: members.slice(0, limit),
    nextPageSize: members.slice(limit, limit + PAGE_SIZE).length,
    showNextPage: () => setLimit(limit + PAGE_SIZE),
  };
}

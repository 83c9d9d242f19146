import { createSelector } from '@reduxjs/toolkit';

import { selectGroups } from '../groups/groupsSlice';

const MAX_SUGGESTION_COUNT = 3;

/** The user's distinct display names, from the most recently active groups. */
export const selectNameSuggestions = createSelector([selectGroups], (groups) => {
  const names = groups.flatMap(({ currentProfile }) => currentProfile.displayName ?? []);
  return [...new Set(names)].slice(0, MAX_SUGGESTION_COUNT);
});

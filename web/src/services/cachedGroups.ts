import type { GroupData } from '@engawa/core/api/generated';
import { readStoredGroups } from '@engawa/core/store/persistence';

import { browserStorage } from './browserStorage';
import { listCredentials } from './guestCredentials';

/** Returns the groups whose chat this browser can open without the network. */
export async function readCachedGroups(): Promise<GroupData[]> {
  const groupLists = listCredentials().map(({ profileId }) =>
    readStoredGroups({ accountId: profileId, storage: browserStorage }),
  );
  return (await Promise.all(groupLists)).flat();
}

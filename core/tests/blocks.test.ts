import { addGuest, createGroup } from '@engawa/test-support/clients';
import { blockMember } from '@engawa/test-support/moderation';
import { expect, inject, test } from 'vitest';

import { selectBlockedIds } from '../src/blocks/blocksSlice';
import { delayNextResponse, startTestClient } from './support/testClient';

test('a block that is made while the block list is being fetched is not missed', async () => {
  const creator = await createGroup(inject('server'));
  const guest = await addGuest(creator);
  const { store, context } = await startTestClient(creator);
  await context.synchronizer.synchronizeAccount();
  delayNextResponse(/\/groups$/, async () => {
    await blockMember(creator, guest);
    // The synchronization that `block:update` starts, before the outdated response arrives.
    void context.synchronizer.synchronizeAccount();
  });
  context.connection.closeSocket();

  await context.synchronizer.synchronizeAccount();

  await expect
    .poll(() => [...selectBlockedIds(store.getState())], { timeout: 10_000 })
    .toEqual([guest.profileId]);
});

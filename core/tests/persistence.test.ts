import { callApi, createGroup, sendMessage, signInUser } from '@engawa/test-support/clients';
import { waitUntil } from '@engawa/test-support/polling';
import { expect, inject, test, vi } from 'vitest';

import { selectDraft, updateDraft } from '../src/drafts/draftsSlice';
import { selectIsSessionEnded } from '../src/realtime/connectionSlice';
import { fetchBodies, startTestClient } from './support/testClient';

const server = inject('server');

test('the group and its messages are available offline after a restart', async () => {
  const creator = await createGroup(server);
  await sendMessage(creator, 'hello');
  const first = await startTestClient(creator);
  await first.stopClient();

  const second = await startTestClient(creator, { storage: first.storage, isOffline: true });

  expect(second.getGroup()?.name).toBe('Go Club');
  expect(second.getBodies()).toEqual(['hello']);
});

test('a draft survives a restart', async () => {
  const creator = await createGroup(server);
  const first = await startTestClient(creator);
  first.store.dispatch(updateDraft({ groupId: creator.groupId, body: 'unfinished' }));
  await first.stopClient();

  const second = await startTestClient(creator, { storage: first.storage });

  expect(selectDraft(second.store.getState(), creator.groupId).body).toBe('unfinished');
});

test('the outbox of an ended session is sent after the next sign-in', async () => {
  const creator = await createGroup(server);
  const first = await startTestClient(creator, { isOffline: true });
  first.queueMessage('hi');
  await callApi(creator, 'DELETE', '/auth/session');
  await first.reconnectNetwork();
  await waitUntil(() => selectIsSessionEnded(first.store.getState()));
  await first.stopClient();

  const member = { ...creator, ...(await signInUser(server, creator.email)) };
  const second = await startTestClient(member, { storage: first.storage });

  await second.waitForEmptyOutbox();
  expect(await fetchBodies(member)).toEqual(['hi']);
});

test("two clients on one storage keep each other's outbox entries", async () => {
  const creator = await createGroup(server);
  const first = await startTestClient(creator, { isOffline: true });
  const options = { storage: first.storage, isOffline: true };
  const second = await startTestClient(creator, options);
  first.queueMessage('first');
  await first.stopClient();
  second.queueMessage('second');
  await second.stopClient();

  const third = await startTestClient(creator, options);

  expect(third.getOutbox().map((entry) => entry.body)).toEqual(['first', 'second']);
});

test('a failed read does not overwrite the stored outbox', async () => {
  const creator = await createGroup(server);
  const first = await startTestClient(creator, { isOffline: true });
  const options = { storage: first.storage, isOffline: true };
  first.queueMessage('hi');
  await first.stopClient();
  const getItem = vi.spyOn(first.storage, 'getItem').mockRejectedValue(new Error('read failed'));
  const second = await startTestClient(creator, options);
  getItem.mockRestore();
  await second.stopClient();

  const third = await startTestClient(creator, options);

  expect(third.getOutbox()).toMatchObject([{ body: 'hi' }]);
});

test('erasing the data leaves nothing in storage', async () => {
  const client = await startTestClient(await createGroup(server));
  await client.disconnectNetwork();
  client.queueMessage('hi');

  await client.eraseStoredData();

  expect([...client.storage.values.keys()]).toEqual([]);
});

import {
  addGuest,
  addMember,
  callApi,
  createGroup,
  sendEvent,
  sendMessage,
} from '@engawa/test-support/clients';
import { banMember } from '@engawa/test-support/moderation';
import { waitUntil } from '@engawa/test-support/polling';
import { executeSql } from '@engawa/test-support/server';
import { expect, inject, test } from 'vitest';

import { selectMembershipEndReason } from '../src/groups/groupsSlice';
import { delayNextResponse, startTestClient } from './support/testClient';

const server = inject('server');
const POLL_OPTIONS = { timeout: 20_000 };

async function startMemberClient() {
  const creator = await createGroup(server);
  return { creator, client: await startTestClient(await addMember(creator)) };
}

test('a new message updates the preview and the unread count', async () => {
  const { creator, client } = await startMemberClient();

  await sendMessage(creator, 'hello');

  await expect.poll(client.getGroup, POLL_OPTIONS).toMatchObject({
    unreadCount: 1,
    lastMessage: { body: 'hello' },
    lastMessageSender: { displayName: 'Ken' },
  });
});

test('reading on another device clears the unread count', async () => {
  const { creator, client } = await startMemberClient();
  const { sequence } = await sendMessage(creator, 'hello');
  await waitUntil(() => client.getGroup()?.unreadCount === 1);

  await callApi(client.member, 'PUT', `/groups/${creator.groupId}/read-cursor`, { sequence });

  await expect.poll(() => client.getGroup()?.unreadCount, POLL_OPTIONS).toBe(0);
});

test('an edit made while the client was offline reaches the message and its quote', async () => {
  const { creator, client } = await startMemberClient();
  const original = await sendMessage(creator, 'room A');
  await sendMessage(creator, 'see you there', { replyToId: original.id });
  await waitUntil(() => client.getMessages().length === 2);
  await client.disconnectNetwork();
  await sendEvent(creator, 'message:edit', { messageId: original.id, body: 'room B' });

  await client.reconnectNetwork();

  await expect
    .poll(client.getMessages, POLL_OPTIONS)
    .toMatchObject([{ body: 'room B' }, { replyTo: { body: 'room B' } }]);
});

test('a receipt sent while the client was offline reaches the read count', async () => {
  const { creator, client } = await startMemberClient();
  const guest = await addGuest(creator);
  const message = await sendMessage(creator, 'hello');
  await waitUntil(() => client.getMessages().length === 1);
  await client.disconnectNetwork();
  // A direct insert emits no event that could arrive after the reconnection.
  await executeSql(
    server,
    `INSERT INTO read_receipts VALUES ('${message.id}', '${guest.profileId}', now())`,
  );

  await client.reconnectNetwork();

  await expect.poll(client.getMessages, POLL_OPTIONS).toMatchObject([{ readCount: 1 }]);
});

test('a new guest is counted', async () => {
  const { creator, client } = await startMemberClient();

  await addGuest(creator);

  await expect.poll(() => client.getGroup()?.memberCount, POLL_OPTIONS).toBe(3);
});

test('a ban made while the client was offline drops the cached messages', async () => {
  const { creator, client } = await startMemberClient();
  const { groupId } = client.member;
  await client.disconnectNetwork();
  await banMember(creator, client.member);

  await client.reconnectNetwork();

  await expect
    .poll(() => selectMembershipEndReason(client.store.getState(), groupId), POLL_OPTIONS)
    .toBe('banned');
  expect(client.getChat()).toBeUndefined();
});

test('a response that was in flight during a ban does not restore the group', async () => {
  const { creator, client } = await startMemberClient();
  delayNextResponse(/\/changes\?/, async () => {
    await banMember(creator, client.member);
    await waitUntil(() => !client.getGroup());
  });

  await client.synchronizer.synchronizeGroup();

  expect(client.getGroup()).toBeUndefined();
});

test('a server that was restored from a backup replaces the cache', async () => {
  const { creator, client } = await startMemberClient();
  await sendMessage(creator, 'before the backup');
  const lost = await sendMessage(creator, 'after the backup');
  await waitUntil(() => client.getMessages().length === 2);
  await executeSql(
    server,
    `DELETE FROM messages WHERE id = '${lost.id}';
     UPDATE groups SET revision = revision - 1 WHERE id = '${lost.groupId}'`,
  );

  await client.synchronizer.synchronizeGroup();

  expect(client.getBodies()).toEqual(['before the backup']);
});

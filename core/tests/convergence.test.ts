import { randomUUID } from 'node:crypto';

import {
  addGuest,
  addMember,
  callApi,
  createGroup,
  type Member,
} from '@engawa/test-support/clients';
import { waitUntil } from '@engawa/test-support/polling';
import fc from 'fast-check';
import { expect, inject, test } from 'vitest';

import type { MessageData } from '../src/api/generated';
import { deleteMessage, editMessage, toggleReaction } from '../src/chat/messageChanges';
import { buildQuote } from '../src/chat/messageWindow';
import { setConnectionStatus } from '../src/realtime/connectionSlice';
import { getServerEventAction } from '../src/realtime/events';
import { createSocket } from '../src/realtime/socket';
import { fetchHistory, startTestClient, type TestClient } from './support/testClient';

const server = inject('server');

const OPERATIONS = {
  send: async (writer: TestClient) => {
    writer.queueMessage(randomUUID());
    await writer.waitForEmptyOutbox();
  },
  reply: async (writer: TestClient, target) => {
    writer.queueMessage(randomUUID(), { replyTo: buildQuote(target) });
    await writer.waitForEmptyOutbox();
  },
  edit: (writer: TestClient, target) => writer.store.dispatch(editMessage(target.id, randomUUID())),
  delete: (writer: TestClient, target) => writer.store.dispatch(deleteMessage(target.id)),
  react: (writer: TestClient, target) => writer.store.dispatch(toggleReaction(target, '👍')),
  join: ({ member }: TestClient) => addGuest(member, randomUUID().slice(0, 8)),
  renameGroup: ({ member }: TestClient) =>
    callApi(member, 'PUT', `/groups/${member.groupId}`, { name: randomUUID() }),
  renameProfile: ({ member }: TestClient) =>
    callApi(member, 'PUT', `/groups/${member.groupId}/profile`, {
      displayName: randomUUID().slice(0, 8),
    }),
};

/** Each delay is one copy of the step's event, in steps. No delay means that the event is lost. */
function generateSteps(minCopyCount: number) {
  const step = fc.record({
    operation: fc.constantFrom(...Object.keys(OPERATIONS)),
    targetIndex: fc.nat(),
    delays: fc.array(fc.nat(4), { minLength: minCopyCount, maxLength: 2 }),
  });
  return fc.array(step, { minLength: 10, maxLength: 25 });
}

/** Replaces the reader's socket with one whose events the test delivers. */
async function interceptEvents(reader: TestClient) {
  reader.context.connection.closeSocket();
  reader.store.dispatch(setConnectionStatus('online'));
  await reader.context.synchronizer.synchronizeAccount();
  const actions = [];
  const socket = createSocket(server.url, () => reader.member.token).connect();
  socket.onAny((name, payload) => actions.push(getServerEventAction(name)(payload)));
  await waitUntil(() => socket.connected);
  return { socket, takeAction: () => waitUntil(() => actions.shift()) };
}

async function runSteps(steps, { isHttpBlocked = false } = {}): Promise<TestClient> {
  const writer = await startTestClient(await createGroup(server));
  const reader = await startTestClient(await addMember(writer.member));
  const { socket, takeAction } = await interceptEvents(reader);
  if (isHttpBlocked) {
    // On a slow machine a gap would time out, and the failed request would discard the buffer.
    reader.synchronizer.stopTimers();
    reader.network.setMode('offline');
  }
  let deliveries = [];
  const deliverDueEvents = (stepIndex: number) => {
    const dueDeliveries = deliveries.filter(({ dueIndex }) => dueIndex <= stepIndex);
    deliveries = deliveries.filter(({ dueIndex }) => dueIndex > stepIndex);
    dueDeliveries.reverse().forEach(({ action }) => reader.store.dispatch(action));
  };

  for (const [stepIndex, { operation, targetIndex, delays }] of steps.entries()) {
    const targets = writer.getMessages().filter((message) => !message.deletedAt);
    const target = targets[targetIndex % targets.length];
    await OPERATIONS[target ? operation : 'send'](writer, target);
    const action = await takeAction();
    deliveries.push(...delays.map((delay) => ({ action, dueIndex: stepIndex + delay })));
    deliverDueEvents(stepIndex);
  }
  deliverDueEvents(Infinity);
  socket.disconnect();
  await writer.stopClient();
  return reader;
}

/** A reaction to a quoted message leaves its quotes as they are, so that they do not render. */
function omitQuoteRevision(message: MessageData) {
  return { ...message, replyTo: message.replyTo && { ...message.replyTo, revision: undefined } };
}

async function fetchServerState(member: Member) {
  const groupPath = `/groups/${member.groupId}`;
  const { items } = await callApi(member, 'GET', `${groupPath}/members`);
  return {
    group: await callApi(member, 'GET', groupPath),
    messages: (await fetchHistory(member)).map(omitQuoteRevision),
    profiles: Object.fromEntries(items.map((profile) => [profile.id, profile])),
  };
}

async function expectServerState(reader: TestClient) {
  const clientState = {
    group: reader.getGroup(),
    messages: reader.getMessages().map(omitQuoteRevision),
    profiles: reader.getChat().profiles,
  };
  await reader.stopClient();
  expect(clientState).toEqual(await fetchServerState(reader.member));
}

test('duplicated and reordered events give the server state without any request', async () => {
  const property = fc.asyncProperty(generateSteps(1), async (steps) => {
    await expectServerState(await runSteps(steps, { isHttpBlocked: true }));
  });

  await fc.assert(property, { seed: 1, numRuns: 8, endOnFailure: true });
});

test('after dropped, duplicated and reordered events, one poll gives the server state', async () => {
  const property = fc.asyncProperty(generateSteps(0), async (steps) => {
    const reader = await runSteps(steps);
    await reader.synchronizer.synchronizeGroup();
    await expectServerState(reader);
  });

  await fc.assert(property, { seed: 2, numRuns: 12, endOnFailure: true });
});

test('a gap in the revisions is filled without waiting for the poll', async () => {
  const reader = await runSteps([
    { operation: 'send', targetIndex: 0, delays: [] },
    { operation: 'send', targetIndex: 0, delays: [0] },
  ]);

  await expect.poll(reader.getMessages, { timeout: 20_000 }).toHaveLength(2);
});

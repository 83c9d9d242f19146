import { addMember, createGroup, sendMessage } from '@engawa/test-support/clients';
import { banMember } from '@engawa/test-support/moderation';
import { waitUntil } from '@engawa/test-support/polling';
import { beforeAll, expect, test } from 'vitest';

import { retryMessage } from '../src/outbox/outboxSlice';
import { startCluster } from './support/cluster';
import { fetchHistory, startTestClient, type TestClient } from './support/testClient';

const MESSAGE_COUNT = Number(process.env.FAULT_MESSAGE_COUNT ?? 320);
const GROUP_COUNT = Math.ceil(MESSAGE_COUNT / 2000);
const MEMBER_NAMES = ['Haruka', 'Wei', 'Noor'];
const MAX_QUEUED_COUNT = 3;
const RECOVERY_TIMEOUT_MS = 120_000;

let cluster: Awaited<ReturnType<typeof startCluster>>;

beforeAll(async () => {
  cluster = await startCluster();
  return cluster.stopCluster;
});

/** Returns four clients of one group, alternately on the two processes. The first is the creator. */
async function startGroupClients(): Promise<TestClient[]> {
  const creator = await createGroup(cluster.servers[0]);
  const members = await Promise.all(MEMBER_NAMES.map((name) => addMember(creator, name)));
  return Promise.all(
    [creator, ...members].map((member, index) =>
      startTestClient({ ...member, server: cluster.servers[index % 2] }),
    ),
  );
}

/** Sends as a user would: a few messages at a time, retrying each one that shows "Not sent". */
function createSender(client: TestClient) {
  const bodies: string[] = [];
  const retriedBodies = new Set<string>();
  const waitForOutboxSize = (size: number) =>
    waitUntil(() => {
      for (const entry of client.getOutbox().filter(({ error }) => error)) {
        retriedBodies.add(entry.body);
        client.store.dispatch(retryMessage(entry.clientId));
      }
      return client.getOutbox().length <= size;
    }, RECOVERY_TIMEOUT_MS);
  const queueMessages = async (count: number) => {
    for (let index = 0; index < count; index += 1) {
      await waitForOutboxSize(MAX_QUEUED_COUNT - 1);
      bodies.push(`message ${bodies.length}`);
      client.queueMessage(bodies.at(-1));
    }
  };
  return { client, bodies, retriedBodies, queueMessages, waitForOutboxSize };
}

async function interruptConnections(clients: TestClient[]): Promise<void> {
  clients.forEach((client) => client.network.setMode('responses-dropped'));
  // One request takes long enough for the sends in flight to lose their acknowledgements.
  await fetchHistory(clients[0].member);
  clients.forEach((client) => client.network.setMode('online'));
}

test('crashes lose, duplicate and reorder no message', { timeout: 900_000 }, async () => {
  const groups = await Promise.all(Array.from({ length: GROUP_COUNT }, startGroupClients));
  const senders = groups.flat().map(createSender);
  const faults = [
    cluster.servers[0].restartProcess,
    cluster.redis.restartProcess,
    cluster.postgres.restartProcess,
    () => interruptConnections(groups.flat()),
  ];
  const batchSize = MESSAGE_COUNT / senders.length / (faults.length + 1);
  const sendBatch = () => Promise.all(senders.map((sender) => sender.queueMessages(batchSize)));

  await sendBatch();
  for (const injectFault of faults) {
    await Promise.all([injectFault(), sendBatch()]);
  }
  await Promise.all(senders.map((sender) => sender.waitForOutboxSize(0)));

  for (const { client, bodies, retriedBodies } of senders) {
    await client.synchronizer.synchronizeGroup();
    const history = await fetchHistory(client.member);
    const storedBodies = history
      .filter((message) => message.senderProfileId === client.member.profileId)
      .map((message) => message.body);
    // A message that shows "Not sent" does not block later ones.
    const isOrdered = (body: string) => !retriedBodies.has(body);
    expect([...storedBodies].sort()).toEqual([...bodies].sort());
    expect(storedBodies.filter(isOrdered)).toEqual(bodies.filter(isOrdered));
    expect(client.getMessages()).toEqual(history);
  }
});

test('a member who is banned while Redis is down receives nothing more', async () => {
  const [creator, banned, , sender] = await startGroupClients();
  const receivedMessages = [];
  banned.context.connection.subscribeToEvent('message:new', (message) => {
    receivedMessages.push(message);
  });
  await cluster.redis.killProcess();

  await banMember(creator.member, banned.member);
  await sendMessage(sender.member, 'after the ban');

  await waitUntil(() => sender.getBodies().includes('after the ban'));
  await banned.synchronizer.synchronizeGroup();
  expect(receivedMessages).toEqual([]);
  expect(banned.getChat()).toBeUndefined();
});

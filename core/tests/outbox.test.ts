import { addMember, createGroup } from '@engawa/test-support/clients';
import { waitUntil } from '@engawa/test-support/polling';
import { afterEach, expect, inject, test, vi } from 'vitest';

import { RequestError } from '../src/api/errors';
import { LIMITS } from '../src/api/limits.generated';
import { retryMessage } from '../src/outbox/outboxSlice';
import { fetchBodies, startTestClient } from './support/testClient';

const server = inject('server');
const OVERSIZED_BODY = 'x'.repeat(LIMITS.messageBodyLength + 1);

afterEach(() => vi.useRealTimers());

test('messages queued offline are delivered once and in order', async () => {
  const client = await startTestClient(await createGroup(server));
  await client.disconnectNetwork();
  ['a', 'b', 'c'].forEach((body) => client.queueMessage(body));

  await client.reconnectNetwork();

  await client.waitForEmptyOutbox();
  expect(await fetchBodies(client.member)).toEqual(['a', 'b', 'c']);
});

test('a message whose acknowledgement was lost is stored once', async () => {
  const client = await startTestClient(await createGroup(server));
  client.network.setMode('responses-dropped');
  client.queueMessage('hi');
  await waitUntil(async () => (await fetchBodies(client.member)).length > 0);

  await client.reconnectNetwork();

  await client.waitForEmptyOutbox();
  expect(await fetchBodies(client.member)).toEqual(['hi']);
  expect(client.getBodies()).toEqual(['hi']);
});

test('a send that the loss of the network interrupts uses no attempt', async () => {
  const client = await startTestClient(await createGroup(server));
  client.network.setMode('responses-dropped');
  client.queueMessage('hi');

  await client.disconnectNetwork();

  expect(client.getOutbox()).toMatchObject([{ failureCount: 0, error: null }]);
});

test('the outbox is sent after a restart', async () => {
  const creator = await createGroup(server);
  const first = await startTestClient(creator, { isOffline: true });
  first.queueMessage('hi');
  await first.stopClient();

  const second = await startTestClient(creator, { storage: first.storage });

  await second.waitForEmptyOutbox();
  expect(await fetchBodies(creator)).toEqual(['hi']);
});

test('another account on the same device does not load the outbox', async () => {
  const creator = await createGroup(server);
  const first = await startTestClient(creator, { isOffline: true });
  first.queueMessage('hi');
  await first.stopClient();

  const options = { storage: first.storage, isOffline: true };
  const second = await startTestClient(await addMember(creator), options);

  expect(second.getOutbox()).toEqual([]);
});

test('a refused message fails at its first attempt', async () => {
  const client = await startTestClient(await createGroup(server));

  client.queueMessage(OVERSIZED_BODY);
  const failedEntry = await waitUntil(() => client.getOutbox().find((entry) => entry.error));

  expect(failedEntry).toMatchObject({ failureCount: 1, error: { code: 'validation_failed' } });
});

test('a refused message does not block the next one', async () => {
  const client = await startTestClient(await createGroup(server));

  client.queueMessage(OVERSIZED_BODY);
  client.queueMessage('next');
  await waitUntil(() => client.getOutbox().length === 1);

  expect(client.getBodies()).toEqual(['next']);
});

async function startFailingClient(error: RequestError) {
  const client = await startTestClient(await createGroup(server));
  const emitEvent = vi.spyOn(client.context.connection, 'emitEvent').mockRejectedValue(error);
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  client.queueMessage('hi');
  return { client, emitEvent };
}

test('a message is not sent after three server errors', async () => {
  const { client, emitEvent } = await startFailingClient(new RequestError('internal_error'));

  await vi.advanceTimersByTimeAsync(10_000);

  expect(emitEvent).toHaveBeenCalledTimes(3);
  expect(client.getOutbox()).toMatchObject([{ error: { code: 'internal_error' } }]);
});

test('a failed message is delivered by a retry', async () => {
  const { client, emitEvent } = await startFailingClient(new RequestError('internal_error'));
  await vi.advanceTimersByTimeAsync(10_000);
  emitEvent.mockRestore();

  client.store.dispatch(retryMessage(client.getOutbox()[0].clientId));

  await client.waitForEmptyOutbox();
  expect(client.getBodies()).toEqual(['hi']);
});

test('a rate limit delays the message by retryAfterSeconds and uses no attempt', async () => {
  const error = new RequestError('rate_limited', { retryAfterSeconds: 2 });
  const { client, emitEvent } = await startFailingClient(error);

  await vi.advanceTimersByTimeAsync(9000);

  expect(emitEvent).toHaveBeenCalledTimes(5);
  expect(client.getOutbox()).toMatchObject([{ failureCount: 0, error: null }]);
});

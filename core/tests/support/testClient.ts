import { randomUUID } from 'node:crypto';

import { callApi, type Member } from '@engawa/test-support/clients';
import { startProxy } from '@engawa/test-support/network';
import { waitUntil } from '@engawa/test-support/polling';
import { onTestFinished, vi } from 'vitest';

import type { HistoryPage, MessageData } from '../../src/api/generated';
import { selectChat } from '../../src/chat/chatsSlice';
import { type Draft, updateDraft } from '../../src/drafts/draftsSlice';
import { selectGroup } from '../../src/groups/groupsSlice';
import { selectOutboxEntries } from '../../src/outbox/outboxSlice';
import { sendDraft } from '../../src/outbox/sendDraft';
import { selectIsOffline, selectIsOnline } from '../../src/realtime/connectionSlice';
import { startClient } from '../../src/store/client';

function createMemoryStorage(values = new Map<string, string>()) {
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

/** Starts the real client for `member` with its group on screen, behind a network proxy. */
export async function startTestClient(
  member: Member,
  { storage = createMemoryStorage(), isOffline = false } = {},
) {
  const { groupId } = member;
  const network = await startProxy(member.server.url);
  network.setMode(isOffline ? 'offline' : 'online');
  const client = await startClient({
    apiUrl: network.url,
    token: member.token,
    accountId: member.profileId,
    storage,
    createUuid: randomUUID,
    mediaFiles: { uploadFile: vi.fn(), deleteFile: vi.fn() },
  });
  onTestFinished(async () => {
    await client.stopClient();
    network.close();
  });
  const { dispatch, getState } = client.store;
  const synchronizer = client.context.synchronizer.getGroup(groupId);
  synchronizer.observeGroup();
  if (!isOffline) {
    await waitUntil(() => selectIsOnline(getState()));
    await synchronizer.synchronizeGroup();
  }

  const getMessages = () => selectChat(getState(), groupId)?.messages ?? [];
  const getOutbox = () => selectOutboxEntries(getState());
  return {
    ...client,
    member,
    network,
    storage,
    synchronizer,
    getMessages,
    getOutbox,
    getBodies: () => getMessages().map((message) => message.body),
    getChat: () => selectChat(getState(), groupId),
    getGroup: () => selectGroup(getState(), groupId),
    waitForEmptyOutbox: () => waitUntil(() => getOutbox().length === 0),
    queueMessage: (body: string, fields: Partial<Draft> = {}) => {
      dispatch(updateDraft({ groupId, body, ...fields }));
      dispatch(sendDraft(groupId));
    },
    disconnectNetwork: async () => {
      network.setMode('offline');
      await waitUntil(() => selectIsOffline(getState()));
    },
    reconnectNetwork: async () => {
      network.setMode('online');
      await client.context.connection.restartSocket();
    },
  };
}

export type TestClient = Awaited<ReturnType<typeof startTestClient>>;

/** Runs `operation` after the server answers the next matching request, before the client reads it. */
export function delayNextResponse(urlPattern: RegExp, operation: () => Promise<unknown>): void {
  const originalFetch = globalThis.fetch;
  const fetchSpy = vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    const response = await originalFetch(url, options);
    if (urlPattern.test(String(url))) {
      fetchSpy.mockRestore();
      await operation();
    }
    return response;
  });
  onTestFinished(() => fetchSpy.mockRestore());
}

/** Returns every message of the group from the server, oldest first. */
export async function fetchHistory(member: Member): Promise<MessageData[]> {
  const messages: MessageData[] = [];
  let page: HistoryPage;
  do {
    const path = `/groups/${member.groupId}/messages?afterSequence=${messages.at(-1)?.sequence ?? 0}`;
    page = await callApi<HistoryPage>(member, 'GET', path);
    messages.push(...page.items);
  } while (page.hasNewer);
  return messages;
}

export async function fetchBodies(member: Member): Promise<string[]> {
  return (await fetchHistory(member)).map((message) => message.body);
}

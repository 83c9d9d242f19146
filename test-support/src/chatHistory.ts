// Arranges and reads a group's messages.
import type { GroupData, HistoryPage, MessageData } from '@engawa/core/api/generated';

import { callApi, type Member, sendEvent } from './clients';
import { executeSql, type ServerInfo } from './server';

/**
 * Appends "Game record 1" to "Game record `count`", without the rate limit. It emits no event, so
 * call it before a client opens the group.
 */
export async function insertMessages(server: ServerInfo, sender: Member, count: number) {
  await executeSql(
    server,
    `WITH updated AS (
       UPDATE groups SET revision = revision + ${count} WHERE id = '${sender.groupId}'
       RETURNING id, revision - ${count} AS base
     )
     INSERT INTO messages
       (id, group_id, sender_profile_id, client_id, sequence, revision, body, search_text, created_at)
     SELECT gen_random_uuid(), id, '${sender.profileId}', gen_random_uuid(), base + n, base + n,
       'Game record ' || n, 'game record ' || n, '${new Date().toISOString()}'
     FROM updated, generate_series(1, ${count}) AS n`,
  );
}

export async function setMessageAge(server: ServerInfo, message: MessageData, ageHours: number) {
  const createdAt = new Date(Date.now() - ageHours * 3_600_000).toISOString();
  await executeSql(
    server,
    `UPDATE messages SET created_at = '${createdAt}' WHERE id = '${message.id}'`,
  );
}

/** Moves the read cursor of `member` to the group's latest message. */
export async function markChatRead(member: Member) {
  const path = `/groups/${member.groupId}`;
  const { lastMessage } = await callApi<GroupData>(member, 'GET', path);
  await callApi(member, 'PUT', `${path}/read-cursor`, { sequence: lastMessage?.sequence });
}

export async function sendReceipts(reader: Member, messages: MessageData[]) {
  const messageIds = messages.map((message) => message.id);
  await sendEvent(reader, 'receipt:read', { groupId: reader.groupId, messageIds });
}

export async function addReaction(member: Member, message: MessageData, emoji: string) {
  await sendEvent(member, 'reaction:toggle', { messageId: message.id, emoji, isActive: true });
}

/** Returns the latest page, oldest first. */
export async function listMessages(member: Member): Promise<MessageData[]> {
  return (await callApi<HistoryPage>(member, 'GET', `/groups/${member.groupId}/messages`)).items;
}

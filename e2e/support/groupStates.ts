import { callApi, type Member, type User } from '@engawa/test-support/clients';
import { executeSql, type ServerInfo } from '@engawa/test-support/server';

const MAX_GROUP_MEMBERS = 2000;

export async function revokeInvite(creator: Member): Promise<void> {
  await callApi(creator, 'POST', `/groups/${creator.groupId}/invite`);
}

export async function expireInvite(server: ServerInfo, groupId: string): Promise<void> {
  await executeSql(
    server,
    `UPDATE invites SET expires_at = '2000-01-01' WHERE group_id = '${groupId}'`,
  );
}

export async function fillGroup(server: ServerInfo, groupId: string): Promise<void> {
  await executeSql(
    server,
    `UPDATE groups SET member_count = ${MAX_GROUP_MEMBERS} WHERE id = '${groupId}'`,
  );
}

export async function banGuests(server: ServerInfo, groupId: string): Promise<void> {
  await executeSql(
    server,
    `UPDATE profiles SET status = 'banned' WHERE group_id = '${groupId}' AND guest_id IS NOT NULL`,
  );
}

/** Undoes `makeGroupReadOnly`. */
export async function restoreCreator(server: ServerInfo, creator: User & Member): Promise<void> {
  await executeSql(
    server,
    `UPDATE groups SET creator_user_id = '${creator.userId}' WHERE id = '${creator.groupId}'`,
  );
}

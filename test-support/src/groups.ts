import { randomUUID } from 'node:crypto';

import { callApi, signInUser, type User } from './clients';
import { executeSql, type ServerInfo } from './server';

/** Returns a user who has created "Go Club" and has not chosen a display name. */
export async function startGroupCreation(server: ServerInfo): Promise<User> {
  const user = await signInUser(server);
  await callApi(user, 'POST', '/groups', { clientId: randomUUID(), name: 'Go Club' });
  return user;
}

export async function makeGroupReadOnly(server: ServerInfo, groupId: string): Promise<void> {
  await executeSql(server, `UPDATE groups SET creator_user_id = NULL WHERE id = '${groupId}'`);
}

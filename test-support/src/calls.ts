// The other side of a call, which signals its state and has no audio.
import type { CallData, CurrentCallData } from '@engawa/core/api/generated';

import { type ApiClient, callApi, type Member, sendEvent } from './clients';
import { waitUntil } from './polling';
import { executeSql, type ServerInfo } from './server';

export function ringMember(caller: ApiClient, callee: Member): Promise<CallData> {
  return sendEvent(caller, 'call:invite', { calleeProfileId: callee.profileId });
}

/** Waits until `client` has a ringing or connected call, and sends `name` for it. */
export async function sendCallEvent(
  client: ApiClient,
  name: 'call:answer' | 'call:decline' | 'call:end',
  fields: { isFailed?: boolean } = {},
): Promise<CallData> {
  const call = await waitUntil(
    async () => (await callApi<CurrentCallData>(client, 'GET', '/calls/current')).call,
  );
  return sendEvent(client, name, { callId: call.id, ...fields });
}

export async function addMissedCall(caller: ApiClient, callee: Member): Promise<void> {
  await ringMember(caller, callee);
  await sendCallEvent(caller, 'call:end');
}

export async function expireCalls(server: ServerInfo, { groupId }: Member): Promise<void> {
  await executeSql(server, `UPDATE calls SET expires_at = now() WHERE group_id = '${groupId}'`);
}

/** Returns the stored state of the only call in the member's group. */
export function readCallState(server: ServerInfo, { groupId }: Member): Promise<string> {
  return executeSql(server, `SELECT state FROM calls WHERE group_id = '${groupId}'`);
}

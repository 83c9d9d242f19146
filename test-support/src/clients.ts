// API clients that arrange data and act as the other members in a test.
import { randomUUID } from 'node:crypto';

import type { ClientEventPayloads, ClientEventResults } from '@engawa/core/api/events';
import type {
  GroupData,
  GuestSession,
  InviteData,
  MessageData,
  OwnProfileData,
} from '@engawa/core/api/generated';
import { sendRequest } from '@engawa/core/api/http';
import { createSocket, emitEvent } from '@engawa/core/realtime/socket';

interface Server {
  url: string;
}

export interface ApiClient {
  server: Server;
  token: string;
}

export interface User extends ApiClient {
  email: string;
  userId: string;
}

export interface Member extends ApiClient {
  groupId: string;
  profileId: string;
}

export function callApi<Result = unknown>(
  { server, token }: ApiClient,
  method: string,
  path: string,
  body?: unknown,
): Promise<Result> {
  return sendRequest<Result>({ url: server.url + path, method, body, token });
}

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function signInUser(
  server: Server,
  email = generateEmail(),
  isOperator = false,
): Promise<User> {
  const session = await sendRequest<{ token: string; userId: string }>({
    url: `${server.url}/dev/sessions`,
    method: 'POST',
    body: { email, isOperator },
  });
  return { server, email, ...session };
}

async function completeProfile(user: User, groupId: string, displayName: string) {
  const path = `/groups/${groupId}/profile`;
  const profile = await callApi<OwnProfileData>(user, 'PUT', path, { displayName });
  return { ...user, groupId, profileId: profile.id };
}

interface GroupOptions {
  name?: string;
  description?: string;
  displayName?: string;
  email?: string;
}

/** Returns the creator. */
export async function createGroup(
  server: Server,
  { name = 'Go Club', description, displayName = 'Ken', email }: GroupOptions = {},
): Promise<User & Member> {
  const user = await signInUser(server, email);
  const body = { clientId: randomUUID(), name, description };
  const group = await callApi<GroupData>(user, 'POST', '/groups', body);
  return completeProfile(user, group.id, displayName);
}

export function getInvite(member: Member): Promise<InviteData> {
  return callApi(member, 'GET', `/groups/${member.groupId}/invite`);
}

/** Returns a user who has accepted the invite and has not chosen a display name. */
export async function addIncompleteMember(inviter: Member, email?: string): Promise<User> {
  const user = await signInUser(inviter.server, email);
  await callApi(user, 'POST', `/invites/${(await getInvite(inviter)).token}/accept`);
  return user;
}

export async function addMember(
  inviter: Member,
  displayName = 'Haruka',
  email?: string,
): Promise<User & Member> {
  return completeProfile(await addIncompleteMember(inviter, email), inviter.groupId, displayName);
}

export async function addGuest(
  inviter: Member,
  displayName = 'Mia',
): Promise<Member & { deviceKey: string }> {
  const { server, groupId } = inviter;
  const deviceKey = randomUUID();
  const { token, profile } = await sendRequest<GuestSession>({
    url: `${server.url}/guests/join`,
    method: 'POST',
    body: { inviteToken: (await getInvite(inviter)).token, displayName, deviceKey },
  });
  return { server, token, groupId, profileId: profile.id, deviceKey };
}

/** Emits one event on a short-lived socket and returns the acknowledged data. */
export async function sendEvent<Name extends keyof ClientEventPayloads>(
  { server, token }: ApiClient,
  name: Name,
  payload: ClientEventPayloads[Name],
): Promise<ClientEventResults[Name]> {
  const socket = createSocket(server.url, () => token);
  try {
    await new Promise<void>((resolve, reject) => {
      socket.once('connect', resolve).once('connect_error', reject).connect();
    });
    return await emitEvent(socket, name, payload);
  } finally {
    socket.disconnect();
  }
}

export function sendMessage(
  sender: Member,
  body: string,
  fields: Partial<ClientEventPayloads['message:send']> = {},
): Promise<MessageData> {
  const payload = { groupId: sender.groupId, clientId: randomUUID(), body, ...fields };
  return sendEvent(sender, 'message:send', payload);
}

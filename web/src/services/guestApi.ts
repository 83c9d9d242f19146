import type {
  DeviceCredential,
  GroupPage,
  GuestJoin,
  GuestMembershipLookup,
  GuestSession,
  GuestSessionCreate,
  InviteMembership,
  InvitePreview,
} from '@engawa/core/api/generated';
import { sendRequest } from '@engawa/core/api/http';

import { getOrCreateDeviceKey, readDeviceKey } from './deviceKey';

export function fetchInvitePreview(inviteToken: string): Promise<InvitePreview> {
  return sendRequest({ url: `/invites/${inviteToken}` });
}

export function fetchInviteMembership(inviteToken: string): Promise<InviteMembership> {
  const body: GuestMembershipLookup = { inviteToken, deviceKey: readDeviceKey() };
  return sendRequest({ url: '/guests/membership', method: 'POST', body });
}

export function fetchGuestGroups(): Promise<GroupPage> {
  const body: DeviceCredential = { deviceKey: readDeviceKey() };
  return sendRequest({ url: '/guests/groups', method: 'POST', body });
}

export function joinAsGuest(inviteToken: string, displayName: string): Promise<GuestSession> {
  const body: GuestJoin = { inviteToken, displayName, deviceKey: getOrCreateDeviceKey() };
  return sendRequest({ url: '/guests/join', method: 'POST', body });
}

export function createGuestSession(groupId: string): Promise<GuestSession> {
  const body: GuestSessionCreate = { groupId, deviceKey: getOrCreateDeviceKey() };
  return sendRequest({ url: '/guests/session', method: 'POST', body });
}

/** Also works for a former or suspended guest, who has no token. */
export function deleteGuestData(groupId: string): Promise<void> {
  const body: GuestSessionCreate = { groupId, deviceKey: readDeviceKey() };
  return sendRequest({ url: '/guests/deletion', method: 'POST', body });
}

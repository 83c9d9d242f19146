import { expect, test } from 'vitest';

import { getServerEventAction } from '../realtime/events';
import { endMembership } from '../sync/actions';
import { invitesSlice } from './invitesSlice';

const groupId = 'group';

function receiveInvite(token: string, expiresAt: string) {
  const invite = { token, url: `https://engawa.example/i/${token}`, expiresAt, isExpired: false };
  return getServerEventAction('invite:update')({ groupId, invite });
}

const storedState = invitesSlice.reducer(undefined, receiveInvite('current', '2027-04-15T10:00Z'));

test('a newer invite replaces the stored one', () => {
  const state = invitesSlice.reducer(storedState, receiveInvite('newer', '2027-04-15T10:01Z'));

  expect(state.byGroupId[groupId]?.token).toBe('newer');
});

test('a revoked invite that arrives late is ignored', () => {
  const state = invitesSlice.reducer(storedState, receiveInvite('older', '2027-04-15T09:59Z'));

  expect(state.byGroupId[groupId]?.token).toBe('current');
});

test('the invite is erased when the membership ends', () => {
  const state = invitesSlice.reducer(storedState, endMembership({ groupId, reason: 'removed' }));

  expect(state.byGroupId).toEqual({});
});

import { createSlice } from '@reduxjs/toolkit';

import { api, type InviteData } from '../api/generated';
import { getServerEventAction } from '../realtime/events';
import { endMembership } from '../sync/actions';

/** Persisted, so that the last known invite can be shown without a connection. */
interface InvitesState {
  byGroupId: Record<string, InviteData>;
}

const initialState: InvitesState = { byGroupId: {} };

/** A replacement expires later than the invite it replaces, so a late response cannot undo it. */
function storeInvite(state: InvitesState, groupId: string, invite: InviteData): void {
  const stored = state.byGroupId[groupId];
  const isSuperseded =
    stored &&
    stored.token !== invite.token &&
    Date.parse(stored.expiresAt) > Date.parse(invite.expiresAt);
  if (!isSuperseded) {
    state.byGroupId[groupId] = invite;
  }
}

export const invitesSlice = createSlice({
  name: 'invites',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(getServerEventAction('invite:update'), (state, { payload }) =>
        storeInvite(state, payload.groupId, payload.invite),
      )
      .addCase(endMembership, (state, { payload }) => {
        delete state.byGroupId[payload.groupId];
      })
      .addMatcher(api.endpoints.getInvite.matchFulfilled, (state, { meta, payload }) =>
        storeInvite(state, meta.arg.originalArgs.groupId, payload),
      )
      .addMatcher(api.endpoints.replaceInvite.matchFulfilled, (state, { meta, payload }) =>
        storeInvite(state, meta.arg.originalArgs.groupId, payload),
      );
  },
  selectors: {
    selectInvite: (state, groupId: string) => state.byGroupId[groupId],
  },
});

export const { selectInvite } = invitesSlice.selectors;

import { isAnyOf, isRejectedWithValue } from '@reduxjs/toolkit';

import { toAppError } from '../api/errors';
import { api } from '../api/generated';
import { advanceReadCursor } from '../groups/groupsSlice';
import { endSession, setConnectionStatus, setForeground } from '../realtime/connectionSlice';
import { getServerEventAction } from '../realtime/events';
import type { StartListening } from '../store/context';
import { endMembership, type MembershipEndReason } from './actions';
import { extractChange } from './changes';

interface EndpointCall {
  originalArgs?: { groupId?: string };
}

const readCursorUpdate = getServerEventAction('read-cursor:update');
const membershipEnd = getServerEventAction('membership:end');
const isRefusedRequest = isRejectedWithValue();

function addConnectionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: setConnectionStatus,
    effect: async ({ payload: status }, { dispatch, extra }) => {
      if (status === 'online') {
        dispatch(api.internalActions.onOnline());
        await extra.synchronizer.synchronizeAccount();
      }
    },
  });
  startListening({
    actionCreator: setForeground,
    effect: async ({ payload: isForeground }, { getOriginalState, extra }) => {
      const previous = getOriginalState().connection;
      if (isForeground && !previous.isForeground) {
        await (previous.status === 'offline'
          ? extra.connection.restartSocket()
          : extra.synchronizer.synchronizeAccount());
      }
    },
  });
  startListening({
    actionCreator: getServerEventAction('session:end'),
    effect: (_, { dispatch }) => void dispatch(endSession()),
  });
  startListening({
    actionCreator: endSession,
    effect: (_, { extra }) => extra.connection.closeSocket(),
  });
}

function addGroupListeners(startListening: StartListening): void {
  startListening({
    predicate: (action) => extractChange(action) !== null,
    effect: (action, { extra }) => {
      const change = extractChange(action);
      if (change) {
        extra.synchronizer.getGroup(change.groupId).receiveChange(change);
      }
    },
  });
  startListening({
    actionCreator: readCursorUpdate,
    effect: ({ payload }, { dispatch, extra }) => {
      dispatch(advanceReadCursor(payload));
      extra.synchronizer.getGroup(payload.groupId).refreshSummary();
    },
  });
  // A block changes previews and unread counts without changing any revision.
  startListening({
    matcher: isAnyOf(
      getServerEventAction('block:update'),
      api.endpoints.blockProfile.matchFulfilled,
      api.endpoints.unblockProfile.matchFulfilled,
    ),
    effect: (_, { extra }) => extra.synchronizer.synchronizeAccount(),
  });
}

function addAccessListeners(startListening: StartListening): void {
  startListening({
    actionCreator: membershipEnd,
    effect: ({ payload }, { dispatch }) => void dispatch(endMembership(payload)),
  });
  startListening({
    matcher: api.endpoints.leaveGroup.matchFulfilled,
    effect: ({ meta }, { dispatch }) =>
      void dispatch(endMembership({ ...meta.arg.originalArgs, reason: 'left' })),
  });
  startListening({
    matcher: api.endpoints.deleteGroup.matchFulfilled,
    effect: ({ meta }, { dispatch }) =>
      void dispatch(endMembership({ ...meta.arg.originalArgs, reason: 'group_deleted' })),
  });
  startListening({
    matcher: isRefusedRequest,
    effect: ({ payload, meta }, { dispatch }) => {
      const { code, params } = toAppError(payload);
      const groupId = (meta.arg as EndpointCall).originalArgs?.groupId;
      if (code === 'authentication_required') {
        dispatch(endSession());
      } else if (code === 'membership_required' && groupId) {
        const reason = (params.reason ?? 'unknown') as MembershipEndReason;
        dispatch(endMembership({ groupId, reason }));
      }
    },
  });
}

export function addSyncListeners(startListening: StartListening): void {
  addConnectionListeners(startListening);
  addGroupListeners(startListening);
  addAccessListeners(startListening);
}

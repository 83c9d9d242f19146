// Actions that more than one slice handles.
import { createAction, isAnyOf } from '@reduxjs/toolkit';

import type { ServerEventPayloads } from '../api/events';
import type {
  GroupChanges,
  GroupData,
  HistoryPage,
  MeetingData,
  MessageData,
  ProfileData,
} from '../api/generated';

/** One revision of a group: the new state of the one object that it changed. */
export type GroupChange = { groupId: string; revision: number } & (
  | { type: 'message'; message: MessageData }
  | { type: 'profile'; profile: ProfileData }
  | { type: 'group'; group: ServerEventPayloads['group:update'] }
  | { type: 'meeting'; meeting: MeetingData | null }
);

export type MembershipEndReason = ServerEventPayloads['membership:end']['reason'] | 'unknown';

/** Dispatched in revision order, without gaps. */
export const applyChange = createAction<GroupChange>('sync/applyChange');

export const receiveChanges = createAction<GroupChanges>('sync/receiveChanges');

export const isChangeAction = isAnyOf(applyChange, receiveChanges);

/** Replaces everything cached for a group. `group` was read before the other two. */
export const receiveSnapshot = createAction<{
  group: GroupData;
  profiles: ProfileData[];
  page: HistoryPage;
}>('sync/receiveSnapshot');

/** The server's answer to this client's own change, shown without waiting for its revision. */
export const acknowledgeMessage = createAction<MessageData>('sync/acknowledgeMessage');

export const endMembership = createAction<{ groupId: string; reason: MembershipEndReason }>(
  'sync/endMembership',
);

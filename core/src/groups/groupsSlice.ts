import { createSelector, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { AppError } from '../api/errors';
import { api, type GroupData, type OwnProfileData } from '../api/generated';
import { updateQuotes } from '../chat/quotes';
import {
  applyChange,
  endMembership,
  type GroupChange,
  isChangeAction,
  type MembershipEndReason,
  receiveChanges,
  receiveSnapshot,
} from '../sync/actions';

interface GroupsState {
  byId: Record<string, GroupData>;
  isListLoaded: boolean;
  listError: AppError | null;
  endReasons: Record<string, MembershipEndReason>;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

type GroupSummary = Pick<GroupData, 'id'> &
  Partial<Pick<GroupData, 'lastMessage' | 'lastMessageSender' | 'unreadCount' | 'memberCount'>>;

const initialState: GroupsState = {
  byId: {},
  isListLoaded: false,
  listError: null,
  endReasons: {},
  clockOffsetMs: 0,
};

function markReadUpTo(group: GroupData, sequence: number): GroupData {
  const lastReadSequence = Math.max(group.currentProfile.lastReadSequence, sequence);
  return {
    ...group,
    currentProfile: { ...group.currentProfile, lastReadSequence },
    unreadCount: (group.lastMessage?.sequence ?? 0) <= lastReadSequence ? 0 : group.unreadCount,
  };
}

function storeGroup(state: GroupsState, group: GroupData): void {
  const stored = state.byId[group.id];
  if (!stored || stored.revision <= group.revision) {
    // The local read cursor is ahead of the server's until it has been sent.
    state.byId[group.id] = markReadUpTo(group, stored?.currentProfile.lastReadSequence ?? 0);
    delete state.endReasons[group.id];
  }
}

function applyGroupChange(group: GroupData, change: GroupChange): void {
  group.revision = change.revision;
  if (change.type === 'group') {
    Object.assign(group, change.group);
  } else if (change.type === 'meeting') {
    group.meeting = change.meeting;
  } else if (change.type === 'profile') {
    [group.currentProfile, group.lastMessageSender].forEach((profile) => {
      if (profile?.id === change.profile.id) {
        Object.assign(profile, change.profile);
      }
    });
  } else if (group.lastMessage?.id === change.message.id) {
    group.lastMessage = change.message;
  }
}

function getActivityTime(group: GroupData): number {
  return Date.parse(group.lastMessage?.createdAt ?? group.currentProfile.joinedAt);
}

const { acceptInvite, createGroup, updateGroup, updateProfile } = api.endpoints;

export const groupsSlice = createSlice({
  name: 'groups',
  initialState,
  reducers: {
    receiveGroupList(state, action: PayloadAction<{ groups: GroupData[]; clockOffsetMs: number }>) {
      action.payload.groups.forEach((group) => storeGroup(state, group));
      state.clockOffsetMs = action.payload.clockOffsetMs;
      state.isListLoaded = true;
    },
    setGroupListError(state, { payload }: PayloadAction<AppError | null>) {
      state.listError = payload;
    },
    receiveOwnProfile(state, { payload: profile }: PayloadAction<OwnProfileData>) {
      const group = state.byId[profile.groupId];
      if (group && group.currentProfile.revision <= profile.revision) {
        storeGroup(state, { ...group, currentProfile: profile });
      }
    },
    updateSummary(state, { payload }: PayloadAction<GroupSummary>) {
      Object.assign(state.byId[payload.id] ?? {}, payload);
    },
    advanceReadCursor(state, { payload }: PayloadAction<{ groupId: string; sequence: number }>) {
      const group = state.byId[payload.groupId];
      if (group && group.currentProfile.lastReadSequence < payload.sequence) {
        state.byId[group.id] = markReadUpTo(group, payload.sequence);
      }
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(applyChange, (state, { payload: change }) => {
        const group = state.byId[change.groupId];
        if (group && group.revision < change.revision) {
          applyGroupChange(group, change);
        }
      })
      .addCase(receiveChanges, (state, { payload }) => storeGroup(state, payload.group))
      .addCase(receiveSnapshot, (state, { payload: { group } }) => {
        delete state.byId[group.id];
        storeGroup(state, group);
      })
      .addCase(endMembership, (state, { payload: { groupId, reason } }) => {
        delete state.byId[groupId];
        if (reason !== 'unknown' || !state.endReasons[groupId]) {
          state.endReasons[groupId] = reason;
        }
      })
      .addMatcher(isChangeAction, (state, action) => {
        updateQuotes(
          Object.values(state.byId).flatMap((group) => group.lastMessage ?? []),
          action,
        );
      })
      .addMatcher(
        isAnyOf(
          acceptInvite.matchFulfilled,
          createGroup.matchFulfilled,
          updateGroup.matchFulfilled,
        ),
        (state, { payload }) => storeGroup(state, payload),
      )
      .addMatcher(updateProfile.matchFulfilled, (state, action) => {
        groupsSlice.caseReducers.receiveOwnProfile(state, action);
      });
  },
  selectors: {
    selectGroup: (state, groupId: string) => state.byId[groupId],
    /** Most recently active first. */
    selectGroups: createSelector([(state: GroupsState) => state.byId], (byId) =>
      Object.values(byId).sort((a, b) => getActivityTime(b) - getActivityTime(a)),
    ),
    selectIsGroupListLoaded: (state) => state.isListLoaded,
    selectGroupListError: (state) => state.listError,
    selectMembershipEndReason: (state, groupId: string) => state.endReasons[groupId],
    selectClockOffset: (state) => state.clockOffsetMs,
  },
});

export const {
  receiveGroupList,
  setGroupListError,
  receiveOwnProfile,
  updateSummary,
  advanceReadCursor,
} = groupsSlice.actions;

export const {
  selectGroup,
  selectGroups,
  selectIsGroupListLoaded,
  selectGroupListError,
  selectMembershipEndReason,
  selectClockOffset,
} = groupsSlice.selectors;

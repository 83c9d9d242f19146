import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';

import type { AppError } from '../api/errors';
import type { HistoryPage, MessageData, ProfileData, ReadCount } from '../api/generated';
import { getServerEventAction } from '../realtime/events';
import {
  acknowledgeMessage,
  applyChange,
  endMembership,
  receiveChanges,
  receiveSnapshot,
} from '../sync/actions';
import { addPage, mergeMessages, type MessageWindow, type PageRequest } from './messageWindow';

export interface Chat extends MessageWindow {
  /** Every change up to this revision has been applied. */
  revision: number;
  /** Current and former members, by profile ID. */
  profiles: Record<string, ProfileData>;
}

interface ChatsState {
  byGroupId: Record<string, Chat>;
  syncErrors: Record<string, AppError | null>;
}

const initialState: ChatsState = { byGroupId: {}, syncErrors: {} };

const receiptRead = getServerEventAction('receipt:read');

// `current` avoids the creation of an Immer proxy for each of thousands of messages.
function storeMessages(chat: Chat, messages: MessageData[]): void {
  chat.messages = mergeMessages(current(chat), messages);
}

function storeProfile(chat: Chat, profile: ProfileData): void {
  if ((chat.profiles[profile.id]?.revision ?? 0) < profile.revision) {
    chat.profiles[profile.id] = profile;
  }
}

function storeReadCounts(chat: Chat, readCounts: ReadCount[]): void {
  const counts = new Map(readCounts.map(({ messageId, readCount }) => [messageId, readCount]));
  chat.messages = current(chat).messages.map((message) => {
    const readCount = counts.get(message.id) ?? 0;
    return readCount > message.readCount ? { ...message, readCount } : message;
  });
}

export const chatsSlice = createSlice({
  name: 'chats',
  initialState,
  reducers: {
    receivePage(
      state,
      { payload }: PayloadAction<{ groupId: string; request: PageRequest; page: HistoryPage }>,
    ) {
      const chat = state.byGroupId[payload.groupId];
      if (chat) {
        Object.assign(chat, addPage(current(chat), payload.request, payload.page));
      }
    },
    setSyncError(state, { payload }: PayloadAction<{ groupId: string; error: AppError | null }>) {
      state.syncErrors[payload.groupId] = payload.error;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(receiveSnapshot, (state, { payload: { group, profiles, page } }) => {
        state.byGroupId[group.id] = {
          revision: group.revision,
          profiles: Object.fromEntries(profiles.map((profile) => [profile.id, profile])),
          messages: page.items,
          hasOlder: page.hasOlder,
          hasNewer: page.hasNewer,
        };
        delete state.syncErrors[group.id];
      })
      .addCase(receiveChanges, (state, { payload: changes }) => {
        const chat = state.byGroupId[changes.group.id];
        if (chat) {
          storeMessages(chat, changes.messages);
          storeReadCounts(chat, changes.readCounts);
          changes.profiles.forEach((profile) => storeProfile(chat, profile));
          chat.revision = changes.revision;
        }
        delete state.syncErrors[changes.group.id];
      })
      .addCase(applyChange, (state, { payload: change }) => {
        const chat = state.byGroupId[change.groupId];
        if (!chat) {
          return;
        }
        if (change.type === 'message') {
          storeMessages(chat, [change.message]);
        } else if (change.type === 'profile') {
          storeProfile(chat, change.profile);
        }
        chat.revision = change.revision;
      })
      .addCase(acknowledgeMessage, (state, { payload: message }) => {
        const chat = state.byGroupId[message.groupId];
        if (chat) {
          storeMessages(chat, [message]);
        }
      })
      .addCase(endMembership, (state, { payload }) => {
        delete state.byGroupId[payload.groupId];
      })
      .addCase(receiptRead, (state, { payload }) => {
        const chat = state.byGroupId[payload.groupId];
        if (chat) {
          storeReadCounts(chat, payload.counts);
        }
      });
  },
  selectors: {
    selectChat: (state, groupId: string) => state.byGroupId[groupId],
    selectProfiles: (state, groupId: string) => state.byGroupId[groupId]?.profiles,
    selectProfile: (state, groupId: string, profileId: string) =>
      state.byGroupId[groupId]?.profiles[profileId],
    selectSyncError: (state, groupId: string) => state.syncErrors[groupId] ?? null,
  },
});

export const { receivePage, setSyncError } = chatsSlice.actions;
export const { selectChat, selectProfiles, selectProfile, selectSyncError } = chatsSlice.selectors;

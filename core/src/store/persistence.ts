import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { createTransform, getStoredState, type PersistConfig, persistReducer } from 'redux-persist';

import type { GroupData } from '../api/generated';
import type { Chat } from '../chat/chatsSlice';
import { createMergingStorage, type KeyValueStorage } from './mergingStorage';
import { reducers } from './reducer';

/** Increment it, and add a `migrate` function, when the shape of a persisted slice changes. */
const FORMAT_VERSION = 1;
const CACHE_THROTTLE_MS = 500;
const CACHED_MESSAGE_COUNT = 50;
// Android's AsyncStorage cannot read a value above 2 MB, and a character can take 3 bytes.
const MAX_CACHED_CHARACTERS = 600_000;

function getLastMessageTime(chat: Chat): number {
  return Date.parse(chat.messages.at(-1)?.createdAt ?? '') || 0;
}

/** Keeps the last messages of the most recently active chats that fit in the size limit. */
function limitChats(chats: Record<string, Chat>): Record<string, Chat> {
  const limitedChats: Record<string, Chat> = {};
  let remainingCharacters = MAX_CACHED_CHARACTERS;
  const entries = Object.entries(chats).sort(
    ([, a], [, b]) => getLastMessageTime(b) - getLastMessageTime(a),
  );
  for (const [groupId, chat] of entries) {
    const messages = chat.messages.slice(-CACHED_MESSAGE_COUNT);
    const hasOlder = chat.hasOlder || messages.length < chat.messages.length;
    const limitedChat = { ...chat, messages, hasOlder };
    const characterCount = JSON.stringify(limitedChat).length;
    if (characterCount <= remainingCharacters) {
      limitedChats[groupId] = limitedChat;
      remainingCharacters -= characterCount;
    }
  }
  return limitedChats;
}

export interface PersistenceOptions {
  /** The user ID or the guest's profile ID. No stored state is shared between two accounts. */
  accountId: string;
  storage: KeyValueStorage;
}

function getKeyPrefix(accountId: string): string {
  return `engawa:${accountId}:`;
}

/** Returns an account's cached groups without starting its client. */
export async function readStoredGroups({
  accountId,
  storage,
}: PersistenceOptions): Promise<GroupData[]> {
  const config = { key: 'groups', keyPrefix: getKeyPrefix(accountId), storage };
  const state = (await getStoredState(config)) as ReturnType<typeof reducers.groups> | undefined;
  return Object.values(state?.byId ?? {});
}

/** `onStorageError` is called when a draft or the outbox could not be written. */
export function createPersistedReducer(
  { accountId, storage }: PersistenceOptions,
  onStorageError: () => void,
) {
  const persistSlice = <State>(
    key: string,
    reducer: Reducer<State>,
    config: Partial<PersistConfig<State>>,
  ) => {
    // A rehydration that timed out would overwrite the stored state with the initial one.
    const defaults = { key, storage, version: FORMAT_VERSION, timeout: 0 };
    const keyPrefix = getKeyPrefix(accountId);
    return persistReducer({ ...defaults, keyPrefix, ...config }, reducer) as Reducer<State>;
  };
  const buildUserInputConfig = () => ({
    whitelist: ['entries'],
    storage: createMergingStorage(storage),
    writeFailHandler: onStorageError,
  });

  return combineReducers({
    ...reducers,
    outbox: persistSlice('outbox', reducers.outbox, buildUserInputConfig()),
    drafts: persistSlice('drafts', reducers.drafts, buildUserInputConfig()),
    blocks: persistSlice('blocks', reducers.blocks, {}),
    invites: persistSlice('invites', reducers.invites, {}),
    groups: persistSlice('groups', reducers.groups, {
      whitelist: ['byId', 'isListLoaded', 'clockOffsetMs'],
      throttle: CACHE_THROTTLE_MS,
    }),
    chats: persistSlice('chats', reducers.chats, {
      whitelist: ['byGroupId'],
      throttle: CACHE_THROTTLE_MS,
      transforms: [createTransform(limitChats, null, { whitelist: ['byGroupId'] })],
    }),
  });
}

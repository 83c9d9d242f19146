// Keeps a group's preview and counts current between fetches, by the server's rules.
import type { MessageData } from '../api/generated';
import { selectBlockedIds } from '../blocks/blocksSlice';
import { selectChat, selectProfile } from '../chat/chatsSlice';
import type { RootState, StoreAccess } from '../store/reducer';
import type { GroupChange } from '../sync/actions';
import { selectGroup, updateSummary } from './groupsSlice';

function isVisible(state: RootState, message: MessageData): boolean {
  return !message.deletedAt && !selectBlockedIds(state).has(message.senderProfileId);
}

function isUnread(state: RootState, message: MessageData): boolean {
  const reader = selectGroup(state, message.groupId)?.currentProfile;
  return (
    reader !== undefined &&
    message.sequence > reader.lastReadSequence &&
    message.senderProfileId !== reader.id
  );
}

function buildPreview(state: RootState, message: MessageData | undefined) {
  const sender = message && selectProfile(state, message.groupId, message.senderProfileId);
  return { lastMessage: message ?? null, lastMessageSender: sender ?? null };
}

function addMessage({ dispatch, getState }: StoreAccess, message: MessageData): void {
  const state = getState();
  const group = selectGroup(state, message.groupId);
  if (group && isVisible(state, message)) {
    const unreadCount = group.unreadCount + Number(isUnread(state, message));
    dispatch(updateSummary({ id: group.id, unreadCount, ...buildPreview(state, message) }));
  }
}

function recountMembers({ dispatch, getState }: StoreAccess, groupId: string): void {
  const profiles = Object.values(selectChat(getState(), groupId)?.profiles ?? {});
  const memberCount = profiles.filter((profile) => profile.isMember).length;
  dispatch(updateSummary({ id: groupId, memberCount }));
}

/** Returns false, and changes nothing, when the cached messages are not enough. */
export function recomputeSummary({ dispatch, getState }: StoreAccess, groupId: string): boolean {
  const state = getState();
  const group = selectGroup(state, groupId);
  const chat = selectChat(state, groupId);
  if (!group || !chat || chat.hasNewer || chat.revision < group.revision) {
    return false;
  }
  const visible = chat.messages.filter((message) => isVisible(state, message));
  const oldestSequence = visible[0]?.sequence ?? Infinity;
  if (chat.hasOlder && oldestSequence > group.currentProfile.lastReadSequence) {
    return false;
  }
  const unreadCount = visible.filter((message) => isUnread(state, message)).length;
  dispatch(updateSummary({ id: groupId, unreadCount, ...buildPreview(state, visible.at(-1)) }));
  return true;
}

/** Call after `change` is applied. Returns false when the summary must be fetched. */
export function summarizeChange(store: StoreAccess, change: GroupChange): boolean {
  if (change.type === 'profile') {
    recountMembers(store, change.groupId);
  } else if (change.type === 'message' && change.message.sequence === change.revision) {
    addMessage(store, change.message);
  } else if (change.type === 'message' && change.message.deletedAt) {
    return recomputeSummary(store, change.groupId);
  }
  return true;
}

// Each thunk shows its change at once, and rejects with a `RequestError` after rolling it back.
import { nanoid } from '@reduxjs/toolkit';

import type { MessageData } from '../api/generated';
import { selectGroup } from '../groups/groupsSlice';
import type { AppThunk } from '../store/context';
import { acknowledgeMessage } from '../sync/actions';
import {
  addPendingChange,
  isSameEmoji,
  type MessageChange,
  removePendingChange,
} from './pendingChangesSlice';

function showUntilAcknowledged(
  messageId: string,
  change: MessageChange,
  acknowledgement: Promise<MessageData>,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const id = nanoid();
    dispatch(addPendingChange({ ...change, id, messageId }));
    try {
      dispatch(acknowledgeMessage(await acknowledgement));
    } finally {
      dispatch(removePendingChange(id));
    }
  };
}

export function editMessage(messageId: string, body: string): AppThunk<Promise<void>> {
  return (dispatch, _, { connection }) => {
    const change: MessageChange = { type: 'edit', body, time: new Date().toISOString() };
    const acknowledgement = connection.emitEvent('message:edit', { messageId, body });
    return dispatch(showUntilAcknowledged(messageId, change, acknowledgement));
  };
}

export function deleteMessage(messageId: string): AppThunk<Promise<void>> {
  return (dispatch, _, { connection }) => {
    const change: MessageChange = { type: 'deletion', time: new Date().toISOString() };
    const acknowledgement = connection.emitEvent('message:delete', { messageId });
    return dispatch(showUntilAcknowledged(messageId, change, acknowledgement));
  };
}

export function hasReacted(message: MessageData, emoji: string, profileId: string): boolean {
  return message.reactions.some(
    (reaction) => isSameEmoji(reaction.emoji, emoji) && reaction.profileIds.includes(profileId),
  );
}

/** `message` is the message as displayed, with its pending changes. */
export function toggleReaction(message: MessageData, emoji: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { connection }) => {
    const profileId = selectGroup(getState(), message.groupId)?.currentProfile.id;
    if (profileId) {
      const request = {
        messageId: message.id,
        emoji,
        isActive: !hasReacted(message, emoji, profileId),
      };
      const change: MessageChange = { type: 'reaction', profileId, ...request };
      const acknowledgement = connection.emitEvent('reaction:toggle', request);
      await dispatch(showUntilAcknowledged(message.id, change, acknowledgement));
    }
  };
}

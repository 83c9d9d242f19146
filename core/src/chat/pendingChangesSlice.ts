import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MessageData, ReactionData } from '../api/generated';

type ReactionChange = { type: 'reaction'; emoji: string; profileId: string; isActive: boolean };

export type MessageChange =
  | { type: 'edit'; body: string; time: string }
  | { type: 'deletion'; time: string }
  | ReactionChange;

/** Shown over the stored message until the server answers, so a refusal needs no undo. */
export type PendingChange = MessageChange & { id: string; messageId: string };

export function isSameEmoji(first: string, second: string): boolean {
  const removeSelectors = (emoji: string) => emoji.replace(/\uFE0E|\uFE0F/g, '');
  return removeSelectors(first) === removeSelectors(second);
}

function applyReaction(reactions: ReactionData[], change: ReactionChange): ReactionData[] {
  const { emoji, profileId, isActive } = change;
  const stored = reactions.find((reaction) => isSameEmoji(reaction.emoji, emoji));
  const otherIds = stored?.profileIds.filter((id) => id !== profileId) ?? [];
  const profileIds = isActive ? [...otherIds, profileId] : otherIds;
  const updated = stored
    ? reactions.map((reaction) => (reaction === stored ? { ...stored, profileIds } : reaction))
    : [...reactions, { emoji, profileIds }];
  return updated.filter((reaction) => reaction.profileIds.length > 0);
}

export function applyPendingChange(message: MessageData, change: PendingChange): MessageData {
  if (change.messageId !== message.id || message.deletedAt) {
    return message;
  }
  switch (change.type) {
    case 'edit':
      return { ...message, body: change.body, editedAt: change.time };
    case 'deletion':
      return { ...message, body: '', attachments: [], reactions: [], deletedAt: change.time };
    case 'reaction':
      return { ...message, reactions: applyReaction(message.reactions, change) };
  }
}

export const pendingChangesSlice = createSlice({
  name: 'pendingChanges',
  initialState: [] as PendingChange[],
  reducers: {
    addPendingChange: (state, { payload }: PayloadAction<PendingChange>) => [...state, payload],
    removePendingChange: (state, { payload: id }: PayloadAction<string>) =>
      state.filter((change) => change.id !== id),
  },
  selectors: { selectPendingChanges: (state) => state },
});

export const { addPendingChange, removePendingChange } = pendingChangesSlice.actions;
export const { selectPendingChanges } = pendingChangesSlice.selectors;

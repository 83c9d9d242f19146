import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QuoteData } from '../api/generated';
import { updateQuotes } from '../chat/quotes';
import type { LocalMedia } from '../media/localMedia';
import { endMembership, isChangeAction } from '../sync/actions';

export interface Draft {
  body: string;
  replyTo: QuoteData | null;
  attachments: LocalMedia[];
}

interface DraftsState {
  /** By group ID. */
  entries: Record<string, Draft>;
}

const EMPTY_DRAFT: Draft = { body: '', replyTo: null, attachments: [] };

const initialState: DraftsState = { entries: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    updateDraft(state, { payload }: PayloadAction<{ groupId: string } & Partial<Draft>>) {
      const { groupId, ...fields } = payload;
      state.entries[groupId] = { ...EMPTY_DRAFT, ...state.entries[groupId], ...fields };
    },
    clearDraft(state, { payload: groupId }: PayloadAction<string>) {
      delete state.entries[groupId];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(endMembership, (state, { payload }) => {
      delete state.entries[payload.groupId];
    });
    builder.addMatcher(isChangeAction, (state, action) => {
      updateQuotes(Object.values(state.entries), action);
    });
  },
  selectors: {
    selectDraft: (state, groupId: string) => state.entries[groupId] ?? EMPTY_DRAFT,
  },
});

export const { updateDraft, clearDraft } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;

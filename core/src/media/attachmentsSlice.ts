// The files that are being added to each group's draft. Not persisted.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppError } from '../api/errors';
import { clearDraft } from '../drafts/draftsSlice';

/** Why a chosen file was not added to the draft. */
export type Rejection = AppError | { code: 'too_many_attachments' };

interface AttachmentsState {
  /** By group ID. */
  preparingCounts: Record<string, number>;
  /** By group ID. */
  rejections: Record<string, Rejection | null>;
}

type GroupAction<Fields> = PayloadAction<{ groupId: string } & Fields>;

const initialState: AttachmentsState = { preparingCounts: {}, rejections: {} };

export const attachmentsSlice = createSlice({
  name: 'attachments',
  initialState,
  reducers: {
    changePreparingCount(state, { payload: { groupId, delta } }: GroupAction<{ delta: number }>) {
      state.preparingCounts[groupId] = (state.preparingCounts[groupId] ?? 0) + delta;
    },
    setRejection(state, { payload }: GroupAction<{ rejection: Rejection | null }>) {
      state.rejections[payload.groupId] = payload.rejection;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(clearDraft, (state, { payload: groupId }) => {
      delete state.rejections[groupId];
    });
  },
  selectors: {
    selectPreparingCount: (state, groupId: string) => state.preparingCounts[groupId] ?? 0,
    selectRejection: (state, groupId: string) => state.rejections[groupId] ?? null,
  },
});

export const { changePreparingCount, setRejection } = attachmentsSlice.actions;
export const { selectPreparingCount, selectRejection } = attachmentsSlice.selectors;

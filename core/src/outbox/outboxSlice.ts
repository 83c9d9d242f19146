import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type AppError, isTransientError } from '../api/errors';
import { updateQuotes } from '../chat/quotes';
import type { Draft } from '../drafts/draftsSlice';
import { endMembership, isChangeAction } from '../sync/actions';

const MAX_ATTEMPT_COUNT = 3;

export interface OutboxEntry extends Draft {
  clientId: string;
  groupId: string;
  createdAt: string;
  /** The server's attachment ID for each file that is already uploaded, by file ID. */
  attachmentIds: Record<string, string>;
  failureCount: number;
  /** Why the message is "Not sent". Null while it is queued. */
  error: AppError | null;
}

interface OutboxState {
  /** By client ID, in sending order. */
  entries: Record<string, OutboxEntry>;
  /** From 0 to 1, by file ID. Not persisted. */
  uploadProgress: Record<string, number>;
}

type EntryAction<Fields = unknown> = PayloadAction<{ clientId: string } & Fields>;

const initialState: OutboxState = { entries: {}, uploadProgress: {} };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    enqueueMessage(
      state,
      { payload }: EntryAction<Draft & { groupId: string; createdAt: string }>,
    ) {
      const progress = { attachmentIds: {}, failureCount: 0, error: null };
      state.entries[payload.clientId] = { ...payload, ...progress };
    },
    setUploadProgress(state, { payload }: PayloadAction<{ fileId: string; fraction: number }>) {
      state.uploadProgress[payload.fileId] = payload.fraction;
    },
    clearUploadProgress(state, { payload: fileId }: PayloadAction<string>) {
      delete state.uploadProgress[fileId];
    },
    recordUpload(state, { payload }: EntryAction<{ fileId: string; attachmentId: string }>) {
      const entry = state.entries[payload.clientId];
      if (entry) {
        entry.attachmentIds[payload.fileId] = payload.attachmentId;
      }
    },
    recordSendFailure(state, { payload: { clientId, error } }: EntryAction<{ error: AppError }>) {
      const entry = state.entries[clientId];
      if (!entry) {
        return;
      }
      entry.failureCount += 1;
      if (!isTransientError(error) || entry.failureCount >= MAX_ATTEMPT_COUNT) {
        entry.error = error;
      }
      // The server deletes an upload that stays unattached, so a retry has to repeat it.
      if (error.code === 'attachment_invalid') {
        entry.attachmentIds = {};
      }
    },
    retryMessage(state, { payload: clientId }: PayloadAction<string>) {
      Object.assign(state.entries[clientId] ?? {}, { failureCount: 0, error: null });
    },
    /** Removes a delivered or discarded message, and cancels its upload. */
    removeOutboxEntry(state, { payload: clientId }: PayloadAction<string>) {
      delete state.entries[clientId];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(endMembership, (state, { payload }) => {
      Object.values(state.entries)
        .filter((entry) => entry.groupId === payload.groupId)
        .forEach((entry) => delete state.entries[entry.clientId]);
    });
    builder.addMatcher(isChangeAction, (state, action) => {
      updateQuotes(Object.values(state.entries), action);
    });
  },
  selectors: {
    selectOutboxEntry: (state, clientId: string) => state.entries[clientId],
    selectOutboxEntries: createSelector([(state: OutboxState) => state.entries], (entries) =>
      Object.values(entries),
    ),
    selectUploadProgress: (state, fileId: string) => state.uploadProgress[fileId],
  },
});

export const {
  enqueueMessage,
  setUploadProgress,
  clearUploadProgress,
  recordUpload,
  recordSendFailure,
  retryMessage,
  removeOutboxEntry,
} = outboxSlice.actions;

export const { selectOutboxEntry, selectOutboxEntries, selectUploadProgress } =
  outboxSlice.selectors;

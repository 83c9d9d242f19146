import { createSlice } from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { hasFailed: false },
  reducers: { recordStorageFailure: () => ({ hasFailed: true }) },
  selectors: {
    /** Whether a draft or the outbox could not be written, and so would not survive a restart. */
    selectHasStorageFailed: (state) => state.hasFailed,
  },
});

export const { recordStorageFailure } = storageSlice.actions;
export const { selectHasStorageFailed } = storageSlice.selectors;

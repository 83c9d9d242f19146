import { createSelector, createSlice } from '@reduxjs/toolkit';

import { api, type BlockData } from '../api/generated';

interface BlocksState {
  items: BlockData[];
}

const initialState: BlocksState = { items: [] };

export const blocksSlice = createSlice({
  name: 'blocks',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(api.endpoints.listGroups.matchFulfilled, (state, { payload }) => {
      state.items = payload.blocks;
    });
    builder.addMatcher(api.endpoints.listBlocks.matchFulfilled, (state, { payload }) => {
      state.items = payload.items;
    });
    builder.addMatcher(api.endpoints.unblockProfile.matchFulfilled, (state, { meta }) => {
      const { profileId } = meta.arg.originalArgs;
      state.items = state.items.filter((block) => block.profile.id !== profileId);
    });
  },
  selectors: {
    selectBlocks: (state) => state.items,
    selectBlockedIds: createSelector(
      [(state: BlocksState) => state.items],
      (blocks): ReadonlySet<string> => new Set(blocks.map((block) => block.profile.id)),
    ),
  },
});

export const { selectBlocks, selectBlockedIds } = blocksSlice.selectors;

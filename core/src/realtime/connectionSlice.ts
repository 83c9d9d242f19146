import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ConnectionStatus = 'connecting' | 'online' | 'offline';

interface ConnectionState {
  status: ConnectionStatus;
  isForeground: boolean;
  /** The server no longer accepts the token. */
  isSessionEnded: boolean;
}

const initialState: ConnectionState = {
  status: 'connecting',
  isForeground: true,
  isSessionEnded: false,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    setConnectionStatus(state, { payload }: PayloadAction<ConnectionStatus>) {
      state.status = payload;
    },
    setForeground(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    endSession(state) {
      state.isSessionEnded = true;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.status === 'online' && !state.isSessionEnded,
    selectIsOffline: (state) => state.status === 'offline',
    selectIsForeground: (state) => state.isForeground,
    selectIsSessionEnded: (state) => state.isSessionEnded,
  },
});

export const { setConnectionStatus, setForeground, endSession } = connectionSlice.actions;
export const { selectIsOnline, selectIsOffline, selectIsForeground, selectIsSessionEnded } =
  connectionSlice.selectors;

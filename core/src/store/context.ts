import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { ApiCredentials } from '../api/baseApi';
import type { MediaFiles } from '../media/localMedia';
import type { Connection } from '../realtime/Connection';
import type { ReceiptSender } from '../receipts/ReceiptSender';
import type { Synchronizer } from '../sync/Synchronizer';
import type { RootState } from './reducer';

/** The extra argument of thunks and listeners. */
export interface ClientContext extends ApiCredentials {
  createUuid: () => string;
  mediaFiles: MediaFiles;
  connection: Connection;
  synchronizer: Synchronizer;
  receiptSender: ReceiptSender;
}

export type AppDispatch = ThunkDispatch<RootState, ClientContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ClientContext, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, ClientContext>;

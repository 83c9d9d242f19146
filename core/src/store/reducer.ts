import type { Action, StateFromReducersMapObject, ThunkDispatch } from '@reduxjs/toolkit';

import { api } from '../api/generated';
import { blocksSlice } from '../blocks/blocksSlice';
import { chatsSlice } from '../chat/chatsSlice';
import { pendingChangesSlice } from '../chat/pendingChangesSlice';
import { draftsSlice } from '../drafts/draftsSlice';
import { groupsSlice } from '../groups/groupsSlice';
import { invitesSlice } from '../invites/invitesSlice';
import { attachmentsSlice } from '../media/attachmentsSlice';
import { outboxSlice } from '../outbox/outboxSlice';
import { connectionSlice } from '../realtime/connectionSlice';
import { storageSlice } from './storageSlice';

export const reducers = {
  api: api.reducer,
  attachments: attachmentsSlice.reducer,
  blocks: blocksSlice.reducer,
  chats: chatsSlice.reducer,
  connection: connectionSlice.reducer,
  drafts: draftsSlice.reducer,
  groups: groupsSlice.reducer,
  invites: invitesSlice.reducer,
  outbox: outboxSlice.reducer,
  pendingChanges: pendingChangesSlice.reducer,
  storage: storageSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;

/** The store, for the classes that `ClientContext` holds and that therefore cannot import it. */
export interface StoreAccess {
  dispatch: ThunkDispatch<RootState, unknown, Action>;
  getState: () => RootState;
}

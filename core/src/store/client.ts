import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { api } from '../api/generated';
import { selectGroups } from '../groups/groupsSlice';
import { addOutboxListeners } from '../outbox/listeners';
import { enqueueMessage } from '../outbox/outboxSlice';
import { Connection } from '../realtime/Connection';
import { setForeground } from '../realtime/connectionSlice';
import { ReceiptSender } from '../receipts/ReceiptSender';
import { endMembership } from '../sync/actions';
import { addSyncListeners } from '../sync/listeners';
import { Synchronizer } from '../sync/Synchronizer';
import type { AppDispatch, ClientContext } from './context';
import { createPersistedReducer, type PersistenceOptions } from './persistence';
import type { RootState } from './reducer';
import { recordStorageFailure } from './storageSlice';

export type ClientOptions = PersistenceOptions &
  Pick<ClientContext, 'apiUrl' | 'token' | 'createUuid' | 'mediaFiles'>;

function createStore(options: ClientOptions) {
  // The members that need the store are assigned below, before any action is dispatched.
  const context = { ...options } as ClientOptions & ClientContext;
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    ClientContext
  >({ extra: context });
  const store = configureStore({
    reducer: createPersistedReducer(
      options,
      (): void => void store.dispatch(recordStorageFailure()),
    ),
    // The two checks would visit every cached message on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(api.middleware),
  });
  context.connection = new Connection(options, store.dispatch);
  context.synchronizer = new Synchronizer(store);
  context.receiptSender = new ReceiptSender(store, context.connection);
  addSyncListeners(startListening);
  addOutboxListeners(startListening);
  return { store, context, startListening };
}

/**
 * Starts the client of one account. It resolves once the stored state is loaded, without waiting
 * for the network.
 */
export async function startClient(options: ClientOptions) {
  const { store, context, startListening } = createStore(options);
  const persistor = await new Promise<ReturnType<typeof persistStore>>((resolve) => {
    const startedPersistor = persistStore(store, null, () => resolve(startedPersistor));
  });
  // redux-persist defers its writes, and the process can end at any time after these actions.
  startListening({
    matcher: isAnyOf(enqueueMessage, setForeground),
    effect: () => void persistor.flush(),
  });

  void context.connection.restartSocket();
  void context.synchronizer.synchronizeAccount();
  context.synchronizer.startPolling();

  /** Disconnects. The stored state stays for the account's next session. */
  const stopClient = async () => {
    context.connection.closeSocket();
    context.synchronizer.stopTimers();
    context.receiptSender.stopTimers();
    store.dispatch(api.util.resetApiState());
    persistor.pause();
    await persistor.flush();
  };

  /** Stops the client and deletes the account's cache, drafts, outbox and local files. */
  const eraseStoredData = async () => {
    for (const group of selectGroups(store.getState())) {
      store.dispatch(endMembership({ groupId: group.id, reason: 'left' }));
    }
    await stopClient();
    await persistor.purge();
  };

  return { store, context, stopClient, eraseStoredData };
}

export type Client = Awaited<ReturnType<typeof startClient>>;

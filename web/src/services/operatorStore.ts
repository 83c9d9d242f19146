import { type ApiCredentials, FETCH_ONCE } from '@engawa/core/api/baseApi';
import { toAppError } from '@engawa/core/api/errors';
import { api } from '@engawa/core/api/generated';
import { configureStore, createListenerMiddleware, isRejectedWithValue } from '@reduxjs/toolkit';

const isRefusedRequest = isRejectedWithValue();

/** A store with only the request cache: the inbox opens no socket and persists no report. */
export function createOperatorStore(token: string, onSessionExpired: () => void) {
  const credentials: ApiCredentials = { apiUrl: location.origin, token };
  const { middleware, startListening } = createListenerMiddleware();
  const store = configureStore({
    reducer: { [api.reducerPath]: api.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: credentials } })
        .prepend(middleware)
        .concat(api.middleware),
  });
  startListening({
    matcher: isRefusedRequest,
    effect: ({ payload }) => {
      const { code } = toAppError(payload);
      if (code === 'authentication_required') {
        onSessionExpired();
      } else if (code === 'operator_required') {
        // The role was revoked while the inbox was open.
        void store.dispatch(api.endpoints.getCurrentUser.initiate(undefined, FETCH_ONCE));
      }
    },
  });
  return store;
}

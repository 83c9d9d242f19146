import { api } from '@engawa/core/api/generated';
import { selectIsSessionEnded } from '@engawa/core/realtime/connectionSlice';
import { type Client, startClient } from '@engawa/core/store/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { Services } from '@/services/types';

import {
  AccountContext,
  type AccountControls,
  type AccountState,
  type SignOutReason,
} from './AccountContext';
import { type Account, deleteAccountRecord, readAccount, writeAccount } from './accountStorage';
import { queueRevocation, revokeQueuedSessions } from './sessionRevocation';
import { useRevocationRetry } from './useRevocationRetry';

const SIGNED_OUT: AccountState = { status: 'signedOut' };

async function startAccount(services: Services, account: Account): Promise<AccountState> {
  const client = await startClient({
    apiUrl: services.apiUrl,
    token: account.token,
    accountId: account.userId,
    storage: AsyncStorage,
    mediaFiles: services.mediaFiles,
    createUuid: randomUUID,
  });
  return { status: 'signedIn', account, client };
}

function requireClient(state: AccountState): Client {
  if (state.status !== 'signedIn') {
    throw new Error(`expected status signedIn, got ${state.status}`);
  }
  return state.client;
}

/** Calls `listener` once, also if the session has already ended. Returns the unsubscribe function. */
function subscribeToSessionEnd({ store }: Client, listener: () => void): () => void {
  function checkSession() {
    if (selectIsSessionEnded(store.getState())) {
      unsubscribe();
      listener();
    }
  }

  const unsubscribe = store.subscribe(checkSession);
  checkSession();
  return unsubscribe;
}

export function AccountProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [state, setState] = useState<AccountState>({ status: 'loading' });
  const [isDeleting, setIsDeleting] = useState(false);
  const client = state.status === 'signedIn' ? state.client : null;
  useRevocationRetry();

  useEffect(() => {
    readAccount(services.secureStorage)
      .then(async (account) =>
        setState(account ? await startAccount(services, account) : SIGNED_OUT),
      )
      .catch((error: unknown) => {
        services.crashReporter.reportError(error);
        setState(SIGNED_OUT);
      });
  }, [services]);

  useEffect(() => () => void client?.stopClient(), [client]);

  useEffect(() => {
    // During a deletion, `session:end` can arrive before the response.
    if (!client || isDeleting) {
      return;
    }
    // An ended session keeps the outbox and drafts for the account's next sign-in.
    return subscribeToSessionEnd(client, () => {
      deleteAccountRecord(services.secureStorage).catch(services.crashReporter.reportError);
      setState({ status: 'signedOut', reason: 'sessionExpired' });
    });
  }, [client, isDeleting, services]);

  const controls = useMemo<AccountControls>(() => {
    async function eraseAccount(reason?: SignOutReason) {
      await deleteAccountRecord(services.secureStorage);
      setState({ status: 'signedOut', reason });
      await client?.eraseStoredData();
      await Image.clearDiskCache();
      services.sharing.deleteExportFiles();
    }

    return {
      state,
      openAccount: async (account) => {
        await writeAccount(services.secureStorage, account);
        setState(await startAccount(services, account));
      },
      signOut: async () => {
        await queueRevocation(services.secureStorage, requireClient(state).context.token);
        await eraseAccount();
        revokeQueuedSessions(services).catch(services.crashReporter.reportError);
      },
      deleteAccount: async () => {
        setIsDeleting(true);
        try {
          await requireClient(state)
            .store.dispatch(api.endpoints.deleteAccount.initiate())
            .unwrap();
          await eraseAccount('accountDeleted');
        } finally {
          setIsDeleting(false);
        }
      },
    };
  }, [client, services, state]);

  return <AccountContext value={controls}>{children}</AccountContext>;
}

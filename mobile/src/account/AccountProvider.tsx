import { selectIsSessionEnded } from '@engawa/core/realtime/connectionSlice';
import { startClient } from '@engawa/core/store/client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { Services } from '@/services/types';

import { AccountContext, type AccountControls, type AccountState } from './AccountContext';
import { type Account, deleteAccountRecord, readAccount, writeAccount } from './accountStorage';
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

export function AccountProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [state, setState] = useState<AccountState>({ status: 'loading' });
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

  // An ended session keeps the outbox and drafts for the account's next sign-in.
  useEffect(() => {
    if (!client) {
      return;
    }
    const unsubscribe = client.store.subscribe(() => {
      if (selectIsSessionEnded(client.store.getState())) {
        unsubscribe();
        deleteAccountRecord(services.secureStorage).catch(services.crashReporter.reportError);
        setState({ status: 'signedOut', reason: 'sessionExpired' });
      }
    });
    return () => {
      unsubscribe();
      void client.stopClient();
    };
  }, [client, services]);

  const controls = useMemo<AccountControls>(
    () => ({
      state,
      openAccount: async (account) => {
        await writeAccount(services.secureStorage, account);
        setState(await startAccount(services, account));
      },
      eraseAccount: async (reason) => {
        await deleteAccountRecord(services.secureStorage);
        setState({ status: 'signedOut', reason });
        await client?.eraseStoredData();
      },
    }),
    [client, services, state],
  );

  return <AccountContext value={controls}>{children}</AccountContext>;
}

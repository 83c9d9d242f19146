import { api } from '@engawa/core/api/generated';
import { useAppDispatch, useClientContext } from '@engawa/core/store/hooks';

import { useServices } from '@/services/ServicesContext';

import { useAccount } from './AccountContext';
import { queueRevocation, revokeQueuedSessions } from './sessionRevocation';

export function useAccountCommands() {
  const services = useServices();
  const dispatch = useAppDispatch();
  const { connection, token } = useClientContext();
  const { eraseAccount } = useAccount();

  /** Does not wait for the server, so it also works offline. */
  async function signOut() {
    await queueRevocation(services.secureStorage, token);
    await eraseAccount();
    revokeQueuedSessions(services).catch(services.crashReporter.reportError);
  }

  async function signOutOtherDevices() {
    await dispatch(api.endpoints.deleteOtherSessions.initiate()).unwrap();
  }

  async function deleteAccount() {
    // `session:end` would arrive before the response and be shown as an expired session.
    connection.closeSocket();
    try {
      await dispatch(api.endpoints.deleteAccount.initiate()).unwrap();
    } catch (error) {
      void connection.restartSocket();
      throw error;
    }
    await eraseAccount('accountDeleted');
  }

  return { signOut, signOutOtherDevices, deleteAccount };
}

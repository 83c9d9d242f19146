import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { revokeQueuedSessions } from './sessionRevocation';

/** Sends queued sign-outs at launch, and when the app state or the network changes. */
export function useRevocationRetry(): void {
  const services = useServices();

  useEffect(() => {
    function retryRevocations() {
      revokeQueuedSessions(services).catch(services.crashReporter.reportError);
    }

    const appStateSubscription = AppState.addEventListener('change', retryRevocations);
    // NetInfo also calls a new listener with the current state.
    const removeNetworkListener = NetInfo.addEventListener(retryRevocations);
    return () => {
      appStateSubscription.remove();
      removeNetworkListener();
    };
  }, [services]);
}

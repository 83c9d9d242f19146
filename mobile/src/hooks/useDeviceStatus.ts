import { setForeground } from '@engawa/core/realtime/connectionSlice';
import { useAppDispatch, useClientContext } from '@engawa/core/store/hooks';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

// The socket shows whether the server is reachable. NetInfo's own check would contact Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells the client when the app changes between foreground and background, or between networks. */
export function useDeviceStatus(): void {
  const dispatch = useAppDispatch();
  const { connection } = useClientContext();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      dispatch(setForeground(status === 'active'));
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    let previousType: NetInfoState['type'] | undefined;
    return NetInfo.addEventListener(({ type }) => {
      if (previousType && previousType !== type) {
        void connection.restartSocket();
      }
      previousType = type;
    });
  }, [connection]);
}

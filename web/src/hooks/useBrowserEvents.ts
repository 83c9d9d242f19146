import { setForeground } from '@engawa/core/realtime/connectionSlice';
import { useAppDispatch, useClientContext } from '@engawa/core/store/hooks';
import { useEffect } from 'react';

/** Reports the tab's visibility and changes of the network to the client. */
export function useBrowserEvents(): void {
  const dispatch = useAppDispatch();
  const { connection } = useClientContext();

  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    const reportVisibility = () => dispatch(setForeground(document.visibilityState === 'visible'));
    const restartSocket = () => void connection.restartSocket();
    reportVisibility();
    document.addEventListener('visibilitychange', reportVisibility, options);
    window.addEventListener('online', restartSocket, options);
    window.addEventListener('offline', restartSocket, options);
    return () => controller.abort();
  }, [connection, dispatch]);
}

import { selectIsForeground, selectIsOnline } from '@engawa/core/realtime/connectionSlice';
import { useAppDispatch, useAppSelector, useClientContext } from '@engawa/core/store/hooks';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/services/ServicesContext';

import { CallContext } from './CallContext';
import { CallController } from './CallController';

/** Must be above the overlay host, because a sheet can start a call. */
export function CallProvider({ children }: { children: ReactNode }) {
  const { i18n } = useTranslation();
  const { connection } = useClientContext();
  const dispatch = useAppDispatch();
  const services = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const isForeground = useAppSelector(selectIsForeground);
  const microphonePermission = usePermission('microphone');
  const [controller] = useState(() => new CallController({ connection, dispatch, i18n, services }));

  useEffect(() => controller.subscribeToServer(), [controller]);

  // Events are lost while the socket is disconnected and while iOS suspends the app.
  useEffect(() => {
    if (isOnline) {
      void controller.synchronizeCall();
    }
  }, [controller, isOnline, isForeground]);

  // The socket reconnects after each change of network.
  useEffect(() => {
    if (isOnline) {
      controller.restartIce();
    }
  }, [controller, isOnline]);

  return <CallContext value={{ controller, microphonePermission }}>{children}</CallContext>;
}

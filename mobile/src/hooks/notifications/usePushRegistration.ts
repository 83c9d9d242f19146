import { useSetPushTokenMutation } from '@engawa/core/api/generated';
import { selectIsOnline } from '@engawa/core/realtime/connectionSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Sends the device's push token on every connection, which also repeats a failed request. */
export function usePushRegistration(): { hasPushToken: boolean } {
  const { notifications } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [pushToken, setPushToken] = useState<string>();
  const [registerPushToken] = useSetPushTokenMutation();

  useEffect(() => notifications.subscribeToPushToken(setPushToken), [notifications]);

  useEffect(() => {
    if (pushToken && isOnline) {
      void registerPushToken({ pushTokenUpdate: { pushToken } });
    }
  }, [isOnline, pushToken, registerPushToken]);

  return { hasPushToken: pushToken !== undefined };
}

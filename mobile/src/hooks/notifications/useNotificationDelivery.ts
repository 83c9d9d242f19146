import { useGroupNotifications } from '@engawa/core/notifications/useGroupNotifications';
import { selectIsOnline } from '@engawa/core/realtime/connectionSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { usePushRegistration } from './usePushRegistration';

/** The pushes whose content a connected app also receives on its socket. */
const SOCKET_KINDS = ['message', 'meeting', 'incoming_call'];

/**
 * Shows each event once: from the socket in the foreground, and from its push in the background.
 * A device without a push token uses the socket in both.
 */
export function useNotificationDelivery(isEnabled: boolean, visibleGroupId?: string): void {
  const { t } = useTranslation();
  const { notifications, crashReporter } = useServices();
  const { hasPushToken } = usePushRegistration();
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => {
    notifications
      .setChannelNames({
        messages: t('notifications.channels.messages'),
        meetings: t('notifications.channels.meetings'),
        calls: t('notifications.channels.calls'),
      })
      .catch(crashReporter.reportError);
  }, [crashReporter, notifications, t]);

  useEffect(
    () => notifications.setPushFilter(({ kind }) => !isOnline || !SOCKET_KINDS.includes(kind)),
    [isOnline, notifications],
  );

  useGroupNotifications((notification) => {
    const isPushExpected = hasPushToken && AppState.currentState === 'background';
    if (isEnabled && !isPushExpected && notification.groupId !== visibleGroupId) {
      notifications.showNotification(notification).catch(crashReporter.reportError);
    }
  });
}

import { getCollapseKey } from '@engawa/core/notifications/groupNotifications';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ChannelId, NotificationData, Notifications, NotificationServices } from './types';

function readData({ request }: ExpoNotifications.Notification): NotificationData | null {
  const { kind, groupId } = request.content.data ?? {};
  return typeof kind === 'string' && typeof groupId === 'string' ? { kind, groupId } : null;
}

function isPush({ request: { trigger } }: ExpoNotifications.Notification): boolean {
  return Boolean(trigger && 'type' in trigger && trigger.type === 'push');
}

const notifications: Notifications = {
  subscribeToPushToken: (listener) => {
    const reportToken = ({ data }: ExpoNotifications.DevicePushToken) => listener(String(data));
    const subscription = ExpoNotifications.addPushTokenListener(reportToken);
    // It rejects in a build without APNs or FCM, where local notifications still work.
    ExpoNotifications.getDevicePushTokenAsync().then(reportToken, () => {});
    return () => subscription.remove();
  },

  subscribeToTaps: (listener) => {
    function reportTap(response: ExpoNotifications.NotificationResponse | null) {
      const data = response && readData(response.notification);
      if (data) {
        ExpoNotifications.clearLastNotificationResponse();
        listener(data);
      }
    }
    reportTap(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },

  setPushFilter: (shouldShowPush) => {
    ExpoNotifications.setNotificationHandler({
      handleNotification: (notification) => {
        const pushData = isPush(notification) ? readData(notification) : null;
        const isShown = pushData === null || shouldShowPush(pushData);
        return Promise.resolve({
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          // Android shows no banner for a silent notification.
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        });
      },
    });
    return () => ExpoNotifications.setNotificationHandler(null);
  },

  setChannelNames: async (names) => {
    if (Platform.OS === 'android') {
      const importance = ExpoNotifications.AndroidImportance.HIGH;
      for (const [channelId, name] of Object.entries(names)) {
        await ExpoNotifications.setNotificationChannelAsync(channelId, { name, importance });
      }
    }
  },

  showNotification: async (notification) => {
    const { title, body, ...data } = notification;
    const channelId: ChannelId = data.kind === 'message' ? 'messages' : 'meetings';
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: getCollapseKey(notification),
      content: { title, body, data, sound: true },
      trigger: { channelId },
    });
  },

  // Android's launchers count the notifications, and a count of 0 would dismiss all of them.
  setBadgeCount: async (count) => {
    if (Platform.OS === 'ios') {
      await ExpoNotifications.setBadgeCountAsync(count);
    }
  },

  dismissGroup: async (groupId) => {
    for (const notification of await ExpoNotifications.getPresentedNotificationsAsync()) {
      if (readData(notification)?.groupId === groupId) {
        await ExpoNotifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  },

  dismissAll: () => ExpoNotifications.dismissAllNotificationsAsync(),
};

export const deviceNotificationServices: NotificationServices = { notifications };

import type { GroupNotification } from '@engawa/core/notifications/groupNotifications';

import type { NotificationData, NotificationServices } from '@/services/notification/types';

function createSubscription<Listener>() {
  return jest.fn((_listener: Listener) => () => {});
}

/** A device without a push token. A test reads each listener from `mock.lastCall`. */
export function createFakeNotificationServices() {
  return {
    notifications: {
      subscribeToPushToken: createSubscription<(pushToken: string) => void>(),
      subscribeToTaps: createSubscription<(data: NotificationData) => void>(),
      setPushFilter: createSubscription<(data: NotificationData) => boolean>(),
      setChannelNames: jest.fn(async () => {}),
      showNotification: jest.fn(async (_notification: GroupNotification) => {}),
      setBadgeCount: jest.fn(async () => {}),
      dismissGroup: jest.fn(async () => {}),
      dismissAll: jest.fn(async () => {}),
    },
  } satisfies NotificationServices;
}

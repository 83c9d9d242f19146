import type { NotificationServices } from '@/services/notification/types';

const ignoreSubscription = () => () => {};
const ignoreRequest = () => Promise.resolve();

/** A device without push, whose local notifications go to the console. */
export const previewNotificationServices: NotificationServices = {
  notifications: {
    subscribeToPushToken: ignoreSubscription,
    subscribeToTaps: ignoreSubscription,
    setPushFilter: ignoreSubscription,
    setChannelNames: ignoreRequest,
    showNotification: ({ title, body }) =>
      Promise.resolve(console.info(`[notification] ${title}: ${body}`)),
    setBadgeCount: ignoreRequest,
    dismissGroup: ignoreRequest,
    dismissAll: ignoreRequest,
  },
};

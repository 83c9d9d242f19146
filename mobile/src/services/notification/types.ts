import type { GroupNotification } from '@engawa/core/notifications/groupNotifications';

export type ChannelId = 'messages' | 'meetings' | 'calls';

/** The `data` of a push or a local notification. A newer server can send further kinds. */
export interface NotificationData {
  kind: string;
  groupId: string;
}

type Unsubscribe = () => void;

export interface Notifications {
  /** Reports the push token and each replacement. A device without push reports none. */
  subscribeToPushToken: (listener: (pushToken: string) => void) => Unsubscribe;
  /** Also reports the tap that launched the app, once. */
  subscribeToTaps: (listener: (data: NotificationData) => void) => Unsubscribe;
  /** Decides whether a push that arrives in the foreground is shown. */
  setPushFilter: (shouldShowPush: (data: NotificationData) => boolean) => Unsubscribe;
  /** Creates or renames Android's channels. */
  setChannelNames: (names: Record<ChannelId, string>) => Promise<void>;
  showNotification: (notification: GroupNotification) => Promise<void>;
  setBadgeCount: (count: number) => Promise<void>;
  dismissGroup: (groupId: string) => Promise<void>;
  dismissAll: () => Promise<void>;
}

export interface NotificationServices {
  notifications: Notifications;
}

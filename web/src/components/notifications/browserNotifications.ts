import { readStoredValue, removeStoredValue, storeValue } from '@/services/localValues';

export type NotificationStatus = 'on' | 'off' | 'denied' | 'unsupported';

export function getNotificationStatus(groupId: string): NotificationStatus {
  if (!('Notification' in window)) return 'unsupported';
  if (Notification.permission === 'denied') return 'denied';
  const isSwitchedOn = readStoredValue(`notifications.${groupId}`) !== undefined;
  return isSwitchedOn && Notification.permission === 'granted' ? 'on' : 'off';
}

/** A later notification with the same `tag` replaces this one, also from another tab. */
export function showBrowserNotification(title: string, body: string, tag?: string): void {
  const notification = new Notification(title, { body, tag });
  notification.addEventListener('click', () => window.focus());
  window.addEventListener('focus', () => notification.close(), { once: true });
}

export async function enableNotifications(
  groupId: string,
  confirmation: { title: string; body: string },
): Promise<NotificationStatus> {
  if ((await Notification.requestPermission()) === 'granted') {
    try {
      showBrowserNotification(confirmation.title, confirmation.body);
    } catch {
      // Chrome on Android grants the permission, but its `Notification` constructor throws.
      return 'unsupported';
    }
    storeValue(`notifications.${groupId}`, 'on');
  }
  return getNotificationStatus(groupId);
}

export function disableNotifications(groupId: string): NotificationStatus {
  removeStoredValue(`notifications.${groupId}`);
  return getNotificationStatus(groupId);
}

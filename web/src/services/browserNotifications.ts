import type { NotificationRequest } from '../../worker/messages';
import { readStoredValue, removeStoredValue, storeValue } from './localValues';

export type NotificationStatus = 'on' | 'off' | 'denied' | 'unsupported';

export function getNotificationStatus(groupId: string): NotificationStatus {
  if (!('Notification' in window && 'serviceWorker' in navigator)) return 'unsupported';
  if (Notification.permission === 'denied') return 'denied';
  const isSwitchedOn = readStoredValue(`notifications.${groupId}`) !== undefined;
  return isSwitchedOn && Notification.permission === 'granted' ? 'on' : 'off';
}

async function closeNotifications(registration: ServiceWorkerRegistration, tag: string) {
  for (const notification of await registration.getNotifications({ tag })) notification.close();
}

/**
 * The service worker shows it, because Chrome on Android has no `Notification` constructor.
 * A later notification with the same `tag` replaces this one, also from another tab.
 */
export function showBrowserNotification(title: string, body: string, tag: string): void {
  const request: NotificationRequest = { title, body, tag, url: location.href };
  void navigator.serviceWorker.ready.then((registration) => {
    registration.active?.postMessage(request);
    window.addEventListener('focus', () => void closeNotifications(registration, tag), {
      once: true,
    });
  });
}

export async function enableNotifications(
  groupId: string,
  confirmation: { title: string; body: string },
): Promise<NotificationStatus> {
  if ((await Notification.requestPermission()) === 'granted') {
    if (!(await navigator.serviceWorker.getRegistration())) return 'unsupported';
    showBrowserNotification(confirmation.title, confirmation.body, 'confirmation');
    storeValue(`notifications.${groupId}`, 'on');
  }
  return getNotificationStatus(groupId);
}

export function disableNotifications(groupId: string): NotificationStatus {
  removeStoredValue(`notifications.${groupId}`);
  return getNotificationStatus(groupId);
}

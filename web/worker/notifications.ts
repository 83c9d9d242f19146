import type { NotificationRequest } from './messages';

declare const self: ServiceWorkerGlobalScope;

interface NotificationData {
  /** A client's `url` ignores `history.pushState`, so only its ID identifies the tab. */
  clientId: string;
  url: string;
}

export function showNotification({ data: request, source }: ExtendableMessageEvent): Promise<void> {
  const { title, body, tag, url } = request as NotificationRequest;
  const data: NotificationData = { clientId: (source as Client).id, url };
  return self.registration.showNotification(title, {
    body,
    tag,
    data,
    icon: '/icons/icon-192.png',
    badge: '/icons/notification-badge.png',
  });
}

export async function openNotification({ notification }: NotificationEvent): Promise<void> {
  const { clientId, url } = notification.data as NotificationData;
  notification.close();
  const client = await self.clients.get(clientId);
  await (client instanceof WindowClient ? client.focus() : self.clients.openWindow(url));
}

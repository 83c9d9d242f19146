import type { User } from '@engawa/test-support/clients';
import { type NetworkProxy, startProxy } from '@engawa/test-support/network';
import type { Page } from '@playwright/test';

/** Opens the preview through a proxy, because Playwright's `setOffline` leaves WebSockets open. */
export async function openAppThroughProxy(
  page: Page,
  previewUrl: string,
  { server, email }: Pick<User, 'server' | 'email'>,
): Promise<NetworkProxy> {
  const proxy = await startProxy(server.url);
  page.once('close', proxy.close);
  await page.goto(`${previewUrl}/?${new URLSearchParams({ api: proxy.url, email })}`);
  return proxy;
}

import { createGroup, sendMessage } from '@engawa/test-support/clients';
import type { Page } from '@playwright/test';

import { findFullChromium } from '../support/chromium';
import { expect, test } from '../support/fixtures';
import { waitForServiceWorker } from '../support/serviceWorker';
import { getMessage, joinChat, setTabVisibility } from '../support/webChat';

test.use({ launchOptions: { executablePath: findFullChromium() } });

function listNotificationBodies(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return (await registration.getNotifications()).map((notification) => notification.body);
  });
}

async function enableNotifications(page: Page): Promise<void> {
  await waitForServiceWorker(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch').click();
  await expect.poll(() => listNotificationBodies(page)).toEqual(['Notifications are on']);
  await page.keyboard.press('Escape');
}

test('the tab title counts the unread messages until they are read', async ({ page, server }) => {
  const creator = await createGroup(server);
  await joinChat(page, creator);
  await setTabVisibility(page, 'hidden');

  await sendMessage(creator, 'Room B today');
  await sendMessage(creator, 'Bring a board');
  await expect(page).toHaveTitle('(2) Go Club');

  await setTabVisibility(page, 'visible');
  await expect(page).toHaveTitle('Go Club');
});

test.describe('with notifications switched on', () => {
  test.use({ permissions: ['notifications'], serviceWorkers: 'allow' });

  test('a guest is notified only while the tab is hidden', async ({ page, server }) => {
    const creator = await createGroup(server);
    await joinChat(page, creator);
    await enableNotifications(page);
    await sendMessage(creator, 'Sent while visible');
    await getMessage(page, 'Sent while visible').waitFor();
    expect(await listNotificationBodies(page)).not.toContain('Ken: Sent while visible');

    await setTabVisibility(page, 'hidden');
    await sendMessage(creator, 'Sent while hidden');

    await expect.poll(() => listNotificationBodies(page)).toContain('Ken: Sent while hidden');
  });

  test('a click on a notification focuses the tab that requested it', async ({ page, server }) => {
    await joinChat(page, await createGroup(server));
    await enableNotifications(page);
    const [worker] = page.context().serviceWorkers();

    // The browser allows `focus` and `waitUntil` only for a real click, which a test cannot make.
    const focusedClientType = await worker?.evaluate(`new Promise(async (resolve) => {
      WindowClient.prototype.focus = function () { resolve(this.type); };
      ExtendableEvent.prototype.waitUntil = (promise) => promise.catch(resolve);
      const [notification] = await registration.getNotifications();
      dispatchEvent(new NotificationEvent('notificationclick', { notification }));
    })`);

    expect(focusedClientType).toBe('window');
    await expect.poll(() => listNotificationBodies(page)).toEqual([]);
  });
});

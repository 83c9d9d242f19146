import { createGroup, sendMessage } from '@engawa/test-support/clients';
import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { getMessage, joinChat } from '../support/webChat';

/** Playwright keeps every page visible and focused. */
async function setTabVisibility(page: Page, visibility: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.hasFocus = () => value === 'visible';
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}

/** Returns a list that receives the body of each notification that the page creates. */
async function recordNotifications(page: Page): Promise<string[]> {
  const bodies: string[] = [];
  await page.exposeFunction('recordBody', (body: string) => bodies.push(body));
  await page.addInitScript(`window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      recordBody(this.body);
    }
  }`);
  return bodies;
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

test('a guest who opted in is notified while the tab is hidden', async ({
  openBrowser,
  server,
}) => {
  const creator = await createGroup(server);
  const page = await openBrowser({ permissions: ['notifications'] });
  const bodies = await recordNotifications(page);
  await joinChat(page, creator);
  const settingKey = `engawa.notifications.${creator.groupId}`;
  await page.evaluate((key) => localStorage.setItem(key, 'on'), settingKey);
  await sendMessage(creator, 'Sent while visible');
  await getMessage(page, 'Sent while visible').waitFor();

  await setTabVisibility(page, 'hidden');
  await sendMessage(creator, 'Sent while hidden');

  await expect.poll(() => bodies).toEqual(['Ken: Sent while hidden']);
});

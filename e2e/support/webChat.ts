// Steps in the web client's chat. They work in every language.
import type { Member } from '@engawa/test-support/clients';
import type { Locator, Page } from '@playwright/test';

import { joinAsGuest } from './guests';

export function getMessageField(page: Page): Locator {
  return page.locator('#message-field');
}

/** Joins the group of `inviter` and waits for its chat. */
export async function joinChat(page: Page, inviter: Member, displayName = 'Mia'): Promise<void> {
  await joinAsGuest(page, inviter, displayName);
  await getMessageField(page).waitFor();
}

/** Control+Enter also sends on a touch screen. */
export async function sendChatMessage(page: Page, body: string): Promise<void> {
  await getMessageField(page).fill(body);
  await getMessageField(page).press('Control+Enter');
}

/** Matches each rendered message that contains `text`, also in its quote. */
export function getMessage(page: Page, text: string | RegExp): Locator {
  return page.getByRole('article').filter({ hasText: text });
}

/** Right-clicks the first message that contains `text`, once the server has stored it. */
export async function openMessageMenu(page: Page, text: string): Promise<void> {
  const message = getMessage(page, text)
    .filter({ has: page.locator('time') })
    .first();
  await message.locator('[data-message-content]').click({ button: 'right' });
  await page.getByRole('menu').waitFor();
}

export async function chooseMessageAction(page: Page, text: string, label: string): Promise<void> {
  await openMessageMenu(page, text);
  await page.getByRole('menuitem', { name: label }).click();
}

export function getMessageList(page: Page): Locator {
  return page.getByRole('region').filter({ has: page.getByRole('article') });
}

/** Playwright keeps every page visible and focused, so both are overridden. */
export async function setTabVisibility(page: Page, state: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.hasFocus = () => value === 'visible';
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

/** Puts a finger on the message that contains `text`. The page needs `hasTouch`. */
export async function touchMessage(page: Page, text: string) {
  const content = getMessage(page, text).first().locator('[data-message-content]');
  await content.tap({ trial: true });
  const bounds = await content.boundingBox();
  if (!bounds) throw new Error(`the message with text "${text}" is not visible`);
  const point = { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height - 12 };
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  return {
    moveFinger: (deltaX: number) =>
      session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ ...point, x: point.x + deltaX }],
      }),
    liftFinger: () =>
      session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

/** Makes every write to `localStorage` fail, from the next page load. */
export async function exhaustStorage(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('the storage quota is exceeded', 'QuotaExceededError');
    };
  });
}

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

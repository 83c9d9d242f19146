import { insertMessages } from '@engawa/test-support/chatHistory';
import { addMember, createGroup, sendMessage } from '@engawa/test-support/clients';
import type { ServerInfo } from '@engawa/test-support/server';
import type { Page, Route } from '@playwright/test';

import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  getMessage,
  getMessageList,
  joinChat,
  sendChatMessage,
  setTabVisibility,
} from '../support/webChat';

function getRecord(page: Page, recordNumber: number) {
  return page.getByRole('article').getByText(`Game record ${recordNumber}`, { exact: true });
}

function scrollListTo(page: Page, top: number) {
  return getMessageList(page).evaluate((list, offset) => list.scrollTo(0, offset), top);
}

async function joinLongChat(page: Page, server: ServerInfo) {
  const ken = await createGroup(server);
  const firstMessage = await sendMessage(ken, '囲碁部へようこそ');
  await insertMessages(server, await addMember(ken), 300);
  await joinChat(page, ken);
  await expect(getRecord(page, 300)).toBeInViewport();
  return { ken, firstMessage };
}

test('a returning guest starts at the first unread message', async ({ page, server }) => {
  const ken = await createGroup(server);
  await joinChat(page, ken);
  await sendChatMessage(page, 'Back next week');
  await getMessage(page, 'Back next week').locator('time').waitFor();
  await setTabVisibility(page, 'hidden');
  await page.goto('about:blank');
  await insertMessages(server, ken, 80);

  await page.goto(`/g/${ken.groupId}`);

  await expect(page.getByRole('button', { name: 'Go to the latest message' })).toBeVisible();
  await expect(page.getByText('80 new messages')).toBeInViewport();
  await expect(getRecord(page, 1)).toBeInViewport();
  await expect(page.getByRole('img', { name: /^6\d unread messages/ })).toBeVisible();
});

test('an older page does not move the visible messages', async ({ page, server }) => {
  await joinLongChat(page, server);
  const routes: Route[] = [];
  await page.route(/beforeSequence/, (route) => void routes.push(route));
  await scrollListTo(page, 0);
  await page.getByRole('progressbar').waitFor();
  await expect.poll(() => routes.length).toBe(1);
  await getRecord(page, 260).hover();
  const expectedBounds = await getRecord(page, 260).boundingBox();

  await routes[0]?.continue();

  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect(getRecord(page, 250)).toBeAttached();
  await expect.poll(() => getRecord(page, 260).boundingBox()).toEqual(expectedBounds);
});

test('the list follows new messages only at its end', async ({ page, server }) => {
  const { ken } = await joinLongChat(page, server);
  await sendMessage(ken, 'First news');
  await expect(getMessage(page, 'First news')).toBeInViewport({ ratio: 1 });
  await scrollListTo(page, 800);
  const latestButton = page.getByRole('button', { name: 'Go to the latest message' });
  await latestButton.waitFor();

  await sendMessage(ken, 'Second news');

  await expect(page.getByRole('img', { name: '1 unread message' })).toBeVisible();
  await expect(getMessage(page, 'Second news')).not.toBeInViewport();
  await latestButton.click();
  await expect(getMessage(page, 'Second news')).toBeInViewport();
});

test('the arrow keys move the focus beyond the first rendered rows', async ({ page, server }) => {
  await joinLongChat(page, server);
  await getMessageList(page).focus();

  for (let recordNumber = 300; recordNumber > 265; recordNumber -= 1) {
    await page.keyboard.press('ArrowUp');
    await expect(getMessage(page, `Game record ${recordNumber}`)).toBeFocused();
  }
});

test('a quote jumps to an old original, and sending returns to the end', async ({
  page,
  server,
}) => {
  const { ken, firstMessage } = await joinLongChat(page, server);
  await sendMessage(ken, 'As I said', { replyToId: firstMessage.id });

  await page.getByRole('button', { name: firstMessage.body }).click();
  await expect(getRecord(page, 1)).toBeInViewport();
  await sendChatMessage(page, 'Found it');

  await expect(getMessage(page, 'Found it')).toBeInViewport({ ratio: 1 });
});

test('a message sent offline from old history stays in view until it is delivered', async ({
  page,
  server,
  t,
}) => {
  const { ken, firstMessage } = await joinLongChat(page, server);
  await sendMessage(ken, 'As I said', { replyToId: firstMessage.id });
  await page.getByRole('button', { name: firstMessage.body }).click();
  await expect(getRecord(page, 1)).toBeInViewport();
  await page.context().setOffline(true);
  await page.getByText(t('common.offline')).waitFor();

  await sendChatMessage(page, 'Found it');
  await expect(getMessage(page, 'Found it')).toBeInViewport();
  await page.context().setOffline(false);

  await expect(getMessage(page, 'Found it').locator('time')).toBeInViewport();
});

test('a search result opens the chat at its message, from where it pages on', async ({
  page,
  server,
}) => {
  await joinLongChat(page, server);
  await page.getByRole('button', { name: 'Search messages' }).click();
  await page.getByRole('searchbox').fill('ＲＥＣＯＲＤ 150');
  await expect(page.locator('mark')).toHaveText(['record 150']);
  await expectNoAxeViolations(page);

  await page.locator('mark').click();

  await expect(page.locator('article[aria-current]')).toContainText('Game record 150');
  await page.getByRole('button', { name: 'Go to the latest message' }).waitFor();
  await expect(getRecord(page, 150)).toBeInViewport();
  await expect(async () => {
    await scrollListTo(page, 100_000);
    expect(await getRecord(page, 300).isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
});

test('search results page to the oldest match', async ({ page, server }) => {
  await joinLongChat(page, server);
  await page.getByRole('button', { name: 'Search messages' }).click();
  const results = page.getByRole('dialog').getByRole('listitem');

  await page.getByRole('searchbox').fill('record 1');

  await expect(async () => {
    await results.last().scrollIntoViewIfNeeded();
    expect(await results.count()).toBe(111);
  }).toPass({ intervals: [100] });
});

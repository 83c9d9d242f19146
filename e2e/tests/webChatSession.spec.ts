import { listMessages } from '@engawa/test-support/chatHistory';
import { callApi, createGroup, sendMessage, type Member } from '@engawa/test-support/clients';
import { executeSql } from '@engawa/test-support/server';
import type { Page } from '@playwright/test';

import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getBrowserGuest } from '../support/guests';
import {
  exhaustStorage,
  getMessage,
  getMessageField,
  joinChat,
  sendChatMessage,
} from '../support/webChat';

async function listBodies(member: Member): Promise<string[]> {
  return (await listMessages(member)).map((message) => message.body);
}

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Controls access to the API while pages still load, as from a cache. Call it before a page load. */
async function interceptApi(page: Page) {
  const context = page.context();
  let isOnline = true;
  await context.route(/\/(guests|groups|blocks)([/?]|$)/, (route) =>
    isOnline ? route.continue() : route.abort(),
  );
  await context.routeWebSocket(/socket\.io/, (socket) =>
    isOnline ? socket.connectToServer() : socket.close(),
  );
  return async (state: 'online' | 'offline') => {
    isOnline = state === 'online';
    await page.evaluate((type) => window.dispatchEvent(new Event(type)), state);
  };
}

test('the cookie alone restores a returning guest', async ({ page, openBrowser, server }) => {
  const ken = await createGroup(server);
  await joinChat(page, ken);
  const { profileId } = await getBrowserGuest(page, ken);
  const returningPage = await openBrowser({
    storageState: { cookies: await page.context().cookies(), origins: [] },
  });

  await returningPage.goto(`/g/${ken.groupId}`);
  await sendChatMessage(returningPage, 'Back again');

  await expect.poll(() => listMessages(ken)).toMatchObject([{ senderProfileId: profileId }]);
});

test('an expired session is renewed without losing the draft', async ({ page, server }) => {
  const ken = await createGroup(server);
  await joinChat(page, ken);
  await getMessageField(page).fill('Still me');
  await executeSql(
    server,
    `DELETE FROM sessions WHERE guest_id IN (SELECT guest_id FROM profiles WHERE group_id = '${ken.groupId}')`,
  );

  await page.reload();
  await sendMessage(ken, 'Are you there?');

  await expect(getMessage(page, 'Are you there?')).toBeVisible();
  await expect(getMessageField(page)).toHaveValue('Still me');
});

test('a browser that is not a member is told so', async ({ page, server, t }) => {
  await page.goto(`/g/${(await createGroup(server)).groupId}`);

  await expect(page.getByRole('heading')).toHaveText(t('common.membershipEnd.unknown.title'));
});

test('a removed guest loses the chat and its cache', async ({ page, server, t }) => {
  const ken = await createGroup(server);
  await sendMessage(ken, 'The door code is 4821');
  await joinChat(page, ken);
  const { profileId } = await getBrowserGuest(page, ken);
  await expect.poll(() => readStorage(page)).toContain('door code');

  await callApi(ken, 'POST', `/groups/${ken.groupId}/members/${profileId}/remove`);

  await expect(page.getByText(t('common.membershipEnd.removed.title'))).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(ken.groupId);
  await expectNoAxeViolations(page);
});

test('acceptance check 10: messages queued in an offline browser are delivered once', async ({
  page,
  server,
  t,
}) => {
  const ken = await createGroup(server);
  await joinChat(page, ken);
  await page.context().setOffline(true);
  await expect(page.getByText(t('common.offline'))).toBeVisible();
  await sendChatMessage(page, 'On the subway');
  await sendChatMessage(page, 'See you soon');
  await expect(getMessage(page, 'Waiting')).toHaveCount(2);

  await page.context().setOffline(false);

  await expect(page.getByRole('article').locator('time')).toHaveCount(2);
  expect(await listBodies(ken)).toEqual(['On the subway', 'See you soon']);
});

test('without the API the chat opens from its cache, with its outbox', async ({ page, server }) => {
  const ken = await createGroup(server);
  await sendMessage(ken, 'Welcome');
  const setApiState = await interceptApi(page);
  await joinChat(page, ken);
  await expect.poll(() => readStorage(page)).toContain('Welcome');
  await setApiState('offline');
  await sendChatMessage(page, 'On the subway');
  await getMessage(page, 'Waiting').waitFor();

  await page.reload();

  await expect(page.getByRole('article')).toHaveText([/Welcome/, /subway.*Waiting/]);
});

test("two tabs keep each other's outbox", async ({ page, server }) => {
  const ken = await createGroup(server);
  const setApiState = await interceptApi(page);
  await joinChat(page, ken);
  await expect.poll(() => readStorage(page)).toContain('Go Club');
  await setApiState('offline');
  await page.reload();
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());

  await sendChatMessage(secondTab, 'From the second tab');
  // Another tab's write reaches this tab's `localStorage` asynchronously.
  await expect.poll(() => readStorage(page)).toContain('From the second tab');
  await sendChatMessage(page, 'From the first tab');
  await getMessage(page, 'From the first tab').waitFor();
  await secondTab.close();
  await page.reload();
  await expect(getMessage(page, 'Waiting')).toHaveCount(2);
  await setApiState('online');

  await expect.poll(() => listBodies(ken)).toEqual(['From the second tab', 'From the first tab']);
});

test('without storage the chat warns and still sends', async ({ page, server, t }) => {
  const ken = await createGroup(server);
  await exhaustStorage(page);
  await joinChat(page, ken);

  await sendChatMessage(page, 'Hello');

  await expect(page.getByRole('alert')).toHaveText(t('webChat.storageFailed'));
  await expect.poll(() => listBodies(ken)).toEqual(['Hello']);
});

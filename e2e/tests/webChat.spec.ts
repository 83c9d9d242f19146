import { gzipSync } from 'node:zlib';

import { listMessages } from '@engawa/test-support/chatHistory';
import { createGroup, sendEvent, sendMessage } from '@engawa/test-support/clients';

import { expectNoAxeViolations } from '../support/accessibility';
import { simulateBrowserTranslation } from '../support/browserTranslation';
import { expect, test } from '../support/fixtures';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/viewports';
import {
  chooseMessageAction,
  getMessage,
  getMessageField,
  joinChat,
  openMessageMenu,
  sendChatMessage,
  setTabVisibility,
} from '../support/webChat';

const MAX_GZIPPED_SCRIPT_BYTES = 220_000;

test('two guests chat live, and a screen reader hears the other one', async ({
  page,
  openBrowser,
  server,
}) => {
  const ken = await createGroup(server);
  const otherPage = await openBrowser({ viewport: DESKTOP_VIEWPORT });
  await Promise.all([joinChat(page, ken), joinChat(otherPage, ken, 'Lucía')]);

  await sendChatMessage(page, 'Anyone up for a game?');
  await expect(getMessage(otherPage, 'Anyone up for a game?')).toContainText('Mia');
  await sendChatMessage(otherPage, 'Count me in');

  await expect(page.getByRole('log')).toHaveText('Lucía: Count me in');
  await expect(page.getByRole('article')).toHaveText([/Anyone up/, /Count me in/]);
});

test('Enter sends, except with Shift or during IME composition', async ({ page, server }) => {
  const ken = await createGroup(server);
  await joinChat(page, ken);
  const field = getMessageField(page);

  await field.fill('囲碁');
  await field.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await field.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await field.press('Shift+Enter');
  await field.pressSequentially('Go');
  await field.press('Enter');

  await expect.poll(() => listMessages(ken)).toMatchObject([{ body: '囲碁\nGo' }]);
});

test('a message over the limit stays in the field with its count', async ({ page, server }) => {
  await joinChat(page, await createGroup(server));

  await sendChatMessage(page, 'a'.repeat(4001));

  await expect(page.getByText('4001/4000')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
});

test('HTML stays text, and only web addresses become links', async ({ page, server }) => {
  const ken = await createGroup(server, { displayName: '<i>Ken</i>' });
  const body = '<b>Rules</b> {{count}} ftp://example.com https://example.com/rules。';
  await sendMessage(ken, body);

  await joinChat(page, ken);

  await expect(getMessage(page, body)).toContainText('<i>Ken</i>');
  await expect(getMessage(page, body).getByRole('link')).toHaveText(['https://example.com/rules']);
});

test('a message is read in a visible tab only', async ({ page, server }) => {
  const ken = await createGroup(server);
  await page.clock.install();
  await joinChat(page, ken);
  await setTabVisibility(page, 'hidden');
  await sendMessage(ken, 'Room B today');
  await getMessage(page, 'Room B today').waitFor();

  await page.clock.runFor(5000);
  // A receipt would precede this message on the socket.
  await sendChatMessage(page, 'Still here');
  await expect
    .poll(() => listMessages(ken))
    .toMatchObject([{ readCount: 0 }, { body: 'Still here' }]);
  await setTabVisibility(page, 'visible');

  await expect.poll(async () => (await listMessages(ken))[0]?.readCount).toBe(1);
});

test('acceptance check 6: a guest views a message, and Read by lists the name and time', async ({
  page,
  openBrowser,
  server,
}) => {
  const ken = await createGroup(server);
  await joinChat(page, ken);
  await sendChatMessage(page, 'Hello');
  await getMessage(page, 'Hello').locator('time').waitFor();
  const readerPage = await openBrowser();

  await joinChat(readerPage, ken, 'Lucía');
  await expect(getMessage(readerPage, 'Hello')).toBeInViewport();
  await page.getByRole('button', { name: 'Read 1' }).click();

  await expect(page.getByRole('dialog', { name: 'Read by' }).getByRole('listitem')).toHaveText([
    /Lucía.*\d:\d\d\s[AP]M/,
  ]);
});

for (const viewport of [PHONE_VIEWPORT, DESKTOP_VIEWPORT]) {
  test(`the chat and its menu pass axe at ${viewport.width} px`, async ({
    openBrowser,
    server,
  }) => {
    const ken = await createGroup(server);
    const { id } = await sendMessage(ken, 'Rules: https://example.com');
    await sendMessage(ken, 'Please read them', { replyToId: id });
    const page = await openBrowser({ viewport });
    await joinChat(page, ken);
    await openMessageMenu(page, 'Please read them');
    await expectNoAxeViolations(page);

    await page.getByRole('button', { name: 'React with 👍' }).click();

    await expect(page.locator('dialog')).toHaveCount(0);
    await page.getByRole('button', { name: '👍, 1 person' }).waitFor();
    await expectNoAxeViolations(page);
  });
}

test('the chat works under browser translation, which skips messages', async ({ page, server }) => {
  const ken = await createGroup(server);
  const { id: messageId } = await sendMessage(ken, 'Room A');
  await joinChat(page, ken);
  await simulateBrowserTranslation(page);

  await chooseMessageAction(page, 'Room A', 'Reply');
  await sendChatMessage(page, 'See you there');
  await sendEvent(ken, 'message:edit', { messageId, body: 'Room B' });
  await expect(getMessage(page, 'Room B')).toHaveCount(2);
  await expect(page.locator('font', { hasText: /Room B|See you there|Ken/ })).toHaveCount(0);
  await sendEvent(ken, 'message:delete', { messageId });

  await expect(page.locator('font', { hasText: 'Message deleted' })).toBeVisible();
});

test('joining and chatting stay within the JavaScript budget', async ({ openBrowser, server }) => {
  const ken = await createGroup(server);
  await sendMessage(ken, 'ようこそ');
  const page = await openBrowser({ locale: 'ja' });
  const scripts: Promise<Buffer>[] = [];
  page.on('response', (response) => {
    if (response.url().endsWith('.js')) scripts.push(response.body());
  });

  await joinChat(page, ken);
  await getMessage(page, 'ようこそ').waitFor();

  const byteCount = (await Promise.all(scripts)).reduce(
    (sum, script) => sum + gzipSync(script).length,
    0,
  );
  expect(byteCount).toBeLessThan(MAX_GZIPPED_SCRIPT_BYTES);
});

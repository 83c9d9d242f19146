import { listMessages } from '@engawa/test-support/chatHistory';
import { createGroup, sendMessage } from '@engawa/test-support/clients';
import { makeGroupReadOnly } from '@engawa/test-support/groups';
import type { ServerInfo } from '@engawa/test-support/server';
import type { Page } from '@playwright/test';

import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { restoreCreator } from '../support/groupStates';
import {
  chooseMessageAction,
  getMessage,
  getMessageField,
  getMessageList,
  joinChat,
  openMessageMenu,
  sendChatMessage,
  touchMessage,
} from '../support/webChat';

const QUESTION = 'Who has the key?';

async function joinAfterQuestion(page: Page, server: ServerInfo) {
  const ken = await createGroup(server);
  await sendMessage(ken, QUESTION);
  await joinChat(page, ken);
  await getMessage(page, QUESTION).waitFor();
  return ken;
}

test('a reply needs only the keyboard', async ({ page, server }) => {
  const ken = await joinAfterQuestion(page, server);

  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Shift+Tab');
  await expect(getMessageList(page)).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await expect(getMessage(page, QUESTION)).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('menuitem', { name: 'Reply' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getMessageField(page)).toBeFocused();
  await page.keyboard.type('I do\n');

  await expect
    .poll(async () => (await listMessages(ken))[1])
    .toMatchObject({ body: 'I do', replyTo: { body: QUESTION } });
});

test('a swipe starts a reply', async ({ openBrowser, server }) => {
  const page = await openBrowser({ hasTouch: true, isMobile: true });
  await joinAfterQuestion(page, server);

  const { moveFinger, liftFinger } = await touchMessage(page, QUESTION);
  await moveFinger(80);
  await liftFinger();

  await expect(page.getByText('Replying to Ken')).toBeVisible();
});

test('a long press offers a reaction, and its chip removes it', async ({ openBrowser, server }) => {
  const page = await openBrowser({ hasTouch: true, isMobile: true });
  const ken = await joinAfterQuestion(page, server);

  const { liftFinger } = await touchMessage(page, QUESTION);
  await page.getByRole('menu').waitFor();
  await liftFinger();
  await page.getByRole('button', { name: 'React with 🙏' }).tap();
  await expect.poll(() => listMessages(ken)).toMatchObject([{ reactions: [{ emoji: '🙏' }] }]);
  await page.getByRole('button', { name: '🙏, 1 person', pressed: true }).tap();

  await expect.poll(() => listMessages(ken)).toMatchObject([{ reactions: [] }]);
});

test('the emoji picker searches in the interface language', async ({ openBrowser, server }) => {
  const page = await openBrowser({ locale: 'es' });
  const ken = await joinAfterQuestion(page, server);
  await openMessageMenu(page, QUESTION);
  await page.getByRole('toolbar').getByRole('button').last().click();

  await page.getByRole('searchbox').fill('tortuga');
  await expect(page.getByRole('gridcell', { name: 'tortuga' })).toBeVisible();
  await expectNoAxeViolations(page);
  await page.keyboard.press('Enter');

  await expect.poll(() => listMessages(ken)).toMatchObject([{ reactions: [{ emoji: '🐢' }] }]);
});

test('an emoji from a category is inserted at the caret', async ({ page, server }) => {
  await joinChat(page, await createGroup(server));
  await page.keyboard.type('Go!');
  await page.keyboard.press('ArrowLeft');

  await page.getByRole('button', { name: 'Insert an emoji' }).click();
  await page.getByRole('button', { name: 'Food and drink' }).click();
  await page.getByRole('gridcell', { name: 'grapes' }).click();
  await expect(getMessageField(page)).toHaveValue('Go🍇!');
  await page.keyboard.type('?');

  await expect(getMessageField(page)).toHaveValue('Go🍇?!');
});

test('a dialog that cannot be downloaded leaves the chat usable', async ({ page, server, t }) => {
  await joinChat(page, await createGroup(server));
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Insert an emoji' }).click();

  await expect(page.getByText(t('webChat.downloadFailed'))).toBeVisible();
  await expect(getMessageField(page)).toBeEditable();
});

test('an edit is saved and keeps the draft', async ({ page, server }) => {
  const ken = await joinAfterQuestion(page, server);
  await sendChatMessage(page, 'Haruka does');
  await getMessageField(page).fill('My draft');

  await chooseMessageAction(page, 'Haruka does', 'Edit');
  await expect(getMessageField(page)).toHaveValue('Haruka does');
  await expect(getMessageField(page)).toBeFocused();
  await page.keyboard.type(' today\n');

  await expect(getMessage(page, 'Haruka does today')).toContainText('edited');
  await expect(getMessageField(page)).toHaveValue('My draft');
  await expect.poll(async () => (await listMessages(ken))[1]?.body).toBe('Haruka does today');
});

test('an own message is deleted after a confirmation', async ({ page, server }) => {
  const ken = await joinAfterQuestion(page, server);
  await sendChatMessage(page, 'Wrong chat');

  await chooseMessageAction(page, 'Wrong chat', 'Delete message');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete message' }).click();

  await expect(getMessage(page, 'Message deleted')).toBeVisible();
  await expect.poll(async () => (await listMessages(ken))[1]?.body).toBe('');
});

test('a refused edit is rolled back and keeps its text', async ({ page, server, t }) => {
  const ken = await joinAfterQuestion(page, server);
  await sendChatMessage(page, 'Haruka does');
  await chooseMessageAction(page, 'Haruka does', 'Edit');
  await makeGroupReadOnly(server, ken.groupId);

  await sendChatMessage(page, 'Daniel does');

  await expect(page.getByRole('alert')).toHaveText(t('errors.group_read_only'));
  await expect(getMessage(page, 'Haruka does')).toBeVisible();
  await expect(getMessageField(page)).toHaveValue('Daniel does');
});

test('a refused reaction is rolled back', async ({ page, server, t }) => {
  const ken = await joinAfterQuestion(page, server);
  await sendChatMessage(page, 'I do');
  await openMessageMenu(page, 'I do');
  await makeGroupReadOnly(server, ken.groupId);

  await page.getByRole('button', { name: 'React with 👍' }).click();

  await expect(page.getByText(t('errors.group_read_only'))).toBeVisible();
  await expect(getMessage(page, '👍')).toHaveCount(0);
});

test('a refused message shows the reason and can be retried', async ({ page, server, t }) => {
  const ken = await joinAfterQuestion(page, server);
  await sendChatMessage(page, 'Let me look');
  await getMessage(page, 'Let me look').locator('time').waitFor();
  await makeGroupReadOnly(server, ken.groupId);
  await sendChatMessage(page, 'I do');
  await expect(getMessage(page, 'Not sent')).toContainText(t('errors.group_read_only'));

  await restoreCreator(server, ken);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect.poll(async () => (await listMessages(ken))[2]?.body).toBe('I do');
});

import { randomUUID } from 'node:crypto';

import { addGuest, createGroup, getInvite, sendMessage } from '@engawa/test-support/clients';
import type { ServerInfo } from '@engawa/test-support/server';
import type { Page } from '@playwright/test';

import { expectNoAxeViolations } from '../support/accessibility';
import { openChat } from '../support/appNavigation';
import { expect, test } from '../support/fixtures';
import { openInvite } from '../support/guests';
import { createOperator, signInToInbox, SPAM_TEXT } from '../support/operators';
import { DESKTOP_VIEWPORT } from '../support/viewports';
import { chooseMessageAction, getMessage, joinChat } from '../support/webChat';

const DETAIL_TEXT = 'Nobody in the club knows them.';

async function joinChatWithSpam(page: Page, server: ServerInfo, body = SPAM_TEXT) {
  const creator = await createGroup(server);
  await sendMessage(await addGuest(creator, 'Sam'), body);
  await joinChat(page, creator);
  await getMessage(page, body).waitFor();
  return creator;
}

async function reportAsSpam(page: Page, body = SPAM_TEXT) {
  await chooseMessageAction(page, body, 'Report');
  await page.getByRole('radio', { name: 'Spam' }).check();
  await page.getByRole('button', { name: 'Send report' }).click();
}

test('acceptance check 8: a banned guest loses the chat and a valid invite is refused', async ({
  page,
  openApp,
  server,
  t,
}) => {
  const creator = await joinChatWithSpam(page, server);
  const app = await openApp(creator.email);
  await openChat(app);
  await app.getByRole('button', { name: '3 members' }).click();

  await app.getByRole('button', { name: 'Mia' }).click();
  await app.getByRole('button', { name: 'Ban member' }).click();
  await app.getByRole('alertdialog').getByRole('button', { name: 'Ban member' }).click();

  await expect(page.getByRole('heading')).toHaveText([t('common.membershipEnd.banned.title')]);
  await expect(page.getByText(SPAM_TEXT)).toBeHidden();
  await openInvite(page, creator);
  await expect(page.getByRole('heading')).toHaveText(t('join.banned.title'));
  const { token: inviteToken } = await getInvite(creator);
  const data = { inviteToken, displayName: 'Maya', deviceKey: randomUUID() };
  const response = await page.request.post('/guests/join', { data });
  expect(await response.json()).toMatchObject({ code: 'member_banned' });
});

test('acceptance check 9: a spam report is open in the operator inbox', async ({
  page,
  openBrowser,
  server,
  t,
}) => {
  const operator = await createOperator(server);
  const uniqueBody = `Earn $500 a day with code ${operator.userId}`;
  await joinChatWithSpam(page, server, uniqueBody);

  await reportAsSpam(page, uniqueBody);

  await expect(page.getByText(t('moderation.report.sent'))).toBeVisible();
  const inbox = await openBrowser({ viewport: DESKTOP_VIEWPORT });
  await inbox.goto('/operator');
  await signInToInbox(inbox, server, operator.email);
  await inbox.getByRole('region', { name: 'Open reports' }).getByText(uniqueBody).click();
  const report = inbox.getByRole('region', { name: 'Report about Sam' });
  await expect(report.getByText(uniqueBody)).toBeVisible();
  await expect(report.getByText('Open', { exact: true })).toBeVisible();
  await expect(report.getByRole('definition')).toContainText(['Spam', 'Mia']);
});

test('a second report of a message is explained', async ({ page, server, t }) => {
  await joinChatWithSpam(page, server);
  await reportAsSpam(page);
  await page.getByText(t('moderation.report.sent')).waitFor();

  await reportAsSpam(page);

  await expect(page.getByRole('alert')).toContainText('Already reported');
});

test('a report without a reason moves the focus to the reasons', async ({ page, server }) => {
  await joinChatWithSpam(page, server);
  await chooseMessageAction(page, SPAM_TEXT, 'Report');

  await page.getByRole('button', { name: 'Send report' }).press('Enter');

  await expect(page.getByRole('alert')).toHaveText('Choose a reason.');
  await expect(page.getByRole('radio', { name: 'Spam' })).toBeFocused();
  await expectNoAxeViolations(page);
});

test('Escape asks before it discards the detail of a report', async ({ page, server }) => {
  await joinChatWithSpam(page, server);
  await chooseMessageAction(page, SPAM_TEXT, 'Report');
  await page.getByLabel('Details').fill(DETAIL_TEXT);

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Details')).toHaveValue(DETAIL_TEXT);
});

test("a blocked member's messages are hidden until they are unblocked", async ({
  page,
  server,
}) => {
  await joinChatWithSpam(page, server);

  await chooseMessageAction(page, SPAM_TEXT, 'Block');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();
  await expect(page.getByText('Blocked member · 1 message')).toBeVisible();
  await expect(page.getByText(SPAM_TEXT)).toBeHidden();

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Blocked members' }).click();
  await page.getByRole('button', { name: 'Unblock Sam' }).click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await expect(getMessage(page, SPAM_TEXT)).toBeVisible();
});

test('a member can be blocked from the member list by keyboard', async ({ page, server }) => {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await joinChatWithSpam(page, server);
  const row = page.getByRole('list', { name: 'Members' }).getByRole('button', { name: 'Sam' });

  await row.press('Enter');
  await page.getByRole('dialog', { name: 'Sam' }).waitFor();
  await expectNoAxeViolations(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).press('Enter');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Enter');

  await expect(row).toContainText('Blocked');
  await expect(row).toBeFocused();
});

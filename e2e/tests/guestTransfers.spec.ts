import { randomUUID } from 'node:crypto';

import { listMessages } from '@engawa/test-support/chatHistory';
import {
  addGuest,
  callApi,
  createGroup,
  generateEmail,
  signInUser,
} from '@engawa/test-support/clients';
import { banMember } from '@engawa/test-support/moderation';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expectNoAxeViolations } from '../support/accessibility';
import { pressButton } from '../support/appNavigation';
import { expect, test } from '../support/fixtures';
import { getBrowserGuest } from '../support/guests';
import {
  confirmTransfer,
  createTransfer,
  expireTransfer,
  linkBrowser,
  openSettings,
} from '../support/guestSettings';
import { decodeQrCode } from '../support/qrCode';
import { DESKTOP_VIEWPORT } from '../support/viewports';
import { getMessage, getMessageField, joinChat, sendChatMessage } from '../support/webChat';

async function scanTransferLink(page: Page, t: TFunction): Promise<string> {
  await openSettings(page, t, t('transfers.title'));
  await page.getByRole('timer').waitFor();
  return decodeQrCode(page);
}

test('a guest moves to a second browser and then into the app', async ({
  page,
  openBrowser,
  openApp,
  server,
  t,
}) => {
  const ken = await createGroup(server);
  const secondPage = await openBrowser();
  const observerPage = await openBrowser({ viewport: DESKTOP_VIEWPORT });
  const [app] = await Promise.all([
    openApp(generateEmail()),
    joinChat(page, ken),
    joinChat(observerPage, ken, 'Lucía'),
  ]);
  const { profileId } = await getBrowserGuest(page, ken);
  const memberRow = observerPage.getByRole('complementary').getByRole('button', { name: 'Mia' });
  await sendChatMessage(page, 'From my phone');

  await confirmTransfer(secondPage, t, await scanTransferLink(page, t));
  await expect(page.getByRole('alert')).toContainText(t('transfers.outcome.used.title'));
  await expect(getMessage(secondPage, 'From my phone')).toBeVisible();
  await sendChatMessage(secondPage, 'From my laptop');
  await page.reload();
  await expect(getMessage(page, 'From my laptop')).toBeVisible();
  await expect(memberRow).toContainText('Guest');

  const { pathname } = new URL(await scanTransferLink(secondPage, t));
  await app.getByRole('tablist').waitFor();
  await app.goto(`${app.url()}#${pathname}`);
  await pressButton(app, t('join.transfer.submit'));

  await expect(app.getByText('From my phone')).toBeVisible();
  await expect(memberRow).toContainText('App');
  for (const guestPage of [page, secondPage]) {
    await expect(guestPage.getByText(t('webChat.sessionEnd.moved.title'))).toBeVisible();
  }
  expect((await listMessages(ken)).map((message) => message.senderProfileId)).toEqual([
    profileId,
    profileId,
  ]);
});

test('a previewed link shows the group and name, and stays usable', async ({
  page,
  openBrowser,
  server,
  t,
}) => {
  const { url, token } = await createTransfer(await addGuest(await createGroup(server)));

  await page.goto(url);

  await expect(page.getByRole('main')).toContainText(/Go Club.*Mia/);
  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    `engawa://t/${token}`,
  );
  await expectNoAxeViolations(page);
  const otherPage = await openBrowser();
  await confirmTransfer(otherPage, t, url);
  await expect(getMessageField(otherPage)).toBeVisible();
});

test('a used link is refused', async ({ page, server, t }) => {
  const { url, token } = await createTransfer(await addGuest(await createGroup(server)));
  await callApi(await signInUser(server), 'POST', `/guests/transfers/${token}/accept`);

  await page.goto(url);

  await expect(page.getByText(t('errors.transfer_used'))).toBeVisible();
  await expectNoAxeViolations(page);
});

test('a link that expires before its confirmation is refused', async ({ page, server, t }) => {
  const transfer = await createTransfer(await addGuest(await createGroup(server)));
  await page.goto(transfer.url);
  await page.getByText('Mia').waitFor();
  await expireTransfer(server, transfer);

  await pressButton(page, t('transfers.accept.submit'));

  await expect(page.getByText(t('errors.transfer_expired'))).toBeVisible();
});

test('a cancelled link is refused', async ({ page, server, t }) => {
  await joinChat(page, await createGroup(server));
  const url = await scanTransferLink(page, t);
  await expectNoAxeViolations(page);

  await pressButton(page, t('transfers.cancel'));
  await page.getByText(t('transfers.outcome.cancelled.title')).waitFor();
  await page.goto(url);

  await expect(page.getByText(t('errors.transfer_not_found'))).toBeVisible();
});

test('the dialog counts down to the expiry', async ({ page, server, t }) => {
  await joinChat(page, await createGroup(server));
  await scanTransferLink(page, t);

  await page.clock.setFixedTime(Date.now() + 6 * 60_000);
  await expect(page.getByRole('timer')).toHaveText(/0[34]:\d\d left/);
  await page.clock.setFixedTime(Date.now() + 11 * 60_000);

  await expect(page.getByText(t('transfers.outcome.expired.title'))).toBeVisible();
});

test('a browser that was offline learns that its link was used', async ({ page, server, t }) => {
  const ken = await createGroup(server);
  await joinChat(page, ken);
  const token = (await scanTransferLink(page, t)).split('/').at(-1);
  await page.context().setOffline(true);
  await page.getByText(t('common.offline')).waitFor();

  await callApi(ken, 'POST', `/guests/transfers/${token}/accept`, { deviceKey: randomUUID() });
  await page.context().setOffline(false);

  await expect(page.getByText(t('transfers.outcome.used.title'))).toBeVisible();
});

test('a browser that is already linked is told so', async ({ page, server, t }) => {
  const ken = await createGroup(server);
  await joinChat(page, ken);

  await confirmTransfer(page, t, (await createTransfer(await getBrowserGuest(page, ken))).url);

  await expect(page.getByRole('heading')).toHaveText(t('transfers.alreadyLinked.title'));
});

test('a browser with another profile keeps it, and the link stays usable', async ({
  page,
  server,
  t,
}) => {
  const ken = await createGroup(server);
  const { url } = await createTransfer(await addGuest(ken));
  await joinChat(page, ken, 'Lucía');
  const { profileId } = await getBrowserGuest(page, ken);

  await confirmTransfer(page, t, url);

  await expect(page.getByRole('heading')).toHaveText(t('transfers.otherProfile.title'));
  expect(await getBrowserGuest(page, ken)).toMatchObject({ profileId });
  await page.reload();
  await expect(page.getByText('Mia')).toBeVisible();
});

test('a ban covers every linked browser and an unused link', async ({
  page,
  openBrowser,
  server,
  t,
}) => {
  const ken = await createGroup(server);
  const secondPage = await openBrowser();
  await joinChat(page, ken);
  const mia = await getBrowserGuest(page, ken);
  await linkBrowser(secondPage, t, mia);
  const { url } = await createTransfer(mia);

  await banMember(ken, mia);

  for (const guestPage of [page, secondPage]) {
    await expect(guestPage.getByText(t('common.membershipEnd.banned.title'))).toBeVisible();
  }
  await secondPage.goto(url);
  await expect(secondPage.getByRole('heading')).toHaveText(t('join.banned.title'));
});

import type { ProfilePage } from '@engawa/core/api/generated';
import { callApi, createGroup, getInvite, type Member } from '@engawa/test-support/clients';
import { banMember } from '@engawa/test-support/moderation';

import { expectNoAxeViolations } from '../support/accessibility';
import { pressButton } from '../support/appNavigation';
import { expect, test } from '../support/fixtures';
import { expireInvite } from '../support/groupStates';
import { getBrowserGuest } from '../support/guests';
import { getConfirmButton, linkBrowser, openSettings } from '../support/guestSettings';
import { decodeQrCode } from '../support/qrCode';
import { getMessage, joinChat, sendChatMessage } from '../support/webChat';

let creator: Member;

async function listMemberNames(): Promise<(string | null)[]> {
  const { items } = await callApi<ProfilePage>(
    creator,
    'GET',
    `/groups/${creator.groupId}/members`,
  );
  return items.filter((profile) => profile.isMember).map((profile) => profile.displayName);
}

test.beforeEach(async ({ page, server }) => {
  creator = await createGroup(server);
  await joinChat(page, creator);
});

test('a guest changes their name after a taken one is refused', async ({ page, t }) => {
  await openSettings(page, t, t('groups.profile.edit'));
  const field = page.getByLabel(t('groups.profile.name'));
  await field.fill('ken');
  await field.press('Enter');
  await expect(field).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByRole('alert').locator('[translate=no]')).toHaveText('ken');
  await expectNoAxeViolations(page);

  await field.fill('Mia K.');
  await field.press('Enter');

  await expect(page.getByRole('button', { name: t('groups.profile.edit') })).toContainText(
    'Mia K.',
  );
  expect(await listMemberNames()).toContain('Mia K.');
});

test('the language changes at once', async ({ page, t }) => {
  await openSettings(page, t);

  await page.getByRole('combobox').selectOption('ja');

  await expect(page.getByRole('dialog', { name: '設定' })).toBeVisible();
  await expectNoAxeViolations(page);
});

test('Escape returns from the privacy statement to its row', async ({ page, t }) => {
  await openSettings(page, t, t('settings.privacy.title'));
  await expect(page.getByText('No end-to-end encryption')).toBeVisible();
  await expectNoAxeViolations(page);

  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: t('settings.privacy.title') })).toBeFocused();
});

test('unlinking another browser ends its chat', async ({ page, openBrowser, t }) => {
  const sharedPage = await openBrowser();
  // Only a connected socket receives the transfer's event.
  await sendChatMessage(page, 'Hello');
  await getMessage(page, 'Hello').locator('time').waitFor();
  await Promise.all([
    page.getByText(t('transfers.outcome.used.title')).waitFor(),
    linkBrowser(sharedPage, t, await getBrowserGuest(page, creator)),
  ]);
  await openSettings(page, t, t('guest.browsers.title'));
  const unlinkButtons = page.getByRole('button', { name: t('guest.unlink.action') });
  await expect(unlinkButtons).toHaveCount(2);
  await expectNoAxeViolations(page);

  await unlinkButtons.last().click();
  await getConfirmButton(page).click();

  await expect(sharedPage.getByText(t('webChat.sessionEnd.revoked.title'))).toBeVisible();
  await expect(unlinkButtons).toHaveCount(1);
});

test('unlinking this browser warns that it is the last, and erases the chat', async ({
  page,
  t,
}) => {
  await openSettings(page, t, t('guest.browsers.title'));
  await pressButton(page, t('guest.unlink.action'));
  await expect(page.getByRole('alertdialog')).toContainText(t('guest.unlink.lastMessage'));

  await getConfirmButton(page).click();

  await expect(page.getByText(t('webChat.sessionEnd.unlinked.title'))).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(creator.groupId);
});

test('a guest leaves after a failed attempt', async ({ page, t }) => {
  await openSettings(page, t, t('groups.leave.action'));
  await page.route('**/profile', (route) => route.abort(), { times: 1 });
  await getConfirmButton(page).click();
  await expect(page.getByRole('alert')).toHaveText(t('errors.network_error'));

  await getConfirmButton(page).click();

  await expect(page.getByText(t('common.membershipEnd.left.title'))).toBeVisible();
  expect(await listMemberNames()).toEqual(['Ken']);
});

for (const role of ['member', 'banned guest']) {
  test(`a ${role} deletes their data`, async ({ page, openBrowser, t }) => {
    const observerPage = await openBrowser();
    await sendChatMessage(page, 'Goodbye');
    await joinChat(observerPage, creator, 'Lucía');
    await getMessage(observerPage, 'Goodbye').waitFor();
    if (role === 'member') await openSettings(page, t);
    else await banMember(creator, await getBrowserGuest(page, creator));

    await pressButton(page, t('guest.deletion.action'));
    await getConfirmButton(page).click();

    await expect(page.getByText(t('webChat.sessionEnd.data_deleted.title'))).toBeVisible();
    await expect(getMessage(observerPage, 'Goodbye')).toContainText('Deleted user');
  });
}

test("a guest shows the invite's QR code", async ({ page, t }) => {
  await pressButton(page, t('invites.title'));
  await page.getByRole('img', { name: t('invites.qrCodeLabel') }).waitFor();

  expect(await decodeQrCode(page)).toBe((await getInvite(creator)).url);
  await expectNoAxeViolations(page);
});

test('a guest copies the invite link', async ({ page, t }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await pressButton(page, t('invites.title'));

  await pressButton(page, t('invites.copyLabel'));

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe((await getInvite(creator)).url);
});

test('a guest shares the invite through the Web Share API', async ({ page, t }) => {
  const sharedTexts: unknown[] = [];
  await page.exposeFunction('recordShare', ({ text }: ShareData) => sharedTexts.push(text));
  await page.evaluate('void (navigator.share = recordShare)');
  await pressButton(page, t('invites.title'));

  await pressButton(page, t('invites.share'));

  await expect
    .poll(() => sharedTexts)
    .toEqual([expect.stringContaining((await getInvite(creator)).url)]);
});

test('an expired invite has no QR code', async ({ page, server, t }) => {
  await expireInvite(server, creator.groupId);

  await pressButton(page, t('invites.title'));

  await expect(page.getByText(t('invites.expired.memberMessage'))).toBeVisible();
  await expect(page.getByRole('img', { name: t('invites.qrCodeLabel') })).toBeHidden();
});

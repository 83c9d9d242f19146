import { addMember, createGroup } from '@engawa/test-support/clients';
import { banMember, blockMember } from '@engawa/test-support/moderation';

import { pressButton } from '../support/appNavigation';
import { expect } from '../support/fixtures';
import { expireInvite } from '../support/groupStates';
import { getBrowserGuest } from '../support/guests';
import { getConfirmButton, linkBrowser, openSettings } from '../support/guestSettings';
import { DESKTOP_VIEWPORT } from '../support/viewports';
import { joinChat } from '../support/webChat';
import { scene } from './scene';

const SAFARI_USER_AGENT =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Mobile/15E148 Safari/604.1';
const FIREFOX_USER_AGENT = 'Mozilla/5.0 (Windows NT 10.0; rv:140.0) Gecko/20100101 Firefox/140.0';

scene('guest settings', async ({ page, server, t, capture }) => {
  const creator = await createGroup(server);
  await joinChat(page, creator);
  await blockMember(await getBrowserGuest(page, creator), await addMember(creator, 'Victor'));
  await openSettings(page, t);
  await capture(page, 'guest-settings');

  const rowNames = {
    blocked: t('moderation.blocked.memberTitle'),
    privacy: t('settings.privacy.title'),
    leave: t('groups.leave.action'),
    deletion: t('guest.deletion.action'),
  };
  for (const [view, rowName] of Object.entries(rowNames)) {
    await pressButton(page, rowName);
    await capture(page, `guest-${view}`);
    await page.keyboard.press('Escape');
  }

  await pressButton(page, t('groups.profile.edit'));
  await page.getByLabel(t('groups.profile.name')).fill('Ken');
  await pressButton(page, t('common.save'));
  await page.getByRole('alert').waitFor();
  await capture(page, 'guest-profile-name-taken');
});

scene('linked browsers', async ({ openBrowser, server, t, capture }) => {
  const page = await openBrowser({ userAgent: SAFARI_USER_AGENT });
  const creator = await createGroup(server);
  await joinChat(page, creator);
  const guest = await getBrowserGuest(page, creator);
  await linkBrowser(await openBrowser({ userAgent: FIREFOX_USER_AGENT }), t, guest);
  await page.reload();
  await page.route('**/guests/devices', (route) => route.abort());
  await openSettings(page, t, t('guest.browsers.title'));
  await page.getByRole('alert').waitFor();
  await capture(page, 'guest-browsers-failed');

  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await page.getByText('Firefox').waitFor();
  await capture(page, 'guest-browsers');

  await pressButton(page, 'Firefox');
  await capture(page, 'guest-unlink');

  await banMember(creator, guest);
  await page.getByText(t('common.membershipEnd.banned.title')).waitFor();
  await capture(page, 'guest-banned');

  await pressButton(page, t('guest.deletion.action'));
  await page.context().setOffline(true);
  await getConfirmButton(page).click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'guest-deletion-failed');
});

scene("guest's invite", async ({ page, server, t, capture }) => {
  const creator = await createGroup(server);
  // Chromium on Linux has no Web Share API.
  await page.addInitScript(() => (navigator.share = () => Promise.resolve()));
  await joinChat(page, creator);

  async function captureInvite(name: string, expectedText: string) {
    await pressButton(page, t('invites.title'));
    await page.getByText(expectedText).waitFor();
    await capture(page, name);
    await page.keyboard.press('Escape');
    await page.locator('dialog').waitFor({ state: 'detached' });
  }

  await page.route('**/invite', (route) => route.abort());
  await captureInvite('guest-invite-failed', t('invites.loadFailed'));
  await page.unrouteAll();
  await captureInvite('guest-invite', t('invites.note'));
  await page.context().setOffline(true);
  await captureInvite('guest-invite-offline', t('invites.offline'));
  await page.context().setOffline(false);
  await expireInvite(server, creator.groupId);
  await captureInvite('guest-invite-expired', t('invites.expired.memberMessage'));
});

scene('guest dialogs on the desktop', async ({ openBrowser, server, t, capture }) => {
  const page = await openBrowser({ viewport: DESKTOP_VIEWPORT });
  await joinChat(page, await createGroup(server));
  await pressButton(page, t('invites.title'));
  await page.getByText(t('invites.note')).waitFor();
  await capture(page, 'guest-invite');
  await page.keyboard.press('Escape');

  await openSettings(page, t, t('transfers.title'));
  await page.getByRole('timer').waitFor();
  await capture(page, 'transfer-link');

  await page.keyboard.press('Escape');
  await capture(page, 'guest-settings');
});

scene('cached group list', async ({ page, server, capture }) => {
  await joinChat(page, await createGroup(server));
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Go Club');
  await page.route('**/guests/groups', (route) => route.abort());
  await page.goto('/');
  await page.getByRole('alert').waitFor();
  await capture(page, 'guest-home-offline');
});

import {
  addGuest,
  addMember,
  callApi,
  createGroup,
  generateEmail,
  getInvite,
  signInUser,
} from '@engawa/test-support/clients';
import { banMember } from '@engawa/test-support/moderation';
import type { Page } from '@playwright/test';

import { submitField } from '../support/forms';
import { expireInvite, fillGroup, revokeInvite } from '../support/groupStates';
import { createTransfer } from '../support/guestSettings';
import { suspendRequests } from '../support/pendingRequests';
import { scene } from './scene';

const GO_CLUB = {
  description: 'Friendly games every other Saturday. Beginners welcome, boards provided.',
};

/** The preview delivers its URL fragment as an incoming link. */
async function openLink(app: Page, url: string, expectedText: string): Promise<void> {
  await app.getByRole('tablist').waitFor();
  await app.goto(`${app.url()}#${new URL(url).pathname}`);
  await app.getByText(expectedText).last().waitFor();
}

scene('invite link in the app', async ({ openApp, server, t, capture }) => {
  const creator = await createGroup(server, GO_CLUB);
  const { url } = await getInvite(creator);
  const app = await openApp(generateEmail());
  const closeButton = app.getByRole('button', { name: t('common.close') });

  const abortRequests = await suspendRequests(app, '**/invites/**');
  await openLink(app, url, t('join.phone.joining'));
  await capture(app, 'link-invite-joining');

  abortRequests();
  await app.getByText(t('join.form.failed')).waitFor();
  await capture(app, 'link-invite-offline');

  await app.unrouteAll();
  await fillGroup(server, creator.groupId);
  await app.getByRole('button', { name: t('common.retry') }).click();
  await app.getByRole('heading', { name: t('join.full.title') }).waitFor();
  await capture(app, 'link-invite-full');
  await closeButton.click();

  await expireInvite(server, creator.groupId);
  await openLink(app, url, t('errors.invite_expired'));
  await capture(app, 'link-invite-expired');
  await closeButton.click();

  await revokeInvite(creator);
  await openLink(app, url, t('errors.invite_revoked'));
  await capture(app, 'link-invite-revoked');
});

scene('invite link of a member', async ({ openApp, server, t, capture }) => {
  const creator = await createGroup(server, GO_CLUB);
  const member = await addMember(creator);
  const { url } = await getInvite(creator);
  const app = await openApp(member.email);
  const closeButton = app.getByRole('button', { name: t('common.close') });

  await openLink(app, url, t('join.returning.caption'));
  await capture(app, 'link-invite-member');
  await closeButton.click();

  await revokeInvite(creator);
  await openLink(app, url, t('join.invalid.memberDescription'));
  await capture(app, 'link-invite-revoked-member');
  await closeButton.click();

  await banMember(creator, member);
  await openLink(app, (await getInvite(creator)).url, t('join.banned.title'));
  await capture(app, 'link-invite-banned');
});

scene('transfer link in the app', async ({ openApp, server, t, capture }) => {
  const creator = await createGroup(server);
  const guest = await addGuest(creator);
  const { url, token } = await createTransfer(guest);
  const app = await openApp(creator.email);
  const closeButton = app.getByRole('button', { name: t('common.close') });

  await openLink(app, url, t('join.transfer.history'));
  await capture(app, 'link-transfer');

  await app.getByRole('button', { name: t('join.transfer.submit') }).click();
  await app.getByText(t('join.transfer.alreadyMember')).waitFor();
  await capture(app, 'link-transfer-already-member');
  await closeButton.click();

  await callApi(await signInUser(server), 'POST', `/guests/transfers/${token}/accept`);
  await openLink(app, url, t('errors.transfer_used'));
  await capture(app, 'link-transfer-used');
  await closeButton.click();

  // A preview without a group name makes the screen throw while it renders.
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await app.route('**/guests/transfers/*', (route) => route.fulfill({ json: {}, headers }));
  await openLink(app, url, t('common.renderError.message'));
  await capture(app, 'link-render-error');
});

scene('scanner', async ({ openApp, t, capture }) => {
  const app = await openApp(generateEmail());
  const scanButton = app.getByRole('button', { name: t('groups.list.scan') }).last();
  await scanButton.click();
  await app.getByText(t('join.scanner.hint')).waitFor();
  await capture(app, 'link-scanner');

  // The preview's camera scans pasted text.
  await app.evaluate(() => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', 'https://example.com/menu');
    setInterval(() => document.dispatchEvent(new ClipboardEvent('paste', { clipboardData })), 500);
  });
  await app.getByRole('alert').waitFor();
  await capture(app, 'link-scanner-not-invite');

  await app.goto('/?deny=camera');
  await scanButton.click();
  const dismissButton = app.getByRole('button', { name: t('permissions.notNow') });
  await dismissButton.click({ trial: true });
  await capture(app, 'link-scanner-permission');

  await dismissButton.click();
  await app.getByText(t('permissions.camera.description')).waitFor({ state: 'detached' });
  await capture(app, 'link-scanner-denied');

  await app.getByRole('button', { name: t('join.paste.open') }).click();
  await submitField(app, 'engawa.example/i/k7Qm2x');
  await app.getByText(t('join.paste.invalid')).click({ trial: true });
  await capture(app, 'link-scanner-paste');
});

import { callApi, createGroup, signInUser } from '@engawa/test-support/clients';

import { pressButton } from '../support/appNavigation';
import { getBrowserGuest } from '../support/guests';
import { createTransfer, getConfirmButton, openSettings } from '../support/guestSettings';
import { getMessage, joinChat, sendChatMessage } from '../support/webChat';
import { scene } from './scene';

scene('notice after a guest leaves', async ({ page, server, t, capture }) => {
  await joinChat(page, await createGroup(server));
  await openSettings(page, t, t('groups.leave.action'));
  await getConfirmButton(page).click();
  await page.getByRole('heading', { name: t('common.membershipEnd.left.title') }).waitFor();
  await capture(page, 'guest-left');
});

scene('notice after a guest unlinks their browser', async ({ page, server, t, capture }) => {
  await joinChat(page, await createGroup(server));
  await openSettings(page, t, t('guest.browsers.title'));
  await pressButton(page, t('guest.unlink.label', { name: t('guest.browsers.current') }));
  await getConfirmButton(page).click();
  await page.getByRole('heading', { name: t('webChat.sessionEnd.unlinked.title') }).waitFor();
  await capture(page, 'guest-unlinked');
});

scene('notice after a guest moves to the app', async ({ page, server, t, capture }) => {
  const creator = await createGroup(server);
  await joinChat(page, creator);
  // The acknowledgement shows that the socket, which reports the move, is connected.
  await sendChatMessage(page, 'Hello');
  await getMessage(page, 'Hello').locator('time').waitFor();
  const { token } = await createTransfer(await getBrowserGuest(page, creator));
  await callApi(await signInUser(server), 'POST', `/guests/transfers/${token}/accept`);
  await page.getByRole('heading', { name: t('webChat.sessionEnd.moved.title') }).waitFor();
  await capture(page, 'guest-moved');
});

scene('notice after a guest deletes their data', async ({ page, server, t, capture }) => {
  await joinChat(page, await createGroup(server));
  await openSettings(page, t, t('guest.deletion.action'));
  await getConfirmButton(page).click();
  await page.getByRole('heading', { name: t('webChat.sessionEnd.data_deleted.title') }).waitFor();
  await capture(page, 'guest-data-deleted');
});

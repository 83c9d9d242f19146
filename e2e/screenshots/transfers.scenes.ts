import { addGuest, createGroup } from '@engawa/test-support/clients';

import { pressButton } from '../support/appNavigation';
import { getBrowserGuest } from '../support/guests';
import {
  confirmTransfer,
  createTransfer,
  expireTransfer,
  openSettings,
} from '../support/guestSettings';
import { decodeQrCode } from '../support/qrCode';
import { joinChat } from '../support/webChat';
import { scene } from './scene';

scene('transfer dialog', async ({ page, openBrowser, server, t, capture }) => {
  await joinChat(page, await createGroup(server));
  await page.route('**/guests/transfers', (route) => route.abort(), { times: 1 });
  await openSettings(page, t, t('transfers.title'));
  await page.getByRole('alert').waitFor();
  await capture(page, 'transfer-link-failed');

  await pressButton(page, t('common.retry'));
  await page.getByRole('timer').waitFor();
  await capture(page, 'transfer-link');

  await pressButton(page, t('transfers.cancel'));
  await page.getByRole('alert').waitFor();
  await capture(page, 'transfer-link-cancelled');

  await pressButton(page, t('invites.expired.action'));
  await page.getByRole('timer').waitFor();
  const url = await decodeQrCode(page);
  await page.clock.setFixedTime(Date.now() + 11 * 60_000);
  await page.getByRole('alert').waitFor();
  await capture(page, 'transfer-link-expired');

  await confirmTransfer(await openBrowser(), t, url);
  await page.getByText(t('transfers.outcome.used.title')).waitFor();
  await capture(page, 'transfer-link-used');

  await page.goto(url);
  await page.getByText(t('errors.transfer_used')).waitFor();
  await capture(page, 'transfer-page-used');
});

scene('transfer page', async ({ page, server, t, capture }) => {
  const creator = await createGroup(server);
  const transfer = await createTransfer(await addGuest(creator));
  await joinChat(page, creator, 'Lucía');
  await page.goto(transfer.url);
  await page.getByText(t('transfers.accept.note')).waitFor();
  await capture(page, 'transfer-page');

  await page.route('**/accept', (route) => route.abort(), { times: 1 });
  await pressButton(page, t('transfers.accept.submit'));
  await page.getByRole('alert').waitFor();
  await capture(page, 'transfer-page-failed');

  await pressButton(page, t('transfers.accept.submit'));
  await page.getByText(t('transfers.otherProfile.message')).waitFor();
  await capture(page, 'transfer-page-other-profile');

  await confirmTransfer(page, t, (await createTransfer(await getBrowserGuest(page, creator))).url);
  await page.getByText(t('transfers.alreadyLinked.message')).waitFor();
  await capture(page, 'transfer-page-already-linked');

  await expireTransfer(server, transfer);
  await page.goto(transfer.url);
  await page.getByText(t('errors.transfer_expired')).waitFor();
  await capture(page, 'transfer-page-expired');
});

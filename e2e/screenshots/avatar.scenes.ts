import { randomUUID } from 'node:crypto';

import { callApi, signInUser } from '@engawa/test-support/clients';
import type { Route } from '@playwright/test';

import { openChat } from '../support/appNavigation';
import { chooseFiles } from '../support/media';
import { getPictures } from './mediaContent';
import { scene } from './scene';

scene('profile photo', async ({ openApp, server, t, capture }) => {
  const user = await signInUser(server);
  await callApi(user, 'POST', '/groups', { clientId: randomUUID(), name: 'Go Club' });
  const app = await openApp(user.email);
  await app.getByText('Go Club').waitFor();
  await app.goto('/?deny=camera');
  await openChat(app);
  await app.getByRole('textbox').fill('Ken');
  const avatarButton = app.getByRole('button', { name: t('media.avatar.add') });

  await avatarButton.click();
  await app.getByRole('button', { name: t('media.source.photoCamera') }).click();
  await app.getByRole('button', { name: t('permissions.notNow') }).click({ trial: true });
  await capture(app, 'avatar-camera-denied');
  await app.getByRole('button', { name: t('permissions.notNow') }).click();

  const upload = new Promise<Route>((resolve) => void app.route('**/profile/avatar', resolve));
  await avatarButton.click();
  await chooseFiles(app, t('media.source.library'), (await getPictures()).cat);
  const route = await upload;
  await capture(app, 'avatar-uploading');

  await route.abort();
  await app.getByText(t('media.avatar.failed')).waitFor();
  await capture(app, 'avatar-failed');

  await app.unrouteAll();
  await app.getByRole('button', { name: t('common.retry') }).click();
  const changeButton = app.getByRole('button', { name: t('media.avatar.change') });
  await changeButton.locator('img').waitFor();
  await capture(app, 'avatar-chosen');

  await changeButton.click();
  await app.getByRole('button', { name: t('media.avatar.remove') }).click({ trial: true });
  await capture(app, 'avatar-sheet');
});

import { addGuest, createGroup, sendMessage } from '@engawa/test-support/clients';

import { openChat } from '../support/appNavigation';
import { scene } from './scene';

scene('notification permission', async ({ openBrowser, previewUrl, server, t, capture }) => {
  const creator = await createGroup(server);
  await sendMessage(await addGuest(creator), 'Hello! I saw your poster in the library.');
  const app = await openBrowser({ baseURL: previewUrl });
  const parameters = { api: server.url, email: creator.email, deny: 'notifications' };
  await app.goto(`/?${new URLSearchParams(parameters)}`);

  await openChat(app);
  const notNowButton = app.getByRole('button', { name: t('permissions.notNow') });
  await notNowButton.hover();
  await capture(app, 'notifications-prompt');

  await notNowButton.click();
  await app.getByRole('button', { name: t('common.back'), exact: true }).click();
  await app.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await app.getByText(t('notifications.deniedBySystem')).waitFor();
  await capture(app, 'notifications-denied');

  await app.getByRole('switch', { name: t('notifications.title') }).click();
  await notNowButton.hover();
  await capture(app, 'notifications-permission-sheet');
});

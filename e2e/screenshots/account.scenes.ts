import { addGuest, callApi, createGroup, signInUser } from '@engawa/test-support/clients';
import { blockMember } from '@engawa/test-support/moderation';

import { openChat, pressExactButton } from '../support/appNavigation';
import { suspendRequests } from '../support/pendingRequests';
import { scene } from './scene';

scene('app sign-in', async ({ openApp, t, capture }) => {
  const app = await openApp();
  await app.getByText(t('signIn.welcome.title')).waitFor();
  await capture(app, 'account-sign-in');

  const popupPromise = app.waitForEvent('popup');
  await pressExactButton(app, t('signIn.welcome.submit'));
  const signInPage = await popupPromise;
  await capture(app, 'account-sign-in-pending');

  await app.context().route('**/auth/session', (route) => route.abort());
  const state = new URL(signInPage.url()).searchParams.get('state');
  await app.goto(`/?code=unused&state=${state}`);
  await app.getByText(t('signIn.welcome.failed')).waitFor();
  await capture(app, 'account-sign-in-failed');

  await app.goto('/#/i/k7Qm2xVb9RtLp4Ws8NcY1g');
  await app.getByText(t('signIn.notice.invite.title')).waitFor();
  await capture(app, 'account-sign-in-invite');
});

scene('settings', async ({ openApp, server, language, t, capture }) => {
  const creator = await createGroup(server, { email: `ken.${language.toLowerCase()}@example.com` });
  await blockMember(creator, await addGuest(creator, 'Sam'));
  const app = await openApp(creator.email);
  await app.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await capture(app, 'account-settings');

  await app.getByRole('button', { name: t('common.language') }).click();
  await capture(app, 'account-language');
  await pressExactButton(app, t('common.back'));

  await pressExactButton(app, t('settings.privacy.title'));
  await capture(app, 'account-privacy');
  await pressExactButton(app, t('common.back'));

  await pressExactButton(app, t('settings.otherDevices.action'));
  await capture(app, 'account-other-devices');
  await pressExactButton(app, t('settings.otherDevices.confirm'));
  await app.getByText(t('settings.otherDevices.done')).waitFor();
  await capture(app, 'account-other-devices-done');

  await callApi(await signInUser(server, creator.email), 'DELETE', '/auth/other-sessions');
  await app.getByText(t('signIn.notice.sessionExpired.title')).waitFor();
  await capture(app, 'account-session-expired');
});

scene('sign-out with an unsent message', async ({ openApp, server, t, capture }) => {
  const app = await openApp((await createGroup(server)).email);
  await openChat(app);
  await app.getByRole('textbox').fill('I can bring two spare boards');
  await app.context().setOffline(true);
  await pressExactButton(app, t('chat.composer.send'));
  await pressExactButton(app, t('common.back'));
  await app.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await pressExactButton(app, t('settings.signOut.action'));
  await app.getByText(t('settings.signOut.unsent', { count: 1 })).waitFor();
  await capture(app, 'account-sign-out');
});

scene('account deletion', async ({ openApp, server, t, capture }) => {
  const app = await openApp((await createGroup(server)).email);
  await app.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await pressExactButton(app, t('settings.deleteAccount.action'));
  await capture(app, 'account-delete');

  const abortRequests = await suspendRequests(app, '**/users/me');
  await pressExactButton(app, t('settings.deleteAccount.action'));
  await capture(app, 'account-delete-pending');

  abortRequests();
  await app.getByRole('alert').waitFor();
  await capture(app, 'account-delete-failed');

  await app.unrouteAll();
  await pressExactButton(app, t('settings.deleteAccount.action'));
  await app.getByText(t('signIn.notice.accountDeleted.title')).waitFor();
  await capture(app, 'account-deleted');
});

import { addGuest, addMember, createGroup } from '@engawa/test-support/clients';

import { openChat, pressButton, waitForDialog } from '../support/appNavigation';
import { openAppThroughProxy } from '../support/appNetwork';
import { expireInvite } from '../support/groupStates';
import { scene } from './scene';

scene('invite of the creator', async ({ openApp, server, t, capture }) => {
  const creator = await createGroup(server);
  await expireInvite(server, creator.groupId);
  const app = await openApp(creator.email, { permissions: ['clipboard-write'] });
  await app.route('**/invite', (route) => route.abort());
  await openChat(app);
  await pressButton(app, t('chat.empty.invite'));
  await app.getByText(t('invites.loadFailed')).waitFor();
  await capture(app, 'invite-failed');

  await app.unroute('**/invite');
  await pressButton(app, t('common.retry'));
  await app.getByText(t('invites.expired.title')).waitFor();
  await capture(app, 'invite-expired');

  await pressButton(app, t('invites.expired.action'));
  await app.getByText(t('invites.replaced')).waitFor();
  await capture(app, 'invite-replaced');

  await app.getByText(t('invites.replaced')).waitFor({ state: 'hidden' });
  await capture(app, 'invite-active');

  await addGuest(creator);
  await app.getByText(t('invites.joined', { name: 'Mia' })).waitFor();
  await capture(app, 'invite-joined');

  await pressButton(app, t('invites.copyLabel'));
  await app.getByText(t('invites.copied')).waitFor();
  await capture(app, 'invite-copied');

  await pressButton(app, t('invites.revoke.action'));
  await waitForDialog(app);
  await capture(app, 'invite-revoke');

  await app.route('**/invite', () => {});
  await pressButton(app, t('invites.revoke.action'));
  await capture(app, 'invite-revoking');
});

scene('invite of a member', async ({ page: app, previewUrl, server, t, capture }) => {
  const member = await addMember(await createGroup(server, { name: 'Riverside Choir' }));
  const proxy = await openAppThroughProxy(app, previewUrl, member);
  await openChat(app, 'Riverside Choir');
  await pressButton(app, t('chat.empty.invite'));
  await app.getByText(t('invites.memberNote')).waitFor();
  await capture(app, 'invite-member');

  proxy.setMode('offline');
  await app.getByText(t('invites.offline')).waitFor();
  await capture(app, 'invite-offline');
});

scene('invite poster', async ({ openApp, server, t, capture }) => {
  const description = 'Friendly games every other Saturday. Beginners welcome, boards provided.';
  const creator = await createGroup(server, { description });
  const app = await openApp(creator.email);
  await openChat(app);
  await pressButton(app, t('chat.empty.invite'));
  await pressButton(app, t('invites.poster.open'));
  await app.getByRole('img', { name: t('invites.poster.preview') }).waitFor();
  await capture(app, 'invite-poster');
});

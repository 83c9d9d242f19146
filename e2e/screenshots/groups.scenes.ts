import {
  addIncompleteMember,
  addMember,
  callApi,
  createGroup,
  generateEmail,
  sendMessage,
} from '@engawa/test-support/clients';
import { makeGroupReadOnly } from '@engawa/test-support/groups';
import { generatePhoto, uploadFile } from '@engawa/test-support/media';
import { getTokyoTime, planMeeting } from '@engawa/test-support/meetings';
import { executeSql, type ServerInfo } from '@engawa/test-support/server';

import { openChat, pressButton, waitForDialog } from '../support/appNavigation';
import { openAppThroughProxy } from '../support/appNetwork';
import { scene } from './scene';

const DESCRIPTION = 'Friendly games every other Saturday. Beginners welcome, boards provided.';

async function createClubs(server: ServerInfo, email: string): Promise<void> {
  const createClub = (name: string) => createGroup(server, { name, email });
  await createClub('Book Circle');
  await addIncompleteMember(await createGroup(server, { name: 'Club de español' }), email);

  const choir = await createClub('Riverside Choir');
  await sendMessage(choir, 'Thanks, I’ll practice the tenor part');
  await executeSql(
    server,
    `UPDATE messages SET created_at = now() - interval '1 day' WHERE group_id = '${choir.groupId}'`,
  );
  await createClub('Sunday Runners');

  const photoClub = await createClub('写真サークル');
  const sakura = await addMember(photoClub, 'さくら');
  const photo = await uploadFile(sakura, await generatePhoto());
  await sendMessage(sakura, '', { attachmentIds: [photo.id] });
  await callApi(photoClub, 'PUT', `/groups/${photoClub.groupId}/mute`, { isMuted: true });

  const studyGroup = await createClub('JLPT N2 Study Group at the Central Library');
  await planMeeting(studyGroup, { startsAt: getTokyoTime(1, '19:00') });
  await sendMessage(await addMember(studyGroup, 'Wei'), 'Is question 14 a typo, or is it just me?');

  const goClub = await createClub('Go Club');
  const daniel = await addMember(goClub, 'Daniel');
  await planMeeting(goClub);
  await sendMessage(daniel, 'Count me in');
  await sendMessage(daniel, 'I can bring two spare boards');
}

scene('group list', async ({ page: app, previewUrl, server, t, capture }) => {
  const email = generateEmail();
  await createClubs(server, email);
  const proxy = await openAppThroughProxy(app, previewUrl, { server, email });
  await openChat(app, 'Sunday Runners');
  await app.getByRole('textbox').fill('Shall we start at the bridge?');
  await pressButton(app, t('common.back'));
  await app.getByText(t('groups.preview.draft')).waitFor();
  await capture(app, 'groups-list');

  proxy.setMode('offline');
  await app.getByText(t('common.offline')).waitFor();
  await capture(app, 'groups-offline');
});

scene('group list without a cache', async ({ page: app, previewUrl, server, t, capture }) => {
  const listRequest = new Promise<() => Promise<void>>((resolve) => {
    void app.route(`${server.url}/groups`, (route) => resolve(() => route.abort()));
  });
  await app.routeWebSocket(/socket\.io/, () => {});
  await app.goto(
    `${previewUrl}/?${new URLSearchParams({ api: server.url, email: generateEmail() })}`,
  );
  const abortRequest = await listRequest;
  await app.getByRole('heading', { name: t('common.tabs.groups') }).waitFor();
  await app.getByRole('progressbar').waitFor();
  await capture(app, 'groups-loading');

  await app.getByRole('tab', { name: t('common.tabs.meetings') }).click();
  await app.getByRole('heading', { name: t('common.tabs.meetings') }).waitFor();
  await app.getByRole('progressbar').last().waitFor();
  await capture(app, 'meetings-tab-loading');

  await abortRequest();
  await app.getByText(t('meetings.agenda.loadFailed')).waitFor();
  await capture(app, 'meetings-tab-failed');

  await app.getByRole('tab', { name: t('common.tabs.groups') }).click();
  await app.getByText(t('groups.list.loadFailed')).waitFor();
  await capture(app, 'groups-failed');
});

scene('group creation', async ({ openApp, server, t, capture }) => {
  const app = await openApp(generateEmail());
  const nameField = app.getByRole('textbox', { name: t('groups.form.name') });
  await app.getByText(t('groups.list.empty.title')).waitFor();
  await capture(app, 'groups-empty');

  await pressButton(app, t('groups.list.create'));
  await nameField.waitFor();
  await pressButton(app, t('groups.list.create'));
  await app.getByText(t('validation.groupNameRequired')).waitFor();
  await capture(app, 'group-create-blank');

  await nameField.fill('The Friendly Go Club of the Riverside Community Center');
  await capture(app, 'group-create-too-long');

  await nameField.fill('Go Club');
  await app.getByRole('textbox', { name: t('groups.form.description') }).fill(DESCRIPTION);
  await capture(app, 'group-create');

  await app.route(`${server.url}/groups`, (route) => route.abort(), { times: 1 });
  await pressButton(app, t('groups.list.create'));
  await app.getByText(t('groups.create.failed')).waitFor();
  await capture(app, 'group-create-failed');

  await pressButton(app, t('common.close'));
  await waitForDialog(app);
  await capture(app, 'group-create-discard');
  await pressButton(app, t('common.discardChanges.cancel'));

  await pressButton(app, t('common.retry'));
  const displayNameField = app.getByRole('textbox', { name: t('groups.profile.name') });
  await displayNameField.fill('Ken');
  await capture(app, 'group-profile-setup');

  await displayNameField.clear();
  await pressButton(app, t('groups.profile.submit'));
  await app.getByText(t('validation.displayNameRequired')).waitFor();
  await capture(app, 'group-profile-blank');

  await displayNameField.fill('Ken from the Saturday beginners’ table');
  await capture(app, 'group-profile-too-long');
});

scene('profile setup after an invite', async ({ openApp, server, t, capture }) => {
  const { email } = await createGroup(server, { displayName: 'Ken Sato' });
  await createGroup(server, { name: '写真サークル', displayName: 'けん', email });
  await addIncompleteMember(await createGroup(server, { name: 'Riverside Choir' }), email);
  const app = await openApp(email);
  await openChat(app, 'Riverside Choir');
  await app.getByRole('textbox').fill('ken');
  await pressButton(app, t('groups.profile.submit'));
  await app.getByRole('alert').waitFor();
  await capture(app, 'group-profile-name-taken');

  await pressButton(app, t('groups.leave.action'));
  await waitForDialog(app);
  await capture(app, 'group-profile-leave');
});

scene('group details', async ({ openApp, server, t, capture }) => {
  const creator = await createGroup(server, { description: DESCRIPTION });
  await planMeeting(creator);
  const app = await openApp(creator.email);
  await openChat(app);
  await pressButton(app, t('common.memberCount', { count: 1 }));
  await pressButton(app, t('members.groupDetails'));
  await app.getByText(DESCRIPTION).waitFor();
  await capture(app, 'group-details');

  const formTitles = {
    'group-edit': t('groups.edit.title'),
    'group-profile-edit': t('groups.profile.edit'),
  };
  for (const [name, title] of Object.entries(formTitles)) {
    await pressButton(app, title);
    await app.getByRole('button', { name: t('common.save') }).waitFor();
    await capture(app, name);
    await pressButton(app, t('common.close'));
  }

  for (const action of ['leave', 'delete'] as const) {
    await pressButton(app, t(`groups.${action}.action`));
    await waitForDialog(app);
    await capture(app, `group-details-${action}`);
    await pressButton(app, t('common.cancel'));
  }

  await pressButton(app, t('groups.transfer.title'));
  await app.getByText(t('groups.transfer.noCandidate')).waitFor();
  await capture(app, 'group-transfer-empty');

  for (const name of ['Daniel', 'Haruka', 'Noor']) await addMember(creator, name);
  await app.getByRole('button', { name: 'Noor' }).waitFor();
  await capture(app, 'group-transfer');

  await pressButton(app, 'Haruka');
  await waitForDialog(app);
  await capture(app, 'group-transfer-confirm');
});

scene('details of a read-only group', async ({ openApp, server, t, capture }) => {
  const name = 'JLPT N2 Study Group at the Central Library';
  const member = await addMember(await createGroup(server, { name }));
  await makeGroupReadOnly(server, member.groupId);
  const app = await openApp(member.email);
  await openChat(app, name);
  await pressButton(app, t('common.memberCount', { count: 2 }));
  await pressButton(app, t('members.groupDetails'));
  await app.getByText(t('groups.profile.edit')).waitFor();
  await capture(app, 'group-details-read-only');
});

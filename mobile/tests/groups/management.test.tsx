import {
  addGuest,
  addMember,
  callApi,
  createGroup,
  sendMessage,
  type User,
} from '@engawa/test-support/clients';
import { makeGroupReadOnly } from '@engawa/test-support/groups';
import { act, screen } from '@testing-library/react-native';

import { openChat } from '../support/navigation';
import { getServer } from '../support/server';
import { pressButton } from '../support/userActions';
import { confirmDialog, fillField, listGroupNames, startApp } from './groupSetup';

async function openDetails(user: User) {
  const app = await startApp(user);
  await openChat();
  await pressButton(/\d members?/);
  await pressButton('Group details');
  return app;
}

describe('Group list', () => {
  test('a new message updates the preview and the unread count', async () => {
    const creator = await createGroup(getServer());
    const guest = await addGuest(creator);
    await startApp(creator);
    await screen.findByText('No messages yet');

    await act(() => sendMessage(guest, 'Hello'));

    expect(await screen.findByLabelText(/1 unread message\sMia:\sHello/)).toBeOnTheScreen();
  });

  test('the cached list renders before any request returns', async () => {
    const { restartApp } = await startApp(await createGroup(getServer()));
    await screen.findByText('Go Club');

    await restartApp('responses-dropped');

    expect(await screen.findByText('Go Club')).toBeOnTheScreen();
  });

  test('a failed first load offers Retry', async () => {
    const { proxy } = await startApp(await createGroup(getServer()), 'offline');
    await screen.findByText('Couldn’t load your groups');

    proxy.setMode('online');
    await pressButton('Retry');

    expect(await screen.findByText('Go Club')).toBeOnTheScreen();
  });
});

describe('Group details', () => {
  test('the creator edits the name and the description', async () => {
    await openDetails(await createGroup(getServer()));
    await pressButton('Edit group');

    await fillField('Group name', '囲碁部');
    await fillField('Description', 'Saturdays');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: '囲碁部' })).toBeOnTheScreen();
    expect(screen.getByText('Saturdays')).toBeOnTheScreen();
  });

  test('a member edits their display name', async () => {
    await openDetails(await addMember(await createGroup(getServer())));
    await pressButton(/Edit my profile/);

    await fillField('Display name', 'Haru');
    await pressButton('Save');

    await screen.findByText('Profile updated');
    expect(screen.getByText('Haru')).toBeOnTheScreen();
  });

  test('a read-only group says so and offers no invite', async () => {
    const member = await addMember(await createGroup(getServer()));
    await makeGroupReadOnly(getServer(), member.groupId);

    await openDetails(member);

    expect(await screen.findByText(/read-only/)).toBeOnTheScreen();
    expect(screen.queryByText('Invite people')).toBeNull();
  });

  test('a member leaves', async () => {
    await openDetails(await addMember(await createGroup(getServer())));
    expect(screen.queryByText('Delete group')).toBeNull();

    await pressButton('Leave group');
    await confirmDialog('Leave Go Club?', 'Leave group');

    expect(await screen.findByText('Create your first group')).toBeOnTheScreen();
  });

  test('a creator with only guests learns why they cannot leave', async () => {
    const creator = await createGroup(getServer());
    await addGuest(creator);
    await openDetails(creator);

    await pressButton('Leave group');

    expect(await screen.findByText('Nobody can take over yet')).toBeOnTheScreen();
  });

  test('the creator can leave after transferring the role', async () => {
    const creator = await createGroup(getServer());
    await addMember(creator);
    await openDetails(creator);

    await pressButton('Leave group');
    await confirmDialog('Choose a new creator first', 'Transfer creator role');
    await pressButton(/Haruka/);
    await confirmDialog('Make Haruka the creator?', 'Transfer role');
    await screen.findByText('Haruka is now the creator');
    await pressButton('Leave group');

    expect(await screen.findByText('Leave Go Club?')).toBeOnTheScreen();
  });

  test('a member is notified on receiving the creator role', async () => {
    const creator = await createGroup(getServer());
    const { profileId, ...member } = await addMember(creator);
    await openDetails(member);

    await act(() => callApi(creator, 'PUT', `/groups/${creator.groupId}/creator`, { profileId }));

    expect(await screen.findByText('You’re now the creator of Go Club')).toBeOnTheScreen();
  });

  test('a deletion that failed offline can be repeated, and removes the group for everyone', async () => {
    const creator = await createGroup(getServer());
    const member = await addMember(creator);
    const { proxy } = await openDetails(creator);
    await pressButton('Delete group');
    proxy.setMode('offline');
    await confirmDialog('Delete Go Club?', 'Delete group');
    await screen.findByText(/Engawa can’t be reached/);

    proxy.setMode('online');
    await confirmDialog('Delete Go Club?', 'Delete group');

    await screen.findByText('Go Club was deleted');
    expect(await act(() => listGroupNames(member))).toEqual([]);
  });
});

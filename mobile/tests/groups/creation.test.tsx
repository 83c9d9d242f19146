import { addIncompleteMember, createGroup, signInUser } from '@engawa/test-support/clients';
import { startGroupCreation } from '@engawa/test-support/groups';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openChat } from '../support/navigation';
import { getServer } from '../support/server';
import { pressButton } from '../support/userActions';
import { confirmDialog, fillField, listGroupNames, startApp } from './groupSetup';

async function openCreateGroup() {
  const user = await signInUser(getServer());
  const app = await startApp(user);
  await screen.findByText('Create your first group');
  await pressButton('Create group');
  return { user, ...app };
}

async function submitDisplayName(displayName: string) {
  await fillField('Display name', displayName);
  await pressButton('Save and open chat');
}

describe('Create group', () => {
  test('acceptance check 1: a new group opens an empty chat and appears in the list', async () => {
    await openCreateGroup();

    await fillField('Group name', 'Go Club');
    await pressButton('Create group');
    await submitDisplayName('Ken');

    expect(await screen.findByText('Go Club is ready')).toBeOnTheScreen();
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: /Go Club\sNo messages yet/ })).toBeVisible();
  });

  test('a blank name is refused, and the description stays', async () => {
    await openCreateGroup();
    await fillField('Group name', '\u3000\u200B');
    await fillField('Description', 'Saturdays');

    await pressButton('Create group');

    expect(await screen.findByText('Enter a name for the group.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Saturdays');
  });

  test('the server accepts a name that fills the counter with emoji', async () => {
    const { user } = await openCreateGroup();
    const name = '🎲'.repeat(49) + '𠮷';
    await fillField('Group name', ` ${name}\u3000`);
    expect(screen.getByText('50/50')).toBeOnTheScreen();

    await pressButton('Create group');

    await screen.findByText('Your profile');
    expect(await act(() => listGroupNames(user))).toEqual([name]);
  });

  test('a double tap creates one group', async () => {
    const { user } = await openCreateGroup();
    await fillField('Group name', 'Go Club');
    const button = screen.getByRole('button', { name: 'Create group' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('How Go Club sees you');
    expect(await act(() => listGroupNames(user))).toEqual(['Go Club']);
  });

  test('a retry after a lost response creates one group', async () => {
    const { user, proxy } = await openCreateGroup();
    await fillField('Group name', 'Go Club');
    proxy.setMode('responses-dropped');
    await pressButton('Create group');
    await waitFor(async () => expect(await listGroupNames(user)).toHaveLength(1));
    proxy.setMode('online');
    await screen.findByText('Couldn’t create the group');

    await pressButton('Retry');

    await screen.findByText('How Go Club sees you');
    expect(await act(() => listGroupNames(user))).toEqual(['Go Club']);
  });

  test('closing asks before it discards the input', async () => {
    await openCreateGroup();
    await fillField('Group name', 'Go Club');

    await pressButton('Close');
    await confirmDialog('Discard your changes?', 'Discard');

    expect(await screen.findByText('Create your first group')).toBeOnTheScreen();
  });
});

describe('Profile setup', () => {
  test('an interrupted setup resumes from the list', async () => {
    await startApp(await startGroupCreation(getServer()));

    await pressButton(/Choose your name to start/);

    expect(await screen.findByText('Step 2 of 2')).toBeOnTheScreen();
  });

  test('a taken name is reported, and another name is accepted', async () => {
    await startApp(await addIncompleteMember(await createGroup(getServer())));
    await openChat();

    await submitDisplayName('ｋｅｎ');
    expect(await screen.findByText(/already called “ｋｅｎ”/)).toBeOnTheScreen();
    await submitDisplayName('Ken S');

    expect(await screen.findByText('2 members')).toBeOnTheScreen();
  });

  test('a name from another group fills the field', async () => {
    const { email } = await createGroup(getServer(), { name: 'Choir', displayName: 'Haru' });
    await startApp(await addIncompleteMember(await createGroup(getServer()), email));
    await openChat();

    await pressButton('Haru');

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Haru');
  });

  test('the creator can delete the unfinished group', async () => {
    await startApp(await startGroupCreation(getServer()));
    await openChat();
    await fillField('Display name', 'K');

    await pressButton('Delete group');
    await confirmDialog('Delete Go Club?', 'Delete group');

    expect(await screen.findByText('Create your first group')).toBeOnTheScreen();
  });
});

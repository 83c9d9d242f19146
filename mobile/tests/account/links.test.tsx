import type { TransferData } from '@engawa/core/api/generated';
import {
  addGuest,
  addMember,
  callApi,
  createGroup,
  generateEmail,
  getInvite,
  type Member,
  sendMessage,
  signInUser,
  type User,
} from '@engawa/test-support/clients';
import { executeSql } from '@engawa/test-support/server';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { changeAppState } from '../support/deviceEvents';
import { renderApp } from '../support/renderApp';
import { getServer } from '../support/server';
import { pressButton } from '../support/userActions';
import { createProxiedServices, issueCredential } from './fixtures';

async function launchWithUrl(url: string, user?: User) {
  const { proxy, services } = await createProxiedServices();
  services.incomingUrls.getInitialUrl.mockResolvedValueOnce(url);
  await renderApp(user, services);
  return { proxy, services };
}

async function createInvite() {
  const creator = await createGroup(getServer());
  return { creator, invite: await getInvite(creator), user: await signInUser(getServer()) };
}

async function addBannedMember(creator: Member) {
  const member = await addMember(creator);
  await callApi(creator, 'POST', `/groups/${creator.groupId}/members/${member.profileId}/ban`, {});
  return member;
}

function findProfileSetup() {
  return screen.findByLabelText('Display name');
}

describe('invite link', () => {
  test('that starts the app joins the group and opens profile setup', async () => {
    const { invite, user } = await createInvite();

    await launchWithUrl(invite.url, user);

    expect(await findProfileSetup()).toBeOnTheScreen();
  });

  test('with the app’s scheme joins while the app is running', async () => {
    const { invite, user } = await createInvite();
    const { services } = await renderApp(user);
    await screen.findByText('Create your first group');

    await act(async () => services.incomingUrls.emitUrl(`engawa://i/${invite.token}`));

    expect(await findProfileSetup()).toBeOnTheScreen();
  });

  test('survives a process that ends during sign-in', async () => {
    const { invite } = await createInvite();
    const { services } = await launchWithUrl(invite.url);
    await screen.findByText('Your invite is waiting');
    await screen.unmountAsync();

    services.incomingUrls.getInitialUrl.mockResolvedValue('engawa://sign-in?code=a&state=b');
    services.authorizer.restoreCredential.mockResolvedValue(await issueCredential(generateEmail()));
    await renderApp(undefined, services);

    expect(await findProfileSetup()).toBeOnTheScreen();
  });

  test('is not opened again after a restart', async () => {
    const { creator, invite } = await createInvite();
    const { services } = await launchWithUrl(invite.url, creator);
    await screen.findByText('You’re already in this group');

    await screen.unmountAsync();
    await renderApp(undefined, services);

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
    expect(screen.queryByText('Join a group')).toBeNull();
  });

  test.each([
    {
      state: 'expired',
      sql: "UPDATE invites SET expires_at = '2000-01-01' WHERE group_id",
      expected: /This invite has expired/,
    },
    {
      state: 'revoked',
      sql: 'UPDATE invites SET revoked_at = now() WHERE group_id',
      expected: /This invite was revoked/,
    },
    {
      state: 'for a full group',
      sql: 'UPDATE groups SET member_count = 2000 WHERE id',
      expected: /This group is full/,
    },
  ])('that is $state shows the reason without the group’s name', async ({ sql, expected }) => {
    const { creator, invite, user } = await createInvite();
    await executeSql(getServer(), `${sql} = '${creator.groupId}'`);

    await launchWithUrl(invite.url, user);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText(/Go Club/)).toBeNull();
  });

  test('that is revoked leads a member to the chat', async () => {
    const { creator, invite } = await createInvite();
    await callApi(creator, 'POST', `/groups/${creator.groupId}/invite`);
    await launchWithUrl(invite.url, creator);
    await screen.findByText('This invite is no longer valid');

    await pressButton('Open the chat');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  test('refuses a banned user', async () => {
    const { creator, invite } = await createInvite();

    await launchWithUrl(invite.url, await addBannedMember(creator));

    expect(await screen.findByText(/The creator has banned you/)).toBeOnTheScreen();
  });

  test('that is opened offline joins on Retry', async () => {
    const { invite, user } = await createInvite();
    const { proxy, services } = await createProxiedServices();
    proxy.setMode('offline');
    services.incomingUrls.getInitialUrl.mockResolvedValue(invite.url);
    await renderApp(user, services);
    await screen.findByText('Couldn’t join the group');
    proxy.setMode('online');

    await pressButton('Retry');

    expect(await findProfileSetup()).toBeOnTheScreen();
  });
});

async function createTransfer() {
  const { creator, user } = await createInvite();
  const guest = await addGuest(creator);
  const transfer = await callApi<TransferData>(guest, 'POST', '/guests/transfers');
  return { creator, guest, transfer, user };
}

describe('transfer link', () => {
  test('stays usable after a preview of the group and name', async () => {
    const { transfer, user } = await createTransfer();

    await launchWithUrl(transfer.url, user);

    expect(await screen.findByText('Mia')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Go Club' })).toBeOnTheScreen();
    await screen.unmountAsync();
    await expect(callApi(user, 'GET', `/guests/transfers/${transfer.token}`)).resolves.toBeTruthy();
  });

  test('converts the guest on confirmation and opens the chat with its history', async () => {
    const { guest, transfer, user } = await createTransfer();
    await sendMessage(guest, 'Can my sister come?');
    await launchWithUrl(transfer.url, user);

    await pressButton('Move to my account');

    await screen.findByLabelText('Message');
    expect(await screen.findByText('Can my sister come?')).toBeOnTheScreen();
  });

  test('refuses a user who is already in the group', async () => {
    const { creator, transfer } = await createTransfer();
    await launchWithUrl(transfer.url, creator);

    await pressButton('Move to my account');

    expect(await screen.findByText(/two profiles can’t be merged/)).toBeOnTheScreen();
  });

  test('refuses a banned user', async () => {
    const { creator, transfer } = await createTransfer();
    await launchWithUrl(transfer.url, await addBannedMember(creator));

    await pressButton('Move to my account');

    expect(await screen.findByText(/The creator has banned you/)).toBeOnTheScreen();
  });

  test.each([
    { column: 'used_at', expected: /has already been used/ },
    { column: 'expires_at', expected: /has expired/ },
  ])('with a past $column shows the reason', async ({ column, expected }) => {
    const { transfer, user } = await createTransfer();
    await executeSql(
      getServer(),
      `UPDATE transfers SET ${column} = '2000-01-01' WHERE id = '${transfer.id}'`,
    );

    await launchWithUrl(transfer.url, user);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe('scanner', () => {
  async function scanText(user: User, text: string) {
    await renderApp(user);
    await screen.findByText('Create your first group');
    await pressButton('Scan an invite');
    fireEvent(await screen.findByTestId('qr-camera'), 'scan', text);
  }

  async function pasteText(user: User, text: string) {
    await renderApp(user);
    await screen.findByText('Create your first group');
    await pressButton('Scan an invite');
    await pressButton('Paste a link instead');
    fireEvent.changeText(await screen.findByLabelText('Invite link'), text);
    await pressButton('Continue');
  }

  test('joins the group of a scanned invite', async () => {
    const { invite, user } = await createInvite();

    await scanText(user, invite.url);

    expect(await findProfileSetup()).toBeOnTheScreen();
  });

  test('opens a scanned transfer link', async () => {
    const { transfer, user } = await createTransfer();

    await scanText(user, transfer.url);

    expect(await screen.findByRole('button', { name: 'Move to my account' })).toBeOnTheScreen();
  });

  test('keeps scanning after a code that is not an invite', async () => {
    await scanText(await signInUser(getServer()), 'https://example.com/menu');

    expect(await screen.findByText('That’s not an Engawa invite')).toBeOnTheScreen();
    expect(screen.getByTestId('qr-camera')).toBeOnTheScreen();
  });

  test('finds the link in a pasted message with tracking parameters', async () => {
    const { invite, user } = await createInvite();

    await pasteText(user, ` 囲碁部に参加しよう！${invite.url}?utm_source=line　`);

    expect(await findProfileSetup()).toBeOnTheScreen();
  });

  test('keeps pasted text that has no link, with an error', async () => {
    await pasteText(await signInUser(getServer()), 'Go Club');

    expect(await screen.findByText(/There’s no Engawa link here/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite link')).toHaveDisplayValue('Go Club');
  });

  test('starts after a denied camera is allowed in the system settings', async () => {
    const { services } = await renderApp(await signInUser(getServer()));
    services.permissions.statuses.camera = 'denied';
    await screen.findByText('Create your first group');
    await pressButton('Scan an invite');
    await pressButton('Open Settings');

    services.permissions.statuses.camera = 'granted';
    await changeAppState('active');

    expect(await screen.findByTestId('qr-camera')).toBeOnTheScreen();
  });
});

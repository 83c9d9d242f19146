import type { InviteData } from '@engawa/core/api/generated';
import {
  addGuest,
  addMember,
  callApi,
  createGroup,
  getInvite,
  type User,
} from '@engawa/test-support/clients';
import { executeSql } from '@engawa/test-support/server';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { openChat } from '../support/navigation';
import { getServer } from '../support/server';
import { pressButton } from '../support/userActions';
import { confirmDialog, startApp } from './groupSetup';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openInvite(user: User, groupName?: string) {
  const app = await startApp(user);
  await openChat(groupName);
  await pressButton('Invite');
  return app;
}

function findLink({ token }: InviteData) {
  return screen.findByText(token, { exact: false });
}

async function openActiveInvite(name?: string) {
  const creator = await createGroup(getServer(), { name });
  const invite = await getInvite(creator);
  const app = await openInvite(creator, name);
  await findLink(invite);
  return { creator, invite, ...app };
}

async function createGroupWithExpiredInvite() {
  const creator = await createGroup(getServer());
  const member = await addMember(creator);
  const sql = `UPDATE invites SET expires_at = now() WHERE group_id = '${creator.groupId}'`;
  await executeSql(getServer(), sql);
  return { creator, member };
}

describe('Invite', () => {
  test('Copy puts the link on the clipboard', async () => {
    const { invite } = await openActiveInvite();

    await pressButton('Copy link');

    expect(await screen.findByText('Link copied')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith(invite.url);
  });

  test('a member can share the link but not revoke it', async () => {
    const member = await addMember(await createGroup(getServer()));
    const { url } = await getInvite(member);
    const { services } = await openInvite(member);

    await pressButton('Share link');

    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(url));
    expect(screen.queryByText('Revoke and create new')).toBeNull();
  });

  test('revoking shows a new link', async () => {
    const { creator, invite } = await openActiveInvite();

    await pressButton('Revoke and create new');
    await confirmDialog('Revoke this invite?', 'Revoke and create new');

    await screen.findByText(/New link ready/);
    const replacement = await act(() => getInvite(creator));
    expect(replacement.token).not.toBe(invite.token);
    expect(await findLink(replacement)).toBeOnTheScreen();
  });

  test('a replacement from another device appears live', async () => {
    const { creator } = await openActiveInvite();

    const replacement = await act(() =>
      callApi<InviteData>(creator, 'POST', `/groups/${creator.groupId}/invite`),
    );

    expect(await findLink(replacement)).toBeOnTheScreen();
  });

  test('a person who joins is announced', async () => {
    const { creator } = await openActiveInvite();

    await act(() => addGuest(creator, 'Mia'));

    expect(await screen.findByText('Mia joined')).toBeOnTheScreen();
  });

  test('the last invite is shown after a restart without a connection', async () => {
    const { invite, restartApp } = await openActiveInvite();

    await restartApp('offline');
    await openChat();
    await pressButton('Invite');

    expect(await findLink(invite)).toBeOnTheScreen();
    expect(await screen.findByText(/last invite saved on this device/)).toBeOnTheScreen();
  });

  test('the creator replaces an expired invite', async () => {
    await openInvite((await createGroupWithExpiredInvite()).creator);

    await pressButton('Create new link');

    expect(await screen.findByLabelText('QR code of the invite link')).toBeOnTheScreen();
  });

  test('a member is told who can replace an expired invite', async () => {
    await openInvite((await createGroupWithExpiredInvite()).member);

    expect(await screen.findByText(/Ask the group’s creator/)).toBeOnTheScreen();
    expect(screen.queryByText('Share link')).toBeNull();
  });
});

describe('Poster', () => {
  test('the PDF is in the chosen language', async () => {
    const { sharePdf } = (await openActiveInvite()).services.printing;
    await pressButton('Poster');

    await userEvent.press(await screen.findByRole('radio', { name: 'Español' }));
    await pressButton('Share PDF');

    await waitFor(() => expect(sharePdf).toHaveBeenCalled());
    expect(sharePdf.mock.calls[0]?.[0]).toMatch(/lang="es".*Únete a nuestro chat.*Caduca/s);
  });

  test('markup in the group name is printed as text', async () => {
    const { printDocument } = (await openActiveInvite('<b>Go</b> & Co')).services.printing;
    await pressButton('Poster');

    await pressButton('Print');

    await waitFor(() => expect(printDocument).toHaveBeenCalled());
    expect(printDocument.mock.calls[0]?.[0]).toContain('&lt;b&gt;Go&lt;/b&gt; &amp; Co');
    expect(printDocument.mock.calls[0]?.[0]).not.toContain('<b>');
  });

  test('a failure to print is shown', async () => {
    const { printDocument } = (await openActiveInvite()).services.printing;
    printDocument.mockRejectedValue(new Error('no print service'));
    await pressButton('Poster');

    await pressButton('Print');

    expect(await screen.findByText(/Couldn’t prepare the poster/)).toBeOnTheScreen();
  });
});

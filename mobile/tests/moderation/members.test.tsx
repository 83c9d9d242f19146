import { addGuest, addMember, getInvite, sendMessage } from '@engawa/test-support/clients';
import { banMember, blockMember } from '@engawa/test-support/moderation';
import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderChat } from '../support/renderChat';
import { openMessageMenu, pressButton } from '../support/userActions';
import { createGroupWithGuest, failNextRequest, renderMembers, waitForUnmount } from './setup';

test('a guest who joins appears in the open list with a guest badge', async () => {
  const { creator } = await createGroupWithGuest();
  await renderMembers(creator);

  await addGuest(creator, 'Mia');

  expect(await screen.findByRole('button', { name: /Mia/ })).toHaveTextContent(/Guest$/);
});

test('the name filter narrows a long list', async () => {
  const { creator } = await createGroupWithGuest();
  const names = ['Lucía', 'Noor', 'Priya', 'Tom', 'Wei', 'Daniel'];
  await Promise.all(names.map((name) => addGuest(creator, name)));
  await renderMembers(creator);

  await fireEventAsync.changeText(screen.getByLabelText('Search by name'), 'lucia');

  expect(screen.getByText('Lucía')).toBeOnTheScreen();
  expect(screen.queryByText('Noor')).toBeNull();
});

test("a guest's sheet explains why there is no call button", async () => {
  const { creator } = await createGroupWithGuest();
  await renderMembers(creator);

  await pressButton(/Sam/);

  expect(await screen.findByText(/can’t take calls/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Call Sam' })).toBeNull();
});

test('a member can call the creator but has no creator actions', async () => {
  const { creator } = await createGroupWithGuest();
  await renderMembers(await addMember(creator));

  await pressButton(/Ken/);

  expect(await screen.findByRole('button', { name: 'Call Ken' })).toBeOnTheScreen();
  expect(screen.queryByText(/Remove member|Ban member/)).toBeNull();
});

test('the own sheet opens the profile editor', async () => {
  const { creator } = await createGroupWithGuest();
  await renderMembers(creator);

  await pressButton(/You · Creator/);
  await pressButton('Edit profile');

  expect(await screen.findByDisplayValue('Ken')).toBeOnTheScreen();
});

test("a blocked member's sheet unblocks them", async () => {
  const { creator, guest } = await createGroupWithGuest();
  await blockMember(creator, guest);
  await renderMembers(creator);

  await pressButton(/Blocked/);
  await pressButton(/Unblock/);

  expect(await screen.findByText('Sam is unblocked')).toBeOnTheScreen();
  expect(screen.queryByText('Blocked')).toBeNull();
});

test('a failed removal is explained and can be retried', async () => {
  const { creator } = await createGroupWithGuest();
  await renderMembers(creator);
  await pressButton(/Sam/);
  await pressButton(/Remove member/);
  failNextRequest('/remove');
  await pressButton('Remove member');
  await screen.findByText(/Engawa can’t be reached/);

  await pressButton('Remove member');

  expect(await screen.findByText('Sam was removed')).toBeOnTheScreen();
  await waitForUnmount('Remove Sam?');
  await waitFor(() => expect(screen.queryByText('Sam')).not.toBeOnTheScreen());
});

describe('a ban from the message menu', () => {
  async function openBanDialog() {
    const { creator, guest } = await createGroupWithGuest();
    await sendMessage(guest, 'Earn $500 a day');
    const { token: inviteToken } = await getInvite(creator);
    await renderChat(creator);
    await openMessageMenu('Earn $500 a day');
    await pressButton('Ban member');
    await screen.findByText('Ban Sam?');
    return { creator, inviteToken };
  }

  async function confirmBan() {
    await pressButton('Ban member');
    await screen.findByText('Sam is banned');
    await waitForUnmount('Ban Sam?');
  }

  test('keeps the messages by default', async () => {
    await openBanDialog();

    await confirmBan();

    await screen.findByText('1 member');
    expect(screen.getByText('Earn $500 a day')).toBeOnTheScreen();
  });

  test("can delete the member's messages", async () => {
    await openBanDialog();

    await userEvent.press(screen.getByRole('checkbox', { name: /Delete their messages/ }));
    await confirmBan();

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  });

  test('can replace the invite', async () => {
    const { creator, inviteToken } = await openBanDialog();

    await userEvent.press(screen.getByRole('checkbox', { name: /Replace the invite link/ }));
    await confirmBan();

    await waitFor(async () => expect((await getInvite(creator)).token).not.toBe(inviteToken));
  });
});

test('unbanning the only banned member empties the banned list', async () => {
  const { creator, guest } = await createGroupWithGuest();
  await banMember(creator, guest);
  await renderMembers(creator);

  await pressButton(/Banned members/);
  await pressButton('Unban Sam');
  await pressButton('Unban');
  await waitForUnmount('Unban Sam?');

  expect(await screen.findByText('Nobody is banned')).toBeOnTheScreen();
});

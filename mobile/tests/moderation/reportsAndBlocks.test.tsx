import { sendMessage } from '@engawa/test-support/clients';
import { blockMember, reportMember } from '@engawa/test-support/moderation';
import { executeSql } from '@engawa/test-support/server';
import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressHardwareBack } from '../support/deviceEvents';
import { renderApp } from '../support/renderApp';
import { renderChat } from '../support/renderChat';
import { getServer } from '../support/server';
import { openMessageMenu, pressButton } from '../support/userActions';
import { createGroupWithGuest, failNextRequest, waitForUnmount } from './setup';

const SPAM_TEXT = 'Earn $500 a day';
const DETAIL_TEXT = 'Nobody knows them';

describe('reporting a message', () => {
  async function openReportSheet({ isReported = false } = {}) {
    const { creator, guest } = await createGroupWithGuest();
    const message = await sendMessage(guest, SPAM_TEXT);
    if (isReported) {
      await reportMember(creator, guest, { messageId: message.id });
    }
    await renderChat(creator);
    await openMessageMenu(SPAM_TEXT);
    await pressButton('Report');
    return message;
  }

  async function fillReport() {
    await userEvent.press(await screen.findByRole('radio', { name: 'Spam' }));
    await fireEventAsync.changeText(screen.getByLabelText('Details'), DETAIL_TEXT);
  }

  test('stores the reason and the detail', async () => {
    const message = await openReportSheet();

    await fillReport();
    await pressButton('Send report');

    await screen.findByText(/Report sent/);
    await waitForUnmount('Report message');
    const sql = `SELECT reason, detail FROM reports WHERE message_id = '${message.id}'`;
    expect(await waitFor(() => executeSql(getServer(), sql))).toBe(`spam|${DETAIL_TEXT}`);
  });

  test('requires a reason', async () => {
    await openReportSheet();

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  test('keeps the input after a failure', async () => {
    await openReportSheet();
    await fillReport();
    failNextRequest('/reports');

    await pressButton('Send report');

    await screen.findByText('Couldn’t send the report');
    expect(screen.getByRole('radio', { name: 'Spam' })).toBeChecked();
    expect(screen.getByLabelText('Details')).toHaveDisplayValue(DETAIL_TEXT);
  });

  test('asks before the back button discards typed text', async () => {
    await openReportSheet();
    await fillReport();

    await pressHardwareBack();
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Details')).toHaveDisplayValue(DETAIL_TEXT);
  });

  test('says so when it was already reported', async () => {
    await openReportSheet({ isReported: true });

    await fillReport();
    await pressButton('Send report');

    expect(await screen.findByText('Already reported')).toBeOnTheScreen();
  });
});

test("blocking from the message menu collapses the sender's messages", async () => {
  const { creator, guest } = await createGroupWithGuest();
  await sendMessage(guest, SPAM_TEXT);
  await renderChat(creator);

  await openMessageMenu(SPAM_TEXT);
  await pressButton('Block Sam');
  await pressButton('Block');
  await waitForUnmount('Block Sam?');

  expect(await screen.findByText('Blocked member · 1 message')).toBeOnTheScreen();
});

describe('Blocked users in Settings', () => {
  async function unblockOnlyUser({ isFailing = false } = {}) {
    const { creator, guest } = await createGroupWithGuest();
    await blockMember(creator, guest);
    await renderApp(creator);
    await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
    await pressButton(/Blocked users/);
    if (isFailing) {
      failNextRequest(`/blocks/${guest.profileId}`);
    }
    await pressButton('Unblock Sam');
  }

  test('is empty after the last unblock', async () => {
    await unblockOnlyUser();

    expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });

  test('lists the user again after Undo', async () => {
    await unblockOnlyUser();

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Unblock Sam' })).toBeOnTheScreen();
  });

  test('keeps the user when the unblock fails', async () => {
    await unblockOnlyUser({ isFailing: true });

    await screen.findByText(/Engawa can’t be reached/);
    expect(screen.getByRole('button', { name: 'Unblock Sam' })).toBeEnabled();
  });
});

import { sendReceipts } from '@engawa/test-support/chatHistory';
import {
  addMember,
  callApi,
  createGroup,
  sendMessage,
  signInUser,
} from '@engawa/test-support/clients';
import { executeSql } from '@engawa/test-support/server';
import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { openChat } from '../support/navigation';
import { renderApp } from '../support/renderApp';
import { renderChat } from '../support/renderChat';
import { getServer } from '../support/server';
import { openMessageMenu, pressButton, scrollList, typeMessage } from '../support/userActions';
import { createClub, QUESTION, renderChatWithQuestion } from './chatSetup';

describe('the chat screen', () => {
  test('an empty chat leads to Invite', async () => {
    await renderChat(await createGroup(getServer()));

    await pressButton('Invite people');

    expect(await screen.findByText('Share link')).toBeOnTheScreen();
  });

  test('a member without a display name is asked for one', async () => {
    const user = await signInUser(getServer());
    await callApi(user, 'POST', '/groups', { clientId: randomUUID(), name: 'Go Club' });
    await renderApp(user);

    await openChat();

    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
  });

  test('a read-only group has no input bar', async () => {
    const { ken } = await createClub();
    await executeSql(
      getServer(),
      `UPDATE groups SET creator_user_id = NULL WHERE id = '${ken.groupId}'`,
    );

    await renderChat(ken);

    expect(screen.getByText(/it’s read-only/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('a removed member loses the open chat at once', async () => {
    const { ken, mia } = await createClub();
    const haruka = await addMember(ken);
    await sendMessage(mia, QUESTION);
    await renderChat(haruka);
    await screen.findByText(QUESTION);

    await callApi(ken, 'POST', `/groups/${ken.groupId}/members/${haruka.profileId}/remove`);

    expect(await screen.findByText('You were removed from this group')).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('a blocked member’s text is collapsed, in quotes too', async () => {
    const { ken, mia } = await createClub();
    await sendMessage(mia, 'Hello');
    await sendMessage(ken, 'No', { replyToId: (await sendMessage(mia, QUESTION)).id });
    await callApi(ken, 'PUT', `/blocks/${mia.profileId}`);

    await renderChat(ken);

    expect(await screen.findByText('Blocked member · 2 messages')).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('a message over the limit shows its length and cannot be sent', async () => {
    await renderChat(await createGroup(getServer()));

    await typeMessage('😀'.repeat(4001));

    expect(screen.getByText('4001/4000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  test('a link opens without the punctuation that follows it', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { ken, mia } = await createClub();
    await sendMessage(mia, '地図はhttps://example.com/map。');
    await renderChat(ken);

    await userEvent.press(await screen.findByText('https://example.com/map'));

    expect(openUrl).toHaveBeenCalledWith('https://example.com/map');
  });
});

describe('read receipts', () => {
  test('acceptance check 6: Read by lists a guest with the read time, live', async () => {
    const { ken, mia } = await createClub();
    const message = await sendMessage(ken, 'Room B');
    await renderChat(ken);
    await openMessageMenu('Room B');
    await pressButton('Read by 0');
    await screen.findByText('Nobody yet');

    await sendReceipts(mia, [message]);

    expect(await screen.findByText('Mia')).toBeOnTheScreen();
    expect(screen.getByText(/^Today, \d+:\d\d [AP]M$/)).toBeOnTheScreen();
    expect(screen.getByText('1 of 1 member')).toBeOnTheScreen();
  });

  test('a message on screen gets a receipt', async () => {
    await renderChatWithQuestion();

    await scrollList('messageList', 0);

    expect(await screen.findByText('Read 1')).toBeOnTheScreen();
  });
});

describe('the emoji keyboard of the input bar', () => {
  beforeEach(async () => {
    await renderChat((await createClub()).ken);
  });

  async function insertEmoji(emoji: string) {
    await pressButton('Insert an emoji');
    await userEvent.press(await screen.findByText(emoji));
  }

  test('has a labelled tab for each category', async () => {
    // rn-emoji-keyboard uses the deprecated InteractionManager, which warns once.
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await pressButton('Insert an emoji');

    await userEvent.press(await screen.findByRole('tab', { name: 'Food and drink' }));

    expect(await screen.findByText('🍇')).toBeOnTheScreen();
  });

  test('inserts consecutive emoji in order at the caret', async () => {
    const input = await screen.findByLabelText('Message');
    await fireEventAsync.changeText(input, 'ab');
    await fireEventAsync(input, 'selectionChange', {
      nativeEvent: { selection: { start: 1, end: 1 } },
    });

    await insertEmoji('😀');
    await insertEmoji('😃');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('a😀😃b');
  });
});

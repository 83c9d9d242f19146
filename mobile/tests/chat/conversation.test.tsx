import {
  addReaction,
  listMessages,
  sendReceipts,
  setMessageAge,
} from '@engawa/test-support/chatHistory';
import {
  addMember,
  callApi,
  createGroup,
  sendMessage,
  signInUser,
} from '@engawa/test-support/clients';
import { executeSql } from '@engawa/test-support/server';
import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openChat } from '../support/navigation';
import { renderApp } from '../support/renderApp';
import { getServer } from '../support/server';
import {
  openMessageMenu,
  pressButton,
  scrollList,
  submitMessage,
  typeMessage,
} from '../support/userActions';
import { createClub, renderChat } from './chatSetup';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const QUESTION = 'Can my sister come?';

async function renderChatWithQuestion() {
  const { ken, mia } = await createClub();
  const question = await sendMessage(mia, QUESTION);
  const controls = await renderChat(ken);
  await screen.findByText(QUESTION);
  return { ken, mia, question, ...controls };
}

async function startEdit(oldText: string, newText: string) {
  await openMessageMenu(oldText);
  await pressButton('Edit');
  await typeMessage(newText);
}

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

describe('replies and reactions', () => {
  test('acceptance check 4: a reply quotes the original, and a second 👍 removes the first', async () => {
    const { ken, question } = await renderChatWithQuestion();
    const getStoredReactions = async () => (await listMessages(ken))[0]?.reactions;

    await openMessageMenu(QUESTION);
    await pressButton('Reply');
    await submitMessage('Of course');
    await waitFor(() =>
      expect(screen.getByLabelText('Go to the original message')).toHaveTextContent(
        `Mia${QUESTION}`,
      ),
    );
    await waitFor(async () => expect((await listMessages(ken))[1]?.replyTo?.id).toBe(question.id));

    await fireEventAsync(screen.getByLabelText(`Mia ${QUESTION}`), 'longPress');
    await pressButton('React with 👍');
    expect(screen.getByLabelText('👍, 1 person')).toBeSelected();
    await waitFor(async () => expect(await getStoredReactions()).toHaveLength(1));

    await pressButton('👍, 1 person');
    expect(screen.queryByLabelText('👍, 1 person')).toBeNull();
    await waitFor(async () => expect(await getStoredReactions()).toEqual([]));
  });

  test('a swipe starts a reply only past the threshold', async () => {
    await renderChatWithQuestion();
    const swipeMessage = (translationX: number) =>
      act(async () =>
        fireGestureHandler(getByGestureTestId('swipeToReply'), [
          { translationX: 0 },
          { translationX },
        ]),
      );

    await swipeMessage(55);
    expect(screen.queryByText('Replying to Mia')).toBeNull();

    await swipeMessage(56);
    expect(await screen.findByText('Replying to Mia')).toBeOnTheScreen();
  });

  test.each([
    ['reply', 'Replying to Mia'],
    ['longpress', 'Block Mia'],
  ])('the screen reader action %s replaces its gesture', async (actionName, expectedText) => {
    await renderChatWithQuestion();

    await fireEventAsync(screen.getByText(QUESTION), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('the emoji keyboard adds any reaction', async () => {
    // rn-emoji-keyboard uses the deprecated InteractionManager, which warns once.
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderChatWithQuestion();

    await openMessageMenu(QUESTION);
    await pressButton('More reactions');
    await userEvent.press(await screen.findByText('😀'));

    expect(await screen.findByLabelText('😀, 1 person')).toBeSelected();
  });

  test('a long press on a chip lists who reacted', async () => {
    const { mia, question } = await renderChatWithQuestion();
    await addReaction(mia, question, '🙏');

    await fireEventAsync(await screen.findByLabelText('🙏, 1 person'), 'longPress');

    await screen.findByText('Reactions');
    expect(screen.getByText('Mia')).toBeOnTheScreen();
    expect(screen.getByText('🙏')).toBeOnTheScreen();
  });

  test('a failed reaction is rolled back with its reason', async () => {
    const { disconnectNetwork } = await renderChatWithQuestion();
    await disconnectNetwork();

    await openMessageMenu(QUESTION);
    await pressButton('React with 👍');

    expect(await screen.findByText(/Couldn’t connect/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('👍, 1 person')).toBeNull();
  });
});

describe('editing, deleting and copying', () => {
  test('acceptance check 5: a message can be edited after 2 hours, and not after 25', async () => {
    const { ken } = await createClub();
    await setMessageAge(getServer(), await sendMessage(ken, 'Room A'), 25);
    await setMessageAge(getServer(), await sendMessage(ken, 'Room B'), 2);
    await renderChat(ken);

    await startEdit('Room B', 'Room C');
    await pressButton('Save changes');
    await waitFor(async () => expect((await listMessages(ken))[1]?.body).toBe('Room C'));
    expect(screen.getByText('Room C edited')).toBeOnTheScreen();

    await openMessageMenu('Room A');
    await screen.findByText('Copy');
    expect(screen.queryByText('Edit')).toBeNull();
  });

  test('a refused edit is rolled back, and keeps the typed text', async () => {
    const { ken } = await createClub();
    const message = await sendMessage(ken, 'Room B');
    await renderChat(ken);
    await startEdit('Room B', 'Room C');
    await setMessageAge(getServer(), message, 25);

    await pressButton('Save changes');

    expect(await screen.findByText(/only be edited for 24 hours/)).toBeOnTheScreen();
    expect(screen.getByLabelText('You Room B')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Room C');
  });

  test('leaving the chat with an unsaved edit asks first', async () => {
    const { ken } = await createClub();
    await sendMessage(ken, 'Room B');
    await renderChat(ken);
    await startEdit('Room B', 'Room C');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a confirmed deletion erases the message and its quote', async () => {
    const { ken, mia } = await createClub();
    await sendMessage(ken, 'Of course', { replyToId: (await sendMessage(mia, QUESTION)).id });
    await renderChat(ken);
    await fireEventAsync(await screen.findByLabelText(`Mia ${QUESTION}`), 'longPress');
    await pressButton('Delete message');
    await screen.findByText('Delete this message?');

    await pressButton('Delete message');

    expect(await screen.findByText('Deleted message')).toBeOnTheScreen();
    expect(screen.getByText('Message deleted')).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('Copy puts the text on the clipboard', async () => {
    await renderChatWithQuestion();

    await openMessageMenu(QUESTION);
    await pressButton('Copy');

    await screen.findByText('Message copied');
    expect(setStringAsync).toHaveBeenCalledWith(QUESTION);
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

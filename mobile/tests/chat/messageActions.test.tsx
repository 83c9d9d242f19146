import { addReaction, listMessages, setMessageAge } from '@engawa/test-support/chatHistory';
import { sendMessage } from '@engawa/test-support/clients';
import { act, fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderChat } from '../support/renderChat';
import { getServer } from '../support/server';
import { openMessageMenu, pressButton, submitMessage, typeMessage } from '../support/userActions';
import { createClub, QUESTION, renderChatWithQuestion } from './chatSetup';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function startEdit(oldText: string, newText: string) {
  await openMessageMenu(oldText);
  await pressButton('Edit');
  await typeMessage(newText);
}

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

    expect(await screen.findByText(/Engawa can’t be reached/)).toBeOnTheScreen();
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

import { insertMessages, markChatRead } from '@engawa/test-support/chatHistory';
import { sendMessage } from '@engawa/test-support/clients';
import { fireEventAsync, screen, userEvent, within } from '@testing-library/react-native';

import { renderChat } from '../support/renderChat';
import { getServer } from '../support/server';
import { pressButton, scrollList, submitMessage } from '../support/userActions';
import { createClub, renderChatWithProxy } from './chatSetup';

const OLD_MESSAGE = 'practice room B';

/** Opens a chat in which `OLD_MESSAGE` is outside the first page, and its reply is the latest. */
async function renderLongChat() {
  const { ken, mia } = await createClub();
  const original = await sendMessage(ken, OLD_MESSAGE);
  await insertMessages(getServer(), mia, 120);
  await sendMessage(ken, 'As I said', { replyToId: original.id });
  await markChatRead(ken);
  return renderChatWithProxy(ken);
}

async function typeQuery(query: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Search messages'), query);
}

async function expectOldMessageHighlighted() {
  const row = await screen.findByTestId('highlightedRow');
  expect(within(row).getByLabelText(`You ${OLD_MESSAGE}`)).toBeOnTheScreen();
}

test('acceptance check 7: a search for "room" lists the message, which opens in the chat', async () => {
  await renderLongChat();
  await pressButton('Search');

  await typeQuery('room');
  await screen.findByText('1 message in Go Club');
  await userEvent.press(screen.getByText(OLD_MESSAGE));

  await expectOldMessageHighlighted();
});

test('a quote jumps to an original that is not loaded', async () => {
  await renderLongChat();

  await userEvent.press(await screen.findByLabelText('Go to the original message'));

  await expectOldMessageHighlighted();
});

describe('a message sent offline from old history', () => {
  async function submitFromOldHistory() {
    const { proxy, disconnectNetwork } = await renderLongChat();
    await userEvent.press(await screen.findByLabelText('Go to the original message'));
    await expectOldMessageHighlighted();
    await disconnectNetwork();
    await submitMessage('Still room B?');
    return proxy;
  }

  test('is shown as waiting at the end of the loaded page', async () => {
    await submitFromOldHistory();

    await scrollList('messageList', 3000);

    expect(await screen.findByText('Waiting')).toBeOnTheScreen();
  });

  test('follows the latest messages after reconnecting', async () => {
    const proxy = await submitFromOldHistory();
    await screen.findByText('Retry');

    proxy.setMode('online');

    expect(await screen.findByText('As I said')).toBeOnTheScreen();
    expect(await screen.findByText('Still room B?')).toBeOnTheScreen();
  });
});

test('a search starts at two characters', async () => {
  await renderChat((await createClub()).ken);
  await pressButton('Search');

  await typeQuery(' 大 ');
  expect(screen.getByText(/Type at least 2 characters/)).toBeOnTheScreen();

  await typeQuery('大会');
  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('the results of an earlier query disappear when the query changes', async () => {
  await renderLongChat();
  await pressButton('Search');
  await typeQuery('room');
  await screen.findByText('1 message in Go Club');

  await typeQuery('tournament');

  expect(screen.queryByText(OLD_MESSAGE)).toBeNull();
});

test('the next page loads at the end of the results', async () => {
  const { ken, mia } = await createClub();
  await insertMessages(getServer(), mia, 55);
  await renderChat(ken);
  await pressButton('Search');
  await typeQuery('record');
  await screen.findByText(/^More than \d+ messages/);

  await scrollList('searchResults', 2500);

  expect(await screen.findByText('55 messages in Go Club')).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  const { proxy, disconnectNetwork } = await renderLongChat();
  await disconnectNetwork();
  await pressButton('Search');
  await typeQuery('room');
  await screen.findByText('Couldn’t search');
  const retryButton = screen.getByText('Retry');

  proxy.setMode('online');
  await fireEventAsync.press(retryButton);

  expect(await screen.findByText('1 message in Go Club')).toBeOnTheScreen();
});

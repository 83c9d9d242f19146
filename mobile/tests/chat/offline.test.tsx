import { insertMessages, listMessages } from '@engawa/test-support/chatHistory';
import { type Member, sendMessage, type User } from '@engawa/test-support/clients';
import { executeSql } from '@engawa/test-support/server';
import { screen, waitFor } from '@testing-library/react-native';

import { openChat } from '../support/navigation';
import { renderChat } from '../support/renderChat';
import { getServer } from '../support/server';
import { pressButton, submitMessage, typeMessage } from '../support/userActions';
import { createClub, renderChatWithProxy } from './chatSetup';

async function expectDeliveredOnce(member: Member, body: string) {
  await waitFor(() => expect(screen.queryAllByText(/^(Waiting|Sending|Not sent)$/).length).toBe(0));
  await waitFor(async () => expect(await listMessages(member)).toMatchObject([{ body }]));
  expect(screen.getAllByText(body)).toHaveLength(1);
}

/** The server refuses messages while the group has no creator. The app gets no event for it. */
async function submitRefusedMessage({ groupId, userId }: User & Member, body: string) {
  const setCreator = (value: string) =>
    executeSql(getServer(), `UPDATE groups SET creator_user_id = ${value} WHERE id = '${groupId}'`);
  await setCreator('NULL');
  await submitMessage(body);
  await screen.findByText('Not sent');
  await setCreator(`'${userId}'`);
}

test('acceptance check 10: a message is queued offline and delivered exactly once', async () => {
  const { ken } = await createClub();
  const { proxy, disconnectNetwork } = await renderChatWithProxy(ken);
  await disconnectNetwork();

  await submitMessage('hi');
  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
  proxy.setMode('online');

  await expectDeliveredOnce(ken, 'hi');
});

test('acceptance check 10: the queue survives a restart while offline', async () => {
  const { ken } = await createClub();
  const { proxy, disconnectNetwork, restartApp } = await renderChatWithProxy(ken);
  await disconnectNetwork();
  await submitMessage('hi');

  await restartApp();
  await openChat();
  expect(await screen.findByText('Waiting')).toBeOnTheScreen();
  proxy.setMode('online');

  await expectDeliveredOnce(ken, 'hi');
});

test('acceptance check 10: a lost acknowledgement causes no duplicate', async () => {
  const { ken } = await createClub();
  const { proxy } = await renderChatWithProxy(ken);
  proxy.setMode('responses-dropped');

  await submitMessage('hi');
  await waitFor(async () => expect(await listMessages(ken)).toHaveLength(1));
  expect(screen.getByText('Sending')).toBeOnTheScreen();
  proxy.setMode('online');

  await expectDeliveredOnce(ken, 'hi');
});

test('a cached chat renders before any request returns', async () => {
  const { ken, mia } = await createClub();
  await sendMessage(mia, 'See you Saturday!');
  const { proxy, restartApp } = await renderChatWithProxy(ken);
  proxy.setMode('responses-dropped');

  await restartApp();
  await openChat();

  expect(screen.getByLabelText('Mia See you Saturday!')).toBeOnTheScreen();
});

test('a chat with a stale cache opens at the first unread message', async () => {
  const { ken, mia } = await createClub();
  await sendMessage(ken, 'Please post your games');
  const { restartApp } = await renderChatWithProxy(ken);
  await restartApp(() => insertMessages(getServer(), mia, 80));
  await screen.findByText(/Game record 80/);

  await openChat();

  expect(await screen.findByText('80 new messages')).toBeOnTheScreen();
  expect(await screen.findByText('Game record 1')).toBeOnTheScreen();
  expect(screen.queryByText('Game record 80')).toBeNull();
});

test('a draft survives a restart', async () => {
  const { restartApp } = await renderChatWithProxy((await createClub()).ken);
  await typeMessage('Who has the k');

  await restartApp();
  await openChat();

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Who has the k');
});

test('a refused message shows the reason, and Retry delivers it', async () => {
  const { ken } = await createClub();
  await renderChat(ken);
  await submitRefusedMessage(ken, 'hi');
  expect(screen.getByText(/no longer has a creator/)).toBeOnTheScreen();

  await pressButton('Retry');

  await expectDeliveredOnce(ken, 'hi');
});

test('a refused message can be discarded', async () => {
  const { ken } = await createClub();
  await renderChat(ken);
  await submitRefusedMessage(ken, 'hi');

  await pressButton('Discard');
  await pressButton('Discard message');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

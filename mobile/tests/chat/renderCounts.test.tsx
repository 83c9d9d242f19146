import { receivePage, selectChat } from '@engawa/core/chat/chatsSlice';
import { type Client, startClient } from '@engawa/core/store/client';
import { addReaction, sendReceipts } from '@engawa/test-support/chatHistory';
import { addGuest, createGroup, sendMessage } from '@engawa/test-support/clients';
import { executeSql } from '@engawa/test-support/server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { Provider } from 'react-redux';

import { CallProvider } from '@/calls/CallProvider';
import { MessageText } from '@/components/chat/message/MessageText';
import type { StackParamList } from '@/navigation/types';
import { ChatScreen } from '@/screens/ChatScreen';

import { createFakeServices } from '../support/fakeServices';
import { renderWithProviders } from '../support/render';
import { getServer } from '../support/server';
import { typeMessage } from '../support/userActions';

// MessageText is the innermost component of a row, so it renders whenever its row does.
jest.mock('@/components/chat/message/MessageText', () => ({
  MessageText: jest.fn(jest.requireActual('@/components/chat/message/MessageText').MessageText),
}));

const MESSAGE_COUNT = 10_000;
const Stack = createNativeStackNavigator<StackParamList>();
let client: Client;

afterEach(() => client.stopClient());

function listRenderedBodies(): string[] {
  return jest.mocked(MessageText).mock.calls.map(([props]) => props.body);
}

/** The latest message is on the server. The older ones are put in the store as one page. */
async function renderLargeChat() {
  const server = getServer();
  const ken = await createGroup(server);
  const mia = await addGuest(ken);
  const { groupId } = ken;
  await executeSql(server, `UPDATE groups SET revision = ${MESSAGE_COUNT} WHERE id = '${groupId}'`);
  const latestMessage = await sendMessage(ken, 'Latest');
  const services = createFakeServices({ apiUrl: server.url });
  client = await startClient({
    apiUrl: server.url,
    token: ken.token,
    accountId: ken.userId,
    storage: AsyncStorage,
    mediaFiles: services.mediaFiles,
    createUuid: randomUUID,
  });
  await client.context.synchronizer.getGroup(groupId).synchronizeGroup();
  const items = Array.from({ length: MESSAGE_COUNT - 1 }, (_, index) => {
    const id = randomUUID();
    return { ...latestMessage, id, clientId: id, sequence: index + 1, body: `Message ${index}` };
  });
  const page = { items, hasOlder: false, hasNewer: true };
  client.store.dispatch(receivePage({ groupId, request: 'older', page }));

  await renderWithProviders(
    <Provider store={client.store}>
      <CallProvider>
        <Stack.Navigator>
          <Stack.Screen name="Chat" component={ChatScreen} initialParams={{ groupId }} />
        </Stack.Navigator>
      </CallProvider>
    </Provider>,
    { services },
  );
  await screen.findByText('Latest');
  expect(selectChat(client.store.getState(), groupId)?.messages.length).toBe(MESSAGE_COUNT);
  expect((await screen.findAllByText(/^Message \d+$/)).length).toBeGreaterThan(3);
  jest.mocked(MessageText).mockClear();
  return { mia, latestMessage };
}

test('a new message renders only its own row', async () => {
  const { mia } = await renderLargeChat();

  await sendMessage(mia, 'New');
  await screen.findByText('New');

  expect(new Set(listRenderedBodies())).toEqual(new Set(['New']));
});

test('a reaction renders its row once', async () => {
  const { mia, latestMessage } = await renderLargeChat();

  await addReaction(mia, latestMessage, '👍');
  await screen.findByLabelText('👍, 1 person');

  expect(listRenderedBodies()).toEqual(['Latest']);
});

test('a read count renders its row once', async () => {
  const { mia, latestMessage } = await renderLargeChat();

  await sendReceipts(mia, [latestMessage]);
  await screen.findByText('Read 1');

  expect(listRenderedBodies()).toEqual(['Latest']);
});

test('typing renders no row', async () => {
  await renderLargeChat();

  await typeMessage('See you');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('See you');
  expect(listRenderedBodies()).toEqual([]);
});

import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotificationServices } from '@/services/notification/deviceNotificationServices';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { notifications } = deviceNotificationServices;
const expo = jest.mocked(ExpoNotifications);
const DATA = { kind: 'message', groupId: 'go-club' } as const;
const listener = jest.fn();

beforeEach(() => jest.resetAllMocks());

function buildNotification(data: object | null, trigger: object | null = null, identifier = 'id') {
  return { request: { identifier, content: { data }, trigger } } as ExpoNotifications.Notification;
}

function buildTap(data: object | null) {
  return { notification: buildNotification(data), actionIdentifier: 'default' };
}

test('reports the push token and its replacement', async () => {
  expo.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'first' });

  notifications.subscribeToPushToken(listener);
  await new Promise(setImmediate);
  expo.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data: 'second' });

  expect(listener.mock.calls).toEqual([['first'], ['second']]);
});

test('reports no token in a build without push', async () => {
  expo.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));

  notifications.subscribeToPushToken(listener);
  await new Promise(setImmediate);

  expect(listener).not.toHaveBeenCalled();
});

test('reports and clears the tap that launched the app', () => {
  expo.getLastNotificationResponse.mockReturnValue(buildTap({ ...DATA, callId: null }));

  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
  expect(expo.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a later tap only if it has a kind and a group', () => {
  notifications.subscribeToTaps(listener);

  for (const data of [null, { kind: 'message' }, DATA]) {
    expo.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildTap(data));
  }

  expect(listener.mock.calls).toEqual([[DATA]]);
});

test.each([
  [{ type: 'push' }, false],
  [{ type: 'channel', channelId: 'messages' }, true],
  [null, true],
])('with pushes filtered out, trigger %j sets shouldShowBanner to %s', async (trigger, isShown) => {
  notifications.setPushFilter(() => false);

  const handler = expo.setNotificationHandler.mock.lastCall?.[0];
  const behavior = await handler?.handleNotification(buildNotification(DATA, trigger));

  expect(behavior).toMatchObject({ shouldShowBanner: isShown, shouldPlaySound: isShown });
});

test('identifies a local notification by the collapse key of its push', async () => {
  await notifications.showNotification({ ...DATA, title: 'Go Club', body: 'Ken: Hello' });

  expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'message:go-club',
    content: { title: 'Go Club', body: 'Ken: Hello', data: DATA, sound: true },
    trigger: { channelId: 'messages' },
  });
});

test('names channels on Android only', async () => {
  const names = { messages: 'メッセージ', meetings: '集まり', calls: '通話' };

  await notifications.setChannelNames(names);

  const channels = expo.setNotificationChannelAsync.mock.calls.map(([id, { name }]) => [id, name]);
  expect(channels).toEqual(Platform.OS === 'android' ? Object.entries(names) : []);
});

test('sets the badge on iOS only', async () => {
  await notifications.setBadgeCount(0);

  expect(expo.setBadgeCountAsync.mock.calls).toEqual(Platform.OS === 'ios' ? [[0]] : []);
});

test('dismisses the notifications of one group', async () => {
  expo.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification({ ...DATA, groupId: 'choir' }, null, 'other-group'),
    buildNotification(DATA, { type: 'push' }, 'same-group'),
  ]);

  await notifications.dismissGroup('go-club');

  expect(expo.dismissNotificationAsync.mock.calls).toEqual([['same-group']]);
});

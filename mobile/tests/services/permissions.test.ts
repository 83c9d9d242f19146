import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { permissions } from '@/services/permissions';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}));
jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

describe.each([
  ['camera', Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync],
  ['microphone', Camera.getMicrophonePermissionsAsync, Camera.requestMicrophonePermissionsAsync],
  [
    'photos',
    ImagePicker.getMediaLibraryPermissionsAsync,
    ImagePicker.requestMediaLibraryPermissionsAsync,
  ],
  ['notifications', Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync],
] as const)('%s', (kind, getPermission, requestPermission) => {
  test('getStatus returns the status of the system', async () => {
    jest.mocked(getPermission).mockResolvedValueOnce({ status: 'undetermined' });

    expect(await permissions.getStatus(kind)).toBe('undetermined');
  });

  test('requestAccess returns the answer to the system prompt', async () => {
    jest.mocked(requestPermission).mockResolvedValueOnce({ status: 'denied' });

    expect(await permissions.requestAccess(kind)).toBe('denied');
  });
});

test('openSettings opens the system settings of the app', async () => {
  await permissions.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '@/services/secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(async (key) => `value of ${key}`),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('stores a value that is readable on this device while it is locked', async () => {
  await secureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

test('reads the value of a key', async () => {
  expect(await secureStorage.getItem('session')).toBe('value of session');
});

test('deletes the value of a key', async () => {
  await secureStorage.removeItem('session');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
});

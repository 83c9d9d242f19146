import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/services/types';

const TOKEN_KEY = 'engawa.token';
const USER_KEY = 'engawa:user';

export interface Account {
  token: string;
  userId: string;
  email: string;
}

/** iOS keeps the token after an uninstall but not the user record, so a new install is signed out. */
export async function readAccount(secureStorage: SecureStorage): Promise<Account | null> {
  const [token, user] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY),
    AsyncStorage.getItem(USER_KEY),
  ]);
  return token && user ? { ...(JSON.parse(user) as Omit<Account, 'token'>), token } : null;
}

export async function writeAccount(
  secureStorage: SecureStorage,
  { token, userId, email }: Account,
): Promise<void> {
  await secureStorage.setItem(TOKEN_KEY, token);
  await AsyncStorage.setItem(USER_KEY, JSON.stringify({ userId, email }));
}

export async function deleteAccountRecord(secureStorage: SecureStorage): Promise<void> {
  await Promise.all([AsyncStorage.removeItem(USER_KEY), secureStorage.removeItem(TOKEN_KEY)]);
}

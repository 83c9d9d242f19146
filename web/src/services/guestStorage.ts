import type { KeyValueStorage } from '@engawa/core/store/mergingStorage';

/** Its promises reject when `localStorage` is blocked or full. */
export const browserStorage: KeyValueStorage = {
  getItem: (key) => new Promise((resolve) => resolve(localStorage.getItem(key))),
  setItem: (key, value) => new Promise((resolve) => resolve(localStorage.setItem(key, value))),
  removeItem: (key) => new Promise((resolve) => resolve(localStorage.removeItem(key))),
};

/** Lets a chat start without the network. If storage fails, the chat starts from the server. */
export interface GuestCredentials {
  token: string;
  profileId: string;
}

const KEY_PREFIX = 'engawa.credentials.';

function getStorageKey(groupId: string): string {
  return KEY_PREFIX + groupId;
}

export function readCredentials(groupId: string): Promise<GuestCredentials | null> {
  return browserStorage
    .getItem(getStorageKey(groupId))
    .then((value) => JSON.parse(value ?? 'null') as GuestCredentials | null)
    .catch(() => null);
}

export async function listCredentials(): Promise<GuestCredentials[]> {
  const groupIds = Object.keys(localStorage)
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
  return (await Promise.all(groupIds.map(readCredentials))).filter((value) => value !== null);
}

export function storeCredentials(groupId: string, credentials: GuestCredentials): void {
  browserStorage.setItem(getStorageKey(groupId), JSON.stringify(credentials)).catch(console.warn);
}

export function removeCredentials(groupId: string): void {
  browserStorage.removeItem(getStorageKey(groupId)).catch(console.warn);
}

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

function getStorageKey(groupId: string): string {
  return `engawa.credentials.${groupId}`;
}

export function readCredentials(groupId: string): Promise<GuestCredentials | null> {
  return browserStorage
    .getItem(getStorageKey(groupId))
    .then((value) => JSON.parse(value ?? 'null') as GuestCredentials | null)
    .catch(() => null);
}

export function storeCredentials(groupId: string, credentials: GuestCredentials): void {
  browserStorage.setItem(getStorageKey(groupId), JSON.stringify(credentials)).catch(console.warn);
}

export function removeCredentials(groupId: string): void {
  browserStorage.removeItem(getStorageKey(groupId)).catch(console.warn);
}

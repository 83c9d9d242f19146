const KEY_PREFIX = 'engawa.';

type StorageKey = 'deviceKey' | 'language' | 'operatorToken' | `notifications.${string}`;

// `localStorage` throws when it is blocked or full. No value is essential: the server's cookie
// replaces the device key, an operator can sign in again, and the settings have defaults.

export function readStoredValue(key: StorageKey): string | undefined {
  try {
    return localStorage.getItem(KEY_PREFIX + key) ?? undefined;
  } catch {
    return undefined;
  }
}

export function storeValue(key: StorageKey, value: string): void {
  try {
    localStorage.setItem(KEY_PREFIX + key, value);
  } catch (error) {
    console.warn(`localStorage.setItem failed for key ${key}`, error);
  }
}

export function removeStoredValue(key: StorageKey): void {
  try {
    localStorage.removeItem(KEY_PREFIX + key);
  } catch (error) {
    console.warn(`localStorage.removeItem failed for key ${key}`, error);
  }
}

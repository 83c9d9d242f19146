const KEY_PREFIX = 'engawa.';

type StorageKey =
  'deviceKey' | 'language' | 'operatorToken' | `credentials.${string}` | `notifications.${string}`;

// `localStorage` throws when it is blocked or full. No value is essential: the server's cookie
// restores a guest, an operator can sign in again, and the settings have defaults.

export function readStoredValue(key: StorageKey): string | undefined {
  try {
    return localStorage.getItem(KEY_PREFIX + key) ?? undefined;
  } catch {
    return undefined;
  }
}

/** Returns the rest of each key that starts with `prefix`. Throws if storage is blocked. */
export function listKeySuffixes(prefix: StorageKey): string[] {
  const fullPrefix = KEY_PREFIX + prefix;
  return Object.keys(localStorage)
    .filter((key) => key.startsWith(fullPrefix))
    .map((key) => key.slice(fullPrefix.length));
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

const KEY_PREFIX = 'engawa.';

type StorageKey = 'deviceKey' | 'language';

// `localStorage` throws when it is blocked or full. Both values have a fallback: the server's
// cookie for the device key, and the browser's setting for the language.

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

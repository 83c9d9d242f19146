export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** redux-persist stores a slice as a JSON object whose values are JSON strings. */
function parseSlice(value: string | null): { entries?: string } {
  return JSON.parse(value ?? '{}') as { entries?: string };
}

function parseEntries(value: string | null): Record<string, unknown> {
  return JSON.parse(parseSlice(value).entries ?? '{}') as Record<string, unknown>;
}

/** Applies the difference between `previous` and `next` to `stored`. */
function mergeSlices(stored: string | null, previous: string | null, next: string): string {
  const entries = parseEntries(stored);
  const previousEntries = parseEntries(previous);
  const nextEntries = parseEntries(next);
  for (const id of Object.keys({ ...previousEntries, ...nextEntries })) {
    if (JSON.stringify(previousEntries[id]) !== JSON.stringify(nextEntries[id])) {
      entries[id] = nextEntries[id];
    }
  }
  return JSON.stringify({ ...parseSlice(next), entries: JSON.stringify(entries) });
}

/**
 * Stores one slice, writing only the `entries` that this store changed. Entries written by another
 * browser tab, or left unread by a failed rehydration, are kept.
 */
export function createMergingStorage(storage: KeyValueStorage): KeyValueStorage {
  let previous: string | null = null;
  let lastWrite = Promise.resolve();
  const enqueueWrite = (writeValue: () => Promise<void>) => {
    lastWrite = lastWrite.then(writeValue, writeValue);
    return lastWrite;
  };
  return {
    getItem: async (key) => {
      previous = await storage.getItem(key);
      return previous;
    },
    setItem: (key, next) =>
      enqueueWrite(async () => {
        await storage.setItem(key, mergeSlices(await storage.getItem(key), previous, next));
        previous = next;
      }),
    removeItem: (key) => enqueueWrite(() => storage.removeItem(key)),
  };
}

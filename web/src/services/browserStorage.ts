import type { KeyValueStorage } from '@engawa/core/store/mergingStorage';

/** Its promises reject when `localStorage` is blocked or full. */
export const browserStorage: KeyValueStorage = {
  getItem: (key) => new Promise((resolve) => resolve(localStorage.getItem(key))),
  setItem: (key, value) => new Promise((resolve) => resolve(localStorage.setItem(key, value))),
  removeItem: (key) => new Promise((resolve) => resolve(localStorage.removeItem(key))),
};

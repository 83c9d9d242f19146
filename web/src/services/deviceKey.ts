import { readStoredValue, storeValue } from './localValues';

const DEVICE_KEY_BYTE_COUNT = 32;

/** Returns `undefined` until this browser joins a group, and after its storage is cleared. */
export function readDeviceKey(): string | undefined {
  return readStoredValue('deviceKey');
}

function createDeviceKey(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(DEVICE_KEY_BYTE_COUNT));
  const deviceKey = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  storeValue('deviceKey', deviceKey);
  return deviceKey;
}

export function getOrCreateDeviceKey(): string {
  return readDeviceKey() ?? createDeviceKey();
}

import { listKeySuffixes, readStoredValue, removeStoredValue, storeValue } from './localValues';

/** Lets a chat start without the network. If storage fails, the chat starts from the server. */
export interface GuestCredentials {
  token: string;
  profileId: string;
}

export function readCredentials(groupId: string): GuestCredentials | null {
  const json = readStoredValue(`credentials.${groupId}`) ?? 'null';
  try {
    return JSON.parse(json) as GuestCredentials | null;
  } catch {
    return null;
  }
}

export function listCredentials(): GuestCredentials[] {
  return listKeySuffixes('credentials.').flatMap((groupId) => readCredentials(groupId) ?? []);
}

export function storeCredentials(groupId: string, credentials: GuestCredentials): void {
  storeValue(`credentials.${groupId}`, JSON.stringify(credentials));
}

export function removeCredentials(groupId: string): void {
  removeStoredValue(`credentials.${groupId}`);
}

import type { PermissionKind, PermissionStatus, Services } from '@/services/types';

import { createFakeAccountServices } from './fakeAccountServices';
import { createFakeCallServices } from './fakeCallServices';
import { createFakeInviteServices } from './fakeInviteServices';
import { createFakeMediaServices } from './fakeMediaServices';
import { createFakeMeetingServices } from './fakeMeetingServices';
import { createFakeNotificationServices } from './fakeNotificationServices';

/** Grants every permission until a test changes `statuses`. */
function createFakePermissions() {
  const statuses: Partial<Record<PermissionKind, PermissionStatus>> = {};
  const getStatus = async (kind: PermissionKind) => statuses[kind] ?? 'granted';
  return {
    statuses,
    getStatus,
    requestAccess: jest.fn(getStatus),
    openSettings: jest.fn(async () => {}),
  };
}

function createFakeSecureStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key),
  };
}

/** A test that uses a server passes its address as `apiUrl`. */
export function createFakeServices<Overrides extends Partial<Services>>(
  overrides = {} as Overrides,
) {
  return {
    apiUrl: 'https://engawa.invalid',
    crashReporter: { reportError: jest.fn() },
    permissions: createFakePermissions(),
    secureStorage: createFakeSecureStorage(),
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      deleteExportFiles: jest.fn(),
    },
    ...createFakeAccountServices(),
    ...createFakeCallServices(),
    ...createFakeInviteServices(),
    ...createFakeMediaServices(),
    ...createFakeMeetingServices(),
    ...createFakeNotificationServices(),
    ...overrides,
  };
}

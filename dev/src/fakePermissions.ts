import type { PermissionKind, Permissions, PermissionStatus } from '@/services/types';

/** Grants every permission except `deniedKinds`, which opening the settings also grants. */
export function createFakePermissions(deniedKinds: string[]): Permissions {
  const remainingDeniedKinds = new Set(deniedKinds);

  function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    return Promise.resolve(remainingDeniedKinds.has(kind) ? 'denied' : 'granted');
  }

  function openSettings(): Promise<void> {
    remainingDeniedKinds.clear();
    // react-native-web reports this event as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
    return Promise.resolve();
  }

  return { getStatus, requestAccess: getStatus, openSettings };
}

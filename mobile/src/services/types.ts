import type { AccountServices } from './account/types';
import type { CallServices } from './call/types';
import type { InviteServices } from './invite/types';
import type { MediaServices } from './media/types';
import type { MeetingServices } from './meeting/types';
import type { NotificationServices } from './notification/types';

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Sharing {
  shareText: (text: string) => Promise<void>;
  /** `uri` is a local file. iOS takes the type from its extension, Android from `mimeType`. */
  shareFile: (file: { uri: string; mimeType: string }) => Promise<void>;
  /** Deletes the local copies that were made for sharing, printing and the calendar. */
  deleteExportFiles: () => void;
}

export type PermissionKind = 'camera' | 'photos' | 'microphone' | 'notifications';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus: (kind: PermissionKind) => Promise<PermissionStatus>;
  /** Shows the system prompt, unless the system already has a final answer. */
  requestAccess: (kind: PermissionKind) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

export interface CrashReporter {
  reportError: (error: unknown) => void;
}

/** What the app needs from its device. The entry point passes an implementation to `App`. */
export interface Services
  extends
    AccountServices,
    CallServices,
    InviteServices,
    MediaServices,
    MeetingServices,
    NotificationServices {
  /** The origin of the server, without a trailing slash. */
  apiUrl: string;
  crashReporter: CrashReporter;
  permissions: Permissions;
  secureStorage: SecureStorage;
  sharing: Sharing;
}

import type { Services } from '@/services/types';

import { previewAccountServices } from './account/previewAccountServices';
import { previewCallServices } from './call/previewCallServices';
import { previewInviteServices } from './invite/previewInviteServices';
import { previewMediaServices } from './media/previewMediaServices';
import { previewMeetingServices } from './meeting/previewMeetingServices';
import { previewNotificationServices } from './notification/previewNotificationServices';
import { browserSecureStorage } from './browserSecureStorage';
import { browserSharing } from './browserSharing';
import { createFakePermissions } from './fakePermissions';
import { previewApiUrl } from './previewApiUrl';
import { readPersistentParameter } from './queryParameters';

export const previewServices: Services = {
  apiUrl: previewApiUrl,
  crashReporter: { reportError: console.error },
  permissions: createFakePermissions(readPersistentParameter('deny')?.split(',') ?? []),
  secureStorage: browserSecureStorage,
  sharing: browserSharing,
  ...previewAccountServices,
  ...previewCallServices,
  ...previewInviteServices,
  ...previewMediaServices,
  ...previewMeetingServices,
  ...previewNotificationServices,
};

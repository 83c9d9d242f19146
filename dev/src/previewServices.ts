import type { Services } from '@/services/types';

import { browserMediaFiles } from './browserMediaFiles';
import { browserSecureStorage } from './browserSecureStorage';
import { browserSharing } from './browserSharing';
import { createFakePermissions } from './fakePermissions';
import { readPersistentParameter } from './queryParameters';

export const previewServices: Services = {
  apiUrl: readPersistentParameter('api') ?? 'http://localhost:8000',
  crashReporter: { reportError: console.error },
  mediaFiles: browserMediaFiles,
  permissions: createFakePermissions(readPersistentParameter('deny')?.split(',') ?? []),
  secureStorage: browserSecureStorage,
  sharing: browserSharing,
};

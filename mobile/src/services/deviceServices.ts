import { apiUrl } from './apiUrl';
import { crashReporter } from './crashReporter';
import { mediaFiles } from './mediaFiles';
import { permissions } from './permissions';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import type { Services } from './types';

export const deviceServices: Services = {
  apiUrl,
  crashReporter,
  mediaFiles,
  permissions,
  secureStorage,
  sharing,
};

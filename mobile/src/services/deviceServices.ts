import { apiUrl } from './apiUrl';
import { crashReporter } from './crashReporter';
import { permissions } from './permissions';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import type { Services } from './types';

export const deviceServices: Services = {
  apiUrl,
  crashReporter,
  permissions,
  secureStorage,
  sharing,
};

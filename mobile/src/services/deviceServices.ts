import { apiUrl } from './apiUrl';
import { crashReporter } from './crashReporter';
import { deviceAccountServices } from './account/deviceAccountServices';
import { deviceCallServices } from './call/deviceCallServices';
import { deviceInviteServices } from './invite/deviceInviteServices';
import { deviceMediaServices } from './media/deviceMediaServices';
import { deviceMeetingServices } from './meeting/deviceMeetingServices';
import { deviceNotificationServices } from './notification/deviceNotificationServices';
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
  ...deviceAccountServices,
  ...deviceCallServices,
  ...deviceInviteServices,
  ...deviceMediaServices,
  ...deviceMeetingServices,
  ...deviceNotificationServices,
};

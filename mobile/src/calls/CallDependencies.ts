import type { Connection } from '@engawa/core/realtime/Connection';
import type { AppDispatch } from '@engawa/core/store/context';
import type { i18n as I18n } from 'i18next';

import type { Services } from '@/services/types';

export interface CallDependencies {
  connection: Connection;
  dispatch: AppDispatch;
  i18n: I18n;
  services: Services;
}

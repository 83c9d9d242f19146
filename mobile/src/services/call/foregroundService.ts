import { THEME_COLORS } from '@engawa/core/theme/colors';
import BackgroundService from 'react-native-background-actions';

import type { ForegroundService } from './types';

export const foregroundService: ForegroundService = {
  // The library stops the service when its task resolves. A direct `stop()` could precede the
  // service's `startForeground`, for which Android terminates the app.
  startService: ({ title, description }, completion) =>
    BackgroundService.start(() => completion, {
      taskName: 'call',
      taskTitle: title,
      taskDesc: description,
      // The config plugin of expo-notifications generates this resource.
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      color: THEME_COLORS.light.primaryFill,
      foregroundServiceType: ['microphone'],
    }),
};

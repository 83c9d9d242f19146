import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { startCrashReporting } from '@/services/crashReporter';
import { deviceServices } from '@/services/deviceServices';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(() => createElement(App, { services: deviceServices }));

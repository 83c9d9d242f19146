import { openBrowserAsync } from 'expo-web-browser';

import { apiUrl } from '../apiUrl';
import { secureStorage } from '../secureStorage';
import { createAuthorizer } from './authorizer';
import { incomingUrls } from './incomingUrls';
import { QrCamera } from './QrCamera';
import type { AccountServices } from './types';

export const deviceAccountServices: AccountServices = {
  authorizer: createAuthorizer({ apiUrl, redirectUri: 'engawa://sign-in', secureStorage }),
  incomingUrls,
  openWebPage: openBrowserAsync,
  QrCamera,
};

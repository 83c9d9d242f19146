import { createAuthorizer } from '@/services/account/authorizer';
import type { AccountServices } from '@/services/account/types';

import { browserSecureStorage } from '../browserSecureStorage';
import { previewApiUrl } from '../previewApiUrl';
import { fragmentUrls } from './fragmentUrls';
import { PasteQrCamera } from './PasteQrCamera';

export const previewAccountServices: AccountServices = {
  authorizer: createAuthorizer({
    apiUrl: previewApiUrl,
    redirectUri: window.location.origin,
    secureStorage: browserSecureStorage,
  }),
  incomingUrls: fragmentUrls,
  openWebPage: (url) => Promise.resolve(window.open(url)),
  QrCamera: PasteQrCamera,
};

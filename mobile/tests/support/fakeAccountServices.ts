import type { SessionCreate } from '@engawa/core/api/generated';
import { createElement } from 'react';
import { View } from 'react-native';

import type { QrCameraProps } from '@/services/account/types';

function createFakeIncomingUrls() {
  const listeners = new Set<(url: string) => void>();
  return {
    getInitialUrl: jest.fn(async (): Promise<string | null> => null),
    addListener: (listener: (url: string) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitUrl: (url: string) => listeners.forEach((listener) => listener(url)),
  };
}

export function createFakeAccountServices() {
  return {
    authorizer: {
      requestCredential: jest.fn(async (): Promise<SessionCreate | null> => null),
      restoreCredential: jest.fn(async (): Promise<SessionCreate | null> => null),
    },
    incomingUrls: createFakeIncomingUrls(),
    openWebPage: jest.fn(async () => {}),
    /** A test scans a code by firing the `scan` event. */
    QrCamera: (props: QrCameraProps) => createElement(View, { testID: 'qr-camera', ...props }),
  };
}

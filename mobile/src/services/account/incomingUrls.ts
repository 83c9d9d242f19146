import * as Linking from 'expo-linking';

import type { IncomingUrls } from './types';

export const incomingUrls: IncomingUrls = {
  getInitialUrl: () => Linking.getInitialURL(),
  addListener: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';

import { App } from '@/App';

import './src/polyfills';
import './src/preview.css';
import { previewServices } from './src/previewServices';
import { applyTestLogin } from './src/testLogin';

// In the sign-in popup, this passes the redirect to the window that opened it.
maybeCompleteAuthSession();

void applyTestLogin(previewServices).finally(() => {
  registerRootComponent(() => createElement(App, { services: previewServices }));
});

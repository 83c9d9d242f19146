import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';

import './src/polyfills';
import './src/preview.css';
import { previewServices } from './src/previewServices';
import { applyTestLogin } from './src/testLogin';

void applyTestLogin(previewServices).finally(() => {
  registerRootComponent(() => createElement(App, { services: previewServices }));
});

import { LANGUAGES } from '@engawa/core/i18n/languages';
import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig';

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.scenes.ts',
  timeout: 180_000,
  use: { deviceScaleFactor: 1.5 },
  projects: LANGUAGES.map((language) => ({ name: language, use: { locale: language } })),
});

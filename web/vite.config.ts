import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import autoprefixer from 'autoprefixer';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vitest/config';

const SERVER_URL = 'http://127.0.0.1:8000';
const SERVER_PATH_PATTERN =
  '^/(auth|blocks|groups|guests|invites|legal|media|meetings|messages|operator/|profiles|reports|socket\\.io|static|users)';

export default defineConfig({
  plugins: [react()],
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  css: { postcss: { plugins: [tailwindcss(), autoprefixer()] } },
  // The Content Security Policy does not have to allow `data:` URLs.
  build: { assetsInlineLimit: 0 },
  server: { proxy: { [SERVER_PATH_PATTERN]: { target: SERVER_URL, ws: true } } },
  test: { environment: 'jsdom', setupFiles: 'tests/setup.ts', restoreMocks: true },
});

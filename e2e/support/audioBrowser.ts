import type { User } from '@engawa/test-support/clients';
import type { Browser, LaunchOptions, Page } from '@playwright/test';

import { baseConfig } from './baseConfig';
import { PHONE_VIEWPORT } from './viewports';

/** Chromium's fake microphone beeps continuously and needs no permission. */
export const FAKE_AUDIO_LAUNCH_OPTIONS: LaunchOptions = {
  ...baseConfig.use?.launchOptions,
  args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
};

/** Like the `openApp` fixture, for a browser or a server that the caller has started. */
export async function openAppInBrowser(
  browser: Browser,
  previewUrl: string,
  { server, email }: User,
): Promise<Page> {
  const app = await browser.newPage({ viewport: PHONE_VIEWPORT, locale: 'en' });
  await app.goto(`${previewUrl}/?${new URLSearchParams({ api: server.url, email })}`);
  return app;
}

import { expect, type Page } from '@playwright/test';

/** Waits until the worker has cached the client and controls `page`. */
export async function waitForServiceWorker(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

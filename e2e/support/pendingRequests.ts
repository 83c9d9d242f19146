import { once } from 'node:events';

import type { Page } from '@playwright/test';

/** Keeps the requests that match `pattern` pending. Returns the function that makes them fail. */
export async function suspendRequests(page: Page, pattern: string): Promise<() => void> {
  const controller = new AbortController();
  const abortPromise = once(controller.signal, 'abort');
  await page.route(pattern, (route) => abortPromise.then(() => route.abort()));
  return () => controller.abort();
}

import { BUNDLED_TABLES } from '@engawa/core/i18n/bundledTables';
import { createI18n } from '@engawa/core/i18n/createI18n';
import { resolveLanguage, type Language } from '@engawa/core/i18n/languages';
import type { ServerInfo } from '@engawa/test-support/server';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { TFunction } from 'i18next';

import { readEnvironment } from './environment';

const PREVIEW_EXPORT_TIMEOUT_MS = 600_000;

interface WorkerFixtures {
  server: ServerInfo;
  /** Available once the preview has been exported. */
  previewUrl: string;
}

interface TestFixtures {
  /** The interface language for Playwright's `locale` option. */
  language: Language;
  t: TFunction;
  /**
   * Opens a blank page in a new browser context, with the server as its base URL. An uncaught
   * exception or a Content Security Policy violation in the context fails the test.
   */
  openBrowser: (options?: BrowserContextOptions) => Promise<Page>;
  /** Opens the phone app's preview in a new context, signed in as `email` if it is given. */
  openApp: (email?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: [({}, provide) => provide(readEnvironment().server), { scope: 'worker' }],

  previewUrl: [
    async ({ playwright }, provide) => {
      const { previewUrl } = readEnvironment();
      const client = await playwright.request.newContext();
      const response = await client.get(previewUrl, { timeout: 0 });
      if (!response.ok()) throw new Error(`the preview is unavailable: ${await response.text()}`);
      await client.dispose();
      await provide(previewUrl);
    },
    { scope: 'worker', timeout: PREVIEW_EXPORT_TIMEOUT_MS },
  ],

  language: ({ locale }, provide) => provide(resolveLanguage([locale ?? 'en'])),

  t: ({ language }, provide) => provide(createI18n(language, BUNDLED_TABLES).t),

  openBrowser: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(String(webError.error())));
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) pageErrors.push(message.text());
      });
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught exceptions and policy violations').toEqual([]);
  },

  page: async ({ openBrowser }, provide) => provide(await openBrowser()),

  openApp: ({ openBrowser, previewUrl, server }, provide) =>
    provide(async (email, options) => {
      const page = await openBrowser({ baseURL: previewUrl, ...options });
      const parameters = new URLSearchParams({ api: server.url, ...(email && { email }) });
      await page.goto(`/?${parameters}`);
      return page;
    }),
});

export { expect };

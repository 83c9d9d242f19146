import path from 'node:path';

import type { Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../support/commands';
import { test } from '../support/fixtures';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from '../support/viewports';

const STABLE_FRAME_COUNT = 4;
// A spinner or a skeleton never stops.
const MAX_FRAME_COUNT = 45;

/** Waits until the DOM stops changing. The app preview resizes and animates in JavaScript. */
async function waitForRender(page: Page): Promise<void> {
  await page.evaluate(
    async ({ stableFrameCount, maxFrameCount }) => {
      const images = [...document.images].filter((image) => image.loading !== 'lazy');
      await Promise.race([
        Promise.allSettled(images.map((image) => image.decode())),
        new Promise((resolve) => setTimeout(resolve, 2000)),
      ]);
      let frameIndex = 0;
      let changedFrameIndex = 0;
      const observer = new MutationObserver(() => (changedFrameIndex = frameIndex));
      observer.observe(document, { attributes: true, childList: true, subtree: true });
      while (frameIndex < Math.min(changedFrameIndex + stableFrameCount, maxFrameCount)) {
        await new Promise(requestAnimationFrame);
        await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 100 }));
        frameIndex += 1;
      }
      observer.disconnect();
    },
    { stableFrameCount: STABLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}

/** Chromium scrolls `overflow: hidden` elements to reveal a target, which displaces a sheet. */
async function resetHiddenOverflow(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') {
        element.scrollTop = 0;
      }
    }
  });
}

/** The loops end on the light theme at the initial size, in which the scene continues. */
async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  const isDesktop = page.viewportSize()?.width === DESKTOP_VIEWPORT.width;
  for (const viewport of isDesktop ? [DESKTOP_VIEWPORT] : [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
    await page.setViewportSize(viewport);
    // Chromium drops the color scheme's `change` event if a render reads the media query first.
    await waitForRender(page);
    await resetHiddenOverflow(page);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForRender(page);
      await page.screenshot({
        path: `${pathPrefix}-${viewport.width}-${colorScheme}.png`,
        animations: 'disabled',
      });
    }
  }
}

interface SceneFixtures {
  /**
   * Writes `screenshots/<language>/<name>-<width>-<theme>.png` in both themes: at both phone
   * widths, or at 1280 if `page` has `DESKTOP_VIEWPORT`.
   */
  capture: (page: Page, name: string) => Promise<void>;
}

export const scene = test.extend<SceneFixtures>({
  capture: async ({ language }, provide) => {
    const outputDirectory = path.join(REPOSITORY_DIRECTORY, 'screenshots', language);
    await provide((page, name) => captureVariants(page, path.join(outputDirectory, name)));
  },
});

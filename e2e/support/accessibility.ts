import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** A fade that is in progress would be reported as low contrast. */
async function waitForFiniteAnimations(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const animations = document
      .getAnimations()
      .filter((animation) => animation.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(animations.map((animation) => animation.finished));
  });
}

/** Runs axe on the current state of `page` in both themes, and leaves it in the light theme. */
export async function expectNoAxeViolations(page: Page): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForFiniteAnimations(page);
    // Legacy mode opens no second page; it omits only cross-origin frames, which no page has.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const descriptions = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
    expect(descriptions, `axe violations with colorScheme ${colorScheme}`).toEqual([]);
  }
}

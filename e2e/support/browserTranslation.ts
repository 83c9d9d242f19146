import type { Page } from '@playwright/test';

/**
 * Changes the DOM as Chrome's translator does, until the next page load: every current and future
 * text node outside `translate="no"` is replaced by a `<font>` element. The words stay the same,
 * so locators still match, and `page.locator('font')` matches the translated text.
 */
export async function simulateBrowserTranslation(page: Page): Promise<void> {
  await page.evaluate(() => {
    function replaceTextNodes() {
      for (const element of document.body.querySelectorAll<HTMLElement>(':not(font, textarea)')) {
        for (const node of [...element.childNodes]) {
          if (element.translate && node instanceof Text && node.data.trim()) {
            const font = document.createElement('font');
            font.textContent = node.data;
            node.replaceWith(font);
          }
        }
      }
    }
    replaceTextNodes();
    new MutationObserver(replaceTextNodes).observe(document.body, {
      childList: true,
      subtree: true,
    });
  });
}

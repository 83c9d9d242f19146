import type { Page } from '@playwright/test';

/** Fills the page's only text field and presses Enter, in any language. */
export async function submitField(page: Page, value: string): Promise<void> {
  await page.getByRole('textbox').fill(value);
  await page.getByRole('textbox').press('Enter');
}

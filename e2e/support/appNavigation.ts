import { expect, type Locator, type Page } from '@playwright/test';

/** Opens a group from the Groups tab of the phone app's preview, in any language. */
export async function openChat(app: Page, groupName = 'Go Club'): Promise<void> {
  await app.getByRole('button').getByText(groupName, { exact: true }).first().click();
}

/** Presses the topmost button named `name`: a dialog's button follows its screen's in the page. */
export async function pressButton(app: Page, name: string): Promise<void> {
  await app.getByRole('button', { name }).last().click();
}

/** Matches the whole `name`, whereas `pressButton` matches a substring. */
export function getExactButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressExactButton(page: Page, name: string): Promise<void> {
  await getExactButton(page, name).click();
}

/** Waits until a dialog has faded in. Its animation runs in JavaScript, which a capture cannot skip. */
export async function waitForDialog(app: Page): Promise<void> {
  await expect(app.getByTestId('modal-surface').last()).toHaveCSS('opacity', '1');
}

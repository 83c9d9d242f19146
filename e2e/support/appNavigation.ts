import type { Page } from '@playwright/test';

/** Opens a group from the Groups tab of the phone app's preview, in any language. */
export async function openChat(app: Page, groupName = 'Go Club'): Promise<void> {
  await app.getByRole('button').getByText(groupName, { exact: true }).first().click();
}

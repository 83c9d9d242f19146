import { createGroup } from '@engawa/test-support/clients';
import { generatePhoto } from '@engawa/test-support/media';

import { expect, test } from '../support/fixtures';
import { chooseFiles } from '../support/media';
import { joinChat } from '../support/webChat';

test('a guest sets and removes an avatar', async ({ page, server }) => {
  await joinChat(page, await createGroup(server));
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mia' }).click();
  const avatar = page.getByRole('button', { name: 'profile photo' }).locator('img');

  await chooseFiles(page, 'Add a profile photo', await generatePhoto());
  await expect(avatar).toHaveJSProperty('naturalWidth', 384);
  await page.getByRole('button', { name: 'Remove photo' }).click();

  await expect(avatar).toBeHidden();
});

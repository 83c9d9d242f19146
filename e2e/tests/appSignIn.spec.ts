import { createGroup, generateEmail, getInvite } from '@engawa/test-support/clients';
import { readSignInCode } from '@engawa/test-support/server';

import { expect, test } from '../support/fixtures';
import { submitField } from '../support/forms';

test('a new user signs in with the emailed code and continues to the pending invite', async ({
  openApp,
  server,
}) => {
  const email = generateEmail();
  const invite = await getInvite(await createGroup(server));
  const app = await openApp();
  await app.goto(`${app.url()}#/i/${invite.token}`);
  await expect(app.getByText('Your invite is waiting')).toBeVisible();

  const popupPromise = app.waitForEvent('popup');
  await app.getByRole('button', { name: 'Sign in with email' }).click();
  const signInPage = await popupPromise;
  await submitField(signInPage, email);
  await signInPage.getByLabel('Code', { exact: true }).fill(await readSignInCode(server, email));
  await signInPage.getByRole('button', { name: 'Sign in' }).click();

  await expect(app.getByRole('textbox', { name: 'Display name' })).toBeVisible();
});

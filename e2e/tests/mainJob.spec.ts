import { createGroup, generateEmail, getInvite } from '@engawa/test-support/clients';
import type { Page } from '@playwright/test';

import { openChat, pressButton } from '../support/appNavigation';
import { expect, test } from '../support/fixtures';
import { submitField } from '../support/forms';
import { decodeQrCode } from '../support/qrCode';
import { getMessage, sendChatMessage } from '../support/webChat';

/** Tries again while the code fades in, as a camera would. */
async function scanInvite(app: Page): Promise<string> {
  let url = '';
  await expect(async () => {
    url = await decodeQrCode(app.getByRole('img', { name: 'QR code of the invite link' }));
  }).toPass();
  return url;
}

test('acceptance check 2: a guest scans the QR code of a new group, joins and chats', async ({
  openApp,
  page,
}) => {
  const app = await openApp(generateEmail());

  await test.step('Ken creates Go Club', async () => {
    await app.getByText('Create your first group').waitFor();
    await pressButton(app, 'Create group');
    await app.getByRole('textbox', { name: 'Group name' }).fill('Go Club');
    await pressButton(app, 'Create group');
    await app.getByRole('textbox', { name: 'Display name' }).fill('Ken');
    await pressButton(app, 'Save and open chat');
    await expect(app.getByText('Go Club is ready')).toBeVisible();
  });

  await test.step('Mia scans the invite and enters her name', async () => {
    await pressButton(app, 'Invite people');
    await page.goto(await scanInvite(app));
    await submitField(page, 'Mia');
    await expect(page).toHaveURL(/\/g\//);
  });

  await test.step('Members lists Mia as a guest', async () => {
    await pressButton(app, 'Back');
    await pressButton(app, '2 members');
    await expect(app.getByRole('button', { name: 'Mia' })).toContainText('Guest');
    await pressButton(app, 'Back');
  });

  await test.step('they chat in both directions', async () => {
    await sendChatMessage(page, 'Hello from the browser');
    await expect(app.getByText('Hello from the browser').filter({ visible: true })).toBeVisible();
    await app.getByRole('textbox', { name: 'Message' }).fill('Welcome, Mia');
    await pressButton(app, 'Send');
    await expect(getMessage(page, 'Welcome, Mia')).toBeVisible();
  });
});

test('acceptance check 3: a revoked link shows a localized page, and the new code works', async ({
  openApp,
  openBrowser,
  server,
}) => {
  const creator = await createGroup(server);
  const revokedInvite = await getInvite(creator);
  const app = await openApp(creator.email, { colorScheme: 'dark' });
  await openChat(app);
  await pressButton(app, 'Invite people');

  await pressButton(app, 'Revoke and create new');
  await app.getByRole('alertdialog').getByRole('button', { name: 'Revoke' }).click();
  await app.getByRole('alertdialog').waitFor({ state: 'hidden' });
  await expect.poll(() => scanInvite(app)).not.toBe(revokedInvite.url);

  const page = await openBrowser({ locale: 'es' });
  await page.goto(revokedInvite.url);
  await expect(
    page.getByRole('heading', { name: 'Esta invitación ya no es válida' }),
  ).toBeVisible();
  await page.goto(await scanInvite(app));
  await expect(page.getByRole('heading', { name: 'Go Club' })).toBeVisible();
});

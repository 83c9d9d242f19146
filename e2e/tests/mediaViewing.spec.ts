import { addGuest, createGroup } from '@engawa/test-support/clients';
import { generatePhoto, sendFiles } from '@engawa/test-support/media';
import type { ServerInfo } from '@engawa/test-support/server';
import type { Page } from '@playwright/test';

import { expectNoAxeViolations } from '../support/accessibility';
import { openChat } from '../support/appNavigation';
import { expect, test } from '../support/fixtures';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/viewports';
import { joinChat } from '../support/webChat';

test.use({ viewport: DESKTOP_VIEWPORT });

let photoPath: string;

test.beforeAll(async () => {
  photoPath = await generatePhoto({ width: 400, height: 300 });
});

async function openViewer(page: Page, server: ServerInfo) {
  const ken = await createGroup(server);
  await sendFiles(ken, [photoPath, photoPath, photoPath]);
  await joinChat(page, ken);
  await page.getByRole('button', { name: 'Photo 1 of 3' }).press('Enter');
  const viewer = page.getByRole('dialog', { name: 'Photo and video viewer' });
  await viewer.getByRole('img', { name: 'Photo 1 of 3' }).waitFor();
  return viewer;
}

test("the app's viewer moves by a swipe", async ({ openApp, server }) => {
  const ken = await createGroup(server);
  await sendFiles(ken, [photoPath, photoPath]);
  const app = await openApp(ken.email, { viewport: PHONE_VIEWPORT });
  await openChat(app);
  await app.getByRole('button', { name: 'Photo 1 of 2' }).click();
  const gallery = app.getByRole('img', { name: 'Photo 1 of 2' });
  await gallery.hover();
  // The gallery cannot scroll until it has measured itself, which moves the second page aside.
  await expect
    .poll(async () => (await gallery.locator('img').last().boundingBox())?.x)
    .toBeGreaterThan(PHONE_VIEWPORT.width);

  await app.mouse.move(340, 400);
  await app.mouse.down();
  await app.mouse.move(40, 400, { steps: 10 });
  await app.mouse.up();

  await expect(app.getByText('2 of 2')).toBeVisible();
});

test('the viewer works by keyboard and returns the focus', async ({ page, server }) => {
  const viewer = await openViewer(page, server);

  await page.keyboard.press('ArrowRight');
  await expect(viewer.getByText('2 of 3')).toBeVisible();
  await viewer.getByRole('button', { name: 'Previous' }).press('ArrowRight');
  await expect(viewer.getByText('3 of 3')).toBeVisible();
  await expect(viewer.getByRole('img', { name: 'Photo 3 of 3' })).toHaveJSProperty(
    'naturalWidth',
    400,
  );
  await expect(viewer.getByRole('button', { name: 'Zoom in' })).toBeEnabled();
  await viewer.getByRole('button', { name: 'Zoom in' }).press('Enter');
  await expect(viewer.getByRole('button', { name: 'Zoom out' })).toBeEnabled();
  await page.keyboard.press('Escape');

  await expect(page.getByRole('button', { name: 'Photo 1 of 3' })).toBeFocused();
});

test('the viewer has no axe violations', async ({ page, server }) => {
  await openViewer(page, server);

  await expectNoAxeViolations(page);
});

test('the viewer downloads the current photo', async ({ page, server }) => {
  const viewer = await openViewer(page, server);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    viewer.getByRole('link', { name: 'Download' }).click(),
  ]);

  expect(await download.failure()).toBeNull();
  expect(download.suggestedFilename()).toMatch(/\.jpg$/);
});

test('Photos and videos loads older messages page by page', async ({ page, server }) => {
  const ken = await createGroup(server);
  // Four senders stay below the message rate limit.
  for (const displayName of ['Haruka', 'Daniel', 'Lucía', 'Wei']) {
    const sender = await addGuest(ken, displayName);
    await Promise.all(Array.from({ length: 8 }, () => sendFiles(sender, [photoPath])));
  }
  await joinChat(page, ken);
  await page.getByRole('button', { name: 'Photos and videos' }).click();
  const tiles = page.getByRole('dialog').getByRole('listitem');
  await expect(tiles).toHaveCount(30);

  await page.getByRole('button', { name: 'Show older' }).click();

  await expect(tiles).toHaveCount(32);
  await expect(page.getByRole('button', { name: 'Show older' })).toBeHidden();
  await expectNoAxeViolations(page);
});

import { readFile, truncate } from 'node:fs/promises';

import { LIMITS } from '@engawa/core/api/limits.generated';
import { createGroup } from '@engawa/test-support/clients';
import { generatePhoto, generatePortraitVideo, listMedia } from '@engawa/test-support/media';
import type { Page } from '@playwright/test';

import { expectNoAxeViolations } from '../support/accessibility';
import { getExactButton, openChat } from '../support/appNavigation';
import { expect, test } from '../support/fixtures';
import { attachInApp, attachOnWeb } from '../support/media';
import { getMessageField, joinChat } from '../support/webChat';

async function createDataTransfer(page: Page, filePath: string) {
  return page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], 'photo.jpg', { type: 'image/jpeg' }));
      return transfer;
    },
    [...(await readFile(filePath))],
  );
}

async function expectPortraitPlayback(page: Page, tileName: string): Promise<void> {
  await getExactButton(page, tileName).click();
  await page.waitForFunction(() => document.querySelector('video')?.played.length);
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 180);
  await expect(page.locator('video')).toHaveJSProperty('videoHeight', 320);
  await getExactButton(page, 'Close').click();
}

test('an app member and a guest exchange a photo and a portrait video', async ({
  page,
  openApp,
  server,
  t,
}) => {
  const [ken, photo, mp4, webm] = await Promise.all([
    createGroup(server),
    generatePhoto(),
    generatePortraitVideo(),
    generatePortraitVideo({ format: 'webm' }),
  ]);
  const [app] = await Promise.all([openApp(ken.email), joinChat(page, ken)]);
  await openChat(app);

  await attachInApp(app, t, [photo, mp4]);
  await getExactButton(app, 'Remove video 2').waitFor();
  await getExactButton(app, 'Send').click();
  await expect(getExactButton(page, 'Photo 1 of 2').locator('img')).toHaveJSProperty(
    'naturalWidth',
    720,
  );
  await expectPortraitPlayback(page, 'Video 2 of 2');

  await attachOnWeb(page, t, [webm, photo]);
  await getExactButton(page, 'Remove photo 2').waitFor();
  await getExactButton(page, 'Send').click();
  await expect(getExactButton(app, 'Photo 2 of 2').locator('img')).toHaveJSProperty(
    'naturalWidth',
    720,
  );
  await expectPortraitPlayback(app, 'Video 1 of 2');
});

test('pasted and dropped photos join the draft', async ({ page, server }) => {
  await joinChat(page, await createGroup(server));
  const dataTransfer = await createDataTransfer(
    page,
    await generatePhoto({ width: 40, height: 30 }),
  );

  await getMessageField(page).evaluate((field, clipboardData) => {
    field.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  }, dataTransfer);
  await getMessageField(page).dispatchEvent('dragover', { dataTransfer });
  await page.getByText('Drop photos or videos here').dispatchEvent('drop', { dataTransfer });

  await expect(getExactButton(page, 'Remove photo 2')).toBeVisible();
});

test('the eleventh file is rejected with the reason', async ({ page, server, t }) => {
  await joinChat(page, await createGroup(server));

  await attachOnWeb(
    page,
    t,
    Array<string>(11).fill(await generatePhoto({ width: 40, height: 30 })),
  );

  await expect(page.getByRole('alert')).toContainText('up to 10 photos or videos');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toHaveCount(10);
  await expectNoAxeViolations(page);
});

test('an invalid file is rejected with the reason and stays out of the draft', async ({
  page,
  server,
  t,
}) => {
  const [longVideo, largeVideo] = await Promise.all([
    generatePortraitVideo({ seconds: 181 }),
    generatePortraitVideo(),
  ]);
  await truncate(largeVideo, LIMITS.videoBytes + 1);
  const buffer = Buffer.from('Minutes of the April meeting');
  await joinChat(page, await createGroup(server));

  for (const [file, expectedReason] of [
    [longVideo, 'too long'],
    [largeVideo, 'too large'],
    [{ name: 'minutes.txt', mimeType: 'text/plain', buffer }, 'type of file'],
    [{ name: 'minutes.jpg', mimeType: 'image/jpeg', buffer }, 'damaged'],
    [{ name: 'empty.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) }, 'empty'],
  ] as const) {
    await attachOnWeb(page, t, file);
    await expect(page.getByRole('alert')).toContainText(expectedReason);
  }
  await expect(getExactButton(page, 'Send')).toBeDisabled();
});

test('a transparent 4,000 px photo is uploaded at 2,048 px on white', async ({
  page,
  server,
  t,
}) => {
  await joinChat(page, await createGroup(server));
  await attachOnWeb(page, t, await generatePhoto({ width: 4000, height: 1000, format: 'png' }));
  // The server also resizes, so the test reads the request body.
  const upload = page.evaluate(async () => {
    const body = await new Promise((resolve) => (XMLHttpRequest.prototype.send = resolve));
    const file = (body as FormData).get('file') as File;
    const image = await createImageBitmap(file);
    const context = new OffscreenCanvas(8, 8).getContext('2d');
    context?.drawImage(image, 0, 0, 8, 8);
    const cornerPixel = [...(context?.getImageData(7, 7, 1, 1).data ?? [])];
    return { type: file.type, size: [image.width, image.height], cornerPixel };
  });

  await getExactButton(page, 'Send').click();

  expect(await upload).toEqual({
    type: 'image/jpeg',
    size: [2048, 512],
    cornerPixel: [255, 255, 255, 255],
  });
});

test('a HEIC photo that the browser cannot decode is sent', async ({ page, server, t }) => {
  await joinChat(page, await createGroup(server));

  await attachOnWeb(page, t, await generatePhoto({ width: 128, height: 96, format: 'heic' }));
  await getExactButton(page, 'Send').click();

  await expect(getExactButton(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    128,
  );
});

test('an upload that a reload interrupts is sent once', async ({ page, server, t }) => {
  const ken = await createGroup(server);
  await joinChat(page, ken);
  await attachOnWeb(page, t, await generatePhoto());
  await page.route(/\/media\?groupId=/, () => undefined, { times: 1 });
  await Promise.all([
    page.waitForRequest(/\/media\?groupId=/),
    getExactButton(page, 'Send').click(),
  ]);

  await page.reload();

  await expect(getExactButton(page, 'Photo 1 of 1')).toBeVisible();
  expect(await listMedia(ken)).toHaveLength(1);
});

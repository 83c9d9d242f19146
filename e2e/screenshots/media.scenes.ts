import { truncate } from 'node:fs/promises';

import { LIMITS } from '@engawa/core/api/limits.generated';
import { createGroup, type Member, type User } from '@engawa/test-support/clients';
import { generatePortraitVideo } from '@engawa/test-support/media';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { openChat } from '../support/appNavigation';
import { joinAsGuest } from '../support/guests';
import { attachInApp, attachOnWeb } from '../support/media';
import { DESKTOP_VIEWPORT } from '../support/viewports';
import { createGroupWithMedia, getPictures, sendUnviewableMedia } from './mediaContent';
import { scene } from './scene';

const UPLOAD_BYTES_PER_SECOND = 4000;

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last();
}

async function openMediaList(page: Page, t: TFunction, memberCount: number, isApp: boolean) {
  await page.getByRole('button', { name: t('common.memberCount', { count: memberCount }) }).click();
  if (isApp) await getButton(page, t('members.groupDetails')).click();
  await page
    .getByRole('button', { name: t(isApp ? 'groups.details.media' : 'media.list.title') })
    .click();
}

async function throttleUploads(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: UPLOAD_BYTES_PER_SECOND,
  });
}

for (const isApp of [true, false]) {
  const prefix = isApp ? 'media' : 'web-media';
  const attachFiles = isApp ? attachInApp : attachOnWeb;
  const guestCount = isApp ? 0 : 1;
  const clientScene = scene.extend<{ openGroup: (creator: User & Member) => Promise<Page> }>({
    openGroup: ({ openApp, openBrowser }, provide) =>
      provide(async (creator) => {
        const page = await (isApp ? openApp(creator.email) : openBrowser());
        await (isApp ? openChat(page) : joinAsGuest(page, creator));
        return page;
      }),
  });

  clientScene(`${prefix}: grid, viewer and list`, async ({ openGroup, server, t, capture }) => {
    const page = await openGroup(await createGroupWithMedia(server));
    const photo = getButton(page, t('media.label.photo', { position: 1, total: 3 }));
    await photo.locator('img').waitFor();
    await capture(page, `${prefix}-grid`);

    await photo.click();
    await page.getByText(t('media.viewer.position', { position: 1, total: 3 })).waitFor();
    await capture(page, `${prefix}-viewer-photo`);
    await getButton(page, t('media.label.video', { position: 3, total: 3 })).click();
    await page.waitForFunction(() => Number(document.querySelector('video')?.currentTime) > 1);
    await capture(page, `${prefix}-viewer-video`);
    await getButton(page, t('common.close')).click();

    await openMediaList(page, t, 2 + guestCount, isApp);
    await getButton(page, t('media.label.video', { position: 9, total: 9 }))
      .locator('img')
      .waitFor();
    await capture(page, `${prefix}-list`);
  });

  clientScene(`${prefix}: unviewable`, async ({ openGroup, server, t, capture }) => {
    const creator = await createGroup(server);
    await sendUnviewableMedia(server, creator);
    const page = await openGroup(creator);
    await page.getByText(t('media.status.converting')).waitFor();
    await capture(page, `${prefix}-unviewable`);

    await getButton(page, t('media.label.photo', { position: 3, total: 3 })).click();
    await getButton(page, t('common.retry')).waitFor();
    await capture(page, `${prefix}-viewer-failed`);
  });

  clientScene(`${prefix}: sending`, async ({ openGroup, server, t, capture }) => {
    const { board, tea, mountain, cat, video } = await getPictures();
    const longVideo = await generatePortraitVideo({ seconds: 181 });
    const page = await openGroup(await createGroup(server));
    await attachFiles(page, t, [mountain]);
    await throttleUploads(page);
    await getButton(page, t('chat.composer.send')).click();
    await attachFiles(page, t, [board, tea, video, longVideo]);
    await page.getByText(t('media.rejection.videoTooLong')).waitFor();
    await page.getByRole('textbox').fill('Of course! Show her these');
    await capture(page, `${prefix}-uploading-video-rejected`);

    await attachFiles(page, t, Array<string>(8).fill(cat));
    await getButton(page, t('media.draft.remove.photo', { position: 10 })).waitFor();
    await capture(page, `${prefix}-too-many`);
  });

  clientScene(`${prefix}: video too large`, async ({ openGroup, server, t, capture }) => {
    const video = await generatePortraitVideo();
    await truncate(video, LIMITS.videoBytes + 1);
    const page = await openGroup(await createGroup(server));
    await attachFiles(page, t, [video]);
    await page.getByText(t('media.rejection.videoTooLarge')).waitFor();
    await capture(page, `${prefix}-video-too-large`);
  });

  clientScene(`${prefix}: list states`, async ({ openGroup, server, t, capture }) => {
    const page = await openGroup(await createGroup(server));
    await page.route('**/groups/*/media?*', (route) => route.abort());
    await openMediaList(page, t, 1 + guestCount, isApp);
    await page.getByText(t('media.list.loadFailed')).waitFor();
    await capture(page, `${prefix}-list-failed`);

    await page.unrouteAll();
    await getButton(page, t('common.retry')).click();
    await page.getByText(t('media.list.emptyTitle')).waitFor();
    await capture(page, `${prefix}-list-empty`);
  });
}

scene('desktop media', async ({ openBrowser, server, t, capture }) => {
  const page = await openBrowser({ viewport: DESKTOP_VIEWPORT });
  await joinAsGuest(page, await createGroupWithMedia(server));
  await attachOnWeb(page, t, (await getPictures()).cat);
  await getButton(page, t('media.draft.remove.photo', { position: 1 })).waitFor();
  await capture(page, 'web-media-grid');

  await getButton(page, t('media.label.photo', { position: 2, total: 3 })).click();
  await getButton(page, t('media.viewer.zoomIn')).waitFor();
  await capture(page, 'web-media-viewer-photo');
  await page.keyboard.press('Escape');

  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([], 'photo.jpg'));
    return transfer;
  });
  await getButton(page, t('media.attach')).dispatchEvent('dragover', { dataTransfer });
  await capture(page, 'web-media-drop');
});

import { listMessages } from '@engawa/test-support/chatHistory';
import { createGroup, sendMessage, type Member } from '@engawa/test-support/clients';

import { expect, test } from '../support/fixtures';
import { submitField } from '../support/forms';
import { openInvite } from '../support/guests';
import { openSettings } from '../support/guestSettings';
import { waitForServiceWorker } from '../support/serviceWorker';
import { getMessage, getMessageField, joinChat, sendChatMessage } from '../support/webChat';

test.use({ serviceWorkers: 'allow' });

test('the invite page registers no service worker', async ({ page, server }) => {
  await openInvite(page, await createGroup(server));
  await page.getByRole('textbox').waitFor();

  expect(await page.evaluate(() => navigator.serviceWorker.getRegistrations())).toEqual([]);
});

test('the chat opens although its download failed while the name was typed', async ({
  page,
  server,
}) => {
  await openInvite(page, await createGroup(server));
  await page.route('/assets/GroupPage-*', (route) => route.abort(), { times: 1 });

  await submitField(page, 'Mia');

  await expect(getMessageField(page)).toBeVisible();
});

test("the manifest's icons are served", async ({ page }) => {
  const manifest = await page.request.get('/manifest.webmanifest');
  const { icons } = (await manifest.json()) as { icons: { src: string; purpose?: string }[] };

  expect(icons.map((icon) => icon.purpose)).toContain('maskable');
  for (const { src } of icons) {
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
  }
});

test.describe('after a chat has loaded', () => {
  let creator: Member;

  test.beforeEach(async ({ page, server }) => {
    creator = await createGroup(server);
    await sendMessage(creator, 'Welcome');
    await joinChat(page, creator);
    await waitForServiceWorker(page);
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .toMatch(/^(?=.*Welcome)(?=.*Go Club)/);
  });

  test('it reopens offline from the home page with its messages and outbox', async ({ page }) => {
    const context = page.context();
    await context.setOffline(true);
    await sendChatMessage(page, 'On the subway');
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('subway');
    await getMessage(page, 'Waiting').waitFor();
    await page.close();

    const reopenedPage = await context.newPage();
    await reopenedPage.goto('/');
    await reopenedPage.getByRole('link', { name: 'Go Club' }).click();

    await expect(reopenedPage.getByRole('article')).toHaveText([/Welcome/, /subway.*Waiting/]);
    await context.setOffline(false);
    await expect
      .poll(() => listMessages(creator))
      .toMatchObject([{ body: 'Welcome' }, { body: 'On the subway' }]);
  });

  test('it reopens while a proxy answers with an error page', async ({ page }) => {
    await page.context().route('/g/*', (route) => route.fulfill({ status: 502 }));

    await page.reload();

    await expect(getMessage(page, 'Welcome')).toBeVisible();
  });

  test('a reload gets a new release', async ({ page }) => {
    await page
      .context()
      .route('/g/*', (route) =>
        route.fulfill({ contentType: 'text/html', body: '<title>New release</title>' }),
      );

    await page.reload();

    await expect(page).toHaveTitle('New release');
  });

  test('an open tab loads a dialog that a new release has removed from the server', async ({
    page,
    t,
  }) => {
    await page.context().route('/assets/*', (route) => route.fulfill({ status: 404 }));

    await openSettings(page, t);

    await expect(page.getByRole('button', { name: t('transfers.title') })).toBeVisible();
  });

  test('the service worker answers for no other page and no API route', async ({ page }) => {
    for (const path of [
      '/legal/terms/en',
      '/sign-in',
      '/operator',
      '/i/token',
      '/groups',
      '/media/id',
    ]) {
      expect((await page.goto(path))?.fromServiceWorker(), path).toBe(false);
    }
  });
});

import { getLegalLanguage } from '@engawa/core/i18n/languages';
import { createGroup, sendMessage } from '@engawa/test-support/clients';

import { joinAsGuest } from '../support/guests';
import { scene } from './scene';

scene('home page', async ({ page, server, capture }) => {
  await page.goto('/');
  await page.getByRole('heading').waitFor();
  await capture(page, 'web-home-empty');

  const creator = await createGroup(server);
  await joinAsGuest(page, creator);
  await joinAsGuest(page, await createGroup(server, { name: 'Riverside Choir' }), 'Mia (alto)');
  await sendMessage(creator, 'Welcome, Mia!');
  await page.goto('/');
  await page.getByRole('heading').waitFor();
  await capture(page, 'web-home');

  await page.route('**/guests/groups', (route) => route.abort());
  await page.reload();
  await page.getByRole('alert').waitFor();
  await capture(page, 'web-home-load-failed');
});

scene('page not found', async ({ page, capture }) => {
  await page.goto('/unknown');
  await page.getByRole('heading').waitFor();
  await capture(page, 'web-not-found');
});

scene('render error', async ({ page, capture }) => {
  await page.route('**/assets/HomePage-*.js', (route) => route.abort());
  await page.goto('/');
  await page.getByRole('heading').waitFor();
  await capture(page, 'web-render-error');
});

scene('legal pages', async ({ page, language, capture }) => {
  for (const documentName of ['terms', 'privacy', 'support']) {
    await page.goto(`/legal/${documentName}/${getLegalLanguage(language)}`);
    await capture(page, `web-legal-${documentName}`);
  }
});

import { createGroup } from '@engawa/test-support/clients';

import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { joinAsGuest } from '../support/guests';

test('the home page explains Engawa to a browser with no group', async ({ page, t }) => {
  await page.goto('/');

  await expect(page.getByRole('heading')).toHaveText(t('join.home.empty.title'));
  await expectNoAxeViolations(page);
});

test('the home page links to each group of the browser', async ({ page, server }) => {
  const goClub = await createGroup(server);
  const choir = await createGroup(server, { name: 'Choir' });
  await joinAsGuest(page, goClub, 'Mia');
  await joinAsGuest(page, choir, '<i>{{name}}</i>');

  await page.goto('/');

  await expect(page.getByRole('link', { name: 'Go Club Joined as Mia' })).toHaveAttribute(
    'href',
    `/g/${goClub.groupId}`,
  );
  await expect(page.getByRole('link', { name: 'Choir Joined as <i>{{name}}</i>' })).toBeVisible();
  await expectNoAxeViolations(page);
});

test('an unknown path shows the not-found page', async ({ page }) => {
  await page.goto('/unknown/path');

  await expect(page.getByRole('heading')).toHaveText('Page not found');
  await expectNoAxeViolations(page);
});

test('a page that failed to load recovers after a reload', async ({ page, t }) => {
  await page.route('**/assets/HomePage-*.js', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('heading')).toHaveText(t('common.renderError.title'));
  await expectNoAxeViolations(page);
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Reload' }).click();

  await expect(page.getByRole('heading')).toHaveText(t('join.home.empty.title'));
});

for (const documentName of ['terms', 'privacy', 'support']) {
  test(`the ${documentName} page passes axe in English and Japanese`, async ({ page }) => {
    for (const language of ['en', 'ja']) {
      const response = await page.goto(`/legal/${documentName}/${language}`);

      expect(response?.status()).toBe(200);
      await expectNoAxeViolations(page);
    }
  });
}

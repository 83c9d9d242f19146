import { createGroup } from '@engawa/test-support/clients';

import { simulateBrowserTranslation } from '../support/browserTranslation';
import { expect, test } from '../support/fixtures';
import { submitField } from '../support/forms';
import { openInvite } from '../support/guests';

test('the browser language selects the page language', async ({ openBrowser }) => {
  const page = await openBrowser({ locale: 'zh-HK' });

  await page.goto('/');

  await expect(page.getByRole('heading')).toHaveText('為社團與讀書會打造的群組聊天');
  await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hant');
});

test('the selected language overrides the lang parameter after a reload', async ({ page }) => {
  await page.goto('/?lang=es');
  await page.getByLabel('Idioma').selectOption('한국어');
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko');

  await page.reload();

  await expect(page.getByRole('heading')).toHaveText('동아리와 스터디를 위한 그룹 채팅');
});

test('Spanish pages link to the English documents and say so', async ({ page }) => {
  await page.goto('/?lang=es');

  await expect(page.getByRole('link', { name: 'Términos' })).toHaveAttribute(
    'href',
    '/legal/terms/en',
  );
  await expect(page.getByRole('contentinfo')).toContainText('inglés y japonés');
});

test('browser translation does not reach user-written text', async ({ page, server }) => {
  await openInvite(page, await createGroup(server, { description: 'Beginners welcome' }));
  await page.getByRole('textbox').waitFor();

  await simulateBrowserTranslation(page);

  await expect(page.locator('font', { hasText: 'Join as a guest' })).toBeVisible();
  await expect(page.locator('font', { hasText: /Go Club|Beginners welcome/ })).toHaveCount(0);
});

test('browser translation does not reach a taken name', async ({ page, server }) => {
  await openInvite(page, await createGroup(server));
  await simulateBrowserTranslation(page);

  await submitField(page, 'Ken');

  await expect(page.locator('font', { hasText: 'already called' })).toBeVisible();
  await expect(page.locator('font', { hasText: /Ken/ })).toHaveCount(0);
});

test('the invite page keeps working under browser translation', async ({ page, server }) => {
  const creator = await createGroup(server);
  await openInvite(page, creator);
  await simulateBrowserTranslation(page);

  await submitField(page, 'Ken');
  await expect(page.getByRole('alert')).toContainText('already called');
  await page.getByLabel('Language').selectOption('日本語');
  await expect(page.getByRole('contentinfo')).toContainText('参加すると、利用規約と');
  await expect(page.getByRole('alert')).not.toContainText('already called');
  await submitField(page, 'Mia');

  await expect(page).toHaveURL(`/g/${creator.groupId}`);
});

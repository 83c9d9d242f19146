import { generateEmail } from '@engawa/test-support/clients';
import { readSignInCode } from '@engawa/test-support/server';
import type { Page } from '@playwright/test';

import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { submitField } from '../support/forms';
import { getIncorrectCode, openSignInPage } from '../support/signIn';

async function submitCode(page: Page, code: string) {
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function requestCode(page: Page) {
  const email = generateEmail();
  const request = await openSignInPage(page);
  await submitField(page, email);
  return { email, ...request };
}

function getContinueLink(page: Page) {
  return page.getByRole('link', { name: 'Continue to Engawa' });
}

test('the emailed code redirects with the state and a valid authorization code', async ({
  page,
  server,
}) => {
  const { email, state, codeVerifier } = await requestCode(page);
  const redirect = page.waitForRequest(/^engawa:\/\/sign-in/);

  await submitCode(page, await readSignInCode(server, email));

  const { searchParams } = new URL((await redirect).url());
  expect(searchParams.get('state')).toBe(state);
  const data = { code: searchParams.get('code'), codeVerifier };
  await expect(await page.request.post('/auth/session', { data })).toBeOK();
});

test('an upper-case address and full-width digits are accepted', async ({ page, server }) => {
  const email = generateEmail();
  await openSignInPage(page);
  await submitField(page, ` ${email.toUpperCase()} `);
  const code = await readSignInCode(server, email);

  await submitCode(
    page,
    code.replace(/\d/g, (digit) => '０１２３４５６７８９'.charAt(Number(digit))),
  );

  await expect(getContinueLink(page)).toBeVisible();
  await expectNoAxeViolations(page);
});

test('an invalid address is refused', async ({ page, t }) => {
  await openSignInPage(page);

  await submitField(page, 'ken@example');

  await expect(page.getByRole('alert')).toHaveText(t('errors.email_invalid'));
  await expectNoAxeViolations(page);
});

test('an incorrect code is refused with the number of remaining attempts', async ({
  page,
  server,
}) => {
  const { email } = await requestCode(page);

  await submitCode(page, getIncorrectCode(await readSignInCode(server, email)));

  await expect(page.getByRole('alert')).toContainText('4 tries left');
  await expectNoAxeViolations(page);
});

test('a resent code signs in', async ({ page, server }) => {
  const { email } = await requestCode(page);
  await readSignInCode(server, email);

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await page.getByText('We sent you a new code').waitFor();
  await submitCode(page, await readSignInCode(server, email, 1));

  await expect(getContinueLink(page)).toBeVisible();
});

test('"Use another email" returns to the address for editing', async ({ page }) => {
  const { email } = await requestCode(page);

  await page.getByRole('button', { name: 'Use another email' }).click();

  await expect(page.getByLabel('Email address')).toHaveValue(email);
});

test('a redirect URI outside the allowlist is refused', async ({ page, t }) => {
  await openSignInPage(page, { redirect_uri: 'engawa://other' });

  await submitField(page, generateEmail());

  await expect(page.getByRole('alert')).toHaveText(t('errors.redirect_uri_not_allowed'));
});

test('the page has no form without an authorization request', async ({ page }) => {
  await page.goto('/sign-in');

  await expect(page.getByRole('heading')).toHaveText('This sign-in link doesn’t work');
  await expectNoAxeViolations(page);
});

import { executeSql, readSignInCode } from '@engawa/test-support/server';

import { submitField } from '../support/forms';
import { getIncorrectCode, openSignInPage } from '../support/signIn';
import { scene } from './scene';

const MAX_ATTEMPT_COUNT = 5;

scene('email step', async ({ page, capture }) => {
  await openSignInPage(page);
  await page.getByRole('textbox').fill('ken@example.com');
  await capture(page, 'web-sign-in-email');

  await submitField(page, 'ken@example');
  await page.getByRole('alert').waitFor();
  await capture(page, 'web-sign-in-email-invalid');

  await page.goto('/sign-in');
  await page.getByRole('heading').waitFor();
  await capture(page, 'web-sign-in-invalid-link');
});

scene('code step', async ({ page, server, language, t, capture }) => {
  const email = `ken.${language.toLowerCase()}@example.com`;
  await openSignInPage(page);
  await submitField(page, email);
  await page.getByRole('heading', { name: t('signIn.code.title') }).waitFor();
  await capture(page, 'web-sign-in-code');

  const incorrectCode = getIncorrectCode(await readSignInCode(server, email));
  for (let attemptNumber = 1; attemptNumber <= MAX_ATTEMPT_COUNT; attemptNumber += 1) {
    await page.getByRole('textbox').clear();
    await submitField(page, incorrectCode);
    const count = MAX_ATTEMPT_COUNT - attemptNumber;
    await page
      .getByText(
        count ? t('errors.sign_in_code_invalid', { count }) : t('errors.sign_in_attempts_exceeded'),
      )
      .waitFor();
    if (attemptNumber === 1) await capture(page, 'web-sign-in-code-incorrect');
  }
  await capture(page, 'web-sign-in-attempts-exceeded');

  await page.getByRole('button', { name: t('signIn.code.resend') }).click();
  await page.getByText(t('signIn.code.resent')).waitFor();
  await submitField(page, await readSignInCode(server, email, 1));
  await page.getByRole('heading', { name: t('signIn.complete.title') }).waitFor();
  await page.getByText(t('signIn.code.resent')).waitFor({ state: 'hidden' });
  await capture(page, 'web-sign-in-complete');
});

scene('expired code', async ({ page, server, language, t, capture }) => {
  const email = `mia.${language.toLowerCase()}@example.com`;
  await openSignInPage(page);
  await submitField(page, email);
  await page.getByRole('heading', { name: t('signIn.code.title') }).waitFor();
  const code = await readSignInCode(server, email);
  const codeChallenge = new URL(page.url()).searchParams.get('code_challenge');
  await executeSql(
    server,
    `UPDATE sign_in_codes SET expires_at = now() - interval '1 minute' WHERE code_challenge = '${codeChallenge}'`,
  );

  await submitField(page, code);
  await page.getByText(t('errors.sign_in_code_expired')).waitFor();
  await capture(page, 'web-sign-in-code-expired');
});

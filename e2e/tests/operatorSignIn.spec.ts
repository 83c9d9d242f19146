import { addGuest, callApi, createGroup, signInUser } from '@engawa/test-support/clients';

import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import {
  createOperator,
  openInbox,
  sendReportedMessage,
  signInToInbox,
} from '../support/operators';

test("the mail's link opens its report after the sign-in", async ({ page, server }) => {
  const creator = await createGroup(server);
  const report = await sendReportedMessage(await addGuest(creator, 'Sam'), creator);
  const operator = await createOperator(server);
  await page.goto(`/operator?report=${report.id}`);

  await signInToInbox(page, server, operator.email);

  await expect(page.getByText(report.id)).toBeVisible();
  await expect(page).toHaveURL(`/operator?report=${report.id}`);
});

test('a redirect that this tab did not start is refused', async ({ page, t }) => {
  await page.goto('/operator?code=unknown&state=unknown');

  await expect(page.getByRole('alert')).toHaveText(t('errors.authorization_code_invalid'));
  await expect(page).toHaveURL('/operator');
  await expectNoAxeViolations(page);
});

test('an account without the operator role sees no report', async ({ page, server, t }) => {
  await openInbox(page, await signInUser(server));

  await expect(page.getByRole('heading')).toHaveText(t('operator.notOperator.title'));
  await expectNoAxeViolations(page);
});

test('an ended session returns to the sign-in with an explanation', async ({ page, server, t }) => {
  const operator = await createOperator(server);
  await openInbox(page, operator);
  const reviewedLink = page.getByRole('link', { name: /^Reviewed \d/ });
  await reviewedLink.waitFor();

  await callApi(operator, 'DELETE', '/auth/session');
  await reviewedLink.click();

  await expect(page.getByRole('alert')).toHaveText(t('errors.authentication_required'));
});

test('signing out revokes the session', async ({ page, server }) => {
  const operator = await createOperator(server);
  await openInbox(page, operator);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
  await expect(callApi(operator, 'GET', '/users/me')).rejects.toThrow('authentication_required');
});

import { gzipSync } from 'node:zlib';

import type { ProfilePage } from '@engawa/core/api/generated';
import { callApi, createGroup, getInvite } from '@engawa/test-support/clients';

import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { submitField } from '../support/forms';
import { joinAsGuest, openInvite } from '../support/guests';

const MAX_GZIPPED_SCRIPT_BYTES = 120_000;

test('the invite page describes the group', async ({ page, server }) => {
  await openInvite(page, await createGroup(server, { description: 'Beginners welcome' }));

  await expect(page.getByRole('heading', { name: 'Go Club' })).toBeVisible();
  await expect(page.getByText('1 member', { exact: true })).toBeVisible();
  await expect(page.getByText('Beginners welcome')).toBeVisible();
  await expect(page).toHaveTitle('Go Club');
  await expectNoAxeViolations(page);
});

test('a name is enough to join as a guest', async ({ page, server }) => {
  const creator = await createGroup(server);

  await joinAsGuest(page, creator, '\u3000Mia ');

  const members = await callApi<ProfilePage>(creator, 'GET', `/groups/${creator.groupId}/members`);
  expect(members.items).toContainEqual(
    expect.objectContaining({ displayName: 'Mia', isGuest: true }),
  );
});

test('a blank name is refused and the field is focused', async ({ page, server, t }) => {
  await openInvite(page, await createGroup(server));

  await page.getByRole('button', { name: 'Join as a guest' }).click();

  await expect(page.getByRole('alert')).toHaveText(t('validation.displayNameRequired'));
  await expect(page.getByRole('textbox')).toBeFocused();
});

test('a taken name keeps the input and explains how to recover a profile', async ({
  page,
  server,
}) => {
  await openInvite(page, await createGroup(server));

  await submitField(page, 'ken');

  await expect(page.getByRole('alert')).toContainText('already called “ken”');
  await expect(page.getByRole('textbox')).toHaveValue('ken');
  await expect(page.getByRole('note').getByRole('listitem')).toContainText([
    'Use on another device',
    'remove your old profile',
  ]);
  await expectNoAxeViolations(page);
});

test('a join that failed offline can be submitted again', async ({ page, server, t }) => {
  const creator = await createGroup(server);
  await openInvite(page, creator);
  await page.getByRole('textbox').waitFor();
  await page.context().setOffline(true);
  await submitField(page, 'Mia');
  await expect(page.getByRole('alert')).toContainText(t('errors.network_error'));

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Join as a guest' }).click();

  await expect(page).toHaveURL(`/g/${creator.groupId}`);
});

test('an invite that failed to load can be retried', async ({ page, server }) => {
  await page.route('**/invites/*', (route) => route.abort(), { times: 1 });
  await openInvite(page, await createGroup(server));

  await page.getByRole('alert').getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('heading', { name: 'Go Club' })).toBeVisible();
});

test('the stored device key alone identifies a returning guest', async ({ page, server }) => {
  const creator = await createGroup(server);
  await joinAsGuest(page, creator);
  await page.goto('/');
  await page.context().clearCookies();

  await openInvite(page, creator);

  await expect(page.getByText('Mia', { exact: true })).toBeVisible();
  await expectNoAxeViolations(page);
});

test('the cookie alone identifies a returning guest', async ({ page, server }) => {
  const creator = await createGroup(server);
  await joinAsGuest(page, creator);
  await page.evaluate(() => localStorage.clear());

  await openInvite(page, creator);
  await page.getByRole('link', { name: 'Open the chat' }).click();

  await expect(page).toHaveURL(`/g/${creator.groupId}`);
});

test('a link works with trailing punctuation and tracking parameters', async ({ page, server }) => {
  const invite = await getInvite(await createGroup(server));

  await page.goto(`${invite.url}。?utm_source=line`);

  await expect(page.getByRole('heading', { name: 'Go Club' })).toBeVisible();
});

test('"Open in the app" links to the invite in the app scheme', async ({ page, server }) => {
  const invite = await getInvite(await createGroup(server));

  await page.goto(invite.url);

  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    `engawa://i/${invite.token}`,
  );
});

for (const isSecureContext of [true, false]) {
  test(`the hint inside LINE copies the link if isSecureContext is ${isSecureContext}`, async ({
    openBrowser,
    server,
  }) => {
    const page = await openBrowser({
      userAgent: 'Mozilla/5.0 (iPhone) Safari Line/14.9.0',
      permissions: ['clipboard-write'],
    });
    await page.addInitScript(
      (value) => Object.defineProperty(window, 'isSecureContext', { value }),
      isSecureContext,
    );
    await openInvite(page, await createGroup(server));

    await page.getByRole('note').filter({ hasText: 'inside LINE' }).getByRole('button').click();
    await page.getByText('Link copied').waitFor();
    await page.getByRole('textbox').press('ControlOrMeta+v');

    await expect(page.getByRole('textbox')).toHaveValue(page.url());
  });
}

test('the invite is requested without waiting for the string table', async ({ page, server }) => {
  const invite = await getInvite(await createGroup(server));
  const inviteRequest = page.waitForRequest(`/invites/${invite.token}`);
  await page.route('**/assets/en-*.js', async (route) => {
    await inviteRequest;
    await route.continue();
  });

  await page.goto(invite.url);

  await expect(page.getByRole('heading', { name: 'Go Club' })).toBeVisible();
});

test('the invite page stays within its JavaScript budget', async ({ openBrowser, server }) => {
  // The Japanese string table is the largest.
  const page = await openBrowser({ locale: 'ja' });
  const scripts: Promise<Buffer>[] = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.body());
  });

  await openInvite(page, await createGroup(server));
  await page.getByRole('textbox').waitFor();

  const byteCounts = (await Promise.all(scripts)).map((script) => gzipSync(script).length);
  expect(byteCounts.reduce((sum, count) => sum + count)).toBeLessThan(MAX_GZIPPED_SCRIPT_BYTES);
});

import { createGroup, getInvite } from '@engawa/test-support/clients';

import { expectNoAxeViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { submitField } from '../support/forms';
import { banGuests, expireInvite, fillGroup, revokeInvite } from '../support/groupStates';
import { joinAsGuest, openInvite } from '../support/guests';

const INVALID_INVITE_TITLE = 'This invite is no longer valid';

test('acceptance check 3: a revoked link shows a localized page without the group name', async ({
  openBrowser,
  server,
}) => {
  const creator = await createGroup(server);
  const invite = await getInvite(creator);
  await revokeInvite(creator);
  const page = await openBrowser({ locale: 'es-MX' });

  await page.goto(invite.url);

  await expect(page.getByRole('heading')).toHaveText('Esta invitación ya no es válida');
  expect(await page.content()).not.toContain('Go Club');
  await expectNoAxeViolations(page);
});

test('an expired link is no longer valid', async ({ page, server }) => {
  const creator = await createGroup(server);
  await expireInvite(server, creator.groupId);

  await openInvite(page, creator);

  await expect(page.getByRole('heading')).toHaveText(INVALID_INVITE_TITLE);
});

for (const token of ['A'.repeat(22), 'truncated']) {
  test(`the unknown token ${token} is not valid`, async ({ page }) => {
    await page.goto(`/i/${token}`);

    await expect(page.getByRole('heading')).toHaveText(INVALID_INVITE_TITLE);
  });
}

test('a link that is revoked while the form is open refuses the join', async ({ page, server }) => {
  const creator = await createGroup(server);
  await openInvite(page, creator);
  await page.getByRole('textbox').waitFor();
  await revokeInvite(creator);

  await submitField(page, 'Mia');

  await expect(page.getByRole('heading')).toHaveText(INVALID_INVITE_TITLE);
});

test('a revoked link leads a member to the group', async ({ page, server }) => {
  const creator = await createGroup(server);
  const invite = await getInvite(creator);
  await joinAsGuest(page, creator);
  await revokeInvite(creator);

  await page.goto(invite.url);
  await expect(page.getByRole('heading')).toHaveText(INVALID_INVITE_TITLE);
  await page.getByRole('link', { name: 'Open the chat' }).click();

  await expect(page).toHaveURL(`/g/${creator.groupId}`);
});

test('a banned browser gets no join form', async ({ page, server }) => {
  const creator = await createGroup(server);
  await joinAsGuest(page, creator);
  await banGuests(server, creator.groupId);

  await openInvite(page, creator);

  await expect(page.getByRole('heading')).toHaveText('You can’t join this group');
});

test('a full group gets no join form', async ({ page, server }) => {
  const creator = await createGroup(server);
  await fillGroup(server, creator.groupId);

  await openInvite(page, creator);

  await expect(page.getByRole('heading')).toHaveText('This group is full');
});

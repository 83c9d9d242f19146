import { addGuest, addMember, createGroup, sendMessage } from '@engawa/test-support/clients';
import { banMember, blockMember, reportMember } from '@engawa/test-support/moderation';
import type { Page } from '@playwright/test';

import { openChat } from '../support/appNavigation';
import { SPAM_TEXT } from '../support/operators';
import { scene } from './scene';

scene.slow();

function getButton(app: Page, name: string) {
  return app.getByRole('button', { name }).last();
}

/** A trial click waits until the sheet or dialog that contains the button has stopped moving. */
async function waitForButton(app: Page, name: string) {
  await getButton(app, name).click({ trial: true });
}

scene('members and their sheets', async ({ openApp, server, t, capture }) => {
  const creator = await createGroup(server);
  for (const name of ['Daniel', 'Haruka', 'Mr. Ota', 'Noor', 'Wei']) await addMember(creator, name);
  for (const name of ['Lucía', 'Maximiliano Fernández-Castillo']) await addGuest(creator, name);
  await blockMember(creator, await addGuest(creator, 'Jordan'));
  await banMember(creator, await addGuest(creator, 'Sam'));
  const app = await openApp(creator.email);
  await openChat(app);
  await getButton(app, t('common.memberCount', { count: 9 })).click();
  await waitForButton(app, 'Haruka');
  await capture(app, 'members');

  const sheetNames = { self: 'Ken', 'app-user': 'Haruka', guest: 'Lucía', blocked: 'Jordan' };
  for (const [kind, name] of Object.entries(sheetNames)) {
    await getButton(app, name).click();
    await waitForButton(app, t('common.close'));
    await capture(app, `members-sheet-${kind}`);
    await getButton(app, t('common.close')).click();
  }

  await app.getByRole('searchbox', { name: t('members.filter.label') }).fill('Zoe');
  await app.getByText(t('members.filter.noMatches')).waitFor();
  await capture(app, 'members-no-matches');
});

scene('removal and bans', async ({ openApp, server, t, capture }) => {
  const creator = await createGroup(server);
  await addGuest(creator, 'Sam');
  const app = await openApp(creator.email);
  await openChat(app);
  await getButton(app, t('common.memberCount', { count: 2 })).click();

  for (const action of ['block', 'remove', 'ban'] as const) {
    const label = t(`members.actions.${action}.label`);
    await getButton(app, 'Sam').click();
    await getButton(app, label).click();
    await waitForButton(app, t('common.cancel'));
    await capture(app, `members-confirm-${action}`);
    await getButton(app, action === 'ban' ? label : t('common.cancel')).click();
  }

  const unbanLabel = t('moderation.unban.label', { name: 'Sam' });
  await getButton(app, t('moderation.banned.title')).click();
  await waitForButton(app, unbanLabel);
  await capture(app, 'members-banned');

  await getButton(app, unbanLabel).click();
  await waitForButton(app, t('common.cancel'));
  await capture(app, 'members-confirm-unban');

  await getButton(app, t('moderation.unban.action')).click();
  await app.getByText(t('moderation.banned.emptyTitle')).waitFor();
  await capture(app, 'members-banned-empty');
});

scene('report sheet', async ({ openApp, server, t, capture }) => {
  const creator = await createGroup(server);
  const guest = await addGuest(creator, 'Sam');
  await sendMessage(guest, SPAM_TEXT);
  await reportMember(creator, guest);
  const app = await openApp(creator.email);
  const submitButton = getButton(app, t('moderation.report.submit'));
  const spamOption = app.getByRole('radio', { name: t('moderation.reasons.spam') });
  await openChat(app);
  await waitForButton(app, t('common.memberCount', { count: 2 }));
  await app.getByText(SPAM_TEXT).last().click({ delay: 600 });
  await getButton(app, t('chat.menu.report')).click();
  await submitButton.click();
  await app.getByText(t('moderation.report.reasonRequired')).waitFor();
  await capture(app, 'report-no-reason');

  await spamOption.click();
  await capture(app, 'report');

  await app.getByRole('textbox').fill('Joined today and posted this right away.');
  await app.route('**/reports', (route) => route.abort());
  await submitButton.click();
  await app.getByText(t('moderation.report.failed')).waitFor();
  await capture(app, 'report-failed');

  await app.unroute('**/reports');
  await submitButton.click();
  await app.getByText(t('moderation.report.sent')).waitFor();
  await capture(app, 'report-sent');

  await getButton(app, t('common.memberCount', { count: 2 })).click();
  await waitForButton(app, t('members.groupDetails'));
  await getButton(app, 'Sam').click();
  await getButton(app, t('members.actions.report.description')).click();
  await spamOption.click();
  await submitButton.click();
  await app.getByRole('heading', { name: t('moderation.report.duplicateTitle') }).waitFor();
  await app.getByText(t('moderation.report.sent')).waitFor({ state: 'hidden' });
  await capture(app, 'report-duplicate');
});

scene('blocked users', async ({ openApp, server, t, capture }) => {
  const creator = await createGroup(server);
  const runner = await createGroup(server, { name: 'Sunday Runners', email: creator.email });
  const app = await openApp(creator.email);
  await app.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await getButton(app, t('settings.blockedUsers')).click();
  await app.getByText(t('moderation.blocked.emptyTitle')).waitFor();
  await capture(app, 'blocked-users-empty');

  await blockMember(runner, await addMember(runner, 'Victor'));
  for (const name of ['Sam', 'Tom']) await blockMember(creator, await addGuest(creator, name));
  await getButton(app, t('moderation.unblock.label', { name: 'Tom' })).click();
  await getButton(app, t('moderation.undo')).waitFor();
  await capture(app, 'blocked-users');
});

import { addGuest, addMember, createGroup, sendMessage } from '@engawa/test-support/clients';

import { SPAM_TEXT } from '../support/operators';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../support/viewports';
import { chooseMessageAction, joinChat } from '../support/webChat';
import { scene } from './scene';

for (const viewport of [DESKTOP_VIEWPORT, PHONE_VIEWPORT]) {
  scene(`web members at ${viewport.width}`, async ({ openBrowser, server, t, capture }) => {
    const creator = await createGroup(server);
    for (const name of ['Daniel', 'Haruka', 'Mr. Ota', 'Wei']) await addMember(creator, name);
    for (const name of ['Lucía', 'Sam']) await addGuest(creator, name);
    const page = await openBrowser({ viewport });
    const clickButton = (name: string) => page.getByRole('button', { name }).last().click();
    await joinChat(page, creator);
    if (viewport === PHONE_VIEWPORT) await clickButton(t('common.memberCount', { count: 8 }));
    await clickButton('Sam');
    await page.getByRole('dialog', { name: 'Sam' }).waitFor();
    await capture(page, 'web-member-sheet');

    await clickButton(t('members.actions.block.description'));
    await page.getByRole('alertdialog').waitFor();
    await capture(page, 'web-member-confirm-block');

    await clickButton(t('members.actions.block.label'));
    await page.getByText(t('members.blocked'), { exact: true }).waitFor();
    await capture(page, 'web-members');

    await page.reload();
    await clickButton(t('common.tabs.settings'));
    await clickButton(t('moderation.blocked.memberTitle'));
    await page.getByText(t('moderation.blocked.guestFootnote')).waitFor();
    await capture(page, 'web-members-blocked');
  });
}

scene('web report', async ({ page, server, t, capture }) => {
  const creator = await createGroup(server);
  await sendMessage(await addGuest(creator, 'Sam'), SPAM_TEXT);
  await joinChat(page, creator);
  const submitButton = page.getByRole('button', { name: t('moderation.report.submit') });
  const spamOption = page.getByRole('radio', { name: t('moderation.reasons.spam') });
  await chooseMessageAction(page, SPAM_TEXT, t('chat.menu.report'));
  await submitButton.click();
  await capture(page, 'web-report-no-reason');

  await spamOption.check();
  await submitButton.click();
  await page.getByText(t('moderation.report.sent')).waitFor();
  await capture(page, 'web-report-sent');

  await page.reload();
  await chooseMessageAction(page, SPAM_TEXT, t('chat.menu.report'));
  await spamOption.check();
  await submitButton.click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'web-report-duplicate');
});

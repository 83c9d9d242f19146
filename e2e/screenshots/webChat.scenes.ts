import type { Page } from '@playwright/test';

import { suspendRequests } from '../support/pendingRequests';
import {
  chooseMessageAction,
  getMessage,
  getMessageField,
  openMessageMenu,
  sendChatMessage,
  touchMessage,
} from '../support/webChat';
import { scene } from './scene';
import { OFFER, openConversation, OWN_QUESTION, RESULT, WEB_DEVICES } from './webChatContent';

async function closeDialog(page: Page): Promise<void> {
  await page.keyboard.press('Escape');
  await page.locator('dialog').waitFor({ state: 'detached' });
}

scene('web group information', async ({ page, server, t, capture }) => {
  await openConversation(page, server);
  await page.getByRole('button', { name: t('common.memberCount', { count: 5 }) }).click();
  await page.getByRole('dialog').getByText('Lucía').waitFor();
  await capture(page, 'web-chat-group-information');
});

for (const [device, options] of Object.entries(WEB_DEVICES)) {
  scene(`web conversation on a ${device}`, async ({ openBrowser, server, t, capture }) => {
    const page = await openBrowser(options);
    await openConversation(page, server);
    await getMessage(page, OFFER).hover();
    await capture(page, 'web-chat-conversation');

    if (device === 'phone') {
      const { liftFinger } = await touchMessage(page, OFFER);
      await page.getByRole('menu').waitFor();
      await liftFinger();
    } else {
      await openMessageMenu(page, OFFER);
    }
    await capture(page, 'web-chat-menu');
    await page.getByRole('button', { name: t('chat.reactions.more') }).click();
    await page.getByRole('gridcell').first().waitFor();
    await capture(page, 'web-chat-emoji-picker');
    await closeDialog(page);

    await chooseMessageAction(page, OWN_QUESTION, t('chat.menu.readBy', { readCount: 3 }));
    await page.getByRole('dialog').getByText('Lucía').waitFor();
    await capture(page, 'web-chat-read-by');
    await closeDialog(page);

    await getMessage(page, RESULT).press('Enter');
    await page.getByRole('menuitem', { name: t('chat.menu.reactions') }).click();
    await page.getByRole('dialog').getByText('Lucía').waitFor();
    await capture(page, 'web-chat-reactions');
    await closeDialog(page);

    await chooseMessageAction(page, OFFER, t('chat.menu.reply'));
    await getMessageField(page).fill('Thank you! She has never played before');
    await capture(page, 'web-chat-replying');
    await sendChatMessage(page, 'Thank you!');
    await chooseMessageAction(page, 'Thank you!', t('chat.menu.readBy', { readCount: 0 }));
    await page.getByText(t('chat.readBy.emptyTitle')).waitFor();
    await capture(page, 'web-chat-read-by-nobody');
    await closeDialog(page);

    await chooseMessageAction(page, OWN_QUESTION, t('chat.menu.delete'));
    await capture(page, 'web-chat-delete');
    await closeDialog(page);

    await chooseMessageAction(page, OWN_QUESTION, t('chat.menu.edit'));
    await capture(page, 'web-chat-editing');
    await getMessageField(page).fill('Black plays the star point, White approaches. '.repeat(88));
    await capture(page, 'web-chat-too-long');
  });

  scene(`web search on a ${device}`, async ({ openBrowser, server, t, capture }) => {
    const page = await openBrowser(options);
    await openConversation(page, server);
    await page.getByRole('button', { name: t('search.placeholder') }).click();
    const field = page.getByRole('dialog').getByRole('searchbox');
    await field.waitFor();
    await capture(page, 'web-search-prompt');

    await field.fill('room');
    await page.locator('mark').first().waitFor();
    await capture(page, 'web-search-results');

    await field.fill('tournament');
    await page.getByRole('heading', { name: t('search.noMatchesTitle') }).waitFor();
    await capture(page, 'web-search-no-matches');

    const failRequests = await suspendRequests(page, '**/search?*');
    await field.fill('ladder');
    await capture(page, 'web-search-searching');
    failRequests();
    await page.getByRole('alert').waitFor();
    await capture(page, 'web-search-failed');
  });
}

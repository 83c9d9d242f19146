import { insertMessages } from '@engawa/test-support/chatHistory';
import {
  addGuest,
  addMember,
  callApi,
  createGroup,
  sendEvent,
  sendMessage,
} from '@engawa/test-support/clients';
import { makeGroupReadOnly } from '@engawa/test-support/groups';
import { banMember, blockMember, removeMember } from '@engawa/test-support/moderation';
import { executeSql } from '@engawa/test-support/server';

import { restoreCreator } from '../support/groupStates';
import { getBrowserGuest, joinAsGuest } from '../support/guests';
import { suspendRequests } from '../support/pendingRequests';
import {
  exhaustStorage,
  getMessage,
  getMessageList,
  joinChat,
  sendChatMessage,
} from '../support/webChat';
import { scene } from './scene';
import { WEB_DEVICES } from './webChatContent';

for (const [device, options] of Object.entries(WEB_DEVICES)) {
  scene(`web message states on a ${device}`, async ({ openBrowser, server, t, capture }) => {
    const page = await openBrowser(options);
    const ken = await createGroup(server);
    const [tom, sam, noor] = await Promise.all([
      addGuest(ken, 'Tom'),
      addGuest(ken, 'Sam'),
      addMember(ken, 'Noor'),
    ]);
    await joinChat(page, ken);
    if (device === 'desktop') await page.getByRole('button', { name: 'Noor' }).waitFor();
    await capture(page, 'web-chat-empty');

    await sendMessage(noor, 'The front desk is closed on Saturday. Who has the key?');
    await callApi(noor, 'DELETE', '/users/me');
    const { id } = await sendMessage(tom, 'Dinner at eight?');
    await sendMessage(ken, 'No worries, wrong chat 😄', { replyToId: id });
    await sendEvent(tom, 'message:delete', { messageId: id });
    await sendMessage(sam, 'Earn money from home');
    await blockMember(await getBrowserGuest(page, ken), sam);
    await page.getByText(t('chat.message.blocked', { count: 1 })).hover();
    await page.route(/\/groups\b/, (route) => route.abort());
    await makeGroupReadOnly(server, ken.groupId);
    await sendChatMessage(page, 'I have it. I’ll open up at 1:45.');
    await page.getByRole('alert').waitFor();
    await restoreCreator(server, ken);
    await page.context().setOffline(true);
    await page.getByText(t('common.offline')).waitFor();
    await sendChatMessage(page, 'On the subway, the signal keeps dropping');
    await capture(page, 'web-chat-offline');

    await page.unrouteAll();
    await page.context().setOffline(false);
    await getMessage(page, 'On the subway').locator('time').waitFor();
    await callApi(ken, 'DELETE', '/users/me');
    await page.getByText(t('chat.readOnly'), { exact: true }).waitFor();
    await capture(page, 'web-chat-read-only');
  });

  scene(`web loading states on a ${device}`, async ({ openBrowser, server, t, capture }) => {
    const page = await openBrowser(options);
    const ken = await createGroup(server);
    await insertMessages(server, ken, 80);
    const failSession = await suspendRequests(page, '**/guests/session');
    await joinAsGuest(page, ken);
    await page.addInitScript(() => localStorage.clear());
    await page.reload();
    await page.getByRole('progressbar').waitFor();
    await capture(page, 'web-chat-loading');
    failSession();
    await page.getByRole('alert').waitFor();
    await capture(page, 'web-chat-load-failed');

    await page.unrouteAll();
    await page.getByRole('button', { name: t('common.retry') }).click();
    await getMessage(page, 'Game record 80').hover();
    const failPaging = await suspendRequests(page, '**/messages?*');
    await getMessageList(page).evaluate((list) => list.scrollTo(0, 0));
    await page.getByRole('progressbar').waitFor();
    await capture(page, 'web-chat-loading-older');
    failPaging();
    await page.getByRole('alert').waitFor();
    await capture(page, 'web-chat-paging-failed');

    await page.unrouteAll();
    await exhaustStorage(page);
    await page.reload();
    await sendChatMessage(page, 'Good game!');
    await page.getByText(t('webChat.storageFailed')).waitFor();
    await capture(page, 'web-chat-storage-failed');
  });

  scene(`web access notices on a ${device}`, async ({ openBrowser, server, t, capture }) => {
    const page = await openBrowser(options);
    const captureNotice = async (name: string) => {
      await page
        .getByRole('main')
        .getByRole('link', { name: t('common.membershipEnd.action') })
        .waitFor();
      await capture(page, `web-chat-${name}`);
    };
    const joinNewGroup = async () => {
      const ken = await createGroup(server);
      await joinChat(page, ken);
      await sendChatMessage(page, 'Hello');
      await getMessage(page, 'Hello').locator('time').waitFor();
      return { ken, mia: await getBrowserGuest(page, ken) };
    };

    await page.goto(`/g/${(await createGroup(server)).groupId}`);
    await captureNotice('not-a-member');

    let { ken, mia } = await joinNewGroup();
    await removeMember(ken, mia);
    await captureNotice('removed');

    await banMember(ken, mia);
    await page.reload();
    await captureNotice('banned');

    ({ ken } = await joinNewGroup());
    await callApi(ken, 'DELETE', `/groups/${ken.groupId}`);
    await captureNotice('group-deleted');

    ({ ken } = await joinNewGroup());
    await page.goto('about:blank');
    await callApi(ken, 'DELETE', `/groups/${ken.groupId}`);
    await page.goto(`/g/${ken.groupId}`);
    await captureNotice('revoked');

    ({ mia } = await joinNewGroup());
    await executeSql(
      server,
      `UPDATE guests SET suspended_at = now() WHERE id = (SELECT guest_id FROM profiles WHERE id = '${mia.profileId}')`,
    );
    await page.reload();
    await captureNotice('suspended');
  });
}

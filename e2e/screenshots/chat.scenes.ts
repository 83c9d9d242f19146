import {
  addReaction,
  markChatRead,
  sendReceipts,
  setMessageAge,
} from '@engawa/test-support/chatHistory';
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
import { startProxy } from '@engawa/test-support/network';
import { type ServerInfo } from '@engawa/test-support/server';
import type { Page, Route } from '@playwright/test';

import { openChat, pressExactButton } from '../support/appNavigation';
import { scene } from './scene';

const ANNOUNCEMENT = 'We’re in practice room B this Saturday, 2nd floor.';
const QUESTION = 'Great! Can my sister come?';
const RESULT = 'Daniel won round 2 by half a point!';
const GAME_REVIEW = [
  'Where did I lose that game?',
  'Move 42. The corner was already alive.',
  'So I should have taken the side?',
  'Yes, that was worth about 15 points.',
  'Rematch on Saturday?',
  'Any time. You take two stones.',
];
const THREE_DAYS_MS = 3 * 86_400_000;

async function createConversation(server: ServerInfo) {
  const ken = await createGroup(server);
  const haruka = await addMember(ken);
  const daniel = await addMember(ken, 'Daniel');
  const mia = await addGuest(ken);
  const lucia = await addGuest(ken, 'Lucía');
  const startsAt = new Date(Date.now() + THREE_DAYS_MS);
  startsAt.setUTCHours(5, 0, 0, 0);
  const meeting = { title: 'Spring ladder, round 3', startsAt, timeZone: 'Asia/Tokyo' };
  await callApi(ken, 'PUT', `/groups/${ken.groupId}/meeting`, meeting);

  const result = await sendMessage(haruka, RESULT);
  const link = await sendMessage(haruka, 'Standings: https://example.com/ladder');
  const announcement = await sendMessage(ken, 'We’re in practice room B this Saturday.');
  await setMessageAge(server, result, 24.02);
  await setMessageAge(server, link, 24);
  await setMessageAge(server, announcement, 1.5);
  await sendEvent(ken, 'message:edit', { messageId: announcement.id, body: ANNOUNCEMENT });
  await Promise.all([ken, mia, lucia].map((member) => addReaction(member, result, '👍')));
  await Promise.all([daniel, mia].map((member) => addReaction(member, result, '🎉')));
  await markChatRead(ken);
  const question = await sendMessage(mia, QUESTION, { replyToId: announcement.id });
  const offer = await sendMessage(daniel, 'I can bring two spare boards');
  for (const reader of [haruka, lucia, mia, daniel]) {
    await sendReceipts(reader, [result, link, announcement, question, offer]);
  }
  return ken;
}

function openMenu(app: Page, messageText: string) {
  return app.getByTestId('messageList').getByLabel(messageText).click({ delay: 600 });
}

/** Waits until the sheet or dialog that contains `text` has stopped moving. */
function waitForModal(app: Page, text: string) {
  return app.getByText(text, { exact: true }).last().hover();
}

scene('conversation and its menus', async ({ server, openApp, t, capture }) => {
  const app = await openApp((await createConversation(server)).email);
  await openChat(app);
  await app.getByLabel(QUESTION).waitFor();
  await capture(app, 'chat-conversation');

  await openMenu(app, QUESTION);
  await waitForModal(app, t('chat.menu.ban'));
  await capture(app, 'chat-menu-creator');

  await pressExactButton(app, t('chat.reactions.more'));
  await app.getByText(t('chat.emoji.smileys_emotion')).waitFor();
  await capture(app, 'chat-emoji-keyboard');
  await app.getByText('😀').click({ force: true });

  await openMenu(app, RESULT);
  await pressExactButton(app, t('chat.menu.reactions'));
  await waitForModal(app, 'Lucía');
  await capture(app, 'chat-reactions');
  await pressExactButton(app, t('common.close'));

  await openMenu(app, ANNOUNCEMENT);
  await waitForModal(app, t('chat.menu.edit'));
  await capture(app, 'chat-menu-own');

  await pressExactButton(app, t('chat.menu.readBy', { readCount: 4 }));
  await waitForModal(app, 'Lucía');
  await capture(app, 'chat-read-by');
});

scene('input bar', async ({ server, openApp, t, capture }) => {
  const app = await openApp((await createConversation(server)).email);
  const field = app.getByRole('textbox');
  await openChat(app);

  await openMenu(app, QUESTION);
  await pressExactButton(app, t('chat.menu.reply'));
  await field.fill('Of course! Beginners are welcome');
  await capture(app, 'chat-replying');

  await openMenu(app, ANNOUNCEMENT);
  await pressExactButton(app, t('chat.menu.edit'));
  await field.fill(ANNOUNCEMENT.replace('2nd', '3rd'));
  await capture(app, 'chat-editing');

  await field.fill('Black plays first, and White receives 6.5 points. '.repeat(81));
  await capture(app, 'chat-too-long');
  await pressExactButton(app, t('chat.composer.cancelEdit'));

  await openMenu(app, ANNOUNCEMENT);
  await pressExactButton(app, t('chat.menu.delete'));
  await waitForModal(app, t('chat.deleteDialog.title'));
  await capture(app, 'chat-delete-message');
});

scene('placeholder and unsent messages', async ({ server, previewUrl, page: app, t, capture }) => {
  const ken = await createGroup(server);
  const jiwoo = await addMember(ken, 'Ji-woo');
  const haruka = await addMember(ken);
  const tom = await addGuest(ken, 'Tom');
  const sam = await addGuest(ken, 'Sam');
  await sendMessage(jiwoo, 'The front desk is closed on Saturday. Who has the key?');
  const mistake = await sendMessage(tom, 'Buy milk');
  await sendMessage(haruka, 'No worries, wrong chat 😄', { replyToId: mistake.id });
  await sendMessage(sam, 'Earn $500 a day from home!');
  await sendMessage(sam, 'Message me for the link');
  await sendEvent(tom, 'message:delete', { messageId: mistake.id });
  await callApi(jiwoo, 'DELETE', '/users/me');
  await markChatRead(ken);
  await blockMember(ken, sam);
  const proxy = await startProxy(server.url);
  const submitMessage = async (text: string) => {
    await app.getByRole('textbox').fill(text);
    await pressExactButton(app, t('chat.composer.send'));
  };
  await app.goto(`${previewUrl}/?${new URLSearchParams({ api: proxy.url, email: ken.email })}`);
  await openChat(app);
  await app.getByText(t('common.deletedUser'), { exact: true }).waitFor();

  // The app does not know that the group has become read-only, so the server refuses its message.
  await makeGroupReadOnly(server, ken.groupId);
  await submitMessage('I have it. I’ll open up at 1:45.');
  await app.getByText(t('chat.outbox.notSent'), { exact: true }).waitFor();
  proxy.setMode('offline');
  await app.getByText(t('common.offline')).last().waitFor();
  await submitMessage('See you Saturday!');
  await capture(app, 'chat-offline');

  proxy.setMode('online');
  await app.getByText(t('chat.readOnly')).waitFor();
  await capture(app, 'chat-read-only');
  proxy.close();
});

scene('new chat', async ({ server, openApp, t, capture }) => {
  const ken = await createGroup(server);
  const app = await openApp(ken.email);
  await openChat(app);
  await app.getByText(t('chat.empty.aloneMessage')).waitFor();
  await capture(app, 'chat-empty');

  await addGuest(ken);
  await sendMessage(ken, ANNOUNCEMENT);
  await openMenu(app, ANNOUNCEMENT);
  await pressExactButton(app, t('chat.menu.readBy', { readCount: 0 }));
  await waitForModal(app, t('chat.readBy.emptyTitle'));
  await capture(app, 'chat-read-by-nobody');
});

scene('older messages and removal', async ({ server, openApp, t, capture }) => {
  const ken = await createGroup(server);
  const haruka = await addMember(ken);
  for (let index = 0; index < 60; index += 1) {
    await sendMessage(index % 2 ? ken : haruka, GAME_REVIEW[index % GAME_REVIEW.length] ?? '');
  }
  await markChatRead(haruka);
  const app = await openApp(haruka.email);
  const olderPageRoute = new Promise<Route>((resolve) => {
    void app.route(/beforeSequence/, resolve);
  });
  await openChat(app);
  await app.getByTestId('messageList').click({ delay: 250, position: { x: 1, y: 1 } });
  await app.mouse.wheel(0, -10_000);
  const route = await olderPageRoute;
  await capture(app, 'chat-loading-older');

  await route.abort();
  await app.getByText(t('chat.list.loadFailed')).waitFor();
  await capture(app, 'chat-loading-failed');

  await removeMember(ken, haruka);
  await app.getByText(t('common.membershipEnd.removed.title')).waitFor();
  await capture(app, 'chat-removed');
});

scene('ban from an open chat', async ({ server, openApp, t, capture }) => {
  const ken = await createGroup(server);
  const haruka = await addMember(ken);
  const app = await openApp(haruka.email);
  await openChat(app);
  await app.getByRole('textbox').waitFor();

  await banMember(ken, haruka);
  await app.getByText(t('common.membershipEnd.banned.title')).waitFor();
  await capture(app, 'chat-banned');
});

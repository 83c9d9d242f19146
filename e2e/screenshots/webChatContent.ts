import {
  addReaction,
  markChatRead,
  sendReceipts,
  setMessageAge,
} from '@engawa/test-support/chatHistory';
import {
  addGuest,
  addMember,
  createGroup,
  sendEvent,
  sendMessage,
} from '@engawa/test-support/clients';
import { answerMeeting, getTokyoTime, planMeeting } from '@engawa/test-support/meetings';
import type { ServerInfo } from '@engawa/test-support/server';
import type { Page } from '@playwright/test';

import { getBrowserGuest } from '../support/guests';
import { DESKTOP_VIEWPORT } from '../support/viewports';
import { getMessage, joinChat } from '../support/webChat';

export const WEB_DEVICES = {
  phone: { hasTouch: true },
  desktop: { viewport: DESKTOP_VIEWPORT },
};

export const RESULT = 'Daniel won round 2 by half a point!';
export const OWN_QUESTION = 'Great! Can my sister come?';
export const OFFER = 'I can bring two spare boards';

/** Leaves `page` in a chat as Mia, with a meeting and one unread message. */
export async function openConversation(page: Page, server: ServerInfo): Promise<void> {
  const description = 'Friendly games every other Saturday. Beginners welcome, boards provided.';
  const ken = await createGroup(server, { description });
  const haruka = await addMember(ken);
  const daniel = await addMember(ken, 'Daniel');
  const lucia = await addGuest(ken, 'Lucía');
  await joinChat(page, ken);
  const mia = await getBrowserGuest(page, ken);
  await page.goto('about:blank');

  await planMeeting(ken, {
    endsAt: getTokyoTime(2, '17:00'),
    place: 'Practice room B, Midori Center',
  });
  await setMessageAge(
    server,
    await sendMessage(lucia, 'Is there room for one more in the beginners’ ladder?'),
    24.5,
  );
  const result = await sendMessage(haruka, `${RESULT} https://example.com/ladder`);
  await setMessageAge(server, result, 24);
  const notice = await sendMessage(ken, 'We’re in room A.');
  await sendEvent(ken, 'message:edit', {
    messageId: notice.id,
    body: 'We’re in practice room B this Saturday, 2nd floor.',
  });
  const question = await sendMessage(mia, OWN_QUESTION, { replyToId: notice.id });
  for (const member of [ken, mia, lucia, daniel]) {
    await answerMeeting(member, 'going');
    await addReaction(member, result, member === daniel ? '🙏' : '👍');
    await sendReceipts(member, [result, notice, question]);
  }
  await markChatRead(mia);
  await sendMessage(daniel, OFFER);
  await page.goto(`/g/${ken.groupId}`);
  await getMessage(page, OFFER).waitFor();
}

import { expect, test } from 'vitest';

import { buildMessage } from '../tests/factories';
import { buildQuote } from './messageWindow';
import { buildChatRows } from './rows';

function buildRows(messages, sources = {}) {
  return buildChatRows({
    chat: { messages, hasOlder: false, hasNewer: false, revision: 9, profiles: {} },
    ownProfileId: 'ken',
    blockedIds: new Set(),
    outboxEntries: [],
    pendingChanges: [],
    unreadMarker: null,
    ...sources,
  });
}

function listRowTypes(messages, sources = {}) {
  return buildRows(messages, sources).map((row) => row.type);
}

function buildMessagesAt(...localTimes: string[]) {
  return localTimes.map((time, index) =>
    buildMessage(index + 1, { createdAt: new Date(time).toISOString() }),
  );
}

test('a date row starts each local day', () => {
  const messages = buildMessagesAt('2027-04-08T23:59:59', '2027-04-09T00:00:00');

  expect(listRowTypes(messages)).toEqual(['date', 'message', 'date', 'message']);
});

test("a sender's messages form a group until a pause of more than 5 minutes", () => {
  const messages = buildMessagesAt('2027-04-08T10:00', '2027-04-08T10:05', '2027-04-08T10:11');

  const [, ...rows] = buildRows(messages);

  expect(rows.map((row) => row.isFirstInGroup)).toEqual([true, false, true]);
});

test('the unread divider precedes the first unread message of another sender', () => {
  const messages = [buildMessage(1), buildMessage(2, { senderProfileId: 'ken' }), buildMessage(3)];

  const types = listRowTypes(messages, { unreadMarker: { lastReadSequence: 1, count: 1 } });

  expect(types).toEqual(['date', 'message', 'message', 'unread', 'message']);
});

test('consecutive messages of a blocked member collapse into one row', () => {
  const rows = buildRows([buildMessage(1), buildMessage(2)], { blockedIds: new Set(['mia']) });

  expect(rows).toMatchObject([{ type: 'date' }, { type: 'blocked', count: 2 }]);
});

test('a quote of a blocked member is marked as blocked', () => {
  const reply = buildMessage(2, { senderProfileId: 'wei', replyTo: buildQuote(buildMessage(1)) });

  const [, row] = buildRows([reply], { blockedIds: new Set(['mia']) });

  expect(row.isQuoteBlocked).toBe(true);
});

test('an outbox entry whose message has arrived has no row', () => {
  const message = buildMessage(1, { senderProfileId: 'ken' });
  const outboxEntries = [{ clientId: message.clientId, createdAt: message.createdAt }];

  expect(listRowTypes([message], { outboxEntries })).toEqual(['date', 'message']);
});

test('an outbox entry has a row although newer messages are not loaded', () => {
  const message = buildMessage(1);
  const chat = { messages: [message], hasNewer: true, profiles: {} };
  const outboxEntries = [{ clientId: 'queued', createdAt: message.createdAt }];

  expect(listRowTypes([], { chat, outboxEntries })).toEqual(['date', 'message', 'outbox']);
});

test('a pending reaction joins the chip that differs only by a variation selector', () => {
  const message = buildMessage(1, { reactions: [{ emoji: '❤\uFE0F', profileIds: ['mia'] }] });
  const change = { type: 'reaction', emoji: '❤', profileId: 'ken', isActive: true };

  const [, row] = buildRows([message], { pendingChanges: [{ ...change, messageId: message.id }] });

  expect(row.message.reactions).toEqual([{ emoji: '❤\uFE0F', profileIds: ['mia', 'ken'] }]);
});

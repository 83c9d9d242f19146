import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildMessage } from '../tests/factories';
import { addPage, buildQuote, mergeMessages } from './messageWindow';

function buildWindow(sequences: number[], fields = {}) {
  const messages = sequences.map((sequence) => buildMessage(sequence));
  return { messages, hasOlder: false, hasNewer: false, ...fields };
}

test('the highest revision of a message wins in any order of arrival', () => {
  const property = fc.property(fc.array(fc.integer({ min: 1, max: 20 })), (revisions) => {
    const window = buildWindow([1]);

    for (const revision of revisions) {
      window.messages = mergeMessages(window, [buildMessage(1, { revision })]);
    }

    expect(window.messages).toMatchObject([{ revision: Math.max(1, ...revisions) }]);
  });

  fc.assert(property, { seed: 1 });
});

test('a change outside the loaded range is ignored', () => {
  const window = buildWindow([5, 6], { hasOlder: true, hasNewer: true });

  expect(mergeMessages(window, [buildMessage(2), buildMessage(9)])).toEqual(window.messages);
});

test('the deletion of a message outside the loaded range erases its quote', () => {
  const reply = buildMessage(5, { replyTo: buildQuote(buildMessage(1)) });
  const window = buildWindow([], { messages: [reply], hasOlder: true });
  const deleted = buildMessage(1, { revision: 6, body: '', deletedAt: reply.createdAt });

  expect(mergeMessages(window, [deleted])).toMatchObject([{ replyTo: { body: '' } }]);
});

test('an edit does not lower the read count', () => {
  const window = buildWindow([], { messages: [buildMessage(1, { readCount: 3 })] });

  const [message] = mergeMessages(window, [buildMessage(1, { revision: 2, readCount: 1 })]);

  expect(message.readCount).toBe(3);
});

test('an older page extends the range', () => {
  const page = { items: [buildMessage(1)], hasOlder: false, hasNewer: true };

  expect(addPage(buildWindow([2], { hasOlder: true }), 'older', page)).toEqual(buildWindow([1, 2]));
});

test('a page around a distant message replaces the range', () => {
  const page = { items: [buildMessage(1)], hasOlder: false, hasNewer: true };

  const window = addPage(buildWindow([900], { hasOlder: true }), { aroundSequence: 1 }, page);

  expect(window).toEqual(buildWindow([1], { hasNewer: true }));
});

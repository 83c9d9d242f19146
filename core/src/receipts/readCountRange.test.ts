import { expect, test } from 'vitest';

import { buildMessage } from '../tests/factories';
import { getReadCountRange } from './readCountRange';

const messages = Array.from({ length: 200 }, (_, index) => buildMessage(index + 1));

test.each([
  { name: 'no visible message', visibleSequence: undefined, expected: [151, 200] },
  { name: 'the newest message', visibleSequence: 200, expected: [151, 200] },
  { name: 'a message in the middle', visibleSequence: 100, expected: [75, 124] },
  { name: 'the oldest message', visibleSequence: 1, expected: [1, 50] },
])('covers 50 messages for $name', ({ visibleSequence, expected }) => {
  const { firstSequence, lastSequence } = getReadCountRange(messages, visibleSequence);

  expect([firstSequence, lastSequence]).toEqual(expected);
});

test('requests no range for an empty chat', () => {
  expect(getReadCountRange([])).toEqual({});
});

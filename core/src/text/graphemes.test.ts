import { expect, test } from 'vitest';

import { getFirstGrapheme } from './graphemes';

test.each([
  ['Go Club', 'G'],
  ['𠮷田', '𠮷'],
  ['👨‍👩‍👧 Family', '👨‍👩‍👧'],
  ['🇯🇵🇰🇷', '🇯🇵'],
  ['A\u0301lex', 'A\u0301'],
  ['\u3000\u200b写真', '写'],
  [' ', ''],
])('the first grapheme of %j is %j', (name, expected) => {
  expect(getFirstGrapheme(name)).toBe(expected);
});

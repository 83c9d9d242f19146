import fc from 'fast-check';
import { expect, test } from 'vitest';

import { countCodePoints, isBlank, isSingleLine, isStorable, trimWhitespace } from './characters';

const invisibleText = fc.string({
  unit: fc.constantFrom(...' \n\u3000\u200b\u200d\u3164\u115f\uffa0\u2800\ufe0f\u0301\u{1d159}'),
});

test.each([
  ['囲碁', 2],
  ['𠮷', 1],
  ['👨‍👩‍👧', 5],
  ['e\u0301', 2],
])('counts %s as %i code points', (text, expected) => {
  expect(countCodePoints(text)).toBe(expected);
});

test.each([
  ['\u3000 Go Club\n', 'Go Club'],
  ['\u0085Ken\u00a0', 'Ken'],
  ['\ufeffKen\u001f', '\ufeffKen\u001f'],
  [' \t ', ''],
])('trims %j to %j', (text, expected) => {
  expect(trimWhitespace(text)).toBe(expected);
});

test('any sequence of invisible characters is blank', () => {
  fc.assert(
    fc.property(invisibleText, (text) => {
      expect(isBlank(text)).toBe(true);
    }),
    { seed: 1 },
  );
});

test('one visible character among invisible ones is not blank', () => {
  fc.assert(
    fc.property(invisibleText, fc.constantFrom(...'a.あ한𠮷👍'), (padding, character) => {
      expect(isBlank(padding + character + padding)).toBe(false);
    }),
    { seed: 1 },
  );
});

test.each([
  ['a\0', false],
  ['\ud83d', false],
  ['\udc4d\ud83d', false],
  ['👍\n', true],
])('isStorable(%j) is %s', (text, expected) => {
  expect(isStorable(text)).toBe(expected);
});

test.each([
  ['a\tb', false],
  ['a\u2028b', false],
  ['\u202eKen', false],
  ['\u2066Ken', false],
  ['👨‍👩‍👧 田中\u3000太郎', true],
])('isSingleLine(%j) is %s', (text, expected) => {
  expect(isSingleLine(text)).toBe(expected);
});

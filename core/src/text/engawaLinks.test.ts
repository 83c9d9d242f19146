import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseEngawaLink } from './engawaLinks';

const TOKEN = 'k7Qm2xVb9R_s4TzL0pWc8-';

function convertToFullWidth(text: string) {
  return text.replace(/[!-~]/g, (character) =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );
}

test.each([
  `https://engawa.example/i/${TOKEN}`,
  `http://localhost:8000/i/${TOKEN}/`,
  `engawa.example/i/${TOKEN}`,
  `engawa://i/${TOKEN}`,
  `https://engawa.example/i/\u200b${TOKEN}`,
  `See https://example.com/i/about, then https://engawa.example/i/${TOKEN}.`,
])('finds the invite in %j', (text) => {
  expect(parseEngawaLink(text)).toEqual({ kind: 'invite', token: TOKEN });
});

test.each([`https://engawa.example/t/${TOKEN}`, `engawa://t/${TOKEN}`])(
  'finds the transfer in %j',
  (text) => {
    expect(parseEngawaLink(text)).toEqual({ kind: 'transfer', token: TOKEN });
  },
);

test.each([
  '',
  TOKEN,
  `https://engawa.example/i/${TOKEN.slice(1)}`,
  `https://engawa.example/i/${TOKEN}x`,
  `https://engawa.example/g/${TOKEN}`,
  `https://example.com/wiki/${TOKEN}`,
])('finds no link in %j', (text) => {
  expect(parseEngawaLink(text)).toBeNull();
});

test('recovers any token regardless of surrounding text and character width', () => {
  const pastedLink = fc.record({
    prefix: fc.constantFrom('', ' ', '参加はこちら：', 'Join us\n<'),
    token: fc.stringMatching(/^[\w-]{22}$/),
    suffix: fc.constantFrom('', '?utm_source=line&fbclid=1', '#top', 'からどうぞ。', '>', '\n'),
    isFullWidth: fc.boolean(),
  });

  fc.assert(
    fc.property(pastedLink, ({ prefix, token, suffix, isFullWidth }) => {
      const text = `${prefix}https://engawa.example/i/${token}${suffix}`;

      expect(parseEngawaLink(isFullWidth ? convertToFullWidth(text) : text)?.token).toBe(token);
    }),
    { seed: 1 },
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { splitLinks } from './links';

const messageBodies = fc.string({
  unit: fc.constantFrom('https://', 'http://a.jp', 'javascript:', ...'/a()[]., 。碁👍\n'),
  maxLength: 30,
  size: 'max',
});

function listLinks(body: string) {
  return splitLinks(body).flatMap(({ text, isLink }) => (isLink ? text : []));
}

test('splits a body into text and links', () => {
  expect(splitLinks('See https://a.example/x and http://b.example')).toEqual([
    { text: 'See ', isLink: false },
    { text: 'https://a.example/x', isLink: true },
    { text: ' and ', isLink: false },
    { text: 'http://b.example', isLink: true },
  ]);
});

test.each([
  ['地図はhttps://example.com/map。明日', 'https://example.com/map'],
  ['「https://example.com/a」、', 'https://example.com/a'],
  ['（https://example.com/a），好', 'https://example.com/a'],
  ['https://example.com에서 확인', 'https://example.com'],
  ['Is it https://example.com/a?!', 'https://example.com/a'],
  ['(see https://example.com/a.)', 'https://example.com/a'],
  ['https://example.com/a(new', 'https://example.com/a'],
  ['(https://example.com/Go_(game))', 'https://example.com/Go_(game)'],
  ['«https://example.com/a»', 'https://example.com/a'],
  ['https://example.com/a👍', 'https://example.com/a'],
  ['https://example.com/a\u202egpj.exe', 'https://example.com/a'],
  ['https://example.com@other.example/', 'https://example.com'],
])('the link in %j is %s', (body, expected) => {
  expect(listLinks(body)).toEqual([expected]);
});

test.each([
  'https://example.com:8443/a?b[]=1&c=%20#d',
  'https://ja.wikipedia.org/wiki/佐々木',
  'https://españa.example/año',
  'Https://Example.com',
  'https://engawa.example/i/k7Qm2xVb9R-s4TzL0pWc8_',
])('links all of %s', (url) => {
  expect(listLinks(url)).toEqual([url]);
});

test.each(['javascript:alert(1)', 'ftp://example.com', 'engawa://i/a', 'example.com', 'https://.'])(
  'does not link %s',
  (body) => {
    expect(listLinks(body)).toEqual([]);
  },
);

test('the segments of any body concatenate to the body', () => {
  fc.assert(
    fc.property(messageBodies, (body) => {
      const texts = splitLinks(body).map((segment) => segment.text);

      expect(texts.join('')).toBe(body);
    }),
    { seed: 1 },
  );
});

test('every link in any body is an http or https URL', () => {
  fc.assert(
    fc.property(messageBodies, (body) => {
      for (const link of listLinks(body)) expect(new URL(link).protocol).toMatch(/^https?:$/);
    }),
    { seed: 1 },
  );
});

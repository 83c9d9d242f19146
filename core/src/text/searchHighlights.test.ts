import fc from 'fast-check';
import { expect, test } from 'vitest';

import { foldSearchText } from './searchFolding';
import { findHighlightRanges, getSearchSnippet } from './searchHighlights';

function listMatches(body: string, query: string) {
  return findHighlightRanges(body, query).map(({ start, end }) => body.slice(start, end));
}

test.each([
  ['Room B, classroom', ' room ', ['Room', 'room']],
  ['👍 ＲＯＯＭ', 'room', ['ＲＯＯＭ']],
  ['Lucía y Luci\u0301a', 'lucia', ['Lucía', 'Luci\u0301a']],
  ['Straße', 'STRASSE', ['Straße']],
  ['İstanbul', 'is', ['İs']],
  ['ΟΔΟΣΤΡΩΜΑ', 'οδος', ['ΟΔΟΣ']],
  ['ｶﾞｲﾄﾞです', 'ガイド', ['ｶﾞｲﾄﾞ']],
  ['㍿の会社', '会社', ['㍿', '会社']],
  ['다음 모임은', '모임', ['모임']],
  ['hahaha', 'ha', ['hahaha']],
  ['a.*b ab', '.*', ['.*']],
])('in %j the query %j highlights %j', (body, query, expected) => {
  expect(listMatches(body, query)).toEqual(expected);
});

test.each([
  ['かぎ', 'かき'],
  ['かき\u3099', 'かき'],
  ['カキ', 'かき'],
  ['모임', '모이'],
  ['мой', 'мои'],
  ['kır', 'kir'],
  ['room', ' '],
])('in %j the query %j highlights nothing', (body, query) => {
  expect(listMatches(body, query)).toEqual([]);
});

test('highlights exactly the bodies whose folded text contains the folded query', () => {
  const unit = fc.constantFrom(...'aAásSßΣςｶﾞカガㅋㅠ큐👍\u0301\u3099');
  const queries = fc.string({ unit, minLength: 1, maxLength: 2 });

  fc.assert(
    fc.property(fc.string({ unit }), queries, (body, query) => {
      const isExpectedMatch = foldSearchText(body).includes(foldSearchText(query));

      expect(listMatches(body, query).length > 0).toBe(isExpectedMatch);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a snippet keeps the start of the body when the first match is near it', () => {
  expect(getSearchSnippet('We’re in\npractice room B', 'room')).toEqual([
    { text: 'We’re in practice ', isMatch: false },
    { text: 'room', isMatch: true },
    { text: ' B', isMatch: false },
  ]);
});

test('a snippet starts at a word shortly before a distant match', () => {
  const [context] = getSearchSnippet('I asked the school and we can borrow a classroom', 'room');

  expect(context?.text).toBe('…borrow a class');
});

test('a snippet never starts inside a grapheme', () => {
  const [context] = getSearchSnippet(`${'👨‍👩‍👧'.repeat(30)}囲碁`, '囲碁');

  expect(context?.text).toBe(`…${'👨‍👩‍👧'.repeat(18)}`);
});

test('a snippet is the whole body when nothing matches', () => {
  const body = 'The front desk is closed on Saturday.';

  expect(getSearchSnippet(body, 'room')).toEqual([{ text: body, isMatch: false }]);
});

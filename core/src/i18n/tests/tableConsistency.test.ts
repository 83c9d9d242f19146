import { describe, expect, test } from 'vitest';

import { BUNDLED_TABLES } from '../bundledTables';
import { LANGUAGES } from '../languages';
import { listTableEntries, listTableKeys } from './tableEntries';

const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;
const TAG_PATTERN = /<[^<>]+>/g;

const englishEntries = listTableEntries(BUNDLED_TABLES.en);
const englishTexts = new Map(englishEntries.map(({ key, text }) => [key, text]));

function joinSortedMatches(pattern: RegExp, text = '') {
  return text.match(pattern)?.sort().join();
}

describe.each(LANGUAGES)('the %s table', (language) => {
  const entries = listTableEntries(BUNDLED_TABLES[language]);

  test('has the same keys as the English table', () => {
    expect(listTableKeys(BUNDLED_TABLES[language])).toEqual(listTableKeys(BUNDLED_TABLES.en));
  });

  test('has exactly the plural forms of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedForms = englishEntries
      .filter((entry) => entry.pluralCategory === 'other')
      .flatMap(({ key }) => pluralCategories.map((category) => `${key}_${category}`));

    const forms = entries
      .filter((entry) => entry.pluralCategory)
      .map((entry) => `${entry.key}_${entry.pluralCategory}`);

    expect(forms.sort()).toEqual(expectedForms.sort());
  });

  test.each([
    ['placeholders', PLACEHOLDER_PATTERN],
    ['tags', TAG_PATTERN],
  ])('has the same %s as the English table', (_, pattern) => {
    const mismatchedEntries = entries.filter(
      ({ key, text }) =>
        joinSortedMatches(pattern, text) !== joinSortedMatches(pattern, englishTexts.get(key)),
    );

    expect(mismatchedEntries).toEqual([]);
  });

  test('has no empty text', () => {
    expect(entries.filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  // i18next skips nesting when an interpolated value contains `$t(`, and would then show the key.
  test('has no nested key', () => {
    expect(entries.filter(({ text }) => text.includes('$t('))).toEqual([]);
  });
});

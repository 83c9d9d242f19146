import { expect, test } from 'vitest';

import { getLegalLanguage, LANGUAGES, resolveLanguage } from './languages';

test.each([
  ['ja-JP', 'ja'],
  ['en-GB', 'en'],
  ['ko_KR', 'ko'],
  ['es-MX', 'es'],
  ['es-419', 'es'],
  ['zh', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-SG', 'zh-Hans'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['ZH-hk', 'zh-Hant'],
  ['zh-MO', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['fr-FR', 'en'],
  ['kok-IN', 'en'],
  ['', 'en'],
])('resolves "%s" to %s', (tag, expected) => {
  expect(resolveLanguage([tag])).toBe(expected);
});

test('resolves to the first supported language in preference order', () => {
  expect(resolveLanguage(['ca-ES', 'es-ES', 'en-US'])).toBe('es');
});

test('resolves each supported language to itself', () => {
  expect(LANGUAGES.map((language) => resolveLanguage([language]))).toEqual(LANGUAGES);
});

test('opens legal documents in English for every language except Japanese', () => {
  expect(LANGUAGES.map(getLegalLanguage)).toEqual(['ja', 'en', 'en', 'en', 'en', 'en']);
});

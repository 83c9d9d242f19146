import { expect, test } from 'vitest';

import { BUNDLED_TABLES } from './bundledTables';
import { createI18n } from './createI18n';
import { LANGUAGES } from './languages';
import { loadLanguage } from './loadLanguage';

test.each(LANGUAGES)('loads the %s table and no other', async (language) => {
  const i18n = createI18n(language);

  await loadLanguage(i18n, language);

  expect(i18n.t('common.offline')).toBe(BUNDLED_TABLES[language].common.offline);
  expect(LANGUAGES.filter((tag) => i18n.hasResourceBundle(tag, 'translation'))).toEqual([language]);
});

test('applies only the last of overlapping calls', async () => {
  const i18n = createI18n('en');
  const appliedLanguages: string[] = [];
  i18n.on('languageChanged', (language) => appliedLanguages.push(language));

  await Promise.all([loadLanguage(i18n, 'ja'), loadLanguage(i18n, 'ko')]);

  expect(appliedLanguages).toEqual(['ko']);
});

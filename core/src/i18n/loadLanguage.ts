import type { i18n as I18n } from 'i18next';

import type { Language } from './languages';
import type { StringTable } from './stringTable';

export const TABLE_IMPORTS: Record<Language, () => Promise<{ default: StringTable }>> = {
  ja: () => import('./locales/ja'),
  en: () => import('./locales/en'),
  'zh-Hans': () => import('./locales/zh-Hans'),
  'zh-Hant': () => import('./locales/zh-Hant'),
  ko: () => import('./locales/ko'),
  es: () => import('./locales/es'),
};

const requestedLanguages = new WeakMap<I18n, Language>();

/**
 * Downloads the table and dayjs locale of `language`, then switches `i18n` to it. A failed
 * download rejects and keeps the current language. Of overlapping calls, the last one applies.
 */
export async function loadLanguage(i18n: I18n, language: Language): Promise<void> {
  requestedLanguages.set(i18n, language);
  const { default: table } = await TABLE_IMPORTS[language]();
  i18n.addResourceBundle(language, 'translation', table);
  if (requestedLanguages.get(i18n) === language) {
    await i18n.changeLanguage(language);
  }
}

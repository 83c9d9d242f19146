import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from './languages';
import type { StringTable } from './stringTable';

// `Trans` escapes values, parses the tags, interpolates each text node again and unescapes it.
// The default escaping omits `{`, so the second pass would expand a name such as `{{count}}`.
function escapeTransValue(value: string): string {
  return value.replace(/[&<>{]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function unescapeTransValue(value: string): string {
  return value.replace(/&#(\d+);/g, (_, code: string) => String.fromCharCode(Number(code)));
}

/**
 * Returns an initialized instance for `I18nextProvider`. The phone passes `BUNDLED_TABLES`; the
 * web client passes no table and calls `loadLanguage`.
 */
export function createI18n(
  language: Language,
  tables: Partial<Record<Language, StringTable>> = {},
): I18n {
  const i18n = createInstance();
  // With `resources`, initialization completes synchronously.
  void i18n.init({
    lng: language,
    fallbackLng: false,
    load: 'currentOnly',
    resources: Object.fromEntries(
      Object.entries(tables).map(([tableLanguage, translation]) => [
        tableLanguage,
        { translation },
      ]),
    ),
    interpolation: { escapeValue: false, escape: escapeTransValue },
    react: { useSuspense: false, unescape: unescapeTransValue },
  });
  return i18n;
}

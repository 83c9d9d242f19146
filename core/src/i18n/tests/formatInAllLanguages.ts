import { BUNDLED_TABLES } from '../bundledTables';
import { createI18n } from '../createI18n';
import { createDateFormats, type DateFormats } from '../dateFormats';
import { LANGUAGES } from '../languages';

export const NOW = '2027-04-08T19:42';
const i18n = createI18n('en', BUNDLED_TABLES);

/** Returns the results in the order ja, en, zh-Hans, zh-Hant, ko, es. */
export function formatInAllLanguages(format: (formats: DateFormats) => unknown) {
  return LANGUAGES.map((language) => format(createDateFormats(i18n, language, NOW)));
}

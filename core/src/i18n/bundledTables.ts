import type { Language } from './languages';
import en from './locales/en';
import es from './locales/es';
import ja from './locales/ja';
import ko from './locales/ko';
import zhHans from './locales/zh-Hans';
import zhHant from './locales/zh-Hant';
import type { StringTable } from './stringTable';

/** Every table, for the phone and for tests. The web client uses `loadLanguage` instead. */
export const BUNDLED_TABLES: Record<Language, StringTable> = {
  ja,
  en,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
  ko,
  es,
};

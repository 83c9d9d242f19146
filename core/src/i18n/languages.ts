export const LANGUAGES = ['ja', 'en', 'zh-Hans', 'zh-Hant', 'ko', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LegalLanguage = Extract<Language, 'ja' | 'en'>;

/** Each language's name in that language. The translated names are `common.languageNames`. */
export const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  ja: '日本語',
  en: 'English',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  ko: '한국어',
  es: 'Español',
};

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}

function matchLanguage(tag: string): Language | undefined {
  const [primarySubtag, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (primarySubtag !== 'zh') {
    return isLanguage(primarySubtag) ? primarySubtag : undefined;
  }
  // The script takes precedence over the region: zh-Hans-HK is Simplified.
  const isTraditional =
    !subtags.includes('hans') &&
    subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported language of BCP 47 `tags` in preference order, or English. */
export function resolveLanguage(tags: readonly string[]): Language {
  return tags.map(matchLanguage).find(isLanguage) ?? 'en';
}

/** Returns the language in which terms, privacy and support documents open. */
export function getLegalLanguage(language: Language): LegalLanguage {
  return language === 'ja' ? 'ja' : 'en';
}

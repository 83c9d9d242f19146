import { isLanguage, resolveLanguage, type Language } from '@engawa/core/i18n/languages';

import { readStoredValue, storeValue } from './localValues';

const LANGUAGE_PARAMETER = 'lang';

/** Persists `language` and removes the URL parameter, which would override it on a reload. */
export function saveLanguage(language: Language): void {
  storeValue('language', language);
  const url = new URL(location.href);
  url.searchParams.delete(LANGUAGE_PARAMETER);
  history.replaceState(history.state, '', url);
}

/** The order of precedence is the `lang` parameter, the saved language, the browser's languages. */
export function initializeLanguage(): Language {
  const parameter = new URLSearchParams(location.search).get(LANGUAGE_PARAMETER) ?? '';
  if (isLanguage(parameter)) storeValue('language', parameter);
  return resolveLanguage([parameter, readStoredValue('language') ?? '', ...navigator.languages]);
}

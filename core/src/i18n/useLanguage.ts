import { useTranslation } from 'react-i18next';

import { type Language, resolveLanguage } from './languages';

/** Returns the current interface language, and re-renders when it changes. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return resolveLanguage([i18n.language]);
}

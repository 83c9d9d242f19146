import { type Language, resolveLanguage } from '@engawa/core/i18n/languages';
import { useLocales } from 'expo-localization';

export function useDeviceLanguage(): Language {
  return resolveLanguage(useLocales().map((locale) => locale.languageTag));
}

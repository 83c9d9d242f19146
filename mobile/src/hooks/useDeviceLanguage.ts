import { type Language, resolveLanguage } from '@engawa/core/i18n/languages';
import { getLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function getDeviceLanguage(): Language {
  return resolveLanguage(getLocales().map((locale) => locale.languageTag));
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Read again on each return to the foreground: Android does not restart the app on a change. */
export function useDeviceLanguage(): Language {
  return useSyncExternalStore(subscribeToAppState, getDeviceLanguage);
}

import { isLanguage } from '@engawa/core/i18n/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { i18n as I18n } from 'i18next';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { useDeviceLanguage } from '@/hooks/useDeviceLanguage';
import { LaunchScreen } from '@/screens/LaunchScreen';
import { useServices } from '@/services/ServicesContext';

import { LanguageContext, type LanguageControls, type LanguagePreference } from './LanguageContext';

const PREFERENCE_KEY = 'engawa:language';

/** Renders `children` once the stored language is applied, so no text appears in another one. */
export function LanguageProvider({ i18n, children }: { i18n: I18n; children: ReactNode }) {
  const { reportError } = useServices().crashReporter;
  const deviceLanguage = useDeviceLanguage();
  const [preference, setPreference] = useState<LanguagePreference>('system');
  const [isLoaded, setIsLoaded] = useState(false);
  const language = preference === 'system' ? deviceLanguage : preference;

  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => {
    AsyncStorage.getItem(PREFERENCE_KEY)
      .then(async (storedPreference) => {
        if (isLanguage(storedPreference)) {
          await i18n.changeLanguage(storedPreference);
          setPreference(storedPreference);
        }
      })
      .catch(reportError)
      .finally(() => setIsLoaded(true));
  }, [i18n, reportError]);

  const controls = useMemo<LanguageControls>(
    () => ({
      preference,
      deviceLanguage,
      changePreference: (nextPreference) => {
        setPreference(nextPreference);
        AsyncStorage.setItem(PREFERENCE_KEY, nextPreference).catch(reportError);
      },
    }),
    [deviceLanguage, preference, reportError],
  );

  return isLoaded ? (
    <LanguageContext value={controls}>{children}</LanguageContext>
  ) : (
    <LaunchScreen />
  );
}

import type { UserData } from '@engawa/core/api/generated';
import type { Language } from '@engawa/core/i18n/languages';
import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

export type LanguagePreference = UserData['uiLanguage'];

export interface LanguageControls {
  preference: LanguagePreference;
  deviceLanguage: Language;
  /** Applies `preference` at once and stores it on this device. */
  changePreference: (preference: LanguagePreference) => void;
}

export const LanguageContext = createContext<LanguageControls | null>(null);

export function useLanguagePreference(): LanguageControls {
  return useRequiredContext(LanguageContext, 'LanguageContext');
}

import type { Language } from '@engawa/core/i18n/languages';
import { loadLanguage } from '@engawa/core/i18n/loadLanguage';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/components/ui/Snackbar';
import { saveLanguage } from '@/services/language';

/** Returns a function that saves a language and switches to it once its table has loaded. */
export function useSelectLanguage(): (language: Language) => void {
  const { t, i18n } = useTranslation();
  const { showSnackbar } = useSnackbar();
  return (language) => {
    saveLanguage(language);
    loadLanguage(i18n, language).catch(() =>
      showSnackbar({
        message: t('common.languageLoadFailed'),
        isError: true,
        // Browsers cache a failed module import until the page is reloaded.
        action: { label: t('common.renderError.action'), onClick: () => location.reload() },
      }),
    );
  };
}

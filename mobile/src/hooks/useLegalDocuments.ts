import { getLegalLanguage } from '@engawa/core/i18n/languages';
import { useLanguage } from '@engawa/core/i18n/useLanguage';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';

import { useSnackbar } from './useSnackbar';

export function useLegalDocuments() {
  const { t } = useTranslation();
  const { apiUrl, openWebPage } = useServices();
  const { showSnackbar } = useSnackbar();
  const language = useLanguage();
  const legalLanguage = getLegalLanguage(language);

  function openDocument(name: 'terms' | 'privacy' | 'support', documentLanguage = legalLanguage) {
    openWebPage(`${apiUrl}/legal/${name}/${documentLanguage}`).catch(() =>
      showSnackbar({ icon: 'error', message: t('errors.unknown_error') }),
    );
  }

  return {
    openDocument,
    /** Set when the documents do not exist in the interface language. */
    languageNote: legalLanguage === language ? undefined : t('legal.availableLanguages'),
  };
}

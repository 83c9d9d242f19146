import { BUNDLED_TABLES } from '@engawa/core/i18n/bundledTables';
import { createI18n } from '@engawa/core/i18n/createI18n';
import { render } from '@testing-library/react';
import { I18nextProvider } from 'react-i18next';

import { SnackbarProvider } from '@/components/ui/Snackbar';

export function renderWithProviders(element) {
  const i18n = createI18n('en', BUNDLED_TABLES);
  function Providers({ children }) {
    return (
      <I18nextProvider i18n={i18n}>
        <SnackbarProvider>{children}</SnackbarProvider>
      </I18nextProvider>
    );
  }
  return render(element, { wrapper: Providers });
}

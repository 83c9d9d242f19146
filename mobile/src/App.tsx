// Hermes lacks Intl.PluralRules, which i18next reads when it initializes.
import 'intl-pluralrules';
import './global.css';

import { BUNDLED_TABLES } from '@engawa/core/i18n/bundledTables';
import { createI18n } from '@engawa/core/i18n/createI18n';
import { useState } from 'react';

import { AccountProvider } from '@/account/AccountProvider';
import { AppProviders } from '@/AppProviders';
import { getDeviceLanguage } from '@/hooks/useDeviceLanguage';
import { LanguageProvider } from '@/language/LanguageProvider';
import { PendingLinkProvider } from '@/links/PendingLinkProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/types';

export function App({ services }: { services: Services }) {
  const [i18n] = useState(() => createI18n(getDeviceLanguage(), BUNDLED_TABLES));

  // Links are received outside the error boundary, whose reset would reopen the initial URL.
  return (
    <PendingLinkProvider services={services}>
      <AppProviders services={services} i18n={i18n}>
        <LanguageProvider i18n={i18n}>
          <AccountProvider>
            <RootNavigator />
          </AccountProvider>
        </LanguageProvider>
      </AppProviders>
    </PendingLinkProvider>
  );
}

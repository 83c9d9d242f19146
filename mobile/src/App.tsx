// Hermes lacks Intl.PluralRules, which i18next reads when it initializes.
import 'intl-pluralrules';
import './global.css';

import { BUNDLED_TABLES } from '@engawa/core/i18n/bundledTables';
import { createI18n } from '@engawa/core/i18n/createI18n';
import { useState } from 'react';

import { AccountProvider } from '@/account/AccountProvider';
import { AppProviders } from '@/AppProviders';
import { useDeviceLanguage } from '@/hooks/useDeviceLanguage';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/types';

export function App({ services }: { services: Services }) {
  const deviceLanguage = useDeviceLanguage();
  const [i18n] = useState(() => createI18n(deviceLanguage, BUNDLED_TABLES));

  return (
    <AppProviders services={services} i18n={i18n}>
      <AccountProvider>
        <RootNavigator />
      </AccountProvider>
    </AppProviders>
  );
}

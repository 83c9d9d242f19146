import { BUNDLED_TABLES } from '@engawa/core/i18n/bundledTables';
import { createI18n } from '@engawa/core/i18n/createI18n';
import type { Language } from '@engawa/core/i18n/languages';
import { configure, renderAsync } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { setUpTests } from 'react-native-reanimated';

import { AppProviders } from '@/AppProviders';
import { NavigationRoot } from '@/navigation/NavigationRoot';

import './deviceEvents';
import { createFakeServices } from './fakeServices';

// Not in the setup file, so that a test without a component tree loads neither library.
setUpTests();
configure({ asyncUtilTimeout: 10_000 });

export async function renderWithProviders(
  element: ReactElement,
  { services = createFakeServices(), language = 'en' as Language } = {},
) {
  const i18n = createI18n(language, BUNDLED_TABLES);

  function Providers({ children }: { children: ReactNode }) {
    return (
      <AppProviders services={services} i18n={i18n}>
        <NavigationRoot>{children}</NavigationRoot>
      </AppProviders>
    );
  }

  await renderAsync(element, { wrapper: Providers });
  return { services, i18n };
}

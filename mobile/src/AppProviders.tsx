import { StatusBar } from 'expo-status-bar';
import type { i18n as I18n } from 'i18next';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RenderErrorScreen } from '@/screens/RenderErrorScreen';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { PAPER_THEMES } from '@/theme/paperThemes';
import { useThemeScheme } from '@/theme/useThemeColors';

interface AppProvidersProps {
  services: Services;
  i18n: I18n;
  children: ReactNode;
}

export function AppProviders({ services, i18n, children }: AppProvidersProps) {
  const scheme = useThemeScheme();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <I18nextProvider i18n={i18n}>
              {/* PaperProvider would add a second icon font to the bundle. */}
              <ThemeProvider theme={PAPER_THEMES[scheme]}>
                <StatusBar style="auto" />
                <ErrorBoundary
                  FallbackComponent={RenderErrorScreen}
                  onError={(error) => services.crashReporter.reportError(error)}
                >
                  {children}
                </ErrorBoundary>
              </ThemeProvider>
            </I18nextProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

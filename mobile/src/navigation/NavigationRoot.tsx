import { NavigationContainer, type ParamListBase } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { SnackbarProvider } from '@/components/feedback/SnackbarProvider';
import { OverlayProvider } from '@/components/modals/Overlay';
import { NAVIGATION_THEMES } from '@/theme/navigationThemes';
import { useThemeScheme } from '@/theme/useThemeColors';

/** Sheets and dialogs render here, so they can use every provider above this component. */
export function NavigationRoot<ParamList extends ParamListBase>({
  children,
  ...containerProps
}: ComponentProps<typeof NavigationContainer<ParamList>>) {
  const scheme = useThemeScheme();

  return (
    <NavigationContainer theme={NAVIGATION_THEMES[scheme]} {...containerProps}>
      <SnackbarProvider>
        <OverlayProvider>{children}</OverlayProvider>
      </SnackbarProvider>
    </NavigationContainer>
  );
}

import { type ColorScheme, THEME_COLORS } from '@engawa/core/theme/colors';
import { DefaultTheme } from 'react-native-paper';

// Paper's Babel plugin has no mapping for `MD3DarkTheme`, so importing it bundles all of Paper.
function buildPaperTheme(scheme: ColorScheme): typeof DefaultTheme {
  const colors = THEME_COLORS[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primaryFill,
      onPrimary: colors.textOnFill,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primaryForeground,
      background: colors.backgroundBase,
      onBackground: colors.textPrimary,
      surface: colors.backgroundElevated,
      onSurface: colors.textPrimary,
      surfaceVariant: colors.neutralContainer,
      onSurfaceVariant: colors.textMuted,
      error: colors.errorFill,
      onError: colors.textOnFill,
      outline: colors.controlOutline,
      outlineVariant: colors.separatorLine,
      backdrop: colors.scrim,
    },
  };
}

export const PAPER_THEMES = {
  light: buildPaperTheme('light'),
  dark: buildPaperTheme('dark'),
};

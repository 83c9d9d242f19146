import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@engawa/core/theme/colors';
import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';

function buildNavigationTheme(baseTheme: Theme, colors: ThemeColors): Theme {
  return {
    ...baseTheme,
    colors: {
      primary: colors.primaryForeground,
      background: colors.backgroundBase,
      card: colors.backgroundBar,
      text: colors.textPrimary,
      border: colors.separatorLine,
      notification: colors.primaryFill,
    },
  };
}

export const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: buildNavigationTheme(DefaultTheme, THEME_COLORS.light),
  dark: buildNavigationTheme(DarkTheme, THEME_COLORS.dark),
};

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '@engawa/core/theme/colors';
import { useColorScheme } from 'react-native';

export function useThemeScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** For props and library components that take no `className`. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeScheme()];
}

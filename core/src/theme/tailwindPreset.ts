import type { Config } from 'tailwindcss';
import type { PluginAPI } from 'tailwindcss/types/config';

import { THEME_COLORS, type ThemeColors } from './colors';
import { TYPE_SCALE } from './typography';

function buildColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--${token}`, value]));
}

function addColorVariables(plugin: PluginAPI): void {
  plugin.addBase({
    ':root': buildColorVariables(THEME_COLORS.light),
    '@media (prefers-color-scheme: dark)': { ':root': buildColorVariables(THEME_COLORS.dark) },
  });
}

const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map((token) => [token, `var(--${token})`]),
);

const fontSize = Object.fromEntries<[string, { lineHeight: string; fontWeight: string }]>(
  Object.entries(TYPE_SCALE).map(([variant, style]) => [
    variant,
    [`${style.fontSize}px`, { lineHeight: `${style.lineHeight}px`, fontWeight: style.fontWeight }],
  ]),
);

/** Exposes the design tokens as classes, such as `bg-backgroundBase` and `text-bodyLarge`. */
export const tailwindPreset: Partial<Config> = {
  theme: {
    colors: { transparent: 'transparent', ...colors },
    extend: {
      fontSize,
      borderRadius: {
        badge: '6px',
        quote: '8px',
        field: '12px',
        card: '16px',
        message: '18px',
        sheet: '24px',
      },
    },
  },
  plugins: [addColorVariables],
};

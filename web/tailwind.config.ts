import { tailwindPreset } from '@engawa/core/theme/tailwindPreset';
import type { Config } from 'tailwindcss';

import { BREAKPOINTS } from './src/utils/breakpoints';

export default {
  presets: [tailwindPreset],
  content: ['./index.html', './src/**/*.{ts,tsx}'],
  future: { hoverOnlyWhenSupported: true },
  theme: {
    screens: BREAKPOINTS,
    extend: {
      // `system-ui` is omitted: it takes Han glyphs from the system language instead of `lang`.
      fontFamily: {
        sans: [
          '-apple-system',
          'BlinkMacSystemFont',
          'Segoe UI',
          'Inter',
          'Roboto',
          'ColorEmoji',
          'sans-serif',
        ],
      },
      maxWidth: { form: '420px' },
      borderColor: { DEFAULT: 'var(--separatorLine)' },
      keyframes: {
        fade: { from: { opacity: '0' } },
        pop: { from: { opacity: '0', transform: 'scale(var(--pop-scale))' } },
        rise: { from: { opacity: '0', transform: 'translateY(var(--rise-distance))' } },
      },
      animation: {
        fade: 'fade 150ms ease-out',
        'delayed-fade': 'fade 150ms ease-out 200ms backwards',
        pop: 'pop 160ms ease-out',
        rise: 'rise 180ms ease-out',
        pulse: 'pulse 900ms ease-out infinite',
      },
    },
  },
} satisfies Config;

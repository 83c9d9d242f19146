import path from 'node:path';

import { tailwindPreset } from '@engawa/core/theme/tailwindPreset';
import nativeWindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

export default {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [nativeWindPreset, tailwindPreset],
} satisfies Config;

import mobileConfig from '@engawa/mobile/tailwind.config';
import type { Config } from 'tailwindcss';

// With the default `darkMode`, NativeWind's browser runtime throws when Metro injects the styles.
// The colour tokens use their own media query, so they still follow the system.
export default { ...mobileConfig, darkMode: 'class' } satisfies Config;

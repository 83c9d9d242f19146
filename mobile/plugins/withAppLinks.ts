import type { ConfigPlugin } from 'expo/config-plugins';

const LINK_PATH_PREFIXES = ['/i/', '/t/'];

/** Opens the invite and guest transfer links of `host` in the app. iOS gets the paths from `host`. */
export const withAppLinks: ConfigPlugin<{ host: string }> = (config, { host }) => ({
  ...config,
  ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
  android: {
    ...config.android,
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
      },
    ],
  },
});

import type { KnipConfig } from 'knip';

export default {
  // Reported by `knip --cycles`, by default as a warning.
  rules: { cycles: 'error' },
  // A prerequisite that npm does not install.
  ignoreBinaries: ['poetry'],
  // The generators export a hook and types for every endpoint, whether or not a client uses them.
  ignoreIssues: { 'core/src/api/*generated.ts': ['exports', 'types'] },
  // Analyzed without being run: NativeWind would look for the Expo config in the root directory.
  metro: { config: [], entry: ['metro.config.js'] },
  workspaces: {
    // main.ts imports each workload by its file name.
    bench: { entry: ['src/workloads/*.ts'] },
    // In these two, `exports` in package.json makes every module an entry file.
    core: { includeEntryExports: true },
    'test-support': { includeEntryExports: true },
    e2e: { playwright: { config: ['*.config.ts'] } },
    // `nativewind/test` requires it without declaring it.
    mobile: { ignoreDependencies: ['@tailwindcss/container-queries'] },
    // A plugin in vite.config.ts adds it as a second entry.
    web: { entry: ['src/preload.ts'] },
  },
} satisfies KnipConfig;

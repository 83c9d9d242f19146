// Name prefixes of the packages that publish JSX, Flow, TypeScript or ES modules only.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@gorhom',
  '@react-navigation',
  '@reduxjs',
  '@sentry/react-native',
  '@shopify/flash-list',
  'immer',
  'nativewind',
  'react-error-boundary',
  'react-redux',
  'rn-emoji-keyboard',
  'standard-navigation',
];

function createPlatformProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['<rootDir>/tests/config/'],
    testEnvironment: '<rootDir>/tests/support/NetworkEnvironment.js',
    globalSetup: '<rootDir>/tests/support/globalSetup.ts',
    globalTeardown: '<rootDir>/tests/support/globalTeardown.ts',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/emptyModule.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      // The worklets of the package's CommonJS build fail when a sheet opens.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
    },
  };
}

const configProject = {
  displayName: 'config',
  testMatch: ['<rootDir>/tests/config/*.test.ts'],
};

module.exports = {
  projects: [createPlatformProject('ios'), createPlatformProject('android'), configProject],
  // Tests spend half their time waiting for the server and for press durations.
  maxWorkers: '100%',
  // With an empty cache, a file's first test also waits for Babel.
  testTimeout: 60_000,
};

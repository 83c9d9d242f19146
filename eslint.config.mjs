import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/tests/**/*.{ts,tsx}'];

// eslint-config-expo registers the TypeScript plugin, so only the preset's rules are taken.
const typeCheckedRules = Object.assign(
  {},
  ...typescriptEslint.configs.recommendedTypeChecked.map((config) => config.rules),
);

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    'server',
    '**/*generated.ts',
    '**/*-env.d.ts',
  ]),
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      // tsc checks imports, and knip reports import cycles.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: typeCheckedRules,
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{mobile,web}/src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'accessibilityHint',
              'accessibilityLabel',
              'alt',
              'aria-label',
              'description',
              'hint',
              'label',
              'message',
              'placeholder',
              'title',
            ],
          },
        },
      ],
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react-native*', 'react-dom', 'expo*'] }],
    },
  },
]);

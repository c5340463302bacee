const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const developmentCode = {
  group: ['**/dev/**'],
  message: 'Release code must not import development code. Pass it in through AppServices.',
};

const restrictedComponents = [
  {
    name: 'react-native',
    importNames: ['Modal'],
    message: 'Use AppModal. iOS cannot present two sibling modals.',
  },
  {
    name: 'react-native-paper',
    allowImportNames: [
      'ActivityIndicator',
      'DefaultTheme',
      'Divider',
      'MD3Theme',
      'ProgressBar',
      'Switch',
      'ThemeProvider',
    ],
    message: 'Check that it does not import the 1.3 MB icon font, then allow it here.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.venv',
    'e2e/output',
    'frontend/android',
    'frontend/dev/public',
    'frontend/ios',
    'frontend/src/api/generated',
  ]),
  expoConfig,
  {
    // tsc checks the same properties without parsing every dependency again.
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['frontend/index.ts', 'frontend/src/**'],
    ignores: ['**/*.test.ts', '**/*.test.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: restrictedComponents, patterns: [developmentCode] },
      ],
    },
  },
  {
    files: ['frontend/src/practice/**'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['react', 'react-native'],
          patterns: [
            developmentCode,
            { group: ['**/api/**'], message: 'Practice code must work without the server.' },
          ],
        },
      ],
    },
  },
]);

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'pitchy',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'components',
      preset: 'jest-expo',
      rootDir: __dirname,
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    },
    {
      displayName: 'logic',
      rootDir: __dirname,
      testEnvironment: '<rootDir>/dev/testing/nativeAddonEnvironment.js',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[jt]s$': 'babel-jest' },
      transformIgnorePatterns: ['/node_modules/(?!pitchy)'],
    },
  ],
};

const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@sentry',
  '@rnmapbox',
  'cheap-ruler',
  'flatqueue',
  'geodesy',
  'tinyqueue',
];

const sharedConfig = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
};

const PACK_TESTS = '**/*.pack.test.{ts,tsx}';

module.exports = {
  testTimeout: 30_000,
  projects: [
    { ...sharedConfig, displayName: 'app', testMatch: ['**/*.test.{ts,tsx}', `!${PACK_TESTS}`] },
    // These read real region packs, which the server's importer builds once before they run.
    {
      ...sharedConfig,
      displayName: 'packs',
      testMatch: [PACK_TESTS],
      globalSetup: '<rootDir>/dev/testing/buildPackFixtures.ts',
    },
  ],
};

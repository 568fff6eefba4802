const { transform } = require('jest-expo/jest-preset');

const SHIPPED_UNCOMPILED =
  '(jest-)?@?react-native|@?expo|@shopify|lucide|standard-navigation|d3-|internmap|uuid';
const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transform: {
    ...transform,
    '\\.mjs$': transform['\\.[jt]sx?$'],
    '\\.jsonc$': '<rootDir>/test/assetPath.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_UNCOMPILED})`],
};

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/test/seed.ts'],
    },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/screenSetup.ts'],
    },
  ],
};

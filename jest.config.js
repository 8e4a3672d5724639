const ES_MODULE_PACKAGES = [
  '(@?react-native|@?expo)[^/]*',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  '@quidone',
  '@gorhom',
  'p-limit',
  'yocto-queue',
];

const shared = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Tests under test/native run once per platform, with that platform's module mocks. */
const createNativeProject = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupNative.ts'],
});

module.exports = {
  // With a cold cache, the first screen test compiles all of React Native.
  testTimeout: 240_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testEnvironment: 'node',
      testPathIgnorePatterns: ['<rootDir>/test/native/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupRules.ts'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};

const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@shopify',
  '@likashefqet',
];

/** Tests of modules that import nothing from React Native. They run once, without a preset. */
const PURE_TEST_PATTERN =
  '/src/(astronomy/|helpers/|components/|services/(cache-serializer|query-cache)).*\\.test\\.ts$';

const SHARED_OPTIONS = {
  roots: ['<rootDir>/src', '<rootDir>/plugins'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/dev/testing/empty-stylesheet.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
  clearMocks: true,
};

const createPlatformProject = (platform) => ({
  ...SHARED_OPTIONS,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testPathIgnorePatterns: [PURE_TEST_PATTERN],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: [
    { ...SHARED_OPTIONS, displayName: 'pure', testRegex: PURE_TEST_PATTERN },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
  // With a cold cache, a worker's first screen test also transforms React Native.
  testTimeout: 180_000,
};

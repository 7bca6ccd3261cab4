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

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: [
    '<rootDir>/app',
    '<rootDir>/src',
    '<rootDir>/dev',
    '<rootDir>/plugins',
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/dev/testing/empty-stylesheet.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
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
  clearMocks: true,
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first screen test of a run also transforms every route.
  testTimeout: 180_000,
};

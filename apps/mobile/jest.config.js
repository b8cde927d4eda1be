/** Packages that publish only ES modules, or untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@noble',
  '@react-native',
  '@shopify/flash-list',
  'color',
  'expo',
  'nanoid',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['@shopify/flash-list/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/../../test/app/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('android'), createProject('ios')],
  // The first test of a file loads the whole app.
  testTimeout: 400_000,
  workerIdleMemoryLimit: '2GB',
};

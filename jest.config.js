const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@formatjs',
  '@gorhom',
  '@maplibre',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.(svg|css)$': '<rootDir>/src/testing/emptyAsset.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1GB',
};

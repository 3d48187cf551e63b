const ESM_ONLY_PACKAGES = [
  'ensure-string',
  'ofx-js',
  'arktype',
  'hono',
  'fast-check',
  'pure-rand',
  'd3-[^/]+',
  'internmap',
  'p-timeout',
];

const REACT_NATIVE_PACKAGES = [
  '@?react-native[^/]*',
  '@?expo[^/]*',
  '@legendapp',
  '@react-navigation',
  'lucide-react-native',
  'standard-navigation',
];

function ignoreAllPackagesExcept(packages) {
  return [`/node_modules/(?!(${packages.join('|')})/)`];
}

function createNativeProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: ignoreAllPackagesExcept([
      ...ESM_ONLY_PACKAGES,
      ...REACT_NATIVE_PACKAGES,
    ]),
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/jest/global-setup.js',
  // On a cold cache, the first render of a test file also transforms React Native.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,bench,scripts,test}/**/*.test.ts', '!**/src/device/**'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: ignoreAllPackagesExcept(ESM_ONLY_PACKAGES),
      setupFiles: ['<rootDir>/test/jest/seed-property-tests.ts'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};

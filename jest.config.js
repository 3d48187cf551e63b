const ESM_ONLY_PACKAGES = [
  'ensure-string',
  'ofx-js',
  'arktype',
  'hono',
  'fast-check',
  'pure-rand',
  'd3-[^/]+',
  'internmap',
];

module.exports = {
  globalSetup: '<rootDir>/test/global-setup.js',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,bench,scripts,test}/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
      setupFiles: ['<rootDir>/test/seed-property-tests.ts'],
    },
  ],
};

const { compilerOptions } = require('./tsconfig.json');

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [target]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    `<rootDir>/${target.replace('*', '$1')}`,
  ]),
);
const roots = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts', '<rootDir>/tests'];
const BOTH_PLATFORMS_TEST_MATCH = ['**/*.adapter.test.ts', '**/*.flow.test.tsx'];

const createPlatformProject = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots,
  testMatch,
  moduleNameMapper,
  resolver: 'react-native-worklets/jest/resolver',
  fakeTimers: { enableGlobally: true },
  setupFilesAfterEnv: ['<rootDir>/tests/setup-native.ts'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.(css|zip)$': '<rootDir>/tests/file-path-transform.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind|@gluestack-ui|@lodev09|@quidone|gifted-charts-core|lucide-react-native))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      roots,
      testMatch: ['**/*.test.ts', '!**/*.adapter.test.ts'],
      moduleNameMapper,
      setupFilesAfterEnv: ['<rootDir>/tests/setup-node.ts'],
    },
    createPlatformProject('ios', [...BOTH_PLATFORMS_TEST_MATCH, '**/*.test.tsx']),
    createPlatformProject('android', BOTH_PLATFORMS_TEST_MATCH),
  ],
};

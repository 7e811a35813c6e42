const { availableParallelism } = require('node:os');

const { compilerOptions } = require('./tsconfig.json');

const aliasMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [directory]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    directory.replace('./', '<rootDir>/').replace('*', '$1'),
  ]),
);

/** Tests that render components (*.test.tsx) run once per phone platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/src/**/*.test.tsx',
      `<rootDir>/test/{acceptance,screens,${platform}}/*.test.tsx`,
    ],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.ts', '<rootDir>/test/networkGuard.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|sonner-native|@exodus/bytes|clipper2-ts))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...aliasMapper,
    },
  };
}

/** Tests without components (*.test.ts) run once, in plain Node. */
const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,test,dev}/**/*.test.ts'],
  transformIgnorePatterns: ['/node_modules/(?!(expo|@exodus/bytes|clipper2-ts))'],
  moduleNameMapper: aliasMapper,
};

module.exports = {
  testTimeout: 120_000,
  // A worker keeps each suite's copy of React Native in memory, so workers are few and get restarted.
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '1GB',
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
};

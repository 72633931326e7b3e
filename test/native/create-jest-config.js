import { availableParallelism } from 'node:os';

/** Each worker's server opens up to 13 of PostgreSQL's default 100 connections. */
const MAXIMUM_WORKER_COUNT = 4;
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@formatjs',
  '@noble',
  '@react-native',
  '@sentry/react-native',
  'expo',
  'jail-monkey',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
];
const SERVER_MODULE_PATTERN = '/(apps/server|dev/server|test/(server|factories))/.*\\.ts$';

/** Returns the Jest configuration that runs the tests in `testDirectories` on `platform`. */
export function createJestConfig(platform, testDirectories) {
  const transformer = ['<rootDir>/test/native/babel-transformer.cjs', { platform }];

  return {
    // `id` names the transform cache, which both platforms share.
    id: 'chit-fund',
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/test'],
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    maxWorkers: Math.min(availableParallelism(), MAXIMUM_WORKER_COUNT),
    testTimeout: 180_000,
    resolver: 'react-native-reanimated/jest/resolver',
    testEnvironment: '<rootDir>/test/native/environment.cjs',
    setupFilesAfterEnv: [
      '<rootDir>/test/native/mock-native-views.ts',
      '<rootDir>/test/native/mock-layout.ts',
      '<rootDir>/test/native/unmock-performance.ts',
    ],
    transform: {
      [SERVER_MODULE_PATTERN]: '<rootDir>/test/native/server-module-transformer.cjs',
      '\\.[jt]sx?$': transformer,
      '\\.mjs$': transformer,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      // Already CommonJS. The environment supplies the `EXPO_OS` that Babel would inline.
      '/node_modules/expo-router/build/',
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
    ],
  };
}

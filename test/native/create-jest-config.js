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
const SERVER_MODULE_PATTERN =
  '/(apps/server|dev/server|packages/(domain|locales)|test/(server|factories))/.*\\.ts$';
const TYPESCRIPT_PARSER = { syntax: 'typescript', tsx: true };
const FLOW_PARSER = { syntax: 'flow', jsx: true, all: true, components: true, enums: true };
/** A library's module loads at its first use, so that each test file skips most of them. */
const LAZY_IMPORTS = { lazy: { patterns: ['.'] } };

/** SWC replaces the preset's Babel, which takes minutes to fill an empty cache. */
function createTransformer(parser, moduleOptions = {}) {
  const transform = { react: { runtime: 'automatic' }, useDefineForClassFields: false };
  return [
    '@swc/jest',
    {
      sourceMaps: true,
      jsc: { parser, transform },
      module: { strictMode: false, allowTopLevelThis: true, ...moduleOptions },
    },
  ];
}

/** Returns the Jest configuration that runs the tests in `testDirectories` on `platform`. */
export function createJestConfig(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/test'],
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    // A worker often waits for a timer or PostgreSQL, so one more than the cores keeps them busy.
    maxWorkers: Math.min(availableParallelism() + 1, MAXIMUM_WORKER_COUNT),
    testTimeout: 180_000,
    // On a busy machine, a worker with no open handle can exceed the default of 500 ms.
    workerGracefulExitTimeout: 10_000,
    resolver: 'react-native-reanimated/jest/resolver',
    testEnvironment: '<rootDir>/test/native/environment.cjs',
    setupFilesAfterEnv: [
      '<rootDir>/test/native/mock-native-views.ts',
      '<rootDir>/test/native/mock-layout.ts',
      '<rootDir>/test/native/unmock-performance.ts',
    ],
    transform: {
      [SERVER_MODULE_PATTERN]: '<rootDir>/test/native/server-module-transformer.cjs',
      '/node_modules/.*\\.tsx?$': createTransformer(TYPESCRIPT_PARSER, LAZY_IMPORTS),
      '/node_modules/.*\\.m?js$': createTransformer(FLOW_PARSER, LAZY_IMPORTS),
      '\\.[jt]sx?$': createTransformer(TYPESCRIPT_PARSER),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      // Already CommonJS.
      '/node_modules/expo-router/build/',
    ],
  };
}

const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@formatjs',
  '@noble',
  '@react-native',
  '@sentry/react-native',
  'expo',
  'jail-monkey',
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

/** Returns the Jest project that runs the tests in `testDirectories` on `platform`. */
export function createJestProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile', '<rootDir>/test'],
    testMatch: testDirectories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/test/fakes/fake-icon.ts' },
    testEnvironment: '<rootDir>/test/native/environment.cjs',
    setupFilesAfterEnv: [
      '<rootDir>/test/native/mock-native-views.ts',
      '<rootDir>/test/native/mock-layout.ts',
      '<rootDir>/test/native/mock-svg.ts',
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

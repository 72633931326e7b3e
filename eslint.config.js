import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const CONFIG_FILES = ['**/*.config.{js,ts}'];
const NON_PRODUCTION_IMPORTS = {
  regex: '^(@chit/(test|dev-server|preview|bench)|(\\.\\./)+(dev|test|bench))(/|$)',
  message: 'Production code must not import dev/, test/ or bench/.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': ['error', { patterns: [NON_PRODUCTION_IMPORTS, ...patterns] }],
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/*.generated.ts', 'screenshots/', 'test-results/']),
  expoConfig,
  {
    settings: {
      'import/cache': { lifetime: Infinity },
      'import/ignore': ['node_modules'],
      // Expo's default tries 35 extensions, most of them platform variants, for each import.
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // A TypeBox schema and its static type share one name.
      '@typescript-eslint/no-redeclare': 'off',
      // TypeScript reports these faults, and the rules parse every dependency to find them.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...CONFIG_FILES],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      // These walk every member of Kysely's and i18next's types, which takes minutes.
      '@typescript-eslint/no-generated-empty-object-type': 'off',
      '@typescript-eslint/no-unsafe-never': 'off',
      // As slow as those, and `erasableSyntaxOnly` forbids enums.
      '@typescript-eslint/no-unsafe-enum-assignment': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['packages/**'],
    ignores: TEST_FILES,
    rules: restrictImports({
      regex: '^(node:|@chit/(server|mobile)|(\\.\\./)+apps/)',
      message: 'Packages run on the phone and the server, so they import neither.',
    }),
  },
  {
    files: ['apps/server/**'],
    ignores: TEST_FILES,
    rules: restrictImports({
      regex: '^(@chit|(\\.\\./)+\\.\\.)/mobile',
      message: 'Move code that both apps need into packages/.',
    }),
  },
  {
    files: ['apps/server/**', 'dev/server/**', 'bench/**'],
    // Kysely documents destructuring its expression builder, whose methods are bound.
    rules: { '@typescript-eslint/unbound-method': 'off' },
  },
  {
    files: ['apps/mobile/**'],
    ignores: [...TEST_FILES, ...CONFIG_FILES],
    rules: restrictImports(
      {
        regex: '^(@chit|(\\.\\./)+\\.\\.)/server',
        message: 'Move code that both apps need into packages/.',
      },
      {
        regex: '^(lucide-react-native|@expo-google-fonts/[a-z-]+)$',
        allowTypeImports: true,
        message: 'Import one icon or font weight: the index module bundles all of them.',
      },
    ),
  },
  {
    files: ['apps/mobile/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement Array.prototype.toSorted.' },
      ],
    },
  },
);

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**/*.{spec,screenshots}.ts'];

const SHARED_LAYERS = ['api', 'components', 'i18n', 'native', 'theme'];

const BARREL_PACKAGES = ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map(
  name => ({
    name,
    message: 'Import a subpath: Metro bundles everything that the package root exports.',
    allowTypeImports: true,
  })
);

const DEV_IMPORTS = {
  regex: '^(\\.\\./)+(dev|e2e|test)/',
  message: 'src/ must not import development code. Entry points hand stand-ins to <App>.',
};
const PHONE_IMPORTS = {
  regex: '^\\.(.*/)?/?phone(/|$)',
  message: 'Only index.js imports src/native/phone. Use useServices().',
};
const SCREEN_IMPORTS = {
  regex: '^(\\.\\./)+(screens/|App$)',
  message: 'Imports point from screens to domains, not back.',
};
const DOMAIN_IMPORTS = {
  regex: `^(\\.\\./)+(?!\\.\\.|(${SHARED_LAYERS.join('|')})(/|$))[^/]+/`,
  message: `${SHARED_LAYERS.join(', ')} must not import a domain, a screen or the Redux store.`,
};

// TypeScript's DOM and ESNext libraries declare these, but Hermes does not implement them.
const BROWSER_GLOBALS = [
  'crypto',
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];
const MISSING_INTL_APIS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_PACKAGES, patterns }],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/.expo/',
    'android/',
    'build/',
    'dev/.data/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/api/schema.d.ts',
    'test-results/',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: globals.node,
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  { files: ['jest.setup.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './tsconfig.node.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**', 'dev/preview/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS.map(name => ({ name, message: 'Phones do not have this global.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_APIS.map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement this API.',
        })),
      ],
    },
  },
  // `delete` is how an Immer reducer removes an entry from a record.
  { files: ['src/**/*Slice.ts'], rules: { '@typescript-eslint/no-dynamic-delete': 'off' } },
  restrictImports(['src/**'], [DEV_IMPORTS, PHONE_IMPORTS, SCREEN_IMPORTS]),
  restrictImports(['src/*', 'src/{navigation,screens}/**'], [DEV_IMPORTS, PHONE_IMPORTS]),
  restrictImports(
    [`src/{${SHARED_LAYERS.join(',')}}/**`],
    [DEV_IMPORTS, PHONE_IMPORTS, DOMAIN_IMPORTS]
  ),
  { files: [...TEST_FILES, 'e2e/**'], extends: [tseslint.configs.disableTypeChecked] }
);

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const { compilerOptions } = require('./tsconfig.json');

const INTERNAL_MODULE_PATTERN = `^(${Object.keys(compilerOptions.paths).join('|').replaceAll('*', '')})`;
const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module; the package index adds megabytes to the bundle.',
}));
const NON_APP_CODE = ['@test/*', '**/test/*', '**/dev/*', '@platform/*'];
const STORAGE_LAYER = ['@db/*', '@repositories/*', 'drizzle-orm', 'drizzle-orm/*'];
const VIEW_LAYER = ['@screens/*', '@components/*', '@navigation/*', '@hooks/*'];
const FRAMEWORKS = ['react', 'react-*', 'expo', 'expo-*', 'zustand', '@store/*'];

function restrictImports(files, forbiddenModules) {
  const patterns = [
    { group: [...NON_APP_CODE, ...forbiddenModules], message: 'See docs/architecture.md.' },
  ];
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'artifacts/', 'src/db/migrations/'] },
  expoConfig,
  {
    settings: { 'import/internal-regex': INTERNAL_MODULE_PATTERN },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{src,dev,bench}/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
    },
  },
  restrictImports(['App.tsx', 'src/{screens,components,navigation,hooks}/**'], STORAGE_LAYER),
  restrictImports(['src/store/**'], [...STORAGE_LAYER, ...VIEW_LAYER]),
  restrictImports(['src/{db,repositories}/**'], [...VIEW_LAYER, '@store/*']),
  restrictImports(['src/{services,utils}/**'], [...STORAGE_LAYER, ...VIEW_LAYER, ...FRAMEWORKS]),
  prettierConfig,
]);

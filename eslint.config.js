const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.{js,ts,tsx}'];

const PRODUCTION_IMPORT_PATTERNS = [
  {
    group: ['**/dev/**', '@dev/**'],
    message:
      'Production code imports nothing from dev/; the dev entry passes stand-ins in.',
  },
  {
    group: ['**/server/**'],
    message: 'The app knows the server only through the generated src/api/.',
  },
];

const restrictImports = (files, ...patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [...PRODUCTION_IMPORT_PATTERNS, ...patterns] },
    ],
  },
});

module.exports = defineConfig([
  globalIgnores([
    'server/',
    'src/api/',
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'test-results/',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'no-nested-ternary': 'error',
      // TypeScript reports these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/theme/tokens.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'window',
        'document',
        'navigator',
        'localStorage',
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'Browser-specific code belongs in dev/.',
        },
        {
          selector: "MemberExpression[property.name='NODE_ENV']",
          message: 'Pass stand-ins in from the dev entry.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in src/theme/tokens.ts.',
        },
      ],
    },
  },
  restrictImports(['index.ts', '{app,src}/**/*.{ts,tsx}']),
  restrictImports(['src/components/**/*.{ts,tsx}'], {
    group: ['@/screens/**'],
    message: 'Components do not depend on screens.',
  }),
  restrictImports(['src/{actions,services,stores,helpers}/**/*.ts'], {
    group: ['@/screens/**', '@/components/**'],
    message: 'Data and helper modules do not depend on the UI.',
  }),
  restrictImports(['src/astronomy/**/*.ts'], {
    regex:
      '^(react|expo|@/(screens|components|actions|services|stores|hooks)/)',
    message: 'src/astronomy/ holds pure functions only.',
  }),
  prettierConfig,
]);

import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import prettier from 'eslint-config-prettier/flat';
import importSort from 'eslint-plugin-simple-import-sort';
import tseslint from 'typescript-eslint';

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Production code imports nothing from dev/ or test/.',
};

const restrictImports = (files, ...patterns) => ({
  files,
  ignores: ['**/*.test.ts'],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [DEV_IMPORTS, ...patterns] },
    ],
  },
});

export default defineConfig(
  { ignores: ['dist/', '.data/'] },
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // Pixel loops index typed arrays within bounds that the compiler cannot prove.
    files: ['src/imaging/**', 'src/sky-image/**', 'dev/frames/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  restrictImports(['src/**']),
  restrictImports(['src/imaging/**'], {
    group: ['express', 'pg', '**/*.service.ts', '**/*.repository.ts'],
    message: 'imaging/ depends on neither HTTP nor the database.',
  }),
  restrictImports(['src/connector/*.ts'], {
    regex: '^\\.\\./(?!rig-protocol/)',
    message: 'The connector imports only rig-protocol/ from the server.',
  }),
  restrictImports(['src/connector/*/*.ts'], {
    regex: '^\\.\\./\\.\\./(?!rig-protocol/)',
    message: 'The connector imports only rig-protocol/ from the server.',
  }),
  restrictImports(['src/connector/*/*/*.ts'], {
    regex: '^\\.\\./\\.\\./\\.\\./(?!rig-protocol/)',
    message: 'The connector imports only rig-protocol/ from the server.',
  }),
  {
    files: ['**/*.test.ts', '**/*.js'],
    extends: [tseslint.configs.disableTypeChecked],
  },
  prettier,
);

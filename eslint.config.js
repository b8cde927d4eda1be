import javascript from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import jest from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { IMPORT_RULES } from './dev/lint/import-rules.js';

const JEST_FILES = ['**/*.test.{ts,tsx}'];
const TEST_FILES = [...JEST_FILES, 'test/**', 'e2e/**'];

export default defineConfig(
  globalIgnores(['**/*.generated.ts', '**/dist', '**/.expo', 'artifacts', '.data']),
  javascript.configs.recommended,
  expo,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // TypeScript checks these.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 320],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['apps/**', 'packages/**'],
    ignores: [...JEST_FILES, 'apps/*/src/config.ts'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Read it in loadConfig.' },
      ],
    },
  },
  {
    files: JEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/no-conditional-in-test': 'error' },
  },
  IMPORT_RULES,
  {
    files: ['apps/mobile/src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=type(string)]',
          message: 'A phone renders a string only inside Text, although the preview accepts it.',
        },
      ],
    },
  },
);

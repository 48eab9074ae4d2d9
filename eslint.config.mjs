import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import prettier from 'eslint-config-prettier';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { hermesRules } from './scripts/eslint/hermes.mjs';
import { importDirectionConfigs } from './scripts/eslint/import-direction.mjs';

const TEST_FILES = ['**/*.test.*', '**/*.jest.*', '**/test/**', 'apps/mobile/jest*'];
const USER_TEXT_PROPS = [
  'accessibility(Label|Hint)',
  'aria-(label|valuetext)',
  'alt|body|description|label|message|placeholder|subtitle|text|title',
];
const USER_TEXT_PARENTS = [
  `JSXAttribute[name.name=/^(${USER_TEXT_PROPS.join('|')})$/]`,
  'JSXElement > JSXExpressionContainer',
  'JSXElement > JSXExpressionContainer > ConditionalExpression',
  'CallExpression[callee.name=/^(announceText|showToast|showErrorToast)$/]',
];

export default defineConfig(
  globalIgnores([
    '**/build/',
    '**/coverage/',
    '**/playwright-report/',
    '**/test-results/',
    'apps/api/',
    'apps/mobile/{android,ios}/',
    'apps/mobile/src/api/schema.d.ts',
  ]),
  {
    extends: [js.configs.recommended, reactHooks.configs.flat.recommended],
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      eqeqeq: 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      'max-lines': ['error', 350],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    // Playwright requires a destructuring pattern as a fixture's first parameter.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    name: 'type-checked source',
    files: ['**/*.{ts,mts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.*'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // TypeScript keeps a field's narrowing across `await`, so this rule rejects needed checks.
      '@typescript-eslint/no-unnecessary-condition': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNullish: false }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    name: 'code that runs on the phone',
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    ignores: TEST_FILES,
    rules: { ...hermesRules, 'no-console': ['error', { allow: ['warn', 'error'] }] },
  },
  importDirectionConfigs,
  {
    name: 'translated text',
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        ...USER_TEXT_PARENTS.map((parent) => ({
          selector: `${parent} > Literal[value=/[A-Za-z]/]`,
          message: 'Text that users see or hear comes from a translation key.',
        })),
      ],
    },
  },
  prettier,
);

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const server = { group: ['@fire/server', '**/server/src/**'], message: 'Only the server may import the server.' };
const app = { group: ['@fire/app', '**/app/src/**'], message: 'Only the app may import the app.' };
const coreByPath = { group: ['**/core/src/**', '@fire/core/testing'], message: "Import core as '@fire/core'." };
const decimal = { group: ['decimal.js'], message: "Decimals go through core's money module." };
const platform = { group: ['node:*', 'react', 'react-native*', 'expo*'], message: 'Core is free of any platform.' };
const http = { group: ['axios', '**/services/**'], message: 'Screens and components reach data through hooks.' };

export default tseslint.config(
  { ignores: ['**/dist/', '**/.expo/', 'app/android/', 'app/ios/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { files: ['**/*.cjs', 'app/*.js', 'app/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/test/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: { '@typescript-eslint/no-explicit-any': 'off' },
  },
  {
    files: ['core/src/**'],
    rules: {
      ...forbid(server, app, platform),
      'no-restricted-syntax': [
        'error',
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: 'Core has no clock.' },
        { selector: "MemberExpression[object.name='Date'][property.name='now']", message: 'Core has no clock.' },
      ],
    },
  },
  { files: ['server/src/**'], rules: forbid(app, coreByPath, decimal) },
  {
    files: ['app/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...forbid(server, coreByPath, decimal),
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/src/screens/**', 'app/src/components/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [server, coreByPath, decimal, { ...http, allowTypeImports: true }] },
      ],
      'no-restricted-globals': ['error', { name: 'fetch', message: http.message }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression > MemberExpression[property.name=/^(plus|minus|times|div|dividedBy)$/]',
          message: 'Money arithmetic belongs in core.',
        },
      ],
    },
  },
);

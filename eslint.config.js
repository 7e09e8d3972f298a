import js from '@eslint/js';
import angular from 'angular-eslint';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { literalText } from './scripts/support/literal-text-rule.js';

export default defineConfig(
  globalIgnores([
    'dist',
    '**/generated',
    '**/*.generated.ts',
    '.angular',
    '.cache',
    'android',
    'ios',
    'data',
    'demo-data',
    'test-results',
    'playwright-report',
  ]),
  {
    files: ['**/*.{ts,js,cjs,mjs}'],
    extends: [js.configs.recommended, typescript.configs.recommended],
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-eval': 'error',
      'no-new-func': 'error',
      'object-shorthand': 'error',
      'prefer-const': ['error', { ignoreReadBeforeAssign: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.ts'],
    languageOptions: {
      parserOptions: { project: ['app/tsconfig.json', 'tsconfig.json', 'bench/empty-shell/tsconfig.json'] },
    },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {
      globals: { console: 'readonly', module: 'readonly', process: 'readonly', self: 'readonly' },
    },
  },
  {
    files: ['{app,core,server}/**/*.ts', 'scripts/**/*.ts'],
    ignores: ['**/*.spec.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.spec.ts', 'test/**/*.ts', 'bench/**/*.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      // Playwright reads a fixture's dependencies from its destructured first argument.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['app/**/*.ts'],
    extends: [angular.configs.tsRecommended],
    processor: angular.processInlineTemplates,
    rules: {
      'no-restricted-imports': [
        'error',
        ...['ion-button', 'ion-radio', 'ion-radio-group', 'ion-checkbox', 'ion-toggle', 'ion-searchbar'].map(
          (name) => ({
            name: `@ionic/angular/${name}`,
            message: 'Use the directive for it in lib/ui.',
          }),
        ),
      ],
    },
  },
  {
    files: ['app/**/*.html'],
    ignores: ['app/src/index.html'],
    plugins: { local: { rules: { 'literal-text': literalText } } },
    rules: { 'local/literal-text': 'error' },
  },
  {
    files: ['app/**/*.html'],
    extends: [angular.configs.templateRecommended, angular.configs.templateAccessibility],
    rules: {
      '@angular-eslint/template/eqeqeq': ['error', { allowNullOrUndefined: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'TextAttribute[name="class"][value=/(^| )(btn|icon-btn|switch|check)( |$)/]',
          message: 'Use ion-button, ion-toggle or ion-checkbox. See "Controls" in docs/app.md.',
        },
        {
          selector: 'Element[name="input"] > TextAttribute[name="type"][value=/^(checkbox|radio)$/]',
          message: 'Use ion-checkbox, ion-toggle or ion-radio-group.',
        },
        {
          selector:
            'Element[name="ion-button"] > :matches(TextAttribute, BoundAttribute)[name=/^(aria-|appRow$)/]',
          message: 'Use the inputs of Button for ARIA states, and put appRow on a span around it.',
        },
      ],
    },
  },
);

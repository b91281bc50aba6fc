import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const MISSING_IN_HERMES = 'The app runs domain code on Hermes, which lacks this API.';

export default defineConfig([
  { ignores: ['dist/', '.data/'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.\\./)+(dev|test|bench)/',
              message: 'The release must work without this directory.',
            },
          ],
        },
      ],
    },
  },
  {
    // Builders of Drizzle and Zod objects, whose types can only be inferred.
    files: ['src/database/schema/*.ts', 'src/**/*schemas.ts', 'src/**/*statements.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\./)',
              message: 'The app bundles domain code, so it imports only domain code.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'process'].map((name) => ({ name, message: MISSING_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'toWellFormed' },
          { property: 'isWellFormed' },
          { property: 'formatToParts' },
          { property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'PluralRules' },
        ].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES })),
      ],
    },
  },
]);

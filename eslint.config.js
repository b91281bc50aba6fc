const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer of `src/` may import only the layers after it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['sync'],
  ['database', 'api'],
  ['services'],
];

const layerZones = LAYERS.flatMap((directories, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((upperDirectory) => ({
      target: directories.map((directory) => `./src/${directory}`),
      from: `./src/${upperDirectory}`,
    })),
);

const MISSING_IN_HERMES = 'Hermes does not implement this API.';

module.exports = defineConfig([
  { ignores: ['server/', '**/dist/', '**/.expo/', '**/*.generated.ts', '.data/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // TypeScript already checks these, and each one parses every imported package.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test'] },
            { target: './src', from: './server', except: ['./src/domain'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'A dev entry point hands stand-ins in.' },
        { name: 'crypto', message: MISSING_IN_HERMES },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'PluralRules' },
        ].map((restriction) => ({ ...restriction, message: MISSING_IN_HERMES })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'The preview entry point hands browser stand-ins in.',
        },
        {
          selector:
            'CallExpression[callee.property.name=/^(map|filter|reduce|some|every|find|forEach|flatMap|toArray)$/]' +
            '[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
    },
  },
]);

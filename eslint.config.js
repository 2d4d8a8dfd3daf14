// Lint rules for all code, including the one-way imports between the layers of src/.
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const USER_INTERFACE = ['screens', 'navigation', 'components'];

/** Forbids `src/<layer>` to import any of `upperLayers`. */
function createLayerZone(layer, upperLayers) {
  return { target: `./src/${layer}`, from: upperLayers.map((name) => `./src/${name}`) };
}

module.exports = defineConfig([
  { ignores: ['dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // i18next and fast-check document their use through the default export.
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', '**/*.spec.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
            { target: './src/domain', from: './src', except: ['./domain'] },
            createLayerZone('services', [...USER_INTERFACE, 'hooks', 'stores']),
            createLayerZone('stores', [...USER_INTERFACE, 'hooks']),
            createLayerZone('hooks', ['screens', 'components']),
            createLayerZone('components', ['screens']),
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*'] }] },
  },
]);

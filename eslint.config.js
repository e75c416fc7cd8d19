const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Forbid the `target` directories to import from the `from` directories. */
function forbidImports(target, from) {
  const prefixWithSource = (directory) => `./src/${directory}`;
  return { target: target.map(prefixWithSource), from: from.map(prefixWithSource) };
}

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**'];

// Metro does no tree shaking, so each of these imports would add 150 to 700 KB to the bundle.
const OVERSIZED_IMPORTS = [
  { name: 'moment-timezone', message: 'Use utils/time, which loads ten years of zone rules.' },
  { name: 'zod', message: 'Use zod/v3: this entry includes every locale and JSON Schema.' },
  {
    name: 'react-native-paper',
    importNames: ['MD3DarkTheme', 'MD3LightTheme'],
    message: "Use DefaultTheme: Paper's Babel plugin keeps the whole library for these names.",
  },
];

module.exports = defineConfig([
  globalIgnores([
    '{.cache,android,ios,server}/',
    '**/dist/',
    '**/.expo/',
    'dev/preview/public/',
    'src/services/generated/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': ['error', { 'newlines-between': 'always', alphabetize: { order: 'asc' } }],
      // tsc checks these, and the plugin parses every imported package to repeat the check.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: OVERSIZED_IMPORTS }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './src'], from: ['./dev', './e2e', './src/testing'] },
            forbidImports(['components', 'hooks', 'services', 'stores', 'utils'], ['screens']),
            forbidImports(['hooks', 'services', 'stores', 'utils'], ['components']),
            forbidImports(['services', 'stores', 'utils'], ['hooks']),
          ],
        },
      ],
    },
  },
  {
    files: ['src/{screens,components,navigation}/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@/services/*', 'axios'],
              allowTypeImports: true,
              message: 'Call services through a hook.',
            },
          ],
        },
      ],
    },
  },
]);

const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// From the top layer to the bottom one. A directory imports only from its own layer and from lower ones.
const LAYERS = [
  ['adapters'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['storage', 'locales'],
  ['domain', 'api'],
  ['constants'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'frontend/tests/**', 'frontend/jest.setup.js'];
// TypeScript, Node and the browser preview have these, so only a phone would show that Hermes does not.
const UNSUPPORTED_INTL_CLASSES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

// Metro does not tree-shake, so each of these adds unused code to the bundle.
const OVERSIZED_IMPORTS = [
  ...['date-fns', 'date-fns/locale', 'lodash', '@expo/vector-icons'].map((name) => ({
    name,
    message: `Import from ${name}/<name>.`,
    allowTypeImports: true,
  })),
  { name: '@hookform/resolvers/yup', message: 'Use useValidatedForm.' },
];

function resolveDirectories(names) {
  return names.map((name) => `frontend/${name}`);
}

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: resolveDirectories(layer),
  from: resolveDirectories(LAYERS.slice(0, index + 1).flat()),
}));

// An area's sections use their own directory, shared/ and ui/. Screens combine the areas.
const sectionZones = readdirSync(`${__dirname}/frontend/components`).map((area) => ({
  target: `frontend/components/${area}`,
  from: 'frontend/components',
  except: area === 'ui' ? ['./ui'] : [...new Set([`./${area}`, './shared', './ui'])],
}));

const boundaryZones = [
  { target: 'frontend', from: ['dev', 'e2e', 'frontend/tests'] },
  // Only entry points choose implementations.
  { target: 'frontend/App.tsx', from: 'frontend/adapters' },
  // The domain is pure. It reads the contract's types and nutrient catalogue, and sends no request.
  { target: 'frontend/domain', from: 'frontend/api', except: ['./generated'] },
];

module.exports = defineConfig([
  globalIgnores(['backend', '**/dist', '**/.expo', 'e2e/output', 'frontend/api/generated']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc reports these faults. The rules would parse every dependency again.
      'import/export': 'off',
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{frontend,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: OVERSIZED_IMPORTS }],
      'no-nested-ternary': 'error',
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_INTL_CLASSES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...boundaryZones, ...layerZones, ...sectionZones] },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly', beforeEach: 'readonly' } },
  },
  // Playwright's fixtures call a function named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer may import only from the layers after it.
const UI_LAYERS = [
  ['native-modules'],
  ['App.tsx', 'navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['constants'],
];
const HEADLESS_LAYERS = [['engine'], ['services'], ['storage'], ['platform'], ['domain']];

const layerPaths = [...UI_LAYERS, ...HEADLESS_LAYERS].map((names) => names.map((name) => `./src/${name}`));
const layerZones = layerPaths.map((target, index) => ({
  target,
  from: ['./dev', './tests', ...layerPaths.slice(0, index).flat()],
}));

module.exports = defineConfig([
  { ignores: ['android', 'build', '**/dist', '**/.expo'] },
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@(dev)?/',
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[source.value='zod']",
          message: "Import 'zod/v3'. The root entry adds every locale to the bundle.",
        },
      ],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**', '**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/native-modules/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Use Clock.getCurrentTime.' },
        { object: 'Platform', property: 'OS', message: 'Pass the implementation in AppDependencies.' },
      ],
    },
  },
  {
    files: HEADLESS_LAYERS.flat().map((name) => `src/${name}/**`),
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*'] }],
      // React Native's timers stop while the screen is off.
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval'],
    },
  },
]);

const reactNative = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const { readdirSync } = require('node:fs');

// Each layer may import only from those after it.
const LAYERS = [
  'routes',
  'screens',
  'components',
  'network',
  'shared',
  'utils',
].map(name => `./src/${name}`);
const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
}));

const areaZones = readdirSync(`${__dirname}/src/screens`).map(area => ({
  target: `./src/screens/${area}`,
  from: './src/screens',
  except: [...new Set([`./${area}`, './common'])],
}));

module.exports = [
  { ignores: ['android', 'ios', 'build', 'vendor'] },
  // The project has no Flow, and that plugin doesn't run on ESLint 9.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: { Buffer: 'readonly' } },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
      'import/extensions': ['.ts', '.tsx'],
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'no-nested-ternary': 'error',
      'no-empty': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import each icon by path. The whole set adds 1.9 MB.',
          allowTypeImports: true,
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**', 'server/**', 'contract/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: './src',
              from: ['./server', './dev', './test', './bench'],
            },
            {
              target: './server',
              from: ['./src', './dev', './test', './bench'],
            },
            {
              target: './contract',
              from: ['./src', './server', './dev', './test', './bench'],
            },
            { target: './src/components', from: './src/network' },
            ...layerZones,
            ...areaZones,
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.test.*'],
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect', 'fc.assert'] },
      ],
    },
  },
];

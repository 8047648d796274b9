const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Ordered from highest to lowest. A layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'constants', 'domain'];
const ENTRY_FILES = ['index.tsx', 'Root.tsx'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'scripts'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `${layer}/ must not import from a higher layer. See docs/architecture.md.`,
}));

const productionZone = {
  target: [...LAYERS, ...ENTRY_FILES],
  from: DEVELOPMENT_DIRECTORIES,
  message: 'Production code must not import development code.',
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/dist-*/', '**/.expo/', 'test-results/', 'expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      'no-nested-ternary': 'error',
      'no-restricted-imports': [
        'error',
        ...['date-fns', '@expo/vector-icons', '@expo-google-fonts/plus-jakarta-sans'].map(
          (name) => ({ name, message: 'Import by subpath. The root import bundles everything.' }),
        ),
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['date-fns'], patterns: ['react', 'react-*', 'expo', 'expo-*'] },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEVICE_MODULES = {
  group: [
    '@react-native-async-storage/async-storage',
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-local-authentication',
    'expo-print',
    'expo-screen-capture',
    'expo-sharing',
  ],
  message: 'Only src/services/device imports device modules. Use the services object.',
};

const FRAMEWORK_MODULES = {
  regex: '^(@?react|@?expo|@gorhom|twrnc|victory|zustand)',
  message: 'This layer is pure JavaScript: no React, React Native, Expo or store.',
};

/** A layer imports only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'store',
  'services',
  'exports',
  'presenters',
  'domain',
];

/** Any layer may import these, and they import no layer. */
const SHARED_DIRECTORIES = ['utils', 'theme', 'constants'];

function createLayerZone(directory, allowedLayers) {
  return {
    target: `./src/${directory}`,
    from: './src',
    except: [...allowedLayers, ...SHARED_DIRECTORIES].map((name) => `./${name}`),
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  };
}

const LAYER_ZONES = [
  ...LAYERS.map((layer, index) => createLayerZone(layer, LAYERS.slice(index))),
  ...SHARED_DIRECTORIES.map((directory) => createLayerZone(directory, [])),
];

const DOMAIN_ZONES = [
  { target: './src/domain/edits', from: './src/domain/reports' },
  {
    target: ['./src/domain/pay', './src/domain/document'],
    from: ['./src/domain/reports', './src/domain/edits'],
  },
].map((zone) => ({
  ...zone,
  message: 'Imports point one way: reports → edits → pay and document.',
}));

const RESTRICTED_ZONES = [
  {
    target: ['./src', './App.js', './index.js'],
    from: ['./dev', './test'],
    message: 'The release must build with dev/ and test/ deleted.',
  },
  ...LAYER_ZONES,
  ...DOMAIN_ZONES,
  {
    target: ['./src/screens', './src/components'],
    from: './src/utils/formatYen.js',
    message: 'Use the useYenFormatter hook, which applies the hidden amounts preference.',
  },
];

module.exports = defineConfig([
  globalIgnores(['build/', 'android/', 'ios/', '**/.expo/']),
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      curly: ['error', 'multi-line'],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: RESTRICTED_ZONES }],
    },
  },
  {
    ignores: ['src/services/device/**', 'test/services/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVICE_MODULES] }] },
  },
  {
    files: ['src/{domain,presenters,exports,utils}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [FRAMEWORK_MODULES] }] },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'localStorage'] },
  },
  {
    files: ['*.config.js', 'dev/**', 'plugins/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**'],
    languageOptions: { globals: globals.jest },
  },
]);

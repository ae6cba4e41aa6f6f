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
  message: 'src/domain is pure JavaScript: no React, React Native, Expo or store.',
};

const RESTRICTED_ZONES = [
  {
    target: ['./src', './App.js', './index.js'],
    from: ['./dev', './test'],
    message: 'The release must build with dev/ and test/ deleted.',
  },
  {
    target: './src/domain',
    from: './src',
    except: ['./domain', './constants', './utils'],
    message: 'src/domain imports no store, service or UI module.',
  },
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
    files: ['src/domain/**'],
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

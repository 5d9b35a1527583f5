import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// Each layer may import only the layers after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['services'],
  ['db', 'print'],
  ['domain'],
  ['config', 'theme', 'utils'],
];

const PHONE_PATTERNS = [
  { regex: '^\\..*/(dev|test|scripts)/', message: 'Phone code must not import dev tooling.' },
  { regex: '^(date-fns|@expo/vector-icons)$', message: 'Import one function or icon set by path.' },
];

const DEVICE_PATTERNS = [
  { regex: '/adapters/', message: 'Only entry points import adapters. Use useDependencies.' },
  {
    regex: '^(expo-(?!router|status-bar)|@react-native-community/)',
    message: 'Device libraries belong in src/adapters.',
  },
];

function restrictLayer(directory, forbiddenDirectories) {
  const layerPatterns = forbiddenDirectories.map((forbiddenDirectory) => ({
    regex: `^(\\.\\./)+(src/)?${forbiddenDirectory}/`,
    message: `${directory} must not import ${forbiddenDirectory}.`,
  }));
  const patterns = [...PHONE_PATTERNS, ...DEVICE_PATTERNS, ...layerPatterns];
  return {
    files: [directory === 'app' ? 'app/**' : `src/${directory}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const layerRules = LAYERS.flatMap((directories, index) =>
  directories.map((directory) => restrictLayer(directory, LAYERS.slice(0, index).flat())),
);

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this.' }));

const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ":not([object.callee.object.name='Object'])[property.name!='next']";

export default [
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.js', 'app/**', 'src/**'],
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        require: 'readonly',
        requestAnimationFrame: 'readonly',
      },
    },
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'Iterator'],
      'no-restricted-imports': ['error', { patterns: PHONE_PATTERNS }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes has no iterator helpers.' },
      ],
    },
  },
  ...layerRules,
];

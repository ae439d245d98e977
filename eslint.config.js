import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', '**/testSupport/**'];
const PRODUCTION_FILES = ['index.js', 'App.js', 'src/**', 'functions/**', 'scripts/**'];

// Each layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['api', 'uploads', 'imaging'],
  ['styles', 'utilities'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports go one way; see docs/architecture.md.',
}));

const ICON_ROOT = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>; the package root bundles every icon.',
};
const FIREBASE = { regex: '^firebase/', message: 'Only src/api imports firebase.' };
const REACT = {
  regex: '^(react|react-native|react-redux|expo.*)$',
  message: 'This directory runs without React and without a device.',
};

const HERMES_MESSAGE = 'Hermes lacks this, although Node and the browser have it.';
const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'crypto',
  'document',
  'Intl',
  'Iterator',
  'WebAssembly',
];
const METHODS_MISSING_IN_HERMES = ['fromAsync', 'groupBy', 'throwIfAborted', 'toSorted'];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: [ICON_ROOT], patterns }] },
  };
}

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'dev/.data',
    'dev/public',
    'test-results',
  ]),
  js.configs.recommended,
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      // These parse every imported package, which takes minutes; the bundles and tests cover them.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // The resolver does not read package "exports", so only relative paths are checked.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['*.config.*', '{functions,dev,tests,scripts,benchmarks}/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**', ...TEST_FILES], languageOptions: { globals: globals.jest } },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: ['./dev', './tests'], message: 'A release has no dev code.' },
            { target: './src', from: './functions', except: ['./shared'] },
            { target: './functions', from: './src' },
            { target: LAYERS.flat(), from: './src/services', message: 'The entry passes these.' },
            ...layerZones,
          ],
        },
      ],
    },
  },
  {
    files: ['App.js', 'index.js', 'src/**', 'functions/shared/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_MISSING_IN_HERMES.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_IN_HERMES.map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
    },
  },
  restrictImports(['App.js', 'src/**'], [FIREBASE]),
  restrictImports(['src/api/**'], [REACT]),
  restrictImports(['src/{imaging,uploads}/**'], [FIREBASE, REACT]),
]);

import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

// A folder may import those in its own row and in the rows below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['modes'],
  ['components'],
  ['state'],
  ['session'],
  ['speech', 'sync', 'billing'],
  ['api', 'storage'],
  ['platform'],
  ['rules'],
];
const LEAVES = ['styles', 'locales', 'config.js'];
const WITHOUT_REACT = ['rules', 'session', 'speech', 'sync', 'billing', 'api', 'storage'];
const TESTS = ['**/*.test.js', '**/testing/**'];
// Screens lay out. Writing data and checking plans are for state/.
const BEHIND_STATE = [
  { regex: '^(\\.\\./)+(storage|api|sync|billing)/' },
  { regex: '/(state|rules)/', importNamePattern: '^(current|require|useLibrary|missingTier)' },
];

const inSource = (names) => names.map((name) => `./src/${name}`);
const zones = [
  ...LAYERS.slice(1).map((layer, above) => ({
    target: inSource(layer),
    from: inSource(LAYERS.slice(0, above + 1).flat()),
  })),
  { target: inSource(LEAVES), from: inSource(LAYERS.flat()) },
  { target: './src/rules', from: inSource(LEAVES) },
  { target: './src/sync', from: './src/storage', except: ['./library.js'] },
  { target: './src', from: ['./server', './bin', './scripts'] },
  { target: ['./server', './bin'], from: './src', except: ['./rules'] },
];

export default [
  { ignores: ['dist/', '.cache/', '.expo/', 'android/', 'ios/'] },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      'import/named': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // These guard the React Compiler, which the app does not use.
      'react-hooks/refs': 'off',
      'react-hooks/preserve-manual-memoization': 'off',
    },
  },
  { ignores: TESTS, rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  {
    files: WITHOUT_REACT.map((name) => `src/${name}/**`),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@react-*'] },
      ],
    },
  },
  {
    files: ['src/screens/**', 'src/modes/**', 'src/components/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: BEHIND_STATE }],
      'no-restricted-properties': ['error', { property: 'setState' }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/styles/theme.js', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from src/styles/theme.js.',
        },
      ],
    },
  },
  {
    files: ['**/*.phone.test.js', 'src/**/testing/**'],
    languageOptions: { globals: globals.jest },
  },
];

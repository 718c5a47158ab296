import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const REACT_FILES = ['Application/Mobile/**/*.js', 'dev/**/*.js'];
const PHONE_FILES = ['Application/Mobile/**/*.js', 'Application/Contract/**/*.js'];
const TEST_FILES = ['**/__tests__/**', '**/test/**'];
const BUILD_FILES = ['**/*.config.js', 'Application/Mobile/plugins/**'];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_GLOBALS = [
  'crypto',
  'WebAssembly',
  'Iterator',
  'Buffer',
  'FinalizationRegistry',
  'SharedArrayBuffer',
  'window',
  'document',
  'localStorage',
  'sessionStorage',
  'indexedDB',
];
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];
const ITERATOR_HELPER_SYNTAX = {
  selector:
    'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
    '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])',
  message: 'Hermes does not implement iterator helpers; spread the iterator into an array.',
};
const COLOR_LITERAL_SYNTAX = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Declare colors in constants/theme.js.',
};

const DEV_IMPORTS = {
  group: ['**/dev/**', '@pocketcue/dev', '@pocketcue/dev/**'],
  message: 'Production code must not import dev/; the dev entry point injects its fakes.',
};
const STORAGE_IMPORTS = {
  group: ['expo-sqlite', 'expo-file-system', '@react-native-async-storage/*', '**/tools/db/**'],
  message: 'Components access SQL and storage through the hooks in tools/.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(@?react|@?expo|@tanstack|zustand)',
  message: 'Rules and the contract are pure modules.',
};
const CLOCK_SYNTAX = {
  selector:
    'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name=/^Date(Time)?$/][property.name="now"]',
  message: 'Take the current time as an argument.',
};

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/coverage/', 'e2e/output/']),
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { ignores: PHONE_FILES, languageOptions: { globals: globals.node } },
  { files: REACT_FILES, extends: [expoConfig] },
  { files: [...BUILD_FILES, ...TEST_FILES], languageOptions: { globals: globals.node } },
  { files: ['**/__tests__/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['Application/**/*.js'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: PHONE_FILES,
    ignores: [...TEST_FILES, ...BUILD_FILES],
    rules: {
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_SYNTAX, COLOR_LITERAL_SYNTAX],
    },
  },
  {
    files: ['Application/Mobile/constants/theme.js'],
    rules: { 'no-restricted-syntax': ['error', ITERATOR_HELPER_SYNTAX] },
  },
  {
    files: ['Application/Mobile/components/**/*.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, STORAGE_IMPORTS] }],
      'no-restricted-syntax': [
        'error',
        ITERATOR_HELPER_SYNTAX,
        COLOR_LITERAL_SYNTAX,
        {
          selector: 'CallExpression[callee.name="fetch"]',
          message: 'Components call the relay through the hooks in tools/.',
        },
      ],
    },
  },
  {
    files: ['Application/Mobile/tools/rules/**/*.js', 'Application/Contract/*.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, FRAMEWORK_IMPORTS] }],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_SYNTAX, COLOR_LITERAL_SYNTAX, CLOCK_SYNTAX],
    },
  },
]);

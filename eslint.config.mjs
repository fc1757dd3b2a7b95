import { existsSync, readdirSync } from 'node:fs';

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A layer imports only the layers after it. */
const layers = ['app', 'usecases', 'repositories', 'clients', 'entities', 'generated'];
const screensDirectory = 'src/app/screens';
const screenNames = existsSync(screensDirectory) ? readdirSync(screensDirectory) : [];

const importZones = [
  ...layers.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: layers.slice(0, index + 1).map((higherLayer) => `src/${higherLayer}`),
    message: `Imports point one way: ${layers.join(' > ')}.`,
  })),
  {
    target: 'src/infrastructures',
    from: ['src/app', 'src/usecases', 'src/repositories'],
    message: 'An adapter imports only clients and entities.',
  },
  {
    target: ['src/main.tsx', ...layers.map((layer) => `src/${layer}`)],
    from: 'src/infrastructures',
    message: 'Only an entry point imports an adapter. Use its interface from src/clients.',
  },
  { target: ['src', 'index.js'], from: ['dev', 'test', 'e2e', 'scripts'], message: 'The release contains only src.' },
  ...screenNames.map((screenName) => ({
    target: `${screensDirectory}/${screenName}`,
    from: screensDirectory,
    except: [screenName],
    message: 'A screen imports no sibling screen. Move the shared part to src/app/components.',
  })),
];

const nativeIoPackages = [
  '@bam.tech/react-native-image-resizer',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-compressor',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-webview',
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'output', 'vendor', 'src/generated', 'server', '**/dist']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: { 'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })] },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['{src,dev,room,test}/**'],
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**'],
    rules: { 'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass the behaviour in from dev.' }] },
  },
  {
    files: ['src/**'],
    ignores: ['src/infrastructures/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...nativeIoPackages.map((name) => ({ name, message: 'Only src/infrastructures imports native I/O.' })),
      ],
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const DEV_IMPORTS = {
  group: ['**/dev/**', 'maplibre-gl', 'react-dom', 'react-dom/*', 'react-native-web'],
  message: 'Production code must not depend on dev/ or on the browser preview.',
};

const NATIVE_IMPORTS = {
  group: [
    '**/device/**',
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@rnmapbox/maps',
    '@sentry/*',
    'expo-*',
    '!expo-image',
    'react-native-config',
    'react-native-keychain',
    'react-native-permissions',
    'react-native-sensors',
    'react-native-share',
    'react-native-sound',
    'react-native-tts',
  ],
  message: 'Only src/device/ imports native libraries. Use the Services object.',
};

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'server',
    '**/dist',
    '**/.expo',
    'playwright-report',
    'src/shared/api/generated',
  ]),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'smart'],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, NATIVE_IMPORTS] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression > Literal[value='web'], Property[key.name='web']",
          message: 'src/ must not branch on the web platform. Hand in a stand-in from dev/.',
        },
      ],
    },
  },
  {
    files: ['index.ts', 'src/device/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['src/**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'src/ must not contain a .web file.' },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      // Jest's asymmetric matchers are typed `any`, and `expect` receives unbound mock methods.
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
);

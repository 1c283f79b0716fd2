// Lint rules for all JavaScript and TypeScript, including the app's import boundaries.
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import accessibility from 'eslint-plugin-react-native-a11y';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = 'packages/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const SOURCE_RESTRICTIONS = [
  {
    regex: '(^|/)(dev|tests)/',
    message: 'src/ must not import dev/ or tests/.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: the root adds 1.9 MB.',
  },
];

const NATIVE_RESTRICTION = {
  regex:
    'adapters/native|^@notifee/|^@react-native-(community|async-storage)/|^react-native-(config|image-picker|keychain|maps|permissions)$',
  message: 'Reach device features through useDeviceAdapters.',
};

/** Forbids value imports from `layers` in the source directory `directory`. */
function restrictLayers(directory, layers) {
  return restrictImports(`${directory}/**`, [
    NATIVE_RESTRICTION,
    {
      regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
      allowTypeImports: true,
      message: `${directory}/ may import only types from ${layers.join(', ')}.`,
    },
  ]);
}

function restrictImports(glob, patterns) {
  return {
    files: [`${SOURCE}/${glob}`],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...SOURCE_RESTRICTIONS, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    'packages/server',
    'packages/mobile/{android,ios}',
    `${SOURCE}/services/generated`,
    '**/{coverage,test-results,playwright-report,.data}',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['packages/mobile/index.js'],
    extends: [typescript.configs.recommended],
    languageOptions: { globals: { __DEV__: 'readonly' } },
  },
  {
    files: ['packages/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks, 'react-native-a11y': accessibility },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native-a11y/has-valid-accessibility-actions': 'error',
      'react-native-a11y/has-valid-accessibility-descriptors': 'error',
      'react-native-a11y/has-valid-accessibility-role': 'error',
      'react-native-a11y/has-valid-accessibility-state': 'error',
      'react-native-a11y/has-valid-accessibility-value': 'error',
      'react-native-a11y/no-nested-touchables': 'error',
    },
  },
  restrictImports('**', [NATIVE_RESTRICTION]),
  restrictImports('adapters/native/**', []),
  restrictLayers('screens', ['services', 'store']),
  restrictLayers('components', ['services', 'store', 'screens']),
  restrictLayers('hooks', ['screens', 'components']),
  restrictLayers('services', ['screens', 'components', 'hooks']),
  restrictLayers('helpers', [
    'screens',
    'components',
    'hooks',
    'services',
    'store',
  ])
);

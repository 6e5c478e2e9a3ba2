import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

/** The globals of browsers and of Node that a phone has too, and that cannot reach a network. */
const PORTABLE = [
  'AbortController',
  'AbortSignal',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'clearInterval',
  'clearTimeout',
  'queueMicrotask',
  'setInterval',
  'setTimeout',
];

const unportable = Object.keys({ ...globals.browser, ...globals.node })
  .filter((name) => !PORTABLE.includes(name) && !(name in globals.builtin))
  .map((name) => ({ name, message: 'Shipped code reaches the system only through a port.' }));

/** Hermes implements only Collator, DateTimeFormat, NumberFormat and getCanonicalLocales. */
const UNSUPPORTED_INTL_MEMBERS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const UNSUPPORTED_INTL_METHODS = ['formatRange', 'formatRangeToParts', 'formatToParts'];
const UNSUPPORTED_GLOBALS = ['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer'];
const HERMES_MESSAGE = 'Hermes does not provide this on both platforms.';

/** The methods of expo-file-system and react-native-tcp-socket that open an outgoing connection. */
const NETWORK_METHODS = [
  { property: 'createDownloadTask' },
  { property: 'createUploadTask' },
  { property: 'downloadFileAsync' },
  { property: 'connectTLS' },
  { property: 'createConnection' },
  { object: 'TcpSocket', property: 'connect' },
];
const NETWORK_MESSAGE = 'The model download is the only outgoing connection.';

export default defineConfig(
  globalIgnores(['build', 'dist', 'dev/dist', 'android', 'ios', 'test-results', '**/.expo']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'pages/tsconfig.json', 'dev/tsconfig.json'] },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-unnecessary-type-parameters': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // Objects here are closures. None uses `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...unportable,
        ...UNSUPPORTED_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        'globalThis',
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Use the cipher port.' },
        ...UNSUPPORTED_INTL_MEMBERS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...NETWORK_METHODS.map((method) => ({ ...method, message: NETWORK_MESSAGE })),
        ...UNSUPPORTED_INTL_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.name=/^(uuid|v4)$/][arguments.length=0]',
          message: 'Hermes has no `crypto` global. Pass `random` from the cipher port.',
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon from its own file.',
        },
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal'],
          message: 'Use `useDialogs`, which a lock takes down.',
        },
        {
          name: 'drizzle-orm/sqlite-core',
          importNames: ['blob'],
          message: '`blob` requires `Buffer`, which Hermes lacks. Use `customType`.',
        },
      ],
    },
  },
  {
    // expo-crypto declares that `AESEncryptionKey.import` returns that class's base type.
    files: ['src/phone/cipher.ts'],
    rules: { '@typescript-eslint/no-unsafe-class-instance-assignment': 'off' },
  },
  {
    files: [...TESTS, '**/*.{js,cjs,mjs,mts}'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
);

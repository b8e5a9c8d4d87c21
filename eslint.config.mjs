import expo from 'eslint-config-expo/flat.js';
import lingui from 'eslint-plugin-lingui';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { floors } from './scripts/eslint-floors.mjs';

const TESTS = ['**/__tests__/**', '**/testing/**', 'e2e/**'];
const UI = ['react', 'react/*', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-*/*'];
const DEVICE = [
  'expo-*',
  '!expo-status-bar',
  '!expo-splash-screen',
  '@react-native-async-storage/*',
  '@sentry/*',
];

/** All that a technician can meet. */
const TRANSLATED =
  'apps/mobile/src/{roles/technician,account,components,navigation,runtime,platform}/**';
/** Only an admin or a crash report meets the words of these. */
const ENGLISH_ONLY = [
  'apps/mobile/src/components/{fact,menu,print-page*,lists/table,lists/use-shown}.tsx',
  'apps/mobile/src/components/forms/{clash-panel,day-picker,picker-input*}.tsx',
  'apps/mobile/src/components/forms/use-{draft-form,kept-across-sign-in}.ts',
  'apps/mobile/src/components/sheets/use-leave-guard.tsx',
  'apps/mobile/src/platform/{files*,sqlite-worker.ts,storage-error.ts}',
];

const ban = (message, ...group) => ({ group, message });
const noServer = ban(
  'Imports run mobile → client → domain ← api.',
  '@dispatch/api',
  '@dispatch/api/*',
  '**/apps/**',
);
const noClient = ban(
  'Imports run mobile → client → domain ← api.',
  '@dispatch/client',
  '@dispatch/mobile',
);
const noDevice = ban('Only src/platform touches the device.', ...DEVICE);
const noTestCode = ban('Test support stays out of the product.', '@dispatch/testing/*');
const noReact = ban('The background task runs this with no React.', 'react');

function restrict(files, ...patterns) {
  return {
    files: [files],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [noTestCode, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'data', 'test-results']),
  expo,
  typescript.configs.strict,
  {
    rules: {
      // The compiler and the bundlers already check these, in a fraction of the time.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: [...TESTS, '**/*.config.js', '**/*.cjs'],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['{apps,packages}/*/src/**'],
    ignores: ['**/__tests__/**'],
    plugins: { local: { rules: { floors } } },
    rules: { 'local/floors': 'error' },
  },
  {
    files: ['packages/{domain,client}/src/**', 'apps/mobile/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'fromAsync', 'toArray'].map((property) => ({
          property,
          message: 'Hermes, the phones’ JavaScript engine, lacks this.',
        })),
      ],
    },
  },
  {
    files: [TRANSLATED],
    ignores: [...TESTS, ...ENGLISH_ONLY],
    plugins: { lingui },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ImportDeclaration[source.value='react-native'] > [imported.name='Text'][local.name='Text']",
          message: 'Use components/text, which follows Large text.',
        },
      ],
      'lingui/t-call-in-function': 'error',
      'lingui/no-expression-in-message': 'error',
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // One word that does not start with a capital is a code, and so is one in capitals.
          ignore: [
            '^\\s*[^A-Z\\s]\\S*\\s*$',
            '^[A-Z\\d_]+$',
            '^Service Dispatch$',
            '^linear-gradient',
          ],
          ignoreNames: [
            'name',
            'initialRouteName',
            'type',
            'key',
            'testID',
            'style',
            'overflow',
            'padding',
            'border',
            'background',
            'fontFamily',
          ],
          ignoreFunctions: [
            'open',
            'navigation.*',
            '*Actions.*',
            'StyleSheet.create',
            'matchMedia',
            'require*Module',
          ],
        },
      ],
    },
  },
  // Playwright's fixtures call a function named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  restrict(
    'packages/domain/**',
    noServer,
    noClient,
    ban('The domain does no I/O.', 'node:*', 'axios', ...UI),
  ),
  restrict('packages/client/src/**', noServer, ban('The client runs anywhere.', 'node:*', ...UI)),
  restrict('apps/api/**', noClient, ban('The server draws nothing.', ...UI)),
  restrict('apps/mobile/src/**', noServer, noDevice),
  restrict('apps/mobile/src/platform/**', noServer),
  restrict('apps/mobile/src/runtime/**', noServer, noDevice, noReact),
  restrict('demo/**'),
);

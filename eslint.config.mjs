import js from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const devBoundary = { regex: '^(@locumfolio/dev|(\\.\\./)+dev)(/|$)', message: 'Only tests and dev/ import dev/.' };
const testingBoundary = { regex: '/testing(/|$)', message: 'Only tests and dev/ import test helpers.' };
const iconBarrel = { regex: '^lucide-react-native$', allowTypeImports: true, message: 'Import icons singly.' };

/** Dependencies point one way: features -> store -> sync -> domain; formats -> domain; backend -> domain. */
function restrictImports(files, forbiddenPattern) {
  const layerBoundary = { regex: forbiddenPattern, message: 'This layer must not depend on that module.' };
  const patterns = [devBoundary, testingBoundary, iconBarrel, layerBoundary];
  return { files, ignores: TEST_FILES, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/build',
    '**/.cache',
    '**/.data',
    '**/test-results',
    '**/playwright-report',
    'mobile/ios',
    'mobile/android',
  ]),
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.native.json', 'tsconfig.web.json', 'tsconfig.node.json', 'dev/benchmarks/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,mjs}', '**/vite.config.ts', ...TEST_FILES],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off', '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*'] }] },
  },
  {
    files: ['mobile/src/**', 'web/src/**', 'dev/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Take colours from @locumfolio/theme.' },
      ],
    },
  },
  restrictImports(['packages/domain/src/**', 'packages/theme/src/**'], '^(react|firebase|node:|@locumfolio/)'),
  restrictImports(['packages/sync/src/**'], '^(react|firebase|node:|@locumfolio/(?!domain))'),
  restrictImports(['packages/formats/src/**'], '^(react|firebase|node:|@locumfolio/(?!domain|theme))'),
  restrictImports(['backend/src/**'], '^@locumfolio/(?!domain)'),
  restrictImports(['web/src/**'], '^@locumfolio/backend|/native/'),
  restrictImports(['mobile/index.js', 'mobile/src/**'], '^@locumfolio/(backend|web)'),
  restrictImports(['mobile/src/features/**'], '^@locumfolio/(backend|web)|^firebase|\\.\\./native/'),
  restrictImports(['mobile/src/{ui,store,services}/**'], '^@locumfolio/(backend|web)|\\.\\./(features|native)/'),
);

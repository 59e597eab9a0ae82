const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const APP = './apps/mobile/src';
const TEST_FILES = ['**/*.test.ts?(x)', '**/test/**', 'e2e/**', 'playwright.config.ts'];
const PHONE_FILES = ['apps/mobile/**/*.ts?(x)', 'packages/**/*.ts'];

/** Files in `target` must not import from `from`. See "Layout" in docs/architecture.md. */
const IMPORT_ZONES = [
  {
    target: ['./apps', './packages'],
    from: ['./dev', './bench', './e2e', './apps/mobile/test', './packages/domain/test', './packages/database/test'],
  },
  { target: './packages', from: './apps' },
  ...readdirSync('packages').map((name) => ({
    target: `./packages/${name}`,
    from: './packages',
    except: [...new Set(['./domain', `./${name}`])],
  })),
  { target: './apps/server', from: './packages', except: ['./domain'] },
  { target: './apps/server', from: './apps/mobile' },
  { target: './apps/mobile', from: './apps/server' },
  {
    target: readdirSync(APP)
      .filter((name) => name !== 'adapters')
      .map((name) => `${APP}/${name}`),
    from: `${APP}/adapters`,
  },
  {
    target: ['ui', 'data', 'lib', 'services', 'adapters'].map((name) => `${APP}/${name}`),
    from: [`${APP}/features`, `${APP}/shell`],
  },
  { target: `${APP}/features`, from: [`${APP}/app`, `${APP}/shell`] },
  ...readdirSync(`${APP}/features`).map((name, _, featureNames) => ({
    target: `${APP}/features/${name}`,
    from: `${APP}/features`,
    except: [`./${name}`, ...featureNames.map((otherName) => `./${otherName}/index.ts`)],
  })),
];

const HERMES_MESSAGE = 'Hermes does not have this.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'dev/public/sqlite', 'apps/mobile/{android,ios}']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'no-nested-ternary': 'error',
      // The type check covers these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts?(x)'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map((config) => config.rules)),
      // An implementation of an asynchronous interface need not await anything.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: PHONE_FILES,
    ignores: [...TEST_FILES, 'packages/database/src/node/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'Worker', 'window', 'document'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'fromAsync', 'formatToParts', 'toHuman', 'toRelative', 'modifyEnd'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...['ListFormat', 'RelativeTimeFormat', 'Locale', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'import/no-nodejs-modules': 'error',
    },
  },
  {
    files: PHONE_FILES,
    ignores: [...TEST_FILES, 'packages/database/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>.',
            },
          ],
          patterns: [{ group: ['kysely', 'rxdb'], message: 'SQL and RxDB belong in packages/database.' }],
        },
      ],
    },
  },
  {
    files: ['packages/database/src/**'],
    ignores: [...TEST_FILES, 'packages/database/src/{storage,replication}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['rxdb'], message: 'Only storage and replication import RxDB.' }] },
      ],
    },
  },
]);

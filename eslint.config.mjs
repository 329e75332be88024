import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const APP_LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services', 'storage'],
  ['utils', 'constants', 'types'],
];
const WORKSPACES_OFF_LIMITS = {
  core: ['server', 'mobile', 'dev', 'test', 'bench'],
  server: ['mobile', 'dev', 'test', 'bench'],
  mobile: ['server', 'dev', 'test', 'bench'],
  dev: ['test', 'bench'],
  bench: ['test'],
};

const inApp = (folders) => folders.map((folder) => `mobile/${folder}`);

/** Imports run one way: between workspaces, and down the app's layers. Only an entry imports `platform/`. */
const zones = [
  ...Object.entries(WORKSPACES_OFF_LIMITS).map(([target, from]) => ({ target, from })),
  ...APP_LAYERS.map((layer, depth) => ({
    target: inApp(layer),
    from: inApp(['platform', ...APP_LAYERS.slice(0, depth).flat()]),
  })),
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'var/', 'test/test-results/']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile/tsconfig.json` } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type checker covers these.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules), {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    }),
  },
  {
    files: ['mobile/{app,components,hooks,context,platform}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
  {
    // This code runs in Node, not through Metro, and draws pages with Preact, which takes HTML's attribute names.
    files: ['{server,dev/server,test,bench}/**'],
    rules: {
      'react/no-unknown-property': 'off',
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
    },
  },
);

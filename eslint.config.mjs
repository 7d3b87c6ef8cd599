import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Imports run one way, and the product never reaches a stand-in. */
const MAY_IMPORT = {
  core: [],
  assistant: ['core'],
  server: ['core', 'assistant'],
  app: ['core'],
};
const WORKSPACES = [...Object.keys(MAY_IMPORT), 'dev', 'test', 'bench'];

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: WORKSPACES.filter(name => name !== target && !allowed.includes(name)),
}));

export default defineConfig(
  globalIgnores(['**/dist', '.data', 'app/android', 'app/ios', '**/test-results']),
  js.configs.recommended,
  { files: ['app/**/*.{js,ts,tsx}', 'test/**/*.tsx'], extends: [reactNative] },
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-void': 'off',
    },
  },
  {
    files: ['**/*.cjs', 'app/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);

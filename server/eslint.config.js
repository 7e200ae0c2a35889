import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', 'test/**'];
const featureNames = readdirSync(new URL('src/modules', import.meta.url));

// Imports point one way: routes, website and jobs; commands; services; models and providers.
const layerZones = [
  { target: './src', from: ['./dev', './bench', './test'] },
  {
    target: ['./src/database', './src/providers', './src/lib'],
    from: ['./src/modules', './src/commands'],
  },
  { target: ['./src/modules', './src/commands'], from: ['./src/jobs', './src/website'] },
  { target: './src/modules/*/!(*routes).ts', from: './src/commands/**' },
  ...featureNames.map((name) => ({
    target: `./src/modules/!(${name})/**`,
    from: `./src/modules/${name}/*{service,routes}.ts`,
    message: 'A feature only reads from another. A write that spans features is a command.',
  })),
];

export default defineConfig(
  { ignores: ['dist/', 'data/'] },
  eslint.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      curly: ['error', 'multi-line'],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['**/*.ts'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: layerZones },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'findOrCreate', message: 'It opens a transaction outside the write mutex.' },
      ],
    },
  },
  {
    // A deployment installs no devDependencies.
    files: ['{src,migrations}/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  { files: [...TEST_FILES, '**/*.js'], extends: [tseslint.configs.disableTypeChecked] },
  { files: ['*.js'], languageOptions: { globals: { URL: 'readonly' } } },
);

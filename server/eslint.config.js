import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.ts', 'test/**'];

/** The areas of `src/modules`, lowest first. An area imports only from those before it. */
const AREAS = [
  'accounts',
  'catalog',
  'tracking',
  'social',
  'lists',
  'alerts',
  'reports',
  'imports',
];

/** The directories of `src`, lowest layer first. A layer imports only from itself and those before it. */
const LAYERS = [
  ['lib'],
  ['billing', 'database', 'http', 'mail', 'providers', 'push'],
  ...AREAS.map((area) => [`modules/${area}`]),
  ['catalog-sync'],
  ['commands'],
  ['admin', 'jobs', 'routes', 'website'],
];

const MAX_RAW_SQL_FILE_COUNT = 20;

function listSourceEntries(directory, options) {
  return readdirSync(new URL(`src/${directory}`, import.meta.url), options);
}

assert.deepEqual(listSourceEntries('modules'), AREAS.toSorted(), 'AREAS must list src/modules');

const rawSqlFiles = [
  ...['backup', 'connection', 'database', 'migrate'].map((name) => `database/${name}.ts`),
  ...listSourceEntries('', { recursive: true }).filter((path) => path.endsWith('-sql.ts')),
].map((path) => `src/${path}`);
assert(
  rawSqlFiles.length <= MAX_RAW_SQL_FILE_COUNT,
  `${rawSqlFiles.length} files have raw SQL; the limit is ${MAX_RAW_SQL_FILE_COUNT}`,
);

const layerPaths = LAYERS.map((layer) => layer.map((directory) => `./src/${directory}`));
const features = AREAS.flatMap((area) =>
  listSourceEntries(`modules/${area}`).map((name) => ({ area, name })),
);
const layerZones = [
  { target: './src', from: ['./dev', './bench', './test'] },
  ...layerPaths.slice(0, -1).map((target, index) => ({
    target,
    from: layerPaths.slice(index + 1).flat(),
    message: 'Imports point from a later entry of LAYERS or AREAS to an earlier one.',
  })),
  ...features.map(({ area, name }) => ({
    target: `./src/modules/*/!(${name})/**`,
    from: `./src/modules/${area}/${name}/*service.ts`,
    message: 'A feature only reads from another. A write that spans features is a command.',
  })),
];

const separateConnections = ['findOrCreate', 'transaction'].map((property) => ({
  property,
  message: 'It opens a connection outside the write mutex. Use runWriteTransaction.',
}));
const writeWithoutReplanning = {
  property: 'runWriteTransaction',
  message: 'Use runUserWrite, so that the alerts of the user are planned again.',
};
const modelsBeforeTransaction = {
  selector:
    "VariableDeclaration[declarations.0.init.property.name='models'] ~ :has(Identifier[name=/^(runWriteTransaction|applyMutation)$/])",
  message: 'Models that are read before a transaction starts are not part of it.',
};
const rawSql = {
  selector: [
    'CallExpression[callee.property.name=/^(selectRows|selectJson|executeStatement|query)$/]',
    "ImportDeclaration[source.value='sequelize'] > [imported.name='literal']",
  ].join(', '),
  message: 'Use a model. Raw SQL belongs in one of the few *-sql.ts files.',
};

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
      'no-restricted-properties': ['error', ...separateConnections],
      'no-restricted-syntax': ['error', modelsBeforeTransaction],
    },
  },
  {
    files: ['{src,dev}/**/*.ts'],
    ignores: [...TEST_FILES, ...rawSqlFiles],
    rules: { 'no-restricted-syntax': ['error', modelsBeforeTransaction, rawSql] },
  },
  {
    files: ['src/commands/tracking/*.ts'],
    rules: {
      'no-restricted-properties': ['error', ...separateConnections, writeWithoutReplanning],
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

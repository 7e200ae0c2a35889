import { Mutex } from 'async-mutex';
import { AsyncLocalStorage } from 'node:async_hooks';
import { QueryTypes, Sequelize, Transaction, type Options } from 'sequelize';

import { migrations } from '../../migrations/index.js';
import { applyMigrations, assertMigrationsApplied } from './migrate.js';
import { defineModels, type Models } from './models/index.js';
import { readerDriver } from './reader-driver.js';
import { createReaderPool } from './reader-pool.js';

/** Values for the `$name` placeholders of a statement. An array is bound as JSON for `json_each`. */
export type SqlParameters = Record<string, string | number | boolean | null | readonly unknown[]>;

export interface Database {
  models: Models;
  /** Serializes write transactions. Called inside one, it runs `callback` as part of it. */
  runWriteTransaction<Result>(callback: () => Promise<Result>): Promise<Result>;
  /** Returns raw rows: booleans are 0 or 1 and JSON columns are strings. */
  selectRows<Row extends object>(sql: string, parameters?: SqlParameters): Promise<Row[]>;
  /** Parses the `json` column of a one-row result, which is faster than `selectRows` for long lists. */
  selectJson<Value>(sql: string, parameters?: SqlParameters): Promise<Value>;
  /** Runs a raw write statement; call it inside `runWriteTransaction`. */
  executeStatement(sql: string, parameters?: SqlParameters): Promise<void>;
  /** Makes the SQLite file at `filePath` readable as `schemaName` outside transactions. */
  attachFile(filePath: string, schemaName: string): Promise<void>;
  close(): Promise<void>;
}

/** A busy server releases the write lock only briefly between its transactions. */
const SECOND_PROCESS_LOCK_ATTEMPT_COUNT = 120;
/** Leaves one of libuv's four threads for the writer and for compression. */
const READER_COUNT = 3;
const PAGE_CACHE_SIZE_KIB = 12_000;

// Sequelize reads the current transaction from this store, so callers never pass it.
const transactionStorage = new AsyncLocalStorage<Map<string, unknown>>();
Sequelize.useCLS({
  run: (callback: (context: unknown) => void) => {
    const context = new Map<string, unknown>();
    transactionStorage.run(context, callback, context);
  },
  bind: (callback: (...args: unknown[]) => unknown) => AsyncLocalStorage.bind(callback),
  get: (key: string) => transactionStorage.getStore()?.get(key),
  set: (key: string, value: unknown) => transactionStorage.getStore()?.set(key, value),
});

function isInTransaction(): boolean {
  return Boolean(transactionStorage.getStore()?.get('transaction'));
}

/** Keeps the parameters that `sql` names, because SQLite rejects any other. */
function createBindings(sql: string, parameters: SqlParameters = {}): Record<string, unknown> {
  const bindings: Record<string, unknown> = {};
  for (const placeholder of new Set(sql.match(/\$\w+/g))) {
    const name = placeholder.slice(1);
    const value = parameters[name];
    bindings[name] = Array.isArray(value) ? JSON.stringify(value) : value;
  }
  return bindings;
}

interface ConnectionOptions extends Pick<Options, 'dialectModule'> {
  /** Each attempt waits one second for another process's write lock. */
  lockAttemptCount?: number;
}

export function createSequelize(
  storagePath: string,
  { dialectModule, lockAttemptCount = 10 }: ConnectionOptions = {},
): Sequelize {
  const sequelize = new Sequelize({
    dialect: 'sqlite',
    dialectModule,
    storage: storagePath,
    logging: false,
    transactionType: Transaction.TYPES.IMMEDIATE,
    retry: { max: lockAttemptCount, match: [/SQLITE_BUSY/], backoffExponent: 1 },
    define: { underscored: true, timestamps: false, freezeTableName: true },
  });
  // After a failed COMMIT, destroyConnection leaves the SQLite connection open with its write lock.
  const { connectionManager } = sequelize;
  connectionManager.destroyConnection = (connection) => {
    connectionManager.releaseConnection(connection);
    return Promise.resolve();
  };
  return sequelize;
}

/** `sequelize` serves the models and transactions. Raw reads outside a transaction use a pool. */
async function createDatabase(sequelize: Sequelize, storagePath: string): Promise<Database> {
  const readers = Array.from({ length: READER_COUNT }, () =>
    createSequelize(storagePath, { dialectModule: readerDriver }),
  );
  const instances = [...readers, sequelize];
  for (const instance of instances) {
    await instance.query(`PRAGMA cache_size = -${PAGE_CACHE_SIZE_KIB}`);
    // Shared connections only read, so a write outside runWriteTransaction fails at once.
    await instance.query('PRAGMA query_only = ON');
  }

  const runOnReader = createReaderPool(readers);
  const writeMutex = new Mutex();

  function selectRows<Row extends object>(sql: string, parameters?: SqlParameters): Promise<Row[]> {
    const runQuery = (instance: Sequelize): Promise<Row[]> =>
      instance.query<Row>(sql, { type: QueryTypes.SELECT, bind: createBindings(sql, parameters) });
    return isInTransaction() ? runQuery(sequelize) : runOnReader(runQuery);
  }

  return {
    models: defineModels(sequelize),
    runWriteTransaction: (callback) =>
      isInTransaction()
        ? callback()
        : writeMutex.runExclusive(() => sequelize.transaction(callback)),
    selectRows,
    selectJson: async <Value>(sql: string, parameters?: SqlParameters) => {
      const [row] = await selectRows<{ json: string }>(sql, parameters);
      return JSON.parse(row?.json ?? 'null') as Value;
    },
    executeStatement: async (sql, parameters) => {
      await sequelize.query(sql, { bind: createBindings(sql, parameters) });
    },
    attachFile: async (filePath, schemaName) => {
      for (const instance of instances) {
        await instance.query('ATTACH $filePath AS $schemaName', { bind: { filePath, schemaName } });
      }
    },
    close: () =>
      writeMutex.runExclusive(async () => {
        for (const instance of instances) await instance.close();
      }),
  };
}

/** Opens the SQLite file at `storagePath`, creating it if necessary, and applies pending migrations. */
export async function openDatabase(storagePath: string): Promise<Database> {
  const sequelize = createSequelize(storagePath);
  await sequelize.query('PRAGMA journal_mode = WAL');
  await applyMigrations(sequelize, migrations);
  return createDatabase(sequelize, storagePath);
}

/** Opens a database that a server process may be using, and so leaves its schema unchanged. */
export async function openLiveDatabase(storagePath: string): Promise<Database> {
  const sequelize = createSequelize(storagePath, {
    lockAttemptCount: SECOND_PROCESS_LOCK_ATTEMPT_COUNT,
  });
  await assertMigrationsApplied(sequelize, migrations);
  return createDatabase(sequelize, storagePath);
}

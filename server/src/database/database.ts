import { Mutex } from 'async-mutex';
import { AsyncLocalStorage } from 'node:async_hooks';
import { QueryTypes, type Sequelize } from 'sequelize';

import { migrations } from '../../migrations/index.js';
import { enableChangeLog } from './change-log-sql.js';
import { createSequelize, runTransaction } from './connection.js';
import { applyMigrations, assertMigrationsApplied } from './migrate.js';
import { defineModels, type Models } from './models/index.js';
import { createReaderPool } from './reader-pool.js';

/** Values for the `$name` placeholders of a statement. An array or object is bound as JSON. */
export type SqlParameters = Record<string, string | number | boolean | null | object>;

export interface Database {
  /**
   * Inside `runWriteTransaction` the models use its connection, and elsewhere a read-only one. Read
   * this property where the models are used, not before the transaction starts.
   */
  readonly models: Models;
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
/** Leaves one of libuv's four threads for the writer, model reads and compression. */
const RAW_READER_COUNT = 3;
const PAGE_CACHE_SIZE_KIB = 8000;

/** Keeps the parameters that `sql` names, because SQLite rejects any other. */
function createBindings(sql: string, parameters: SqlParameters = {}): Record<string, unknown> {
  const bindings: Record<string, unknown> = {};
  for (const placeholder of new Set(sql.match(/\$\w+/g))) {
    const name = placeholder.slice(1);
    const value = parameters[name];
    bindings[name] = value && typeof value === 'object' ? JSON.stringify(value) : value;
  }
  return bindings;
}

/** Transactions use `writer`. Other reads use read-only connections, and so see only committed rows. */
async function createDatabase(writer: Sequelize, storagePath: string): Promise<Database> {
  const modelReader = createSequelize(storagePath);
  const rawReaders = Array.from({ length: RAW_READER_COUNT }, () => createSequelize(storagePath));
  const readers = [modelReader, ...rawReaders];
  const connections = [...readers, writer];
  for (const reader of readers) await reader.query('PRAGMA query_only = ON');
  for (const connection of connections) {
    await connection.query(`PRAGMA cache_size = -${PAGE_CACHE_SIZE_KIB}`);
  }

  const writerModels = defineModels(writer);
  const readerModels = defineModels(modelReader);
  await enableChangeLog(writer);
  const runOnRawReader = createReaderPool(rawReaders);
  const writeMutex = new Mutex();
  // Work that a transaction starts without awaiting it inherits the store, so `isOpen` ends it.
  const transactionStorage = new AsyncLocalStorage<{ isOpen: boolean }>();

  function isInTransaction(): boolean {
    return transactionStorage.getStore()?.isOpen ?? false;
  }

  // A model or row that outlives its transaction would otherwise write into another request's.
  writer.addHook('beforeQuery', ({ type }) => {
    if (type !== QueryTypes.RAW && !isInTransaction()) {
      throw new Error('A model or row of a transaction was used outside runWriteTransaction');
    }
  });

  async function runInTransactionScope<Result>(callback: () => Promise<Result>): Promise<Result> {
    const scope = { isOpen: true };
    try {
      return await transactionStorage.run(scope, callback);
    } finally {
      scope.isOpen = false;
    }
  }

  function runRawQuery<Result>(query: (sequelize: Sequelize) => Promise<Result>): Promise<Result> {
    return isInTransaction() ? query(writer) : runOnRawReader(query);
  }

  function selectRows<Row extends object>(sql: string, parameters?: SqlParameters): Promise<Row[]> {
    const bind = createBindings(sql, parameters);
    return runRawQuery((sequelize) => sequelize.query<Row>(sql, { type: QueryTypes.SELECT, bind }));
  }

  return {
    get models() {
      return isInTransaction() ? writerModels : readerModels;
    },
    runWriteTransaction: (callback) =>
      isInTransaction()
        ? callback()
        : writeMutex.runExclusive(() =>
            runTransaction(writer, () => runInTransactionScope(callback)),
          ),
    selectRows,
    selectJson: async <Value>(sql: string, parameters?: SqlParameters) => {
      const [row] = await selectRows<{ json: string }>(sql, parameters);
      return JSON.parse(row?.json ?? 'null') as Value;
    },
    executeStatement: async (sql, parameters) => {
      const bind = createBindings(sql, parameters);
      await runRawQuery((sequelize) => sequelize.query(sql, { bind }));
    },
    attachFile: async (filePath, schemaName) => {
      for (const reader of readers) {
        await reader.query('ATTACH $filePath AS $schemaName', { bind: { filePath, schemaName } });
      }
    },
    close: () =>
      writeMutex.runExclusive(async () => {
        transactionStorage.disable();
        for (const connection of connections) await connection.close();
      }),
  };
}

/** Opens the SQLite file at `storagePath`, creating it if necessary, and applies pending migrations. */
export async function openDatabase(storagePath: string): Promise<Database> {
  const writer = createSequelize(storagePath);
  await writer.query('PRAGMA journal_mode = WAL');
  await applyMigrations(writer, migrations);
  return createDatabase(writer, storagePath);
}

/** Opens a database that a server process may be using, and so leaves its schema unchanged. */
export async function openLiveDatabase(storagePath: string): Promise<Database> {
  const writer = createSequelize(storagePath, SECOND_PROCESS_LOCK_ATTEMPT_COUNT);
  await assertMigrationsApplied(writer, migrations);
  return createDatabase(writer, storagePath);
}

/** Rejects unless `database` can be read and written. The write changes no value. */
export async function checkDatabase(database: Database): Promise<void> {
  await database.models.User.findOne({ attributes: ['id'] });
  await database.runWriteTransaction(() => database.executeStatement('PRAGMA user_version = 0'));
}

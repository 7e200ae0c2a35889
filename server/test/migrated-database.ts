import { copyFileSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual, promisify } from 'node:util';
import sqlite3 from 'sqlite3';
import { inject, onTestFinished, vi } from 'vitest';

import { openDatabase } from '../src/database/database.js';

const TEMPLATE_PATH = inject('templateDatabasePath');
const FILE_NAME = 'test.sqlite';
const SQLITE_FILE_NAMES = ['', '-shm', '-wal'].map((suffix) => FILE_NAME + suffix);

/** Opening a database costs more than most tests, so each worker reuses its own. */
const idleEntries = [];

/** Returns the state that a reset of the rows does not restore. */
function getSchemaState(database) {
  return database.selectRows(
    `SELECT schema_version, name FROM pragma_schema_version, pragma_database_list
     WHERE name <> 'temp'`,
  );
}

/** Returns statements that replace the rows of every table with those of the attached template. */
async function createResetScript(database) {
  const tables = await database.selectRows(
    `SELECT name FROM pragma_table_list
     WHERE schema = 'main' AND type = 'table' AND name <> 'sqlite_schema'`,
  );
  const statements = tables.map(
    ({ name }) =>
      `DELETE FROM main.${name}; INSERT INTO main.${name} SELECT * FROM template.${name};`,
  );
  return `BEGIN; ${statements.join('')} COMMIT`;
}

async function createPoolEntry() {
  const directory = mkdtempSync(`${TEMPLATE_PATH}-`);
  const databasePath = path.join(directory, FILE_NAME);
  copyFileSync(TEMPLATE_PATH, databasePath);
  // Opening or closing a WAL database locks it, so workers cannot share one template file.
  const templatePath = `${directory}.template`;
  copyFileSync(TEMPLATE_PATH, templatePath);
  const database = await openDatabase(databasePath);
  const writer = await database.runWriteTransaction(async () => database.models.User.sequelize);
  const connection = new sqlite3.Database(databasePath);
  const runScript = promisify(connection.exec).bind(connection);
  // No test outlives a power failure, so a commit need not wait for the disk.
  await writer.query('PRAGMA synchronous = OFF');
  await runScript(`PRAGMA synchronous = OFF; ATTACH '${templatePath}' AS template`);
  const resetScript = await createResetScript(database);

  return {
    database,
    databasePath,
    schema: await getSchemaState(database),
    /** Restores the template's rows and deletes the files beside the database. */
    async reset() {
      await runScript(resetScript);
      for (const name of readdirSync(directory).filter(
        (fileName) => !SQLITE_FILE_NAMES.includes(fileName),
      )) {
        rmSync(path.join(directory, name), { recursive: true });
      }
    },
    close() {
      connection.close();
      return database.close();
    },
  };
}

/** Returns an empty, migrated database and its path. Using it after the test has ended throws. */
export async function acquireTestDatabase() {
  const entry = idleEntries.pop() ?? (await createPoolEntry());
  const { database, databasePath } = entry;
  const { proxy, revoke } = Proxy.revocable(database, {});

  onTestFinished(async () => {
    vi.restoreAllMocks();
    await database.runWriteTransaction(async () => revoke());
    if (isDeepStrictEqual(await getSchemaState(database), entry.schema)) {
      await entry.reset();
      idleEntries.push(entry);
    } else {
      await entry.close();
    }
  });
  return { database: proxy, databasePath };
}

/** Opens `databasePath` until the test ends, on connections that no other test uses. */
export async function openDatabaseFile(databasePath: string) {
  const database = await openDatabase(databasePath);
  onTestFinished(() => database.close());
  return { database, databasePath };
}

export async function openTestDatabase() {
  return (await acquireTestDatabase()).database;
}

import { copyFileSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import sqlite3 from 'sqlite3';
import { inject, onTestFinished, vi } from 'vitest';

import { openDatabase } from '../src/database/database.js';

const TEMPLATE_PATH = inject('templateDatabasePath');
const FILE_NAME = 'test.sqlite';
const SQLITE_FILE_NAMES = ['', '-shm', '-wal'].map((suffix) => FILE_NAME + suffix);

/** Opening a database costs more than most tests, so each worker reuses its own. */
const idleEntries = [];

async function createPoolEntry() {
  const directory = mkdtempSync(`${TEMPLATE_PATH}-`);
  const databasePath = path.join(directory, FILE_NAME);
  copyFileSync(TEMPLATE_PATH, databasePath);
  // Opening or closing a WAL database locks it, so workers cannot share one backup source.
  const templatePath = `${directory}.template`;
  copyFileSync(TEMPLATE_PATH, templatePath);
  const database = await openDatabase(databasePath);
  const writer = await database.runWriteTransaction(async () => database.models.User.sequelize);
  const connection = new sqlite3.Database(databasePath);
  // No test outlives a power failure, so a commit need not wait for the disk.
  await writer.query('PRAGMA synchronous = OFF');
  await promisify(connection.exec).call(connection, 'PRAGMA synchronous = OFF');
  return { database, databasePath, templatePath, connection };
}

/** Replaces the schema and every row with the template's, and deletes the files beside them. */
async function resetPoolEntry({ databasePath, templatePath, connection }) {
  const backup = connection.backup(templatePath, 'main', 'main', false);
  await promisify(backup.step).call(backup, -1);
  const directory = path.dirname(databasePath);
  for (const name of readdirSync(directory)) {
    if (!SQLITE_FILE_NAMES.includes(name)) rmSync(path.join(directory, name), { recursive: true });
  }
}

/** Returns an empty, migrated database and its path. Using it after the test has ended throws. */
export async function acquireTestDatabase() {
  const entry = idleEntries.pop() ?? (await createPoolEntry());
  const { database, databasePath, connection } = entry;
  const { proxy, revoke } = Proxy.revocable(database, {});

  onTestFinished(async () => {
    vi.restoreAllMocks();
    await database.runWriteTransaction(async () => revoke());
    const attachedFiles = await database.selectRows(
      `SELECT name FROM pragma_database_list WHERE name NOT IN ('main', 'temp')`,
    );
    if (attachedFiles.length > 0) {
      connection.close();
      await database.close();
    } else {
      await resetPoolEntry(entry);
      idleEntries.push(entry);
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

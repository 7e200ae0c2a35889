import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

import { openDatabase } from '../src/database/database.js';
import { createTemporaryPath } from './temporary-path.js';

async function createMigratedDatabase() {
  const directory = mkdtempSync(path.join(tmpdir(), 'morrow-test-'));
  const databasePath = path.join(directory, 'template.sqlite');
  const database = await openDatabase(databasePath);
  await database.close();
  const content = readFileSync(databasePath);
  rmSync(directory, { recursive: true });
  return content;
}

/** The file content of an empty, migrated database. Each worker migrates once, not each test. */
export const MIGRATED_DATABASE = await createMigratedDatabase();

/** Opens an empty, migrated database until the test ends. */
export async function openTestDatabase() {
  const databasePath = createTemporaryPath('test.sqlite');
  writeFileSync(databasePath, MIGRATED_DATABASE);
  const database = await openDatabase(databasePath);
  onTestFinished(() => database.close());
  return database;
}

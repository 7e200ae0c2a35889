import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openDatabase } from '../src/database/database.js';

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

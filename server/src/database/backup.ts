import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';

import { createSequelize } from './connection.js';

/**
 * Writes a consistent snapshot of the database, of any release, without blocking its writers.
 * `backupPath` appears only once it is complete, and only its owner can read it.
 */
export async function backUpDatabase(databasePath: string, backupPath: string): Promise<void> {
  if (existsSync(backupPath)) throw new Error(`Backup file ${backupPath} already exists`);

  await mkdir(path.dirname(backupPath), { recursive: true });
  const temporaryPath = `${backupPath}.${randomUUID()}.partial`;
  const temporaryFile = await open(temporaryPath, 'wx', 0o600);
  const sequelize = createSequelize(databasePath);
  try {
    await sequelize.query('VACUUM INTO $temporaryPath', { bind: { temporaryPath } });
    await sequelize.close();
    await temporaryFile.sync();
    await rename(temporaryPath, backupPath);
  } finally {
    await temporaryFile.close();
    await rm(temporaryPath, { force: true });
  }
}

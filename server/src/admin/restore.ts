import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { backUpDatabase } from '../database/backup.js';
import { lockDatabase, resolveDatabasePath } from '../database/connection.js';
import { openDatabase, type Database } from '../database/database.js';
import { attributeToSetting } from '../entry-point.js';
import { systemClock } from '../lib/clock.js';
import { createJoinCode } from '../modules/social/households/join-code.js';
import { defineCommand, readDatabasePath } from './command.js';

const FILE_SUFFIXES = ['', '-wal', '-shm'];

/** A backup cannot tell which of its credentials were revoked after it was taken. */
function revokeCredentials(database: Database, now: number): Promise<void> {
  return database.runWriteTransaction(async () => {
    const { CalendarSubscription, Household, Invite, Session, ShareLink, SignInToken } =
      database.models;
    await Session.destroy({ where: {} });
    await SignInToken.destroy({ where: {} });
    await CalendarSubscription.destroy({ where: {} });
    await Invite.update({ closedAt: now }, { where: { closedAt: null } });
    await ShareLink.update({ revokedAt: now }, { where: { revokedAt: null } });
    for (const household of await Household.findAll()) {
      await household.update({ joinCode: createJoinCode() });
    }
  });
}

/** Writes a migrated copy of `backupPath`, without valid credentials, to `copyPath`. */
async function prepareCopy(backupPath: string, copyPath: string, now: number): Promise<void> {
  if (!existsSync(backupPath)) throw new Error(`Backup file ${backupPath} does not exist`);
  await backUpDatabase(backupPath, copyPath);
  const database = await openDatabase(copyPath);
  try {
    if ((await database.models.User.count()) === 0) {
      throw new Error(`Backup file ${backupPath} has no Morrow account`);
    }
    await revokeCredentials(database, now);
  } finally {
    await database.close();
  }
}

async function restoreDatabase(backupPath: string, databasePath: string): Promise<string> {
  const now = systemClock.getNow();
  const copyPath = `${databasePath}.restoring-${now}`;
  const replacedPath = `${databasePath}.replaced-${now}`;
  const existingSuffixes = FILE_SUFFIXES.filter((suffix) => existsSync(databasePath + suffix));
  try {
    await prepareCopy(backupPath, copyPath, now);
    // SQLite would apply a remaining -wal file to the restored database and corrupt it.
    for (const suffix of existingSuffixes) {
      await rename(databasePath + suffix, replacedPath + suffix);
    }
    await rename(copyPath, databasePath);
  } finally {
    for (const suffix of FILE_SUFFIXES) await rm(copyPath + suffix, { force: true });
  }

  const summary = `Restored ${backupPath}. All sessions, invites, share links and calendar addresses have ended, and every household has a new code.`;
  return existsSync(replacedPath)
    ? `${summary}\nThe replaced database is ${replacedPath}`
    : summary;
}

export const restoreCommand = defineCommand({
  usage: 'restore <file>',
  description: 'Replace the database with a backup, while the server is stopped',
  argumentsSchema: z.tuple([z.string().min(1)]),
  async run([fileName], environment) {
    const databasePath = readDatabasePath(environment);
    const releaseLock = await attributeToSetting('DATABASE_PATH', lockDatabase(databasePath));
    try {
      return await restoreDatabase(path.resolve(fileName), resolveDatabasePath(databasePath));
    } finally {
      await releaseLock();
    }
  },
});

import { existsSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { Sequelize, TimeoutError } from 'sequelize';

/** Garbage collection would close a lock's connection, and so release the lock. */
const lockConnections = new Set<Sequelize>();

/**
 * Returns a Sequelize instance with one SQLite connection. Each of `lockAttemptCount` attempts waits
 * one second for another process's write lock.
 */
export function createSequelize(storagePath: string, lockAttemptCount = 10): Sequelize {
  return new Sequelize({
    dialect: 'sqlite',
    storage: storagePath,
    logging: false,
    retry: { max: lockAttemptCount, match: [/SQLITE_BUSY/], backoffExponent: 1 },
    define: { underscored: true, timestamps: false },
  });
}

/**
 * Runs `callback` in a transaction on the connection of `sequelize`, which nothing else may use
 * meanwhile. `sequelize.transaction` would open another connection, without this one's PRAGMAs.
 */
export async function runTransaction<Result>(
  sequelize: Sequelize,
  callback: () => Promise<Result>,
): Promise<Result> {
  await sequelize.query('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await sequelize.query('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails if SQLite has rolled back by itself, as it does when the disk is full.
    await sequelize.query('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Returns the absolute path of the file that `storagePath` names, through symbolic links. */
export function resolveDatabasePath(storagePath: string): string {
  return existsSync(storagePath) ? realpathSync(storagePath) : path.resolve(storagePath);
}

/**
 * Takes the lock that allows one server per database, and returns the function that releases it. It
 * is SQLite's lock on an empty file, so the operating system releases it when the process ends.
 */
export async function lockDatabase(storagePath: string): Promise<() => Promise<void>> {
  const databasePath = resolveDatabasePath(storagePath);
  const directory = path.dirname(databasePath);
  // Sequelize would create it, and so hide a mistyped path or a volume that is not mounted.
  if (!existsSync(directory)) throw new Error(`Directory ${directory} does not exist`);

  const connection = createSequelize(`${databasePath}.lock`, 1);
  try {
    await connection.query('PRAGMA journal_mode = MEMORY');
    await connection.query('BEGIN EXCLUSIVE');
  } catch (error) {
    if (!(error instanceof TimeoutError)) throw error;
    await connection.close();
    throw new Error(`Another Morrow process is using ${databasePath}`, { cause: error });
  }

  lockConnections.add(connection);
  return () => {
    lockConnections.delete(connection);
    return connection.close();
  };
}

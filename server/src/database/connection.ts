import { Sequelize } from 'sequelize';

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

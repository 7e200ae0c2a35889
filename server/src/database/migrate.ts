import { QueryTypes, type Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';

import type { Migration } from '../../migrations/migration.js';
import { runTransaction } from './connection.js';

/** Rejects if the database has a migration that is not one of `migrations`. */
async function createMigrator(sequelize: Sequelize, migrations: Migration[]): Promise<Umzug> {
  const storage = new SequelizeStorage({ sequelize, modelName: 'migrations' });
  const knownNames = new Set(migrations.map(({ name }) => name));
  const unknownName = (await storage.executed()).find((name) => !knownNames.has(name));
  if (unknownName) {
    throw new Error(`The database is from a newer release: migration ${unknownName} is unknown`);
  }

  return new Umzug({
    storage,
    logger: undefined,
    migrations: migrations.map(({ name, statements }) => ({
      name,
      up: async () => {
        for (const statement of statements) await sequelize.query(statement);
      },
    })),
  });
}

async function assertForeignKeysHold(sequelize: Sequelize): Promise<void> {
  const [violation] = await sequelize.query<{ table: string; parent: string }>(
    'SELECT * FROM pragma_foreign_key_check LIMIT 1',
    { type: QueryTypes.SELECT },
  );
  if (violation) {
    throw new Error(`A row of ${violation.table} references a missing row of ${violation.parent}`);
  }
}

/**
 * Applies the pending `migrations` in one transaction, so a failure leaves the schema unchanged.
 * Foreign keys are checked once at the end, so dropping a table to rebuild it deletes no child row.
 */
export async function applyMigrations(
  sequelize: Sequelize,
  migrations: Migration[],
): Promise<void> {
  const migrator = await createMigrator(sequelize, migrations);
  if ((await migrator.pending()).length === 0) return;

  // SQLite ignores this PRAGMA inside a transaction.
  await sequelize.query('PRAGMA foreign_keys = OFF');
  try {
    await runTransaction(sequelize, async () => {
      await migrator.up();
      await assertForeignKeysHold(sequelize);
    });
  } finally {
    await sequelize.query('PRAGMA foreign_keys = ON');
  }
}

export async function assertMigrationsApplied(
  sequelize: Sequelize,
  migrations: Migration[],
): Promise<void> {
  const migrator = await createMigrator(sequelize, migrations);
  const [migration] = await migrator.pending();
  if (migration) {
    throw new Error(`Migration ${migration.name} is pending: start this release's server first`);
  }
}

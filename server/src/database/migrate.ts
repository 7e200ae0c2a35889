import type { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';

import type { Migration } from '../../migrations/migration.js';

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

/** Applies the pending `migrations` in one transaction, so a failure leaves the schema unchanged. */
export async function applyMigrations(
  sequelize: Sequelize,
  migrations: Migration[],
): Promise<void> {
  const migrator = await createMigrator(sequelize, migrations);
  await sequelize.transaction(() => migrator.up());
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

import type { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';

import type { Migration } from '../../migrations/migration.js';

/** Applies the pending `migrations` in one transaction, so a failure leaves the schema unchanged. */
export async function applyMigrations(
  sequelize: Sequelize,
  migrations: Migration[],
): Promise<void> {
  const umzug = new Umzug({
    storage: new SequelizeStorage({ sequelize, modelName: 'migrations' }),
    logger: undefined,
    migrations: migrations.map(({ name, statements }) => ({
      name,
      up: async () => {
        for (const statement of statements) await sequelize.query(statement);
      },
    })),
  });
  await sequelize.transaction(() => umzug.up());
}

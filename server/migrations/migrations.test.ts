import { QueryTypes } from 'sequelize';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createSequelize } from '../src/database/connection.js';
import { openDatabase } from '../src/database/database.js';
import { applyMigrations } from '../src/database/migrate.js';
import { createViewer } from '../src/lib/viewer.js';
import { PROGRESS_JSON_SQL } from '../src/modules/tracking/progress/sql.js';
import { getViewerParameters } from '../src/modules/catalog/releases/sql.js';
import { createTemporaryPath } from '../test/temporary-path.js';
import { migrations } from './index.js';

/** Returns a database with the migrations before `migrationName` and the rows of `statements`. */
async function createDatabaseBefore(migrationName, statements = []) {
  const sequelize = createSequelize(createTemporaryPath('test.sqlite'));
  onTestFinished(() => sequelize.close());
  await applyMigrations(
    sequelize,
    migrations.filter(({ name }) => name < migrationName),
  );
  for (const statement of statements) await sequelize.query(statement);
  return sequelize;
}

function selectRows(sequelize, sql) {
  return sequelize.query(sql, { type: QueryTypes.SELECT });
}

it('leaves the schema unchanged when the last of several migrations fails', async () => {
  const sequelize = await createDatabaseBefore('0013');
  const schemaRows = await selectRows(sequelize, 'SELECT sql FROM sqlite_schema');
  const failingMigration = { name: '9999-failing', statements: ['DROP TABLE missing_table'] };

  await expect(applyMigrations(sequelize, [...migrations, failingMigration])).rejects.toThrow(
    'missing_table',
  );

  expect(await selectRows(sequelize, 'SELECT sql FROM sqlite_schema')).toEqual(schemaRows);
});

describe('0014-work-dates', () => {
  const statements = [
    `INSERT INTO creators (id, kind, name, normalized_name, provider, created_at)
     VALUES ('author', 'author', 'Ada Vale', 'ada vale', 'test', 0)`,
    `INSERT INTO items (id, category, lifecycle, title, normalized_title, provider, created_at)
     VALUES ('book', 'book', 'active', 'Salt', 'salt', 'test', 0),
       ('duplicate', 'book', 'active', 'Salt', 'salt', 'test', 0)`,
    `INSERT INTO creator_items VALUES ('author', 'book', 1)`,
    `INSERT INTO releases (item_id, provider, type, date, date_precision, is_earliest)
     VALUES ('book', 'test', 'publication', '2027-02-12', 'day', 1),
       ('book', 'test', 'publication', '2027-03-19', 'day', 0),
       ('duplicate', 'test', 'publication', '2027-06-04', 'day', 1)`,
    `INSERT INTO catalog_changes (item_id, kind, created_at) VALUES ('book', 'new_work', 1000)`,
  ];

  it('fills the new columns of a stored work', async () => {
    const sequelize = await createDatabaseBefore('0014', statements);

    await applyMigrations(sequelize, migrations);

    expect(await selectRows(sequelize, 'SELECT * FROM creator_items')).toMatchObject([
      { item_id: 'book', is_listed: 1, max_release_date: '2027-03-19', max_changed_at: 1000 },
    ]);
  });

  it('raises max_release_date when a merge moves a release to the work', async () => {
    const sequelize = await createDatabaseBefore('0014', statements);
    await applyMigrations(sequelize, migrations);

    await sequelize.query(`UPDATE releases SET item_id = 'book' WHERE item_id = 'duplicate'`);

    expect(await selectRows(sequelize, 'SELECT max_release_date FROM creator_items')).toEqual([
      { max_release_date: '2027-06-04' },
    ]);
  });
});

describe('0015-progress-checkpoints', () => {
  it('reports the progress of marks that have no checkpoint', async () => {
    const sequelize = await createDatabaseBefore('0015', [
      `INSERT INTO users (id, email, plan, theme, time_zone, region, language, alert_hour, alert_kinds,
         alert_hours_by_kind, digest, family_channel, is_feed_enabled, next_alert_at, created_at)
       VALUES ('maya', 'maya@example.com', 'free', 'dark', 'UTC', 'GB', 'en', 8, '[]', '{}', 'off',
         'push', 1, 0, 0)`,
      `INSERT INTO items (id, category, lifecycle, title, normalized_title, provider, created_at)
       VALUES ('show', 'tv', 'active', 'Salt', 'salt', 'test', 0)`,
      `INSERT INTO episodes (id, item_id, provider_id, season, number, air_date, title)
       VALUES ('first', 'show', '1', 1, 1, '2026-09-01', 'First'),
         ('second', 'show', '2', 1, 2, '2026-09-08', 'Second')`,
      `INSERT INTO episode_marks VALUES ('maya', 'show', 'first', 1, 'maya', 0)`,
    ]);
    const viewer = createViewer({ id: 'maya', timeZone: 'UTC' }, Date.parse('2027-02-01'));

    const database = await openDatabase(sequelize.options.storage);
    onTestFinished(() => database.close());

    const sql = `SELECT ${PROGRESS_JSON_SQL} AS json FROM items`;
    expect(await database.selectJson(sql, getViewerParameters(viewer))).toMatchObject({
      airedCount: 2,
      watchedCount: 1,
      nextEpisode: { id: 'second' },
    });
  });
});

describe('0016-item-revisions', () => {
  it('keeps a stored item and gives it revision 0', async () => {
    const sequelize = await createDatabaseBefore('0016', [
      `INSERT INTO items (id, category, lifecycle, title, normalized_title, provider, created_at)
       VALUES ('book', 'book', 'active', 'Salt', 'salt', 'test', 0)`,
    ]);
    const [item] = await selectRows(sequelize, 'SELECT * FROM items');

    await applyMigrations(sequelize, migrations);

    expect(await selectRows(sequelize, 'SELECT * FROM items')).toEqual([{ ...item, revision: 0 }]);
  });
});

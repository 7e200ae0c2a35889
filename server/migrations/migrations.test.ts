import { QueryTypes } from 'sequelize';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createSequelize } from '../src/database/connection.js';
import { applyMigrations } from '../src/database/migrate.js';
import { DAY_MS } from '../src/lib/time.js';
import { RELEASED_VALUES_BY_TABLE } from '../test/released-rows.js';
import { migrations } from './index.js';

/** The only data of migration 0016 that a later migration may drop. No user entered it. */
const DERIVED_TABLE_NAMES = ['progress_checkpoints', 'refresh_states'];
const DERIVED_COLUMN_NAMES = ['revision', 'item_category', 'max_changed_at'];

async function createReleasedDatabase() {
  const sequelize = createSequelize(':memory:');
  onTestFinished(() => sequelize.close());
  await applyMigrations(
    sequelize,
    migrations.filter(({ name }) => name < '0017'),
  );
  for (const [tableName, values] of Object.entries(RELEASED_VALUES_BY_TABLE)) {
    await sequelize.query(`DELETE FROM ${tableName}`);
    await sequelize.query(`INSERT INTO ${tableName} VALUES ${values}`);
  }
  return sequelize;
}

function selectRows(sequelize, sql) {
  return sequelize.query(sql, { type: QueryTypes.SELECT });
}

async function getRowsByTable(sequelize) {
  const tables = await selectRows(
    sequelize,
    `SELECT name FROM pragma_table_list
     WHERE type = 'table' AND name NOT LIKE 'sqlite_%' AND name <> 'migrations'`,
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await selectRows(sequelize, `SELECT * FROM ${name}`);
  }
  return rowsByTable;
}

function omitKeys(object, keys) {
  return Object.fromEntries(Object.entries(object).filter(([key]) => !keys.includes(key)));
}

describe('a database at migration 0016', () => {
  it('is populated with a row without NULL in every table', async () => {
    const rowsByTable = await getRowsByTable(await createReleasedDatabase());

    for (const [tableName, rows] of Object.entries(rowsByTable)) {
      const completeRows = rows.filter((row) => !Object.values(row).includes(null));
      expect(completeRows, tableName).not.toEqual([]);
    }
  });

  it('keeps every row through all later migrations', async () => {
    const sequelize = await createReleasedDatabase();
    const releasedRowsByTable = omitKeys(await getRowsByTable(sequelize), DERIVED_TABLE_NAMES);

    await applyMigrations(sequelize, migrations);

    const rowsByTable = await getRowsByTable(sequelize);
    for (const [tableName, releasedRows] of Object.entries(releasedRowsByTable)) {
      const expectedRows = releasedRows.map((row) =>
        expect.objectContaining(omitKeys(row, DERIVED_COLUMN_NAMES)),
      );
      expect(rowsByTable[tableName], tableName).toEqual(expect.arrayContaining(expectedRows));
    }
  });

  it('keeps its search index through all later migrations', async () => {
    const sequelize = await createReleasedDatabase();

    await applyMigrations(sequelize, migrations);

    expect(await selectRows(sequelize, `SELECT rowid FROM search_index('salt')`)).toEqual([
      { rowid: 1 },
    ]);
  });
});

it('removes the max_release_date of a show in migration 0017', async () => {
  const sequelize = await createReleasedDatabase();
  await sequelize.query(`INSERT INTO releases (item_id, provider, type, date, date_precision, is_earliest)
    VALUES ('show', 'tvmaze', 'season', '2026-09-01', 'day', 1)`);
  await sequelize.query(
    `INSERT INTO creator_items VALUES ('author', 'show', 1, '2026-09-01', NULL)`,
  );

  await applyMigrations(sequelize, migrations);

  const sql = `SELECT max_release_date FROM creator_items WHERE item_id = 'show'`;
  expect(await selectRows(sequelize, sql)).toEqual([{ max_release_date: null }]);
});

it('leaves only the triggers of full-text search', async () => {
  const sequelize = await createReleasedDatabase();

  await applyMigrations(sequelize, migrations);

  const sql = `SELECT name FROM sqlite_schema WHERE type = 'trigger' ORDER BY name`;
  expect(await selectRows(sequelize, sql)).toEqual([
    { name: 'search_documents_delete' },
    { name: 'search_documents_insert' },
    { name: 'search_documents_update' },
  ]);
});

it('keeps each scheduled target on the refresh schedule', async () => {
  const sequelize = await createReleasedDatabase();

  await applyMigrations(sequelize, migrations);

  expect(await selectRows(sequelize, 'SELECT * FROM refresh_targets')).toEqual(
    ['author', 'book', 'show'].map((id) => ({ target_id: id, provider_names: '' })),
  );
});

it('ends the pending invites that were made before a stored block', async () => {
  const sequelize = await createReleasedDatabase();
  const [block] = await selectRows(sequelize, 'SELECT * FROM blocks');
  await sequelize.query(
    `UPDATE invites SET inviter_id = '${block.blocker_id}', created_at = 0, closed_at = NULL`,
  );

  await applyMigrations(sequelize, migrations);

  expect(await selectRows(sequelize, 'SELECT DISTINCT user_id FROM invite_exclusions')).toEqual([
    { user_id: block.blocked_id },
  ]);
});

describe('the migration of release details', () => {
  it('makes a stored streaming date a rental date whose next fetch is a first one', async () => {
    const sequelize = await createReleasedDatabase();
    await sequelize.query(
      `UPDATE releases SET provider = 'tmdb', type = 'streaming', platform = NULL`,
    );
    await sequelize.query(`INSERT INTO provider_fetches VALUES ('book', 'tmdb')`);

    await applyMigrations(sequelize, migrations);

    expect(await getRowsByTable(sequelize)).toMatchObject({
      releases: [{ type: 'digital', date: '2027-03-19' }],
      provider_fetches: [{ provider: 'tvmaze' }],
    });
  });

  it('finds a stored postponement and keeps the sequence of change ids', async () => {
    const sequelize = await createReleasedDatabase();
    await sequelize.query('UPDATE releases SET date = NULL, date_precision = NULL');
    await sequelize.query('UPDATE catalog_changes SET date = NULL, id = 3');

    await applyMigrations(sequelize, migrations);

    const sql = `SELECT id, seq FROM items, sqlite_sequence
      WHERE date_pending_since IS NOT NULL AND name LIKE '%catalog_changes'`;
    expect(await selectRows(sequelize, sql)).toEqual([{ id: 'book', seq: 7 }]);
  });
});

it('keeps stored devices active, and only the mutes of current follows', async () => {
  const sequelize = await createReleasedDatabase();
  await sequelize.query('UPDATE follows SET is_muted = true');

  await applyMigrations(sequelize, migrations);

  const [device] = await selectRows(sequelize, 'SELECT synced_at FROM devices');
  expect(Date.now() - device.synced_at).toBeLessThan(DAY_MS);
  expect(
    await selectRows(sequelize, 'SELECT * FROM follows WHERE is_muted <> is_followed'),
  ).toEqual([]);
});

it('dates each stored mark by the time at which it was made', async () => {
  const sequelize = await createReleasedDatabase();

  await applyMigrations(sequelize, migrations);

  expect(await getRowsByTable(sequelize)).toMatchObject({
    episode_marks: [{ completed_at: 310 }, { is_done: 0, completed_at: null }],
    item_marks: [{ completed_at: 312 }],
  });
});

it('accepts a person in the rebuilt creators table, which its works still refer to', async () => {
  const sequelize = await createReleasedDatabase();
  await applyMigrations(sequelize, migrations);

  await sequelize.query(`UPDATE creators SET kind = 'person'`);

  const worksSql = 'SELECT kind, item_id FROM creators JOIN creator_items ON creator_id = id';
  const keysSql = `SELECT "table" FROM pragma_foreign_key_list('creator_items')`;
  expect(await selectRows(sequelize, worksSql)).toEqual([{ kind: 'person', item_id: 'book' }]);
  expect(await selectRows(sequelize, keysSql)).toContainEqual({ table: 'creators' });
});

import type { Migration } from './migration.js';

// An undated event is still ahead, and its tickets can go on sale. Other undated works are mostly old.
const UPDATE_WORKS_SQL = `UPDATE creator_items SET
  max_release_date = coalesce(
    (SELECT max(date) FROM releases WHERE item_id = creator_items.item_id),
    (SELECT '9999-12-31' FROM items WHERE id = creator_items.item_id AND category = 'event')),
  max_changed_at = (SELECT max(created_at) FROM catalog_changes WHERE item_id = creator_items.item_id)`;

function createTriggerStatements(tableName: string, sourceColumns: string[]): string[] {
  const bodySql = `BEGIN ${UPDATE_WORKS_SQL} WHERE item_id = new.item_id; END`;
  return [
    `CREATE TRIGGER ${tableName}_work_dates_insert AFTER INSERT ON ${tableName} ${bodySql}`,
    `CREATE TRIGGER ${tableName}_work_dates_update
      AFTER UPDATE OF ${sourceColumns.join(', ')} ON ${tableName} ${bodySql}`,
  ];
}

/**
 * Lets a query skip a creator's back catalog without a lookup per work. The columns are upper
 * bounds, because deleting a release or a change does not lower them.
 */
export const workDatesMigration: Migration = {
  name: '0014-work-dates',
  statements: [
    'CREATE INDEX releases_item_id_date ON releases (item_id, date)',
    'ALTER TABLE creator_items ADD COLUMN max_release_date TEXT',
    'ALTER TABLE creator_items ADD COLUMN max_changed_at INTEGER',
    UPDATE_WORKS_SQL,
    `CREATE INDEX creator_items_max_release_date
      ON creator_items (creator_id, max_release_date, is_listed)`,
    ...createTriggerStatements('creator_items', ['item_id']),
    ...createTriggerStatements('releases', ['item_id', 'date']),
    ...createTriggerStatements('catalog_changes', ['item_id', 'created_at']),
  ],
};

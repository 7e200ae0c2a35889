import type { Migration } from './migration.js';

function createIncrementSql(itemIdsSql: string): string {
  return `BEGIN UPDATE items SET revision = revision + 1 WHERE id IN (${itemIdsSql}); END`;
}

function createTriggerStatements(tableName: string): string[] {
  return [
    `CREATE TRIGGER ${tableName}_revision_insert AFTER INSERT ON ${tableName}
      ${createIncrementSql('new.item_id')}`,
    `CREATE TRIGGER ${tableName}_revision_update AFTER UPDATE ON ${tableName}
      ${createIncrementSql('old.item_id, new.item_id')}`,
    `CREATE TRIGGER ${tableName}_revision_delete AFTER DELETE ON ${tableName}
      ${createIncrementSql('old.item_id')}`,
  ];
}

/** `revision` rises with every write to an item, its releases or its episodes, so it can key a cache. */
export const itemRevisionsMigration: Migration = {
  name: '0016-item-revisions',
  statements: [
    'ALTER TABLE items ADD COLUMN revision INTEGER NOT NULL DEFAULT 0',
    `CREATE TRIGGER items_revision_update AFTER UPDATE ON items WHEN new.revision = old.revision
      ${createIncrementSql('new.id')}`,
    ...createTriggerStatements('releases'),
    ...createTriggerStatements('episodes'),
  ],
};

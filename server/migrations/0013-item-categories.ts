import type { Migration } from './migration.js';

/** Adds `item_category`, which triggers keep equal to the target's category. It is NULL for a creator. */
function createCategoryColumnStatements(tableName: string, keyColumns: string[]): string[] {
  const updateSql = `UPDATE ${tableName}
    SET item_category = (SELECT category FROM items WHERE items.id = target_id)`;
  const keyConditions = keyColumns.map((column) => `${column} = new.${column}`);
  const updateNewRowSql = `${updateSql} WHERE ${keyConditions.join(' AND ')}`;
  return [
    `ALTER TABLE ${tableName} ADD COLUMN item_category TEXT`,
    updateSql,
    `CREATE TRIGGER ${tableName}_category_insert AFTER INSERT ON ${tableName}
      BEGIN ${updateNewRowSql}; END`,
    `CREATE TRIGGER ${tableName}_category_merge AFTER UPDATE OF target_id ON ${tableName}
      BEGIN ${updateNewRowSql}; END`,
    `CREATE TRIGGER ${tableName}_category_change AFTER UPDATE OF category ON items
      WHEN new.category <> old.category BEGIN ${updateSql} WHERE target_id = new.id; END`,
  ];
}

/** Lets a query filter thousands of follows, loves or feed events by category without `items` rows. */
export const itemCategoriesMigration: Migration = {
  name: '0013-item-categories',
  statements: [
    'CREATE INDEX items_id_category ON items (id, category, lifecycle)',
    ...createCategoryColumnStatements('follows', ['user_id', 'target_type', 'target_id']),
    ...createCategoryColumnStatements('feed_events', ['actor_id', 'created_at', 'id']),
    'DROP INDEX follows_followed_at',
    `CREATE INDEX follows_followed_at
      ON follows (user_id, followed_at, target_id, item_category, is_followed, is_private)`,
  ],
};

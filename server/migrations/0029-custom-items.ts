import type { Migration } from './migration.js';

export const customItemsMigration: Migration = {
  name: '0029-custom-items',
  statements: [
    'ALTER TABLE items ADD COLUMN owner_id TEXT REFERENCES users (id) ON DELETE CASCADE',
    'CREATE INDEX items_owner_id ON items (owner_id) WHERE owner_id IS NOT NULL',

    `CREATE TABLE custom_items (
      id TEXT NOT NULL PRIMARY KEY,
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      category TEXT NOT NULL,
      title TEXT NOT NULL,
      creator_name TEXT,
      date TEXT,
      date_precision TEXT,
      is_search_enabled INTEGER NOT NULL,
      updated_at_by_field JSON NOT NULL,
      created_at INTEGER NOT NULL,
      CHECK ((date IS NULL) = (date_precision IS NULL))
    )`,
    'CREATE INDEX custom_items_user_id ON custom_items (user_id)',

    `CREATE TABLE custom_item_searches (
      custom_id TEXT NOT NULL PRIMARY KEY REFERENCES custom_items (id) ON DELETE CASCADE,
      search_at INTEGER NOT NULL
    )`,
    'CREATE INDEX custom_item_searches_search_at ON custom_item_searches (search_at)',

    `CREATE TABLE custom_item_matches (
      custom_id TEXT NOT NULL REFERENCES custom_items (id) ON DELETE CASCADE,
      item_id TEXT NOT NULL REFERENCES items (id),
      is_declined INTEGER NOT NULL DEFAULT 0,
      created_at INTEGER NOT NULL,
      PRIMARY KEY (custom_id, item_id)
    )`,
    'CREATE INDEX custom_item_matches_item_id ON custom_item_matches (item_id)',
  ],
};

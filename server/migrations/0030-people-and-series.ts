import type { Migration } from './migration.js';

export const peopleAndSeriesMigration: Migration = {
  name: '0030-people-and-series',
  statements: [
    // SQLite cannot drop the CHECK constraint on `kind`.
    `CREATE TABLE new_creators (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL,
      name TEXT NOT NULL,
      normalized_name TEXT NOT NULL,
      subtitle TEXT,
      image_url TEXT,
      provider TEXT NOT NULL,
      source_url TEXT,
      details_fetched_at INTEGER,
      created_at INTEGER NOT NULL
    )`,
    'INSERT INTO new_creators SELECT * FROM creators',
    'DROP TABLE creators',
    'ALTER TABLE new_creators RENAME TO creators',
    'ALTER TABLE creator_items ADD COLUMN role TEXT',
    'ALTER TABLE creator_items ADD COLUMN is_featured INTEGER NOT NULL DEFAULT 0',
    'CREATE INDEX creator_items_is_featured ON creator_items (creator_id, is_featured)',
    'ALTER TABLE item_credits ADD COLUMN creator_id TEXT REFERENCES creators (id)',
    'ALTER TABLE item_credits ADD COLUMN is_lead INTEGER NOT NULL DEFAULT 0',
    'CREATE INDEX item_credits_creator_id ON item_credits (creator_id)',
    'DROP INDEX item_credits_item_id',
    'CREATE INDEX item_credits_item_id ON item_credits (item_id, is_lead, creator_id, kind)',
    'ALTER TABLE item_series ADD COLUMN creator_id TEXT REFERENCES creators (id)',
    'CREATE INDEX item_series_creator_id ON item_series (creator_id)',
    'ALTER TABLE catalog_changes ADD COLUMN creator_id TEXT REFERENCES creators (id)',
    'CREATE INDEX catalog_changes_creator_id ON catalog_changes (creator_id)',
  ],
};

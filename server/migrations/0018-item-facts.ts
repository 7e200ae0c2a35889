import type { Migration } from './migration.js';

export const itemFactsMigration: Migration = {
  name: '0018-item-facts',
  statements: [
    'ALTER TABLE items ADD COLUMN backdrop_url TEXT',
    'ALTER TABLE items ADD COLUMN score REAL',
    'ALTER TABLE episodes ADD COLUMN still_url TEXT',
    'ALTER TABLE episodes ADD COLUMN runtime_minutes INTEGER',
    'ALTER TABLE episodes ADD COLUMN summary TEXT',
    `CREATE TABLE age_ratings (
      item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      region TEXT NOT NULL,
      rating TEXT NOT NULL,
      PRIMARY KEY (item_id, region)
    ) WITHOUT ROWID`,
    `CREATE TABLE item_credits (
      id INTEGER PRIMARY KEY,
      item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      provider TEXT NOT NULL,
      kind TEXT NOT NULL,
      name TEXT NOT NULL,
      role TEXT,
      image_url TEXT,
      source TEXT NOT NULL,
      type TEXT NOT NULL,
      external_id TEXT NOT NULL
    )`,
    'CREATE INDEX item_credits_item_id ON item_credits (item_id)',
    `CREATE TABLE item_series (
      item_id TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
      name TEXT NOT NULL,
      position REAL,
      item_count INTEGER,
      image_url TEXT,
      source TEXT,
      type TEXT,
      external_id TEXT
    ) WITHOUT ROWID`,
  ],
};

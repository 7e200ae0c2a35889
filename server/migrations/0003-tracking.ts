import type { Migration } from './migration.js';

export const trackingMigration: Migration = {
  name: '0003-tracking',
  statements: [
    `CREATE TABLE follows (
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      target_type TEXT NOT NULL CHECK (target_type IN ('item', 'creator')),
      target_id TEXT NOT NULL,
      is_followed INTEGER NOT NULL,
      is_muted INTEGER NOT NULL,
      is_private INTEGER NOT NULL,
      mute_updated_at INTEGER NOT NULL DEFAULT 0,
      privacy_updated_at INTEGER NOT NULL DEFAULT 0,
      followed_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL,
      PRIMARY KEY (user_id, target_type, target_id)
    ) WITHOUT ROWID`,
    'CREATE INDEX follows_target_id ON follows (target_id, is_followed)',
    `CREATE TABLE episode_marks (
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      item_id TEXT NOT NULL,
      episode_id TEXT NOT NULL REFERENCES episodes (id),
      is_done INTEGER NOT NULL,
      marked_by_user_id TEXT NOT NULL,
      updated_at INTEGER NOT NULL,
      PRIMARY KEY (user_id, item_id, episode_id)
    ) WITHOUT ROWID`,
    // Without it, the foreign key check of each merged episode scans the whole table.
    'CREATE INDEX episode_marks_episode_id ON episode_marks (episode_id)',
    `CREATE TABLE item_marks (
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      item_id TEXT NOT NULL REFERENCES items (id),
      is_done INTEGER NOT NULL,
      marked_by_user_id TEXT NOT NULL,
      updated_at INTEGER NOT NULL,
      PRIMARY KEY (user_id, item_id)
    ) WITHOUT ROWID`,
    `CREATE TABLE item_loves (
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      item_id TEXT NOT NULL REFERENCES items (id),
      is_loved INTEGER NOT NULL,
      updated_at INTEGER NOT NULL,
      PRIMARY KEY (user_id, item_id)
    ) WITHOUT ROWID`,
    `CREATE TABLE applied_mutations (
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      mutation_id TEXT NOT NULL,
      applied_at INTEGER NOT NULL,
      PRIMARY KEY (user_id, mutation_id)
    ) WITHOUT ROWID`,
    'CREATE INDEX applied_mutations_applied_at ON applied_mutations (applied_at)',
    `CREATE TABLE event_locations (
      id TEXT PRIMARY KEY,
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      position INTEGER NOT NULL,
      name TEXT NOT NULL,
      latitude REAL NOT NULL,
      longitude REAL NOT NULL,
      radius_km INTEGER NOT NULL,
      UNIQUE (user_id, position)
    )`,
  ],
};

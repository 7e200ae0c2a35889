import type { Migration } from './migration.js';

export const countdownsMigration: Migration = {
  name: '0010-countdowns',
  statements: [
    `CREATE TABLE countdowns (
      user_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
      item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      release_key TEXT NOT NULL
    ) WITHOUT ROWID`,
    'CREATE INDEX countdowns_item ON countdowns (item_id)',
    // A pinned item is refreshed like a followed one, so that its countdown follows a moved date.
    `CREATE TRIGGER countdowns_insert AFTER INSERT ON countdowns BEGIN
      INSERT INTO refresh_states (target_id, target_type, refresh_at, failure_count)
      VALUES (new.item_id, 'item', 0, 0) ON CONFLICT DO NOTHING;
    END`,
  ],
};

import type { Migration } from './migration.js';

export const upNextMigration: Migration = {
  name: '0025-up-next',
  statements: [
    // SQLite cannot drop the NOT NULL of `email` in place.
    `CREATE TABLE new_users (
      id TEXT PRIMARY KEY,
      email TEXT UNIQUE,
      display_name TEXT,
      plan TEXT NOT NULL CHECK (plan IN ('free', 'paid')),
      theme TEXT NOT NULL CHECK (theme IN ('dark', 'light')),
      time_zone TEXT NOT NULL,
      region TEXT NOT NULL,
      language TEXT NOT NULL,
      alert_hour INTEGER NOT NULL CHECK (alert_hour BETWEEN 0 AND 23),
      alert_kinds JSON NOT NULL,
      alert_hours_by_kind JSON NOT NULL,
      digest TEXT NOT NULL CHECK (digest IN ('off', 'weekly', 'monthly')),
      family_channel TEXT NOT NULL CHECK (family_channel IN ('push', 'email', 'both', 'none')),
      is_feed_enabled INTEGER NOT NULL,
      next_alert_at INTEGER NOT NULL,
      created_at INTEGER NOT NULL,
      is_release_email_enabled INTEGER NOT NULL DEFAULT 1,
      last_digest_date TEXT NOT NULL DEFAULT ''
    )`,
    'INSERT INTO new_users SELECT * FROM users',
    'DROP TABLE users',
    'ALTER TABLE new_users RENAME TO users',
    'CREATE INDEX users_next_alert_at ON users (next_alert_at)',
    `CREATE INDEX users_digest ON users (time_zone, digest, last_digest_date, alert_hour)
      WHERE digest <> 'off'`,

    `CREATE TABLE hidden_items (
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      item_id TEXT NOT NULL REFERENCES items (id),
      hidden_at INTEGER NOT NULL,
      PRIMARY KEY (user_id, item_id)
    ) WITHOUT ROWID`,
    'CREATE INDEX hidden_items_item_id ON hidden_items (item_id)',
  ],
};

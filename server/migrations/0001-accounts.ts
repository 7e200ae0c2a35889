import type { Migration } from './migration.js';

export const accountsMigration: Migration = {
  name: '0001-accounts',
  statements: [
    `CREATE TABLE users (
      id TEXT PRIMARY KEY,
      email TEXT NOT NULL UNIQUE,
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
      created_at INTEGER NOT NULL
    )`,
    'CREATE INDEX users_next_alert_at ON users (next_alert_at)',
    `CREATE TABLE sign_in_tokens (
      token_hash TEXT PRIMARY KEY,
      email TEXT NOT NULL,
      expires_at INTEGER NOT NULL
    ) WITHOUT ROWID`,
    'CREATE INDEX sign_in_tokens_email ON sign_in_tokens (email)',
    `CREATE TABLE sessions (
      token_hash TEXT PRIMARY KEY,
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      expires_at INTEGER NOT NULL
    ) WITHOUT ROWID`,
    'CREATE INDEX sessions_user_id ON sessions (user_id)',
  ],
};

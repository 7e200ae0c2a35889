import type { Migration } from './migration.js';

export const calendarSubscriptionsMigration: Migration = {
  name: '0026-calendar-subscriptions',
  statements: [
    `CREATE TABLE calendar_subscriptions (
      id TEXT PRIMARY KEY,
      user_id TEXT NOT NULL UNIQUE REFERENCES users (id) ON DELETE CASCADE,
      token_hash TEXT NOT NULL UNIQUE,
      created_at INTEGER NOT NULL
    ) WITHOUT ROWID`,
  ],
};

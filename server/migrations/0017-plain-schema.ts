import type { Migration } from './migration.js';

// A Sequelize model needs a primary key.
const PRIMARY_KEY_STATEMENTS = [
  `CREATE TABLE new_provider_requests (
    id INTEGER PRIMARY KEY,
    provider TEXT NOT NULL,
    priority TEXT NOT NULL,
    sent_at INTEGER NOT NULL
  )`,
  `INSERT INTO new_provider_requests (provider, priority, sent_at)
    SELECT provider, priority, sent_at FROM provider_requests`,
  'DROP TABLE provider_requests',
  'ALTER TABLE new_provider_requests RENAME TO provider_requests',

  `CREATE TABLE new_change_alert_cursor (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    change_id INTEGER NOT NULL,
    user_id TEXT NOT NULL
  )`,
  'INSERT INTO new_change_alert_cursor SELECT 1, change_id, user_id FROM change_alert_cursor',
  'DROP TABLE change_alert_cursor',
  'ALTER TABLE new_change_alert_cursor RENAME TO change_alert_cursor',
];

export const plainSchemaMigration: Migration = {
  name: '0017-plain-schema',
  statements: [...PRIMARY_KEY_STATEMENTS],
};

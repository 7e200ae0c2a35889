import type { Migration } from './migration.js';

export const billingMigration: Migration = {
  name: '0008-billing',
  statements: [
    `CREATE TABLE purchases (
      id TEXT PRIMARY KEY,
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      receipt TEXT NOT NULL,
      period TEXT NOT NULL CHECK (period IN ('monthly', 'annual')),
      expires_at INTEGER NOT NULL,
      is_renewing INTEGER NOT NULL,
      is_active INTEGER NOT NULL,
      verify_at INTEGER NOT NULL
    )`,
    'CREATE INDEX purchases_user_id ON purchases (user_id, is_active)',
    'CREATE INDEX purchases_verify_at ON purchases (is_active, verify_at)',
    `CREATE TABLE plan_grants (
      user_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
      created_at INTEGER NOT NULL
    ) WITHOUT ROWID`,
  ],
};

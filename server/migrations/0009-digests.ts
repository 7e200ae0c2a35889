import type { Migration } from './migration.js';

export const digestsMigration: Migration = {
  name: '0009-digests',
  statements: [
    `ALTER TABLE users ADD COLUMN last_digest_date TEXT NOT NULL DEFAULT ''`,
    `CREATE INDEX users_digest ON users (time_zone, digest, last_digest_date, alert_hour)
      WHERE digest <> 'off'`,
    `CREATE TABLE calendar_revisions (
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      uid TEXT NOT NULL,
      content TEXT NOT NULL,
      sequence INTEGER NOT NULL,
      PRIMARY KEY (user_id, uid)
    ) WITHOUT ROWID`,
  ],
};

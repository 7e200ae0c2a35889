import type { Migration } from './migration.js';

export const alertsMigration: Migration = {
  name: '0005-alerts',
  statements: [
    'ALTER TABLE users ADD COLUMN is_release_email_enabled INTEGER NOT NULL DEFAULT 1',
    `CREATE TABLE devices (
      push_token TEXT PRIMARY KEY,
      session_token_hash TEXT NOT NULL REFERENCES sessions (token_hash) ON DELETE CASCADE,
      has_notification_permission INTEGER NOT NULL,
      scheduled_alert_keys JSON NOT NULL
    )`,
    'CREATE INDEX devices_session_token_hash ON devices (session_token_hash)',
    `CREATE TABLE alert_jobs (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      dedupe_key TEXT NOT NULL,
      kind TEXT NOT NULL CHECK (kind IN
        ('release', 'did_you_watch', 'delay', 'tickets', 'trailer', 'family', 'weekly_brief')),
      origin TEXT NOT NULL CHECK (origin IN ('plan', 'event')),
      state TEXT NOT NULL CHECK (state IN ('queued', 'sent', 'failed')),
      next_attempt_at INTEGER,
      send_at INTEGER NOT NULL,
      expires_at INTEGER NOT NULL,
      local_date TEXT,
      local_hour INTEGER,
      item_id TEXT,
      title TEXT NOT NULL,
      body TEXT NOT NULL,
      details JSON NOT NULL,
      receipts JSON NOT NULL,
      UNIQUE (user_id, dedupe_key)
    )`,
    `CREATE INDEX alert_jobs_next_attempt_at ON alert_jobs (next_attempt_at)
      WHERE next_attempt_at IS NOT NULL`,
    `CREATE INDEX alert_jobs_pending_user_id ON alert_jobs (user_id, next_attempt_at)
      WHERE next_attempt_at IS NOT NULL`,
    'CREATE INDEX alert_jobs_expires_at ON alert_jobs (expires_at)',
    'CREATE INDEX alert_jobs_item_id ON alert_jobs (item_id)',
    `CREATE TABLE watch_prompt_answers (
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      dedupe_key TEXT NOT NULL,
      answered_at INTEGER NOT NULL,
      PRIMARY KEY (user_id, dedupe_key)
    ) WITHOUT ROWID`,
    'CREATE INDEX watch_prompt_answers_answered_at ON watch_prompt_answers (answered_at)',
    'CREATE TABLE change_alert_cursor (change_id INTEGER NOT NULL, user_id TEXT NOT NULL)',
    `INSERT INTO change_alert_cursor VALUES (0, '')`,
    `CREATE TABLE mail_outbox (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      message_id TEXT NOT NULL,
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      list TEXT NOT NULL CHECK (list IN ('release', 'digest', 'family')),
      attempt_count INTEGER NOT NULL,
      next_attempt_at INTEGER NOT NULL,
      content JSON NOT NULL
    )`,
    'CREATE INDEX mail_outbox_next_attempt_at ON mail_outbox (next_attempt_at)',
    'CREATE INDEX mail_outbox_user_id ON mail_outbox (user_id)',
    'CREATE TABLE signing_keys (name TEXT PRIMARY KEY, secret TEXT NOT NULL) WITHOUT ROWID',
    `INSERT INTO signing_keys VALUES ('unsubscribe', hex(randomblob(32)))`,
  ],
};

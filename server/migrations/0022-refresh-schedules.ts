import type { Migration } from './migration.js';

export const refreshSchedulesMigration: Migration = {
  name: '0022-refresh-schedules',
  statements: [
    `CREATE TABLE refresh_targets (
      target_id TEXT PRIMARY KEY,
      provider_names TEXT NOT NULL DEFAULT ''
    ) WITHOUT ROWID`,
    // The refresh job, which knows the enabled providers, creates the schedules of these targets.
    'INSERT INTO refresh_targets (target_id) SELECT target_id FROM refresh_states',
    'DROP TABLE refresh_states',

    `CREATE TABLE refresh_schedules (
      target_id TEXT NOT NULL,
      provider TEXT NOT NULL,
      target_type TEXT NOT NULL,
      refresh_at INTEGER,
      confirm_at INTEGER,
      retry_at INTEGER NOT NULL,
      failure_count INTEGER NOT NULL,
      fetched_at INTEGER,
      confirmed_at INTEGER,
      revision TEXT,
      PRIMARY KEY (target_id, provider)
    ) WITHOUT ROWID`,
    'CREATE INDEX refresh_schedules_refresh_at ON refresh_schedules (provider, refresh_at)',
    'CREATE INDEX refresh_schedules_confirm_at ON refresh_schedules (provider, confirm_at)',
    'CREATE INDEX provider_requests_provider ON provider_requests (provider, priority, sent_at)',
  ],
};

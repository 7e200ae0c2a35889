import type { Migration } from './migration.js';

export const importsMigration: Migration = {
  name: '0024-imports',
  statements: [
    'ALTER TABLE episode_marks ADD COLUMN completed_at INTEGER',
    'UPDATE episode_marks SET completed_at = updated_at WHERE is_done',
    'ALTER TABLE item_marks ADD COLUMN completed_at INTEGER',
    'UPDATE item_marks SET completed_at = updated_at WHERE is_done',

    'ALTER TABLE applied_mutations ADD COLUMN undo_period_ms INTEGER NOT NULL DEFAULT 86400000',
    'ALTER TABLE row_changes RENAME COLUMN created_at TO expires_at',
    'UPDATE row_changes SET expires_at = expires_at + 86400000',
    'CREATE INDEX row_changes_expires_at ON row_changes (expires_at)',

    `CREATE TABLE imports (
      id TEXT PRIMARY KEY,
      user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      status TEXT NOT NULL,
      contents JSON NOT NULL,
      result JSON,
      applied_batch_count INTEGER NOT NULL,
      created_at INTEGER NOT NULL,
      confirmed_at INTEGER,
      expires_at INTEGER NOT NULL
    )`,
    'CREATE INDEX imports_user_id ON imports (user_id)',
    'CREATE INDEX imports_status ON imports (status)',

    `CREATE TABLE import_entries (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      import_id TEXT NOT NULL REFERENCES imports (id) ON DELETE CASCADE,
      status TEXT NOT NULL,
      reason TEXT,
      target_type TEXT,
      target_id TEXT,
      is_finished INTEGER NOT NULL,
      is_loved INTEGER NOT NULL,
      episode_count INTEGER NOT NULL,
      matched_episode_count INTEGER NOT NULL,
      applied_episode_count INTEGER NOT NULL,
      is_applied INTEGER NOT NULL,
      failure_count INTEGER NOT NULL,
      retry_at INTEGER NOT NULL,
      candidates JSON NOT NULL,
      fields JSON NOT NULL,
      episode_marks JSON NOT NULL,
      episodes JSON NOT NULL
    )`,
    'CREATE INDEX import_entries_import_id ON import_entries (import_id, status, is_applied)',
    'CREATE INDEX import_entries_target_id ON import_entries (target_id)',

    `CREATE TABLE import_follows (
      id INTEGER PRIMARY KEY,
      import_id TEXT NOT NULL REFERENCES imports (id) ON DELETE CASCADE,
      entry_id INTEGER NOT NULL REFERENCES import_entries (id) ON DELETE CASCADE,
      kind TEXT NOT NULL,
      target_type TEXT NOT NULL,
      target_id TEXT NOT NULL,
      sort_key TEXT NOT NULL,
      is_recommended INTEGER NOT NULL,
      is_selected INTEGER NOT NULL,
      progress JSON
    )`,
    'CREATE INDEX import_follows_import_id ON import_follows (import_id, target_id)',
    'CREATE INDEX import_follows_entry_id ON import_follows (entry_id)',
    'CREATE INDEX import_follows_target_id ON import_follows (target_id)',

    `CREATE TABLE import_problems (
      id INTEGER PRIMARY KEY,
      import_id TEXT NOT NULL REFERENCES imports (id) ON DELETE CASCADE,
      entry_id INTEGER REFERENCES import_entries (id) ON DELETE CASCADE,
      reason TEXT NOT NULL,
      title TEXT,
      file_name TEXT,
      row_number INTEGER,
      detail TEXT,
      count INTEGER NOT NULL
    )`,
    'CREATE INDEX import_problems_import_id ON import_problems (import_id)',
    'CREATE INDEX import_problems_entry_id ON import_problems (entry_id)',
  ],
};

import type { Migration } from './migration.js';

export const rowChangesMigration: Migration = {
  name: '0019-row-changes',
  statements: [
    `ALTER TABLE applied_mutations ADD COLUMN state TEXT NOT NULL DEFAULT 'applied'
      CHECK (state IN ('open', 'applied', 'undone'))`,
    `CREATE UNIQUE INDEX applied_mutations_open ON applied_mutations (state) WHERE state = 'open'`,
    `CREATE TABLE row_changes (
      id INTEGER PRIMARY KEY,
      user_id TEXT NOT NULL,
      mutation_id TEXT NOT NULL,
      model_name TEXT NOT NULL,
      old_row JSON,
      new_row JSON,
      created_at INTEGER NOT NULL,
      FOREIGN KEY (user_id, mutation_id) REFERENCES applied_mutations (user_id, mutation_id)
        ON DELETE CASCADE
    )`,
    'CREATE INDEX row_changes_mutation_id ON row_changes (user_id, mutation_id)',
    `CREATE TABLE deleted_account_sessions (
      token_hash TEXT PRIMARY KEY,
      expires_at INTEGER NOT NULL
    ) WITHOUT ROWID`,
  ],
};

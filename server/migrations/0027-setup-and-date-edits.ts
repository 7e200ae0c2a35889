import type { Migration } from './migration.js';

export const setupAndDateEditsMigration: Migration = {
  name: '0027-setup-and-date-edits',
  statements: [
    'ALTER TABLE users ADD COLUMN is_setup_pending INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE users ADD COLUMN has_imported INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE episode_marks ADD COLUMN date_updated_at INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE item_marks ADD COLUMN date_updated_at INTEGER NOT NULL DEFAULT 0',
  ],
};

import type { Migration } from './migration.js';

export const accountSetupMigration: Migration = {
  name: '0027-account-setup',
  statements: ['ALTER TABLE users ADD COLUMN is_setup_pending INTEGER NOT NULL DEFAULT 0'],
};

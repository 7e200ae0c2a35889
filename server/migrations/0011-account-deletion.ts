import type { Migration } from './migration.js';

/** Indexes the references to a user that have no foreign key, so that a deletion scans no table. */
export const accountDeletionMigration: Migration = {
  name: '0011-account-deletion',
  statements: [
    `CREATE INDEX episode_marks_marked_by_user_id ON episode_marks (marked_by_user_id)
      WHERE marked_by_user_id <> user_id`,
    `CREATE INDEX item_marks_marked_by_user_id ON item_marks (marked_by_user_id)
      WHERE marked_by_user_id <> user_id`,
    'CREATE INDEX invites_email ON invites (email) WHERE email IS NOT NULL',
  ],
};

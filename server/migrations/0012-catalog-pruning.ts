import type { Migration } from './migration.js';

export const catalogPruningMigration: Migration = {
  name: '0012-catalog-pruning',
  statements: [
    'ALTER TABLE search_documents ADD COLUMN searched_at INTEGER NOT NULL DEFAULT 0',
    // Without these, each reference check and each deleted item scans the whole table.
    'CREATE INDEX item_marks_item_id ON item_marks (item_id)',
    'CREATE INDEX item_loves_item_id ON item_loves (item_id)',
    'CREATE INDEX recommendations_item_id ON recommendations (item_id)',
    'CREATE INDEX viewing_group_members_item_id ON viewing_group_members (item_id)',
    'CREATE INDEX reading_invitations_item_id ON reading_invitations (item_id)',
    'CREATE INDEX family_additions_item_id ON family_additions (item_id)',
  ],
};

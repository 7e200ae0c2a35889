import type { Migration } from './migration.js';

// A Sequelize model needs a primary key.
const PRIMARY_KEY_STATEMENTS = [
  `CREATE TABLE new_provider_requests (
    id INTEGER PRIMARY KEY,
    provider TEXT NOT NULL,
    priority TEXT NOT NULL,
    sent_at INTEGER NOT NULL
  )`,
  `INSERT INTO new_provider_requests (provider, priority, sent_at)
    SELECT provider, priority, sent_at FROM provider_requests`,
  'DROP TABLE provider_requests',
  'ALTER TABLE new_provider_requests RENAME TO provider_requests',

  `CREATE TABLE new_change_alert_cursor (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    change_id INTEGER NOT NULL,
    user_id TEXT NOT NULL
  )`,
  'INSERT INTO new_change_alert_cursor SELECT 1, change_id, user_id FROM change_alert_cursor',
  'DROP TABLE change_alert_cursor',
  'ALTER TABLE new_change_alert_cursor RENAME TO change_alert_cursor',
];

// Of the triggers, only those of `search_documents` remain. They maintain the full-text index.
const DROPPED_TRIGGER_NAMES = [
  'follows_insert',
  'follows_update',
  'countdowns_insert',
  'follows_category_insert',
  'follows_category_merge',
  'follows_category_change',
  'feed_events_category_insert',
  'feed_events_category_merge',
  'feed_events_category_change',
  'creator_items_work_dates_insert',
  'creator_items_work_dates_update',
  'releases_work_dates_insert',
  'releases_work_dates_update',
  'catalog_changes_work_dates_insert',
  'catalog_changes_work_dates_update',
  'episode_marks_checkpoints_insert',
  'episode_marks_checkpoints_update',
  'episode_marks_checkpoints_delete',
  'episodes_checkpoints_insert',
  'episodes_checkpoints_update',
  'episodes_checkpoints_delete',
  'items_revision_update',
  'releases_revision_insert',
  'releases_revision_update',
  'releases_revision_delete',
  'episodes_revision_insert',
  'episodes_revision_update',
  'episodes_revision_delete',
];

// SQLite drops a column only when no trigger or index refers to it.
const DERIVED_DATA_STATEMENTS = [
  ...DROPPED_TRIGGER_NAMES.map((name) => `DROP TRIGGER ${name}`),
  'DROP INDEX follows_followed_at',
  'DROP INDEX creator_items_max_release_date',
  'DROP TABLE progress_checkpoints',
  'ALTER TABLE items DROP COLUMN revision',
  'ALTER TABLE follows DROP COLUMN item_category',
  'ALTER TABLE feed_events DROP COLUMN item_category',
  'ALTER TABLE creator_items DROP COLUMN max_changed_at',
  // A show's episodes can air after its last release, so its dates have no upper bound.
  `UPDATE creator_items SET max_release_date = NULL
    WHERE item_id IN (SELECT id FROM items WHERE category = 'tv')`,
];

const INDEX_STATEMENTS = [
  'CREATE INDEX follows_followed_at ON follows (user_id, followed_at, is_followed)',
  'CREATE INDEX merged_targets_target_id ON merged_targets (target_id)',
  'CREATE INDEX recommendations_sender_id ON recommendations (sender_id)',
];

export const plainSchemaMigration: Migration = {
  name: '0017-plain-schema',
  statements: [...DERIVED_DATA_STATEMENTS, ...PRIMARY_KEY_STATEMENTS, ...INDEX_STATEMENTS],
};

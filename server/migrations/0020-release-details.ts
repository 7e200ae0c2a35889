import type { Migration } from './migration.js';

/**
 * A stored `streaming` row is a movie's first date outside cinemas, which is usually its rental
 * date. A movie's next fetch counts as its first, so the correction records no change.
 */
const MOVIE_DATE_STATEMENTS = [
  'ALTER TABLE releases ADD COLUMN platform_id INTEGER',
  `UPDATE releases SET type = 'digital' WHERE type = 'streaming' AND platform IS NULL`,
  `UPDATE catalog_changes SET release_type = 'digital' WHERE release_type = 'streaming'`,
  `UPDATE countdowns SET release_key = 'home' WHERE release_key = 'streaming'`,
  `DELETE FROM provider_fetches
    WHERE provider = 'tmdb' AND target_id IN (SELECT item_id FROM releases WHERE provider = 'tmdb')`,
];

const CHANGE_KIND_STATEMENTS = [
  `CREATE TABLE new_catalog_changes (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    is_delay INTEGER NOT NULL DEFAULT 0,
    regions JSON,
    excluded_regions JSON,
    release_type TEXT,
    platforms JSON NOT NULL DEFAULT '[]',
    season INTEGER,
    episode_number INTEGER,
    date TEXT,
    date_precision TEXT,
    airs_at INTEGER,
    previous_date TEXT,
    previous_date_precision TEXT,
    previous_airs_at INTEGER,
    trailer_url TEXT,
    created_at INTEGER NOT NULL,
    local_time TEXT,
    previous_local_time TEXT
  )`,
  // `change_alert_cursor` holds an id, so the ids of pruned rows must not be used again.
  `INSERT INTO sqlite_sequence
    SELECT 'new_catalog_changes', seq FROM sqlite_sequence WHERE name = 'catalog_changes'`,
  'INSERT INTO new_catalog_changes SELECT *, NULL, NULL FROM catalog_changes',
  'DROP TABLE catalog_changes',
  'ALTER TABLE new_catalog_changes RENAME TO catalog_changes',
  'CREATE INDEX catalog_changes_item_id ON catalog_changes (item_id, created_at)',
];

const PRESALE_STATEMENTS = [
  `CREATE TABLE presales (
    item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    starts_at INTEGER NOT NULL,
    ends_at INTEGER,
    name TEXT NOT NULL,
    PRIMARY KEY (item_id, starts_at)
  ) WITHOUT ROWID`,
  'CREATE INDEX presales_starts_at ON presales (starts_at)',
];

const SPECIAL_STATEMENTS = [
  'ALTER TABLE episodes ADD COLUMN special_type TEXT',
  `CREATE INDEX episodes_story_specials ON episodes (item_id, deleted_at, air_date, airs_at, id)
    WHERE special_type = 'story'`,
];

const PENDING_DATE_STATEMENTS = [
  'ALTER TABLE items ADD COLUMN date_pending_since INTEGER',
  `UPDATE items SET date_pending_since = withdrawals.created_at
    FROM (SELECT item_id, max(created_at) AS created_at FROM catalog_changes
      WHERE kind = 'date_moved' AND date IS NULL GROUP BY item_id) AS withdrawals
    WHERE items.id = withdrawals.item_id AND category <> 'tv'
      AND NOT EXISTS (SELECT 1 FROM releases WHERE item_id = items.id AND date IS NOT NULL)`,
  'CREATE INDEX items_date_pending ON items (id) WHERE date_pending_since IS NOT NULL',
];

// A title without a letter or digit had an empty normalized form.
const SYMBOL_TITLE_STATEMENTS = [
  `UPDATE items SET normalized_title = replace(title, ' ', '') WHERE normalized_title = ''`,
  `UPDATE creators SET normalized_name = replace(name, ' ', '') WHERE normalized_name = ''`,
  `UPDATE search_documents SET title = coalesce(
      (SELECT normalized_title FROM items WHERE id = target_id),
      (SELECT normalized_name FROM creators WHERE id = target_id), '')
    WHERE title = ''`,
];

export const releaseDetailsMigration: Migration = {
  name: '0020-release-details',
  statements: [
    ...MOVIE_DATE_STATEMENTS,
    ...CHANGE_KIND_STATEMENTS,
    ...PRESALE_STATEMENTS,
    ...SPECIAL_STATEMENTS,
    ...PENDING_DATE_STATEMENTS,
    ...SYMBOL_TITLE_STATEMENTS,
  ],
};

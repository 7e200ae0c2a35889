import type { Migration } from './migration.js';

const INDEX_DOCUMENT_SQL = 'INSERT INTO search_index (rowid, terms) VALUES (new.id, new.terms);';
const UNINDEX_DOCUMENT_SQL = `INSERT INTO search_index (search_index, rowid, terms)
  VALUES ('delete', old.id, old.terms);`;

const SCHEDULE_REFRESH_SQL = `INSERT INTO refresh_states (target_id, target_type, refresh_at, failure_count)
  VALUES (new.target_id, new.target_type, 0, 0) ON CONFLICT DO NOTHING;`;

export const catalogSyncMigration: Migration = {
  name: '0004-catalog-sync',
  statements: [
    `CREATE TABLE external_ids (
      id INTEGER PRIMARY KEY,
      source TEXT NOT NULL,
      type TEXT NOT NULL,
      external_id TEXT NOT NULL,
      target_type TEXT NOT NULL CHECK (target_type IN ('item', 'creator')),
      target_id TEXT NOT NULL,
      UNIQUE (source, type, external_id)
    )`,
    'CREATE INDEX external_ids_target_id ON external_ids (target_id)',
    `CREATE TABLE merged_targets (
      merged_id TEXT PRIMARY KEY,
      target_id TEXT NOT NULL
    ) WITHOUT ROWID`,

    `CREATE TABLE search_documents (
      id INTEGER PRIMARY KEY,
      target_type TEXT NOT NULL,
      target_id TEXT NOT NULL UNIQUE,
      kind TEXT NOT NULL,
      title TEXT NOT NULL,
      terms TEXT NOT NULL
    )`,
    'CREATE INDEX search_documents_title ON search_documents (title, kind)',
    `CREATE VIRTUAL TABLE search_index USING fts5 (
      terms, content = search_documents, content_rowid = id, tokenize = ascii, prefix = '1 2'
    )`,
    `CREATE TRIGGER search_documents_insert AFTER INSERT ON search_documents
      BEGIN ${INDEX_DOCUMENT_SQL} END`,
    `CREATE TRIGGER search_documents_update AFTER UPDATE OF terms ON search_documents
      BEGIN ${UNINDEX_DOCUMENT_SQL} ${INDEX_DOCUMENT_SQL} END`,
    `CREATE TRIGGER search_documents_delete AFTER DELETE ON search_documents
      BEGIN ${UNINDEX_DOCUMENT_SQL} END`,

    `CREATE TABLE refresh_states (
      target_id TEXT PRIMARY KEY,
      target_type TEXT NOT NULL,
      refresh_at INTEGER NOT NULL,
      failure_count INTEGER NOT NULL
    ) WITHOUT ROWID`,
    'CREATE INDEX refresh_states_refresh_at ON refresh_states (refresh_at)',
    // Every path that writes a follow thereby puts its target on the refresh schedule.
    `CREATE TRIGGER follows_insert AFTER INSERT ON follows WHEN new.is_followed
      BEGIN ${SCHEDULE_REFRESH_SQL} END`,
    `CREATE TRIGGER follows_update AFTER UPDATE OF is_followed ON follows WHEN new.is_followed
      BEGIN ${SCHEDULE_REFRESH_SQL} END`,
    `CREATE TABLE provider_fetches (
      target_id TEXT NOT NULL,
      provider TEXT NOT NULL,
      PRIMARY KEY (target_id, provider)
    ) WITHOUT ROWID`,
    `CREATE TABLE provider_requests (
      provider TEXT NOT NULL,
      priority TEXT NOT NULL,
      sent_at INTEGER NOT NULL
    )`,

    `CREATE TABLE catalog_changes (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      kind TEXT NOT NULL CHECK (kind IN ('date_set', 'date_moved', 'canceled', 'unlisted',
        'new_season', 'new_work', 'new_event', 'trailer', 'tickets')),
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
      created_at INTEGER NOT NULL
    )`,
    'CREATE INDEX catalog_changes_item_id ON catalog_changes (item_id, created_at)',

    `CREATE TABLE popular_items (
      item_id TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
      provider TEXT NOT NULL,
      position INTEGER NOT NULL
    ) WITHOUT ROWID`,
    `CREATE TABLE popular_refresh_states (
      provider TEXT PRIMARY KEY,
      refresh_at INTEGER NOT NULL
    ) WITHOUT ROWID`,
  ],
};

import type { Migration } from './migration.js';

export const releasePreferencesMigration: Migration = {
  name: '0028-release-preferences',
  statements: [
    `ALTER TABLE users ADD COLUMN release_preferences JSON NOT NULL
      DEFAULT '{"services":[],"platformIds":[],"isTheatricalIncluded":true,"isDigitalIncluded":true}'`,
    'ALTER TABLE catalog_links ADD COLUMN service_id INTEGER',
    `ALTER TABLE catalog_changes ADD COLUMN platform_ids JSON NOT NULL DEFAULT '[]'`,
    'DROP INDEX releases_item_id',
    `CREATE INDEX releases_item_id ON releases
      (item_id, region, is_earliest, type, platform, season, date, date_precision, platform_id)`,

    `CREATE TABLE streaming_services (
      region TEXT NOT NULL,
      id INTEGER NOT NULL,
      name TEXT NOT NULL,
      logo_url TEXT,
      position INTEGER NOT NULL,
      fetched_at INTEGER NOT NULL,
      PRIMARY KEY (region, id)
    ) WITHOUT ROWID`,
    'CREATE INDEX streaming_services_id ON streaming_services (id)',

    `CREATE TABLE offers (
      id INTEGER PRIMARY KEY,
      item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      region TEXT,
      service_id INTEGER NOT NULL,
      service_name TEXT NOT NULL,
      released_at INTEGER,
      removed_at INTEGER
    )`,
    'CREATE UNIQUE INDEX offers_item_id ON offers (item_id, region, service_id)',
    'CREATE INDEX offers_released_at ON offers (item_id, released_at) WHERE released_at IS NOT NULL',
    // Stored links have no service ids. The next fetch counts as the first, so its offers are not new.
    `DELETE FROM provider_fetches WHERE provider = 'tmdb' AND target_id IN (
      SELECT target_id FROM catalog_links WHERE provider = 'tmdb' AND kind = 'stream')`,
  ],
};

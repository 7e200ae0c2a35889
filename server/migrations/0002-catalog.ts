import type { Migration } from './migration.js';

export const catalogMigration: Migration = {
  name: '0002-catalog',
  statements: [
    `CREATE TABLE items (
      id TEXT PRIMARY KEY,
      category TEXT NOT NULL CHECK (category IN ('tv', 'movie', 'book', 'music', 'game', 'event')),
      lifecycle TEXT NOT NULL CHECK (lifecycle IN ('active', 'ended', 'canceled', 'unlisted')),
      title TEXT NOT NULL,
      normalized_title TEXT NOT NULL,
      subtitle TEXT,
      cover_url TEXT,
      year INTEGER,
      language TEXT,
      venue_name TEXT,
      city TEXT,
      latitude REAL,
      longitude REAL,
      local_time TEXT,
      starts_at INTEGER,
      on_sale_at INTEGER,
      provider TEXT NOT NULL,
      details_fetched_at INTEGER,
      created_at INTEGER NOT NULL,
      genre TEXT,
      runtime_minutes INTEGER,
      source_url TEXT,
      synopsis TEXT
    )`,
    'CREATE INDEX items_on_sale_at ON items (on_sale_at) WHERE on_sale_at IS NOT NULL',
    'CREATE INDEX items_id_on_sale_at ON items (id, on_sale_at) WHERE on_sale_at IS NOT NULL',
    `CREATE TABLE creators (
      id TEXT PRIMARY KEY,
      kind TEXT NOT NULL CHECK (kind IN ('author', 'artist', 'performer')),
      name TEXT NOT NULL,
      normalized_name TEXT NOT NULL,
      subtitle TEXT,
      image_url TEXT,
      provider TEXT NOT NULL,
      source_url TEXT,
      details_fetched_at INTEGER,
      created_at INTEGER NOT NULL
    )`,
    `CREATE TABLE creator_items (
      creator_id TEXT NOT NULL REFERENCES creators (id) ON DELETE CASCADE,
      item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      is_listed INTEGER NOT NULL,
      PRIMARY KEY (creator_id, item_id)
    ) WITHOUT ROWID`,
    'CREATE INDEX creator_items_item_id ON creator_items (item_id)',
    `CREATE TABLE releases (
      id INTEGER PRIMARY KEY,
      item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      provider TEXT NOT NULL,
      type TEXT NOT NULL,
      region TEXT,
      platform TEXT,
      season INTEGER,
      date TEXT,
      date_precision TEXT CHECK (date_precision IN ('day', 'month', 'quarter', 'year')),
      is_earliest INTEGER NOT NULL,
      CHECK ((date IS NULL) = (date_precision IS NULL))
    )`,
    `CREATE INDEX releases_item_id
      ON releases (item_id, region, is_earliest, type, platform, season, date, date_precision)`,
    `CREATE TABLE episodes (
      id TEXT PRIMARY KEY,
      item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      provider_id TEXT NOT NULL,
      season INTEGER NOT NULL,
      number INTEGER,
      air_date TEXT,
      airs_at INTEGER,
      deleted_at INTEGER,
      title TEXT NOT NULL,
      CHECK (airs_at IS NULL OR air_date IS NOT NULL)
    )`,
    `CREATE INDEX episodes_item_id
      ON episodes (item_id, deleted_at, air_date, season, number, airs_at, id)`,
    `CREATE TABLE catalog_links (
      id INTEGER PRIMARY KEY,
      target_id TEXT NOT NULL,
      provider TEXT NOT NULL,
      kind TEXT NOT NULL,
      name TEXT NOT NULL,
      url TEXT NOT NULL,
      region TEXT,
      logo_url TEXT
    )`,
    'CREATE INDEX catalog_links_target_id ON catalog_links (target_id, region)',
    `CREATE TABLE trailers (
      id INTEGER PRIMARY KEY,
      item_id TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
      name TEXT NOT NULL,
      url TEXT NOT NULL,
      UNIQUE (item_id, url)
    )`,
  ],
};

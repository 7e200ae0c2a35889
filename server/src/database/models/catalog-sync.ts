import type {
  Category,
  CreatorKind,
  DatePrecision,
  ReleaseType,
  RequestPriority,
  TargetType,
} from '../../lib/catalog-enums.js';
import {
  addDefault,
  allowNull,
  belongsTo,
  BOOLEAN,
  defineEnum,
  defineJson,
  INTEGER,
  mayBelongTo,
  SERIAL_KEY,
  TEXT,
  TEXT_KEY,
  type RowOf,
} from '../table.js';

export const CATALOG_CHANGE_KINDS = [
  'date_set',
  'date_moved',
  'time_changed',
  'canceled',
  'unlisted',
  'reinstated',
  'new_season',
  'new_work',
  'new_event',
  'new_offer',
  'trailer',
  'tickets',
] as const;
export type CatalogChangeKind = (typeof CATALOG_CHANGE_KINDS)[number];

export const CATALOG_SYNC_TABLES = {
  ExternalId: {
    name: 'external_ids',
    columns: {
      id: SERIAL_KEY,
      source: TEXT,
      type: TEXT,
      externalId: TEXT,
      targetType: defineEnum<TargetType>(),
      targetId: TEXT,
    },
    associations: {
      item: mayBelongTo('Item', 'targetId'),
      creator: mayBelongTo('Creator', 'targetId'),
    },
  },
  /** Redirects the id of a deleted duplicate to the item or creator that it was merged into. */
  MergedTarget: {
    name: 'merged_targets',
    columns: { mergedId: TEXT_KEY, targetId: TEXT },
  },
  /** Triggers copy `terms` to the full-text index `search_index`. */
  SearchDocument: {
    name: 'search_documents',
    columns: {
      id: SERIAL_KEY,
      targetType: defineEnum<TargetType>(),
      targetId: TEXT,
      kind: defineEnum<Category | CreatorKind>(),
      title: TEXT,
      terms: TEXT,
      searchedAt: addDefault(INTEGER, 0),
    },
  },
  CatalogChange: {
    name: 'catalog_changes',
    columns: {
      id: SERIAL_KEY,
      itemId: TEXT,
      kind: defineEnum<CatalogChangeKind>(),
      /** True on a `date_moved` whose date is withdrawn or starts after the previous period. */
      isDelay: addDefault(BOOLEAN, false),
      /** The regions whose date changed; null for every region but `excludedRegions`. */
      regions: allowNull(defineJson<string[]>()),
      excludedRegions: allowNull(defineJson<string[]>()),
      releaseType: allowNull(defineEnum<ReleaseType>()),
      platforms: addDefault(defineJson<string[]>(), []),
      platformIds: addDefault(defineJson<number[]>(), []),
      season: allowNull(INTEGER),
      episodeNumber: allowNull(INTEGER),
      date: allowNull(TEXT),
      datePrecision: allowNull(defineEnum<DatePrecision>()),
      /** An episode's air instant, which decides the user's local day instead of `date`. */
      airsAt: allowNull(INTEGER),
      previousDate: allowNull(TEXT),
      previousDatePrecision: allowNull(defineEnum<DatePrecision>()),
      previousAirsAt: allowNull(INTEGER),
      /** An event's `HH:mm` at its venue. */
      localTime: allowNull(TEXT),
      previousLocalTime: allowNull(TEXT),
      trailerUrl: allowNull(TEXT),
      /** On a `new_work`, the creator whose listing gained it. */
      creatorId: allowNull(TEXT),
      createdAt: INTEGER,
    },
    associations: {
      item: belongsTo('Item', 'itemId'),
      creator: mayBelongTo('Creator', 'creatorId'),
    },
  },
  /** Records that `provider` has described the target in full, so its next answer can be compared. */
  ProviderFetch: {
    name: 'provider_fetches',
    columns: { targetId: TEXT_KEY, provider: TEXT_KEY },
  },
  /** One request that counts toward the daily quota of `provider`. */
  ProviderRequest: {
    name: 'provider_requests',
    columns: {
      id: SERIAL_KEY,
      provider: TEXT,
      priority: defineEnum<RequestPriority>(),
      sentAt: INTEGER,
    },
  },
  PopularItem: {
    name: 'popular_items',
    columns: {
      itemId: TEXT_KEY,
      provider: TEXT,
      /** 0 is the provider's most popular item. */
      position: INTEGER,
    },
    associations: { item: belongsTo('Item', 'itemId') },
  },
  PopularRefreshState: {
    name: 'popular_refresh_states',
    columns: { provider: TEXT_KEY, refreshAt: INTEGER },
  },
};

export type SearchDocument = RowOf<typeof CATALOG_SYNC_TABLES.SearchDocument>;
export type StoredCatalogChange = RowOf<typeof CATALOG_SYNC_TABLES.CatalogChange>;

import type {
  Category,
  CreatorKind,
  CreditKind,
  DatePrecision,
  ItemLifecycle,
  LinkKind,
  ReleaseType,
} from '../../lib/catalog-enums.js';
import {
  addDefault,
  allowNull,
  belongsTo,
  BOOLEAN,
  defineEnum,
  defineKey,
  hasMany,
  INTEGER,
  mayBelongTo,
  REAL,
  SERIAL_KEY,
  TEXT,
  TEXT_KEY,
  UUID_KEY,
  type RowOf,
} from '../table.js';

export const CATALOG_TABLES = {
  Item: {
    name: 'items',
    columns: {
      id: UUID_KEY,
      category: defineEnum<Category>(),
      lifecycle: addDefault(defineEnum<ItemLifecycle>(), 'active'),
      title: TEXT,
      /** `normalizeTitle(title)`, for sorting and filtering. */
      normalizedTitle: TEXT,
      subtitle: allowNull(TEXT),
      coverUrl: allowNull(TEXT),
      year: allowNull(INTEGER),
      language: allowNull(TEXT),
      venueName: allowNull(TEXT),
      city: allowNull(TEXT),
      latitude: allowNull(REAL),
      longitude: allowNull(REAL),
      /** `HH:mm` at the venue. */
      localTime: allowNull(TEXT),
      startsAt: allowNull(INTEGER),
      onSaleAt: allowNull(INTEGER),
      /** Set while an item is awaited without a date: it has lost a future one, or is in production. */
      datePendingSince: allowNull(INTEGER),
      provider: TEXT,
      detailsFetchedAt: allowNull(INTEGER),
      createdAt: INTEGER,
      /** The main genres, joined by commas. */
      genre: allowNull(TEXT),
      runtimeMinutes: allowNull(INTEGER),
      sourceUrl: allowNull(TEXT),
      synopsis: allowNull(TEXT),
      backdropUrl: allowNull(TEXT),
      score: allowNull(REAL),
      /** Set only on a custom item; see `isItemVisible`. */
      ownerId: allowNull(TEXT),
    },
    associations: {
      owner: mayBelongTo('User', 'ownerId'),
      releases: hasMany('Release', 'itemId'),
      episodes: hasMany('Episode', 'itemId'),
      presales: hasMany('Presale', 'itemId'),
    },
  },
  Creator: {
    name: 'creators',
    columns: {
      id: UUID_KEY,
      kind: defineEnum<CreatorKind>(),
      name: TEXT,
      normalizedName: TEXT,
      subtitle: allowNull(TEXT),
      imageUrl: allowNull(TEXT),
      provider: TEXT,
      sourceUrl: allowNull(TEXT),
      detailsFetchedAt: allowNull(INTEGER),
      createdAt: INTEGER,
    },
  },
  CreatorItem: {
    name: 'creator_items',
    columns: {
      creatorId: TEXT_KEY,
      itemId: TEXT_KEY,
      /** Whether the creator's own listing has named the item, rather than only a search result. */
      isListed: BOOLEAN,
      /** The last date that a follow of the creator covers, or null for no limit. See `updateMaxReleaseDates`. */
      maxReleaseDate: allowNull(TEXT),
      role: allowNull(TEXT),
      /** Whether it is one of the creator's few works that For You can suggest. */
      isFeatured: addDefault(BOOLEAN, false),
    },
    associations: {
      creator: belongsTo('Creator', 'creatorId'),
      item: belongsTo('Item', 'itemId'),
      loves: { ...hasMany('ItemLove', 'itemId'), sourceKey: 'itemId' },
    },
  },
  Release: {
    name: 'releases',
    columns: {
      id: SERIAL_KEY,
      itemId: TEXT,
      provider: TEXT,
      type: defineEnum<ReleaseType>(),
      region: allowNull(TEXT),
      /** A game platform or a streaming service. */
      platform: allowNull(TEXT),
      /** IGDB's id of the game platform, or TMDB's provider id of the service. */
      platformId: allowNull(INTEGER),
      season: allowNull(INTEGER),
      /** The last day of the period that `datePrecision` describes. */
      date: allowNull(TEXT),
      datePrecision: allowNull(defineEnum<DatePrecision>()),
      /** True on the earliest row of its type, platform and season: the fallback for other regions. */
      isEarliest: BOOLEAN,
    },
    associations: { item: belongsTo('Item', 'itemId') },
  },
  Episode: {
    name: 'episodes',
    columns: {
      id: UUID_KEY,
      itemId: TEXT,
      providerId: TEXT,
      season: INTEGER,
      /** Null for a special. */
      number: allowNull(INTEGER),
      /** A `story` special is a release; an `extra`, such as a recap, is not. */
      specialType: allowNull(defineEnum<'story' | 'extra'>()),
      title: TEXT,
      airDate: allowNull(TEXT),
      /** Null unless the provider knows the real air time. */
      airsAt: allowNull(INTEGER),
      deletedAt: allowNull(INTEGER),
      /** How many more episodes were ordered for its season, listed or not. 0 if unknown. */
      laterEpisodeCount: addDefault(INTEGER, 0),
      stillUrl: allowNull(TEXT),
      runtimeMinutes: allowNull(INTEGER),
      /** Plain text. */
      summary: allowNull(TEXT),
    },
    associations: { item: belongsTo('Item', 'itemId') },
  },
  AgeRating: {
    name: 'age_ratings',
    columns: { itemId: TEXT_KEY, region: TEXT_KEY, rating: TEXT },
    associations: { item: belongsTo('Item', 'itemId') },
  },
  /** `id` is the billing order. `source`, `type` and `externalId` identify the person or studio. */
  ItemCredit: {
    name: 'item_credits',
    columns: {
      id: SERIAL_KEY,
      itemId: TEXT,
      provider: TEXT,
      kind: defineEnum<CreditKind>(),
      name: TEXT,
      role: allowNull(TEXT),
      imageUrl: allowNull(TEXT),
      source: TEXT,
      type: TEXT,
      externalId: TEXT,
      /** Null for a film studio, which cannot be followed. */
      creatorId: allowNull(TEXT),
      /** True for a director, a show's creator, a developer and the first of the cast. */
      isLead: addDefault(BOOLEAN, false),
    },
    associations: {
      item: belongsTo('Item', 'itemId'),
      creator: mayBelongTo('Creator', 'creatorId'),
    },
  },
  /** `source`, `type` and `externalId` identify the series, if its provider has an id for it. */
  ItemSeries: {
    name: 'item_series',
    columns: {
      itemId: TEXT_KEY,
      name: TEXT,
      position: allowNull(REAL),
      itemCount: allowNull(INTEGER),
      imageUrl: allowNull(TEXT),
      source: allowNull(TEXT),
      type: allowNull(TEXT),
      externalId: allowNull(TEXT),
      /** Null for a book series, which cannot be followed. */
      creatorId: allowNull(TEXT),
    },
    associations: {
      item: belongsTo('Item', 'itemId'),
      creator: mayBelongTo('Creator', 'creatorId'),
    },
  },
  /** A ticket sale before an event's `onSaleAt`. */
  Presale: {
    name: 'presales',
    columns: {
      itemId: TEXT_KEY,
      startsAt: defineKey(INTEGER),
      endsAt: allowNull(INTEGER),
      name: TEXT,
    },
    associations: { item: belongsTo('Item', 'itemId') },
  },
  CatalogLink: {
    name: 'catalog_links',
    columns: {
      id: SERIAL_KEY,
      /** An item id or a creator id. */
      targetId: TEXT,
      provider: TEXT,
      kind: defineEnum<LinkKind>(),
      name: TEXT,
      url: TEXT,
      region: allowNull(TEXT),
      logoUrl: allowNull(TEXT),
      /** TMDB's provider id of the service of a `stream` link. */
      serviceId: allowNull(INTEGER),
    },
  },
  /** Rows are inserted oldest first, so the highest `id` is an item's newest trailer. */
  Trailer: {
    name: 'trailers',
    columns: { id: SERIAL_KEY, itemId: TEXT, name: TEXT, url: TEXT },
    associations: { item: belongsTo('Item', 'itemId') },
  },
};

export type Item = RowOf<typeof CATALOG_TABLES.Item>;
export type Creator = RowOf<typeof CATALOG_TABLES.Creator>;
export type StoredRelease = RowOf<typeof CATALOG_TABLES.Release>;
export type Episode = RowOf<typeof CATALOG_TABLES.Episode>;
export type Presale = RowOf<typeof CATALOG_TABLES.Presale>;
export type CatalogLink = RowOf<typeof CATALOG_TABLES.CatalogLink>;

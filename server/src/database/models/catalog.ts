import { DataTypes, type Sequelize } from 'sequelize';

import type {
  Category,
  CreatorKind,
  DatePrecision,
  ItemLifecycle,
  LinkKind,
  ReleaseType,
} from '../../lib/catalog-enums.js';
import {
  createDefaultedColumn,
  createSerialKey,
  createTextKey,
  createUuidKey,
  type ModelOf,
} from '../define-model.js';

export interface Item {
  id: string;
  category: Category;
  lifecycle: ItemLifecycle;
  title: string;
  /** `normalizeText(title)`, for sorting and filtering. */
  normalizedTitle: string;
  subtitle: string | null;
  coverUrl: string | null;
  year: number | null;
  language: string | null;
  venueName: string | null;
  city: string | null;
  latitude: number | null;
  longitude: number | null;
  localTime: string | null;
  startsAt: number | null;
  onSaleAt: number | null;
  provider: string;
  detailsFetchedAt: number | null;
  createdAt: number;
  genre: string | null;
  runtimeMinutes: number | null;
  sourceUrl: string | null;
  synopsis: string | null;
}

export interface Creator {
  id: string;
  kind: CreatorKind;
  name: string;
  normalizedName: string;
  subtitle: string | null;
  imageUrl: string | null;
  provider: string;
  sourceUrl: string | null;
  detailsFetchedAt: number | null;
  createdAt: number;
}

/** The associations of a row whose `targetId` is an item id or a creator id. */
export interface TargetAssociations {
  item: Item | null;
  creator: Creator | null;
}

interface CreatorItem {
  creatorId: string;
  itemId: string;
  /** Whether the creator's own listing has named the item, rather than only a search result. */
  isListed: boolean;
  /** An upper bound of the item's dates, or null for none. See `updateMaxReleaseDates`. */
  maxReleaseDate: string | null;
}

export interface StoredRelease {
  id: number;
  itemId: string;
  provider: string;
  type: ReleaseType;
  region: string | null;
  platform: string | null;
  season: number | null;
  /** The last day of the period that `datePrecision` describes. */
  date: string | null;
  datePrecision: DatePrecision | null;
  /** True on the earliest row of its type, platform and season: the fallback for other regions. */
  isEarliest: boolean;
}

export interface Episode {
  id: string;
  itemId: string;
  providerId: string;
  season: number;
  /** Null for a special. */
  number: number | null;
  title: string;
  airDate: string | null;
  airsAt: number | null;
  deletedAt: number | null;
}

export interface CatalogLink {
  id: number;
  /** An item id or a creator id. */
  targetId: string;
  provider: string;
  kind: LinkKind;
  name: string;
  url: string;
  region: string | null;
  logoUrl: string | null;
}

/** Rows are inserted oldest first, so the highest `id` is an item's newest trailer. */
interface Trailer {
  id: number;
  itemId: string;
  name: string;
  url: string;
}

interface ItemAssociations {
  releases: StoredRelease[];
  episodes: Episode[];
}

export interface CatalogModels {
  Item: ModelOf<Item, 'id' | 'lifecycle', ItemAssociations>;
  Creator: ModelOf<Creator, 'id'>;
  CreatorItem: ModelOf<CreatorItem, never, { creator: Creator; item: Item & ItemAssociations }>;
  Release: ModelOf<StoredRelease, 'id', { item: Item }>;
  Episode: ModelOf<Episode, 'id', { item: Item }>;
  CatalogLink: ModelOf<CatalogLink, 'id'>;
  Trailer: ModelOf<Trailer, 'id'>;
}

export function defineCatalogModels(sequelize: Sequelize): CatalogModels {
  return {
    Item: sequelize.define('items', {
      id: createUuidKey(),
      category: DataTypes.TEXT,
      lifecycle: createDefaultedColumn(DataTypes.TEXT, 'active'),
      title: DataTypes.TEXT,
      normalizedTitle: DataTypes.TEXT,
      subtitle: DataTypes.TEXT,
      coverUrl: DataTypes.TEXT,
      year: DataTypes.INTEGER,
      language: DataTypes.TEXT,
      venueName: DataTypes.TEXT,
      city: DataTypes.TEXT,
      latitude: DataTypes.REAL,
      longitude: DataTypes.REAL,
      localTime: DataTypes.TEXT,
      startsAt: DataTypes.INTEGER,
      onSaleAt: DataTypes.INTEGER,
      provider: DataTypes.TEXT,
      detailsFetchedAt: DataTypes.INTEGER,
      createdAt: DataTypes.INTEGER,
      genre: DataTypes.TEXT,
      runtimeMinutes: DataTypes.INTEGER,
      sourceUrl: DataTypes.TEXT,
      synopsis: DataTypes.TEXT,
    }),
    Creator: sequelize.define('creators', {
      id: createUuidKey(),
      kind: DataTypes.TEXT,
      name: DataTypes.TEXT,
      normalizedName: DataTypes.TEXT,
      subtitle: DataTypes.TEXT,
      imageUrl: DataTypes.TEXT,
      provider: DataTypes.TEXT,
      sourceUrl: DataTypes.TEXT,
      detailsFetchedAt: DataTypes.INTEGER,
      createdAt: DataTypes.INTEGER,
    }),
    CreatorItem: sequelize.define('creator_items', {
      creatorId: createTextKey(),
      itemId: createTextKey(),
      isListed: DataTypes.BOOLEAN,
      maxReleaseDate: DataTypes.TEXT,
    }),
    Release: sequelize.define('releases', {
      id: createSerialKey(),
      itemId: DataTypes.TEXT,
      provider: DataTypes.TEXT,
      type: DataTypes.TEXT,
      region: DataTypes.TEXT,
      platform: DataTypes.TEXT,
      season: DataTypes.INTEGER,
      date: DataTypes.TEXT,
      datePrecision: DataTypes.TEXT,
      isEarliest: DataTypes.BOOLEAN,
    }),
    Episode: sequelize.define('episodes', {
      id: createUuidKey(),
      itemId: DataTypes.TEXT,
      providerId: DataTypes.TEXT,
      season: DataTypes.INTEGER,
      number: DataTypes.INTEGER,
      title: DataTypes.TEXT,
      airDate: DataTypes.TEXT,
      airsAt: DataTypes.INTEGER,
      deletedAt: DataTypes.INTEGER,
    }),
    CatalogLink: sequelize.define('catalog_links', {
      id: createSerialKey(),
      targetId: DataTypes.TEXT,
      provider: DataTypes.TEXT,
      kind: DataTypes.TEXT,
      name: DataTypes.TEXT,
      url: DataTypes.TEXT,
      region: DataTypes.TEXT,
      logoUrl: DataTypes.TEXT,
    }),
    Trailer: sequelize.define('trailers', {
      id: createSerialKey(),
      itemId: DataTypes.TEXT,
      name: DataTypes.TEXT,
      url: DataTypes.TEXT,
    }),
  };
}

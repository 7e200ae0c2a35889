import { DataTypes, type Sequelize } from 'sequelize';

import type { DatePrecision, ReleaseType, TargetType } from '../../lib/catalog-enums.js';
import {
  createDefaultedColumn,
  createSerialKey,
  createTextKey,
  type ModelOf,
} from '../define-model.js';
import type { Item, TargetAssociations } from './catalog.js';

export const CATALOG_CHANGE_KINDS = [
  'date_set',
  'date_moved',
  'canceled',
  'unlisted',
  'new_season',
  'new_work',
  'new_event',
  'trailer',
  'tickets',
] as const;
export type CatalogChangeKind = (typeof CATALOG_CHANGE_KINDS)[number];

export interface StoredCatalogChange {
  id: number;
  itemId: string;
  kind: CatalogChangeKind;
  /** True on a `date_moved` whose date is withdrawn or starts after the previous period. */
  isDelay: boolean;
  /** The regions whose date changed; null for every region but `excludedRegions`. */
  regions: string[] | null;
  excludedRegions: string[] | null;
  releaseType: ReleaseType | null;
  platforms: string[];
  season: number | null;
  episodeNumber: number | null;
  date: string | null;
  datePrecision: DatePrecision | null;
  /** An episode's air instant, which decides the user's local day instead of `date`. */
  airsAt: number | null;
  previousDate: string | null;
  previousDatePrecision: DatePrecision | null;
  previousAirsAt: number | null;
  trailerUrl: string | null;
  createdAt: number;
}

interface RefreshState {
  targetId: string;
  targetType: TargetType;
  refreshAt: number;
  /** Consecutive failed refreshes. */
  failureCount: number;
}

/** Records that `provider` has described the target in full, so its next answer can be compared. */
interface ProviderFetch {
  targetId: string;
  provider: string;
}

/** One request that counts toward the daily quota of `provider`. */
interface ProviderRequest {
  id: number;
  provider: string;
  priority: 'interactive' | 'background';
  sentAt: number;
}

interface PopularItem {
  itemId: string;
  provider: string;
  /** 0 is the provider's most popular item. */
  position: number;
}

interface PopularRefreshState {
  provider: string;
  refreshAt: number;
}

export interface CatalogSyncModels {
  CatalogChange: ModelOf<StoredCatalogChange, 'id' | 'isDelay' | 'platforms', { item: Item }>;
  RefreshState: ModelOf<RefreshState, never, TargetAssociations>;
  ProviderFetch: ModelOf<ProviderFetch>;
  ProviderRequest: ModelOf<ProviderRequest, 'id'>;
  PopularItem: ModelOf<PopularItem, never, { item: Item }>;
  PopularRefreshState: ModelOf<PopularRefreshState>;
}

export function defineCatalogSyncModels(sequelize: Sequelize): CatalogSyncModels {
  return {
    CatalogChange: sequelize.define('catalog_changes', {
      id: createSerialKey(),
      itemId: DataTypes.TEXT,
      kind: DataTypes.TEXT,
      isDelay: createDefaultedColumn(DataTypes.BOOLEAN, false),
      regions: DataTypes.JSON,
      excludedRegions: DataTypes.JSON,
      releaseType: DataTypes.TEXT,
      platforms: createDefaultedColumn(DataTypes.JSON, []),
      season: DataTypes.INTEGER,
      episodeNumber: DataTypes.INTEGER,
      date: DataTypes.TEXT,
      datePrecision: DataTypes.TEXT,
      airsAt: DataTypes.INTEGER,
      previousDate: DataTypes.TEXT,
      previousDatePrecision: DataTypes.TEXT,
      previousAirsAt: DataTypes.INTEGER,
      trailerUrl: DataTypes.TEXT,
      createdAt: DataTypes.INTEGER,
    }),
    RefreshState: sequelize.define('refresh_states', {
      targetId: createTextKey(),
      targetType: DataTypes.TEXT,
      refreshAt: DataTypes.INTEGER,
      failureCount: DataTypes.INTEGER,
    }),
    ProviderFetch: sequelize.define('provider_fetches', {
      targetId: createTextKey(),
      provider: createTextKey(),
    }),
    ProviderRequest: sequelize.define('provider_requests', {
      id: createSerialKey(),
      provider: DataTypes.TEXT,
      priority: DataTypes.TEXT,
      sentAt: DataTypes.INTEGER,
    }),
    PopularItem: sequelize.define('popular_items', {
      itemId: createTextKey(),
      provider: DataTypes.TEXT,
      position: DataTypes.INTEGER,
    }),
    PopularRefreshState: sequelize.define('popular_refresh_states', {
      provider: createTextKey(),
      refreshAt: DataTypes.INTEGER,
    }),
  };
}

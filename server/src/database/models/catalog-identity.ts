import { DataTypes, type Sequelize } from 'sequelize';

import type { Category, CreatorKind, TargetType } from '../../lib/catalog-enums.js';
import {
  createDefaultedColumn,
  createSerialKey,
  createTextKey,
  type ModelOf,
} from '../define-model.js';
import type { TargetAssociations } from './catalog.js';

export interface StoredExternalId {
  id: number;
  source: string;
  type: string;
  externalId: string;
  targetType: TargetType;
  targetId: string;
}

/** Redirects the id of a deleted duplicate to the item or creator that it was merged into. */
interface MergedTarget {
  mergedId: string;
  targetId: string;
}

/** Triggers copy `terms` to the full-text index `search_index`. */
export interface SearchDocument {
  id: number;
  targetType: TargetType;
  targetId: string;
  kind: Category | CreatorKind;
  title: string;
  terms: string;
  searchedAt: number;
}

export interface CatalogIdentityModels {
  ExternalId: ModelOf<StoredExternalId, 'id', TargetAssociations>;
  MergedTarget: ModelOf<MergedTarget>;
  SearchDocument: ModelOf<SearchDocument, 'id' | 'searchedAt'>;
}

export function defineCatalogIdentityModels(sequelize: Sequelize): CatalogIdentityModels {
  return {
    ExternalId: sequelize.define('external_ids', {
      id: createSerialKey(),
      source: DataTypes.TEXT,
      type: DataTypes.TEXT,
      externalId: DataTypes.TEXT,
      targetType: DataTypes.TEXT,
      targetId: DataTypes.TEXT,
    }),
    MergedTarget: sequelize.define('merged_targets', {
      mergedId: createTextKey(),
      targetId: DataTypes.TEXT,
    }),
    SearchDocument: sequelize.define('search_documents', {
      id: createSerialKey(),
      targetType: DataTypes.TEXT,
      targetId: DataTypes.TEXT,
      kind: DataTypes.TEXT,
      title: DataTypes.TEXT,
      terms: DataTypes.TEXT,
      searchedAt: createDefaultedColumn(DataTypes.INTEGER, 0),
    }),
  };
}

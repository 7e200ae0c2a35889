import type { Category } from '../../lib/catalog-enums.js';
import type { ExternalId } from '../catalog-provider.js';

export interface LinkQuery {
  query: string;
  /** Null searches every category. */
  category: Category | null;
}

export interface IdLink extends ExternalId {
  kind: 'id';
  /** The search to run when no provider knows the id. */
  fallback?: LinkQuery;
}

export type CatalogLink = IdLink | ({ kind: 'search' } & LinkQuery) | { kind: 'unsupported' };

import { defineRoute, type Route } from '../route.js';
import { listCatalogChanges } from '../../modules/lists/catalog-changes/queries.js';
import {
  catalogChangePageSchema,
  catalogChangeQuerySchema,
} from '../../modules/lists/catalog-changes/schemas.js';

export const catalogChangeRoutes: Route[] = [
  defineRoute({
    operationId: 'listCatalogChanges',
    summary: 'List the catalog changes to the user’s follows',
    method: 'get',
    path: '/catalog-changes',
    query: catalogChangeQuerySchema,
    response: catalogChangePageSchema,
    handle: ({ context, viewer, query }) => listCatalogChanges(context.database, viewer, query),
  }),
];

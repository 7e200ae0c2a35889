import { defineRoute, type Route } from '../../http/route.js';
import { listCatalogChanges } from './queries.js';
import { catalogChangePageSchema, catalogChangeQuerySchema } from './schemas.js';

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

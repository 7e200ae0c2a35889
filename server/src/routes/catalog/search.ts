import { searchCatalog } from '../../catalog-sync/search-catalog.js';
import { defineRoute, type Route } from '../route.js';
import { searchQuerySchema, searchResultsSchema } from '../../modules/lists/search/schemas.js';

export const searchRoutes: Route[] = [
  defineRoute({
    operationId: 'searchCatalog',
    summary: 'Search items and creators by text or by a pasted link',
    method: 'get',
    path: '/search',
    query: searchQuerySchema,
    response: searchResultsSchema,
    handle: ({ context, user, query, signal }) => searchCatalog(context, user, query, signal),
  }),
];

import { searchCatalog } from '../../commands/search-catalog.js';
import { defineRoute, type Route } from '../../http/route.js';
import { searchQuerySchema, searchResultsSchema } from './schemas.js';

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

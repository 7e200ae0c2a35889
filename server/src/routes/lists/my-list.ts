import { defineRoute, type Route } from '../route.js';
import { getMyListPage } from '../../modules/lists/my-list/queries.js';
import { myListQuerySchema, myListSchema } from '../../modules/lists/my-list/schemas.js';

export const myListRoutes: Route[] = [
  defineRoute({
    operationId: 'getMyList',
    summary: 'List the follows of one category, grouped by status',
    method: 'get',
    path: '/my-list',
    query: myListQuerySchema,
    response: myListSchema,
    handle: ({ context, viewer, query }) => getMyListPage(context.database, viewer, query),
  }),
];

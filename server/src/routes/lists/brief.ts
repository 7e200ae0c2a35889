import { defineRoute, type Route } from '../route.js';
import { pageQuerySchema } from '../../http/schemas.js';
import { getBrief } from '../../modules/lists/brief/queries.js';
import { briefSchema } from '../../modules/lists/brief/schemas.js';

export const briefRoutes: Route[] = [
  defineRoute({
    operationId: 'getBrief',
    summary: 'List the recent, upcoming and later releases of everything followed',
    method: 'get',
    path: '/brief',
    query: pageQuerySchema,
    response: briefSchema,
    handle: ({ context, viewer, query }) => getBrief(context.database, viewer, query),
  }),
];

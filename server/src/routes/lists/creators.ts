import { ensureDetails } from '../../catalog-sync/ensure-details.js';
import { defineRoute, type Route } from '../route.js';
import { idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { getCreatorDetails } from '../../modules/lists/creators/queries.js';
import { creatorDetailsSchema } from '../../modules/lists/creators/schemas.js';

export const creatorRoutes: Route[] = [
  defineRoute({
    operationId: 'getCreator',
    summary: 'Get a creator with their works and the events near the user',
    method: 'get',
    path: '/creators/{id}',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: creatorDetailsSchema,
    handle: async ({ context, viewer, params, query }) => {
      const { id } = await ensureDetails(context, { targetType: 'creator', id: params.id });
      return getCreatorDetails(context.database, viewer, id, query);
    },
  }),
];

import { ensureDetails } from '../../commands/refresh-target.js';
import { defineRoute, type Route } from '../../http/route.js';
import { idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import { getCreatorDetails } from './queries.js';
import { creatorDetailsSchema } from './schemas.js';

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

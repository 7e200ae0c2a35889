import { ensureDetails } from '../../catalog-sync/ensure-details.js';
import { defineRoute, type Route } from '../route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getItemDetails } from '../../modules/lists/item-details/queries.js';
import { itemDetailsSchema } from '../../modules/tracking/items/schemas.js';

export const itemRoutes: Route[] = [
  defineRoute({
    operationId: 'getItem',
    summary: 'Get an item with its dates, links, episodes and the user’s progress',
    method: 'get',
    path: '/items/{id}',
    params: idParamsSchema,
    response: itemDetailsSchema,
    handle: async ({ context, viewer, params }) => {
      const { id } = await ensureDetails(context, { targetType: 'item', id: params.id });
      return getItemDetails(context.database, viewer, id);
    },
  }),
];

import { z } from 'zod';

import { defineRoute, type Route } from '../route.js';
import { itemSummarySchema } from '../../modules/tracking/items/schemas.js';
import { listPopularItems } from '../../modules/lists/popular-items/queries.js';

const POPULAR_ITEM_COUNT = 20;

export const popularItemRoutes: Route[] = [
  defineRoute({
    operationId: 'listPopularItems',
    summary: 'List the providers’ popular upcoming items that the user does not follow',
    method: 'get',
    path: '/popular-items',
    response: z.object({ items: z.array(itemSummarySchema) }),
    handle: async ({ context, viewer }) => ({
      items: await listPopularItems(context.database, viewer, POPULAR_ITEM_COUNT),
    }),
  }),
];

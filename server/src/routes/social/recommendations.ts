import { defineRoute, type Route } from '../route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { resolveMergedId } from '../../modules/catalog/storage/queries.js';
import {
  recommendationRequestSchema,
  recommendationUpdateSchema,
} from '../../modules/social/recommendations/schemas.js';
import {
  sendRecommendation,
  updateRecommendation,
} from '../../modules/social/recommendations/service.js';

export const recommendationRoutes: Route[] = [
  defineRoute({
    operationId: 'sendRecommendation',
    summary: 'Recommend an item to one or more friends',
    method: 'post',
    path: '/recommendations',
    body: recommendationRequestSchema,
    handle: async ({ context, user, body }) => {
      const itemId = await resolveMergedId(context.database, body.itemId);
      await sendRecommendation(context, user.id, { ...body, itemId });
    },
  }),
  defineRoute({
    operationId: 'updateRecommendation',
    summary: 'Mark a received recommendation as seen, dismiss it or restore it',
    method: 'patch',
    path: '/recommendations/{id}',
    params: idParamsSchema,
    body: recommendationUpdateSchema,
    handle: ({ context, user, params, body }) =>
      updateRecommendation(context, user.id, params.id, body),
  }),
];

import { markFeedSeen } from '../../commands/social/mark-feed-seen.js';
import { idParamsSchema } from '../../http/schemas.js';
import { resolveMergedId } from '../../modules/catalog/storage/queries.js';
import { countUnseenEntries, getFeedPage } from '../../modules/social/feed/queries.js';
import {
  feedPageSchema,
  feedQuerySchema,
  feedReadMarkerSchema,
  unseenCountSchema,
} from '../../modules/social/feed/schemas.js';
import {
  recommendationRequestSchema,
  recommendationUpdateSchema,
} from '../../modules/social/recommendations/schemas.js';
import {
  sendRecommendation,
  updateRecommendation,
} from '../../modules/social/recommendations/service.js';
import { defineRoute, type Route } from '../route.js';

export const feedRoutes: Route[] = [
  defineRoute({
    operationId: 'getFeed',
    summary: 'List friends’ events and received recommendations, newest first',
    method: 'get',
    path: '/feed',
    query: feedQuerySchema,
    response: feedPageSchema,
    handle: ({ context, viewer, user, query }) =>
      getFeedPage(context.database, viewer, user, query),
  }),
  defineRoute({
    operationId: 'getFeedUnseenCount',
    summary: 'Count the feed entries that the user has not seen',
    method: 'get',
    path: '/feed/unseen-count',
    response: unseenCountSchema,
    handle: async ({ context, user }) => ({
      unseenCount: await countUnseenEntries(context.database, user),
    }),
  }),
  defineRoute({
    operationId: 'markFeedSeen',
    summary: 'Mark the feed entries up to an instant as seen',
    method: 'put',
    path: '/feed/read-marker',
    body: feedReadMarkerSchema,
    handle: ({ context, user, body }) => markFeedSeen(context, user.id, Date.parse(body.seenUntil)),
  }),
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

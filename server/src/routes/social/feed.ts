import { markFeedSeen } from '../../commands/social/mark-feed-seen.js';
import { defineRoute, type Route } from '../route.js';
import { countUnseenEntries, getFeedPage } from '../../modules/social/feed/queries.js';
import {
  feedPageSchema,
  feedQuerySchema,
  feedReadMarkerSchema,
  unseenCountSchema,
} from '../../modules/social/feed/schemas.js';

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
];

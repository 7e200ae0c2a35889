import { z } from 'zod';

import { ensureDetails } from '../../catalog-sync/ensure-details.js';
import { deleteCountdown, setCountdown } from '../../commands/lists/edit-countdown.js';
import { idParamsSchema, idSchema, pageQuerySchema } from '../../http/schemas.js';
import { assertPaidPlan } from '../../modules/accounts/users/policy.js';
import { getBrief } from '../../modules/lists/brief/queries.js';
import { briefSchema } from '../../modules/lists/brief/schemas.js';
import { getCreatorDetails } from '../../modules/lists/creators/queries.js';
import { creatorDetailsSchema } from '../../modules/lists/creators/schemas.js';
import { listEpisodeDetails } from '../../modules/lists/item-details/episode-queries.js';
import { getItemDetails } from '../../modules/lists/item-details/queries.js';
import { getMyListPage } from '../../modules/lists/my-list/queries.js';
import { myListQuerySchema, myListSchema } from '../../modules/lists/my-list/schemas.js';
import { getOfflineCopies } from '../../modules/lists/offline-copies/queries.js';
import {
  offlineCopiesQuerySchema,
  offlineCopiesSchema,
} from '../../modules/lists/offline-copies/schemas.js';
import { findActiveShareLink } from '../../modules/lists/shared-lists/queries.js';
import {
  shareLinkRequestSchema,
  shareLinkSchema,
  shareLinkUpdateSchema,
} from '../../modules/lists/shared-lists/schemas.js';
import {
  createShareLink,
  revokeShareLink,
  updateShareLink,
} from '../../modules/lists/shared-lists/service.js';
import { getSuggestions, listPopularItems } from '../../modules/lists/suggestions/queries.js';
import { suggestionsSchema } from '../../modules/lists/suggestions/schemas.js';
import { getCountdown, getWidgetSchedule } from '../../modules/lists/widgets/queries.js';
import { countdownSchema, widgetScheduleSchema } from '../../modules/lists/widgets/schemas.js';
import { getWeeklyBrief } from '../../modules/reports/weekly-brief/queries.js';
import { weeklyBriefSchema } from '../../modules/reports/weekly-brief/schemas.js';
import {
  episodeDetailsQuerySchema,
  episodeDetailsSchema,
  itemDetailsSchema,
  itemQuerySchema,
  itemSummarySchema,
} from '../../modules/tracking/items/schemas.js';
import { defineRoute, type Route } from '../route.js';

const POPULAR_ITEM_COUNT = 20;

export const listRoutes: Route[] = [
  defineRoute({
    operationId: 'getBrief',
    summary: 'List the recent, upcoming and later releases of everything followed',
    method: 'get',
    path: '/brief',
    query: pageQuerySchema,
    response: briefSchema,
    handle: ({ context, viewer, query }) => getBrief(context.database, viewer, query),
  }),
  defineRoute({
    operationId: 'getCountdown',
    summary: 'Get the pinned release with its current date',
    method: 'get',
    path: '/countdown',
    response: countdownSchema,
    handle: ({ context, viewer }) => getCountdown(context.database, viewer),
  }),
  defineRoute({
    operationId: 'setCountdown',
    summary: 'Pin an item’s next exactly dated release',
    method: 'put',
    path: '/countdown',
    body: z.object({ itemId: idSchema }),
    response: countdownSchema,
    handle: async ({ context, viewer, body }) => {
      const { id } = await ensureDetails(
        context,
        { targetType: 'item', id: body.itemId },
        viewer.userId,
      );
      await setCountdown(context.database, viewer, id);
      return getCountdown(context.database, viewer);
    },
  }),
  defineRoute({
    operationId: 'deleteCountdown',
    summary: 'Unpin the pinned release',
    method: 'delete',
    path: '/countdown',
    query: z.object({
      itemId: idSchema.optional().meta({ description: 'Unpins only this item.' }),
    }),
    handle: ({ context, user, query }) => deleteCountdown(context.database, user.id, query.itemId),
  }),
  defineRoute({
    operationId: 'getCreator',
    summary: 'Get a creator with their works and the events near the user',
    method: 'get',
    path: '/creators/{id}',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: creatorDetailsSchema,
    handle: async ({ context, viewer, params, query }) => {
      const { id } = await ensureDetails(
        context,
        { targetType: 'creator', id: params.id },
        viewer.userId,
      );
      return getCreatorDetails(context.database, viewer, id, query);
    },
  }),
  defineRoute({
    operationId: 'getItem',
    summary: 'Get an item with its dates, links, episodes and the user’s progress',
    method: 'get',
    path: '/items/{id}',
    params: idParamsSchema,
    query: itemQuerySchema,
    response: itemDetailsSchema,
    handle: async ({ context, viewer, params, query }) => {
      const { id } = await ensureDetails(
        context,
        { targetType: 'item', id: params.id },
        viewer.userId,
      );
      return getItemDetails(context.database, viewer, id, query.season);
    },
  }),
  defineRoute({
    operationId: 'listEpisodeDetails',
    summary: 'List the stills, runtimes and summaries of one season',
    method: 'get',
    path: '/items/{id}/episode-details',
    params: idParamsSchema,
    query: episodeDetailsQuerySchema,
    response: z.object({ episodes: z.array(episodeDetailsSchema) }),
    handle: async ({ context, params, query }) => ({
      episodes: await listEpisodeDetails(context.database, params.id, query.season),
    }),
  }),
  defineRoute({
    operationId: 'getMyList',
    summary: 'List the follows of one category, grouped by status',
    method: 'get',
    path: '/my-list',
    query: myListQuerySchema,
    response: myListSchema,
    handle: ({ context, viewer, query }) => getMyListPage(context.database, viewer, query),
  }),
  defineRoute({
    operationId: 'getOfflineCopies',
    summary: 'Get several of the responses that a device keeps for offline use',
    method: 'get',
    path: '/offline-copies',
    query: offlineCopiesQuerySchema,
    response: offlineCopiesSchema,
    handle: ({ context, viewer, query }) => getOfflineCopies(context.database, viewer, query),
  }),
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
  defineRoute({
    operationId: 'getShareLink',
    summary: 'Get the user’s active share link, if any',
    method: 'get',
    path: '/share-link',
    response: z.object({ shareLink: shareLinkSchema.nullable() }),
    handle: async ({ context, user }) => ({
      shareLink: await findActiveShareLink(context, user.id),
    }),
  }),
  defineRoute({
    operationId: 'createShareLink',
    summary: 'Create a read-only link to the user’s list',
    method: 'post',
    path: '/share-link',
    body: shareLinkRequestSchema,
    response: shareLinkSchema,
    status: 201,
    handle: ({ context, user, body }) => createShareLink(context, user.id, body),
  }),
  defineRoute({
    operationId: 'updateShareLink',
    summary: 'Change the categories of the active share link',
    method: 'patch',
    path: '/share-link',
    body: shareLinkUpdateSchema,
    response: shareLinkSchema,
    handle: ({ context, user, body }) => updateShareLink(context, user.id, body),
  }),
  defineRoute({
    operationId: 'revokeShareLink',
    summary: 'Revoke the active share link permanently',
    method: 'delete',
    path: '/share-link',
    handle: ({ context, user }) => revokeShareLink(context, user.id),
  }),
  defineRoute({
    operationId: 'getSuggestions',
    summary: 'Get the items suggested to the user, grouped by reason',
    method: 'get',
    path: '/suggestions',
    response: suggestionsSchema,
    handle: ({ context, viewer }) => getSuggestions(context.database, viewer),
  }),
  defineRoute({
    operationId: 'getWeeklyBrief',
    summary: 'Get the Weekly Brief for the current week (paid plan)',
    method: 'get',
    path: '/weekly-brief',
    response: weeklyBriefSchema,
    handle: ({ context, user, viewer }) => {
      assertPaidPlan(user, 'The Weekly Brief');
      return getWeeklyBrief(context.database, viewer);
    },
  }),
  defineRoute({
    operationId: 'getWidgetSchedule',
    summary: 'List the releases that the widgets show over the next 30 days',
    method: 'get',
    path: '/widget-schedule',
    response: widgetScheduleSchema,
    handle: ({ context, viewer }) => getWidgetSchedule(context.database, viewer),
  }),
];

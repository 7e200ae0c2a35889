import { z } from 'zod';

import { setCompletionDate } from '../../commands/tracking/edit-completion-date.js';
import { idParamsSchema, idSchema } from '../../http/schemas.js';
import { getHistoryPage, listFinishedFollows } from '../../modules/lists/history/queries.js';
import {
  historyPageSchema,
  historyQuerySchema,
  historySummaryQuerySchema,
  historySummarySchema,
} from '../../modules/lists/history/schemas.js';
import { getHistorySummary } from '../../modules/lists/history/summary-queries.js';
import { itemSummarySchema } from '../../modules/tracking/items/schemas.js';
import { getCompletionDate } from '../../modules/tracking/progress/date-queries.js';
import {
  completionDateMutationSchema,
  completionDateSchema,
} from '../../modules/tracking/progress/schemas.js';
import { defineRoute, type Route } from '../route.js';

export const historyRoutes: Route[] = [
  defineRoute({
    operationId: 'listHistory',
    summary: 'List the items that the user finished, loved or stopped part-way, newest first',
    method: 'get',
    path: '/history',
    query: historyQuerySchema,
    response: historyPageSchema,
    handle: ({ context, viewer, query }) => getHistoryPage(context.database, viewer, query),
  }),
  defineRoute({
    operationId: 'getHistorySummary',
    summary: 'Get the totals of the user’s marks for a year or for all time',
    method: 'get',
    path: '/history/summary',
    query: historySummaryQuerySchema,
    response: historySummarySchema,
    handle: ({ context, viewer, query }) => getHistorySummary(context.database, viewer, query.year),
  }),
  defineRoute({
    operationId: 'listFinishedFollows',
    summary: 'List the followed items that the user has finished',
    method: 'get',
    path: '/finished-follows',
    response: z.object({ items: z.array(itemSummarySchema) }),
    handle: async ({ context, viewer }) => ({
      items: await listFinishedFollows(context.database, viewer),
    }),
  }),
  defineRoute({
    operationId: 'getCompletionDate',
    summary: 'Get the day on which the user finished an item or watched an episode',
    method: 'get',
    path: '/items/{id}/completion-date',
    params: idParamsSchema,
    query: z.object({ episodeId: idSchema.optional() }),
    response: completionDateSchema,
    handle: async ({ context, viewer, params, query }) => ({
      date: await getCompletionDate(context.database, viewer, params.id, query.episodeId),
    }),
  }),
  defineRoute({
    operationId: 'setCompletionDate',
    summary: 'Set or clear the date of the user’s own marks',
    method: 'put',
    path: '/items/{id}/completion-date',
    params: idParamsSchema,
    body: completionDateMutationSchema,
    handle: ({ context, viewer, params, body }) =>
      setCompletionDate(context, viewer, params.id, body),
  }),
];

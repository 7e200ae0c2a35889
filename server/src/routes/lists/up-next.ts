import { hideItem } from '../../commands/lists/hide-item.js';
import { idParamsSchema, mutationSchema } from '../../http/schemas.js';
import { listMemberSetBacklogs } from '../../modules/lists/up-next/backlog-queries.js';
import { getUpNextPage, getUpNextSnapshot } from '../../modules/lists/up-next/queries.js';
import {
  backlogsSchema,
  upNextPageSchema,
  upNextQuerySchema,
  upNextSnapshotSchema,
} from '../../modules/lists/up-next/schemas.js';
import { defineRoute, type Route } from '../route.js';

export const upNextRoutes: Route[] = [
  defineRoute({
    operationId: 'getUpNext',
    summary: 'List what is out and unfinished, for the user or for household members',
    method: 'get',
    path: '/up-next',
    query: upNextQuerySchema,
    response: upNextPageSchema,
    handle: ({ context, viewer, query }) => getUpNextPage(context.database, viewer, query),
  }),
  defineRoute({
    operationId: 'getUpNextSnapshot',
    summary: 'Get the items and progress from which a device lists Up Next offline',
    method: 'get',
    path: '/up-next/snapshot',
    response: upNextSnapshotSchema,
    handle: ({ context, viewer }) => getUpNextSnapshot(context.database, viewer),
  }),
  defineRoute({
    operationId: 'listMemberSetBacklogs',
    summary: 'Count the episodes and movies that each set of members has left to watch',
    method: 'get',
    path: '/household/backlogs',
    response: backlogsSchema,
    handle: async ({ context, viewer }) => ({
      backlogs: await listMemberSetBacklogs(context.database, viewer),
    }),
  }),
  defineRoute({
    operationId: 'hideItem',
    summary: 'Hide an item from Up Next until its next mark',
    method: 'put',
    path: '/items/{id}/hidden',
    params: idParamsSchema,
    body: mutationSchema,
    handle: ({ context, user, params, body }) => hideItem(context, user.id, params.id, body),
  }),
];

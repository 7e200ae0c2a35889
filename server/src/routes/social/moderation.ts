import { blockUser } from '../../commands/social/edit-friendships.js';
import { defineRoute, type Route } from '../route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listBlockedUsers } from '../../modules/social/moderation/queries.js';
import {
  blockedUsersSchema,
  reportRequestSchema,
} from '../../modules/social/moderation/schemas.js';
import { reportUser, unblockUser } from '../../modules/social/moderation/service.js';

export const moderationRoutes: Route[] = [
  defineRoute({
    operationId: 'listBlockedUsers',
    summary: 'List the people whom the user has blocked',
    method: 'get',
    path: '/blocks',
    response: blockedUsersSchema,
    handle: async ({ context, user }) => ({
      blockedUsers: await listBlockedUsers(context.database, user.id),
    }),
  }),
  defineRoute({
    operationId: 'blockUser',
    summary: 'Block a user, which ends the friendship and any shared groups',
    method: 'put',
    path: '/blocks/{id}',
    params: idParamsSchema,
    handle: ({ context, user, params }) => blockUser(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'unblockUser',
    summary: 'Remove a block without restoring the friendship',
    method: 'delete',
    path: '/blocks/{id}',
    params: idParamsSchema,
    handle: ({ context, user, params }) => unblockUser(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'reportUser',
    summary: 'Report a user to the operator',
    method: 'post',
    path: '/reports',
    body: reportRequestSchema,
    handle: ({ context, user, body }) => reportUser(context, user.id, body),
  }),
];

import {
  acceptReadingInvitation,
  sendReadingInvitations,
} from '../../commands/social/join-viewing-group.js';
import { defineRoute, type Route } from '../route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { resolveMergedId } from '../../modules/catalog/storage/queries.js';
import { getReadingOverview } from '../../modules/social/viewing-groups/reading-queries.js';
import {
  readingInvitationRequestSchema,
  readingOverviewSchema,
} from '../../modules/social/viewing-groups/schemas.js';
import { deleteReadingInvitation } from '../../modules/social/viewing-groups/reading-service.js';

export const readingGroupRoutes: Route[] = [
  defineRoute({
    operationId: 'getReadingOverview',
    summary: 'List the user’s received reading invitations and reading groups, newest first',
    method: 'get',
    path: '/reading-groups',
    response: readingOverviewSchema,
    handle: ({ context, user }) => getReadingOverview(context.database, user.id),
  }),
  defineRoute({
    operationId: 'sendReadingInvitations',
    summary: 'Invite friends or household members to read a book together',
    method: 'post',
    path: '/reading-invitations',
    body: readingInvitationRequestSchema,
    handle: async ({ context, user, body }) => {
      const itemId = await resolveMergedId(context.database, body.itemId);
      await sendReadingInvitations(context, user.id, { ...body, itemId });
    },
  }),
  defineRoute({
    operationId: 'acceptReadingInvitation',
    summary: 'Join the inviter’s reading group and follow its book',
    method: 'post',
    path: '/reading-invitations/{id}/acceptance',
    params: idParamsSchema,
    handle: ({ context, user, params }) => acceptReadingInvitation(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'deleteReadingInvitation',
    summary: 'Decline a received reading invitation or cancel a sent one',
    method: 'delete',
    path: '/reading-invitations/{id}',
    params: idParamsSchema,
    handle: ({ context, user, params }) =>
      deleteReadingInvitation(context.database, user.id, params.id),
  }),
];

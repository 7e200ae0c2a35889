import {
  acceptReadingInvitation,
  sendReadingInvitations,
  setWatchGroup,
} from '../../commands/social/join-viewing-group.js';
import { idParamsSchema } from '../../http/schemas.js';
import { resolveMergedId } from '../../modules/catalog/storage/queries.js';
import { getEarlierMarks } from '../../modules/social/viewing-groups/earlier-mark-queries.js';
import { getViewingGroup } from '../../modules/social/viewing-groups/queries.js';
import { getReadingOverview } from '../../modules/social/viewing-groups/reading-queries.js';
import { deleteReadingInvitation } from '../../modules/social/viewing-groups/reading-service.js';
import {
  assignmentSchema,
  earlierMarksSchema,
  readingInvitationRequestSchema,
  readingOverviewSchema,
  viewingGroupSchema,
} from '../../modules/social/viewing-groups/schemas.js';
import { leaveViewingGroup } from '../../modules/social/viewing-groups/service.js';
import { defineRoute, type Route } from '../route.js';

export const viewingGroupRoutes: Route[] = [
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
  defineRoute({
    operationId: 'getViewingGroup',
    summary: 'Get the user’s group for a show, movie or book, and who could be in it',
    method: 'get',
    path: '/items/{id}/viewing-group',
    params: idParamsSchema,
    response: viewingGroupSchema,
    handle: ({ context, user, params }) => getViewingGroup(context.database, user.id, params.id),
  }),
  defineRoute({
    operationId: 'setWatchGroup',
    summary: 'Assign or move a show or movie to a set of people, who then follow it',
    method: 'put',
    path: '/items/{id}/viewing-group',
    params: idParamsSchema,
    body: assignmentSchema,
    handle: ({ context, user, params, body }) => setWatchGroup(context, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'getEarlierMarks',
    summary: 'Get what the user’s co-viewers had watched before joining, and the user has not',
    method: 'get',
    path: '/items/{id}/viewing-group/earlier-marks',
    params: idParamsSchema,
    response: earlierMarksSchema,
    handle: ({ context, user, params }) => getEarlierMarks(context.database, user.id, params.id),
  }),
  defineRoute({
    operationId: 'leaveViewingGroup',
    summary: 'Leave the group for an item, keeping the follow and the marks',
    method: 'delete',
    path: '/items/{id}/viewing-group/membership',
    params: idParamsSchema,
    handle: ({ context, user, params }) => leaveViewingGroup(context.database, user.id, params.id),
  }),
];

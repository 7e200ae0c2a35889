import { restoreWatchGroup, setWatchGroup } from '../../commands/social/join-viewing-group.js';
import { defineRoute, type Route } from '../route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getViewingGroup } from '../../modules/social/viewing-groups/queries.js';
import {
  restoreRequestSchema,
  viewingGroupSchema,
  watchGroupRequestSchema,
} from '../../modules/social/viewing-groups/schemas.js';
import {
  deleteWatchGroup,
  leaveViewingGroup,
} from '../../modules/social/viewing-groups/service.js';

export const viewingGroupRoutes: Route[] = [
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
    body: watchGroupRequestSchema,
    handle: ({ context, user, params, body }) =>
      setWatchGroup(context, user.id, params.id, body.memberIds),
  }),
  defineRoute({
    operationId: 'restoreWatchGroup',
    summary: 'Undo an assignment, with the follows that it created in the last minute',
    method: 'post',
    path: '/items/{id}/viewing-group/restoration',
    params: idParamsSchema,
    body: restoreRequestSchema,
    handle: ({ context, user, params, body }) =>
      restoreWatchGroup(context, user.id, params.id, body.memberIds),
  }),
  defineRoute({
    operationId: 'deleteWatchGroup',
    summary: 'End the user’s group for a show or movie, which makes it unassigned again',
    method: 'delete',
    path: '/items/{id}/viewing-group',
    params: idParamsSchema,
    handle: ({ context, user, params }) => deleteWatchGroup(context.database, user.id, params.id),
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

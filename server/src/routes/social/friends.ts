import { removeFriend, updateFriendSettings } from '../../commands/social/edit-friendships.js';
import { defineRoute, type Route } from '../route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getFriendListPage } from '../../modules/lists/shared-lists/queries.js';
import {
  friendListSchema,
  visibleListQuerySchema,
} from '../../modules/lists/shared-lists/schemas.js';
import { getFriend, getItemFriends, listFriends } from '../../modules/social/friends/queries.js';
import {
  friendSchema,
  friendSettingsUpdateSchema,
  friendsSchema,
  itemFriendsSchema,
} from '../../modules/social/friends/schemas.js';

export const friendRoutes: Route[] = [
  defineRoute({
    operationId: 'listFriends',
    summary: 'List the user’s friends by name',
    method: 'get',
    path: '/friends',
    response: friendsSchema,
    handle: async ({ context, user }) => ({
      friends: await listFriends(context.database, user.id),
    }),
  }),
  defineRoute({
    operationId: 'getFriend',
    summary: 'Get a friend with the settings of both sides',
    method: 'get',
    path: '/friends/{id}',
    params: idParamsSchema,
    response: friendSchema,
    handle: ({ context, user, params }) => getFriend(context.database, user.id, params.id),
  }),
  defineRoute({
    operationId: 'updateFriendSettings',
    summary: 'Change what a friend sees, or the consent to Watch Together',
    method: 'patch',
    path: '/friends/{id}',
    params: idParamsSchema,
    body: friendSettingsUpdateSchema,
    response: friendSchema,
    handle: ({ context, user, params, body }) =>
      updateFriendSettings(context, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'removeFriend',
    summary: 'End a friendship for both sides',
    method: 'delete',
    path: '/friends/{id}',
    params: idParamsSchema,
    handle: ({ context, user, params }) => removeFriend(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'getFriendList',
    summary: 'List the follows that a friend shares in one category',
    method: 'get',
    path: '/friends/{id}/list',
    params: idParamsSchema,
    query: visibleListQuerySchema,
    response: friendListSchema,
    handle: ({ context, viewer, params, query }) =>
      getFriendListPage(context.database, viewer, params.id, query),
  }),
  defineRoute({
    operationId: 'getItemFriends',
    summary: 'List the friends who follow or loved an item',
    method: 'get',
    path: '/items/{id}/friends',
    params: idParamsSchema,
    response: itemFriendsSchema,
    handle: ({ context, user, params }) => getItemFriends(context.database, user.id, params.id),
  }),
];

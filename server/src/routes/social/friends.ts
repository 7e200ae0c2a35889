import { z } from 'zod';

import {
  blockUser,
  redeemInvite,
  removeFriend,
  updateFriendSettings,
} from '../../commands/social/edit-friendships.js';
import { idParamsSchema } from '../../http/schemas.js';
import { sortPeople } from '../../modules/accounts/users/person.js';
import { personSchema } from '../../modules/accounts/users/schemas.js';
import { getFriendListPage } from '../../modules/lists/shared-lists/queries.js';
import {
  friendListSchema,
  visibleListQuerySchema,
} from '../../modules/lists/shared-lists/schemas.js';
import { getFriend, getItemFriends, listFriends } from '../../modules/social/friends/queries.js';
import {
  friendSchema,
  friendSettingsUpdateSchema,
  itemFriendsSchema,
} from '../../modules/social/friends/schemas.js';
import {
  getInvitePreview,
  getInviteStatus,
  listPendingInvites,
} from '../../modules/social/invites/queries.js';
import {
  createdInviteSchema,
  invitePreviewSchema,
  inviteRequestSchema,
  inviteStatusSchema,
  inviteTokenSchema,
  pendingInviteSchema,
} from '../../modules/social/invites/schemas.js';
import { cancelInvite, createInvite } from '../../modules/social/invites/service.js';
import { listBlockedUsers } from '../../modules/social/moderation/queries.js';
import { reportRequestSchema } from '../../modules/social/moderation/schemas.js';
import { reportUser, unblockUser } from '../../modules/social/moderation/service.js';
import { definePublicRoute, defineRoute, type Route } from '../route.js';

export const friendRoutes: Route[] = [
  defineRoute({
    operationId: 'listFriends',
    summary: 'List the user’s friends by name',
    method: 'get',
    path: '/friends',
    response: z.object({ friends: z.array(friendSchema) }),
    handle: async ({ context, user }) => ({
      friends: sortPeople(await listFriends(context.database, user.id), user.language),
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
  defineRoute({
    operationId: 'listInvites',
    summary: 'List the user’s pending invites, newest first',
    method: 'get',
    path: '/invites',
    response: z.object({ invites: z.array(pendingInviteSchema) }),
    handle: async ({ context, user }) => ({ invites: await listPendingInvites(context, user.id) }),
  }),
  defineRoute({
    operationId: 'createInvite',
    summary: 'Create a friend invite for a link, a QR code or an email',
    method: 'post',
    path: '/invites',
    body: inviteRequestSchema,
    response: createdInviteSchema,
    status: 201,
    handle: ({ context, user, body }) => createInvite(context, user, body),
  }),
  defineRoute({
    operationId: 'getInviteStatus',
    summary: 'Get whether an invite of the user is pending, and who redeemed it',
    method: 'get',
    path: '/invites/{id}',
    params: idParamsSchema,
    response: inviteStatusSchema,
    handle: ({ context, user, params }) => getInviteStatus(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'cancelInvite',
    summary: 'Cancel a pending invite',
    method: 'delete',
    path: '/invites/{id}',
    params: idParamsSchema,
    handle: ({ context, user, params }) => cancelInvite(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'previewInvite',
    summary: 'Get the sender of an invite without consuming it',
    method: 'get',
    path: '/invite-preview',
    query: inviteTokenSchema,
    response: invitePreviewSchema,
    handle: ({ context, user, query }) => getInvitePreview(context, user.id, query.token),
  }),
  definePublicRoute({
    operationId: 'previewInviteSignedOut',
    summary: 'Get the sender of an invite before sign-in',
    method: 'get',
    path: '/auth/invite-preview',
    query: inviteTokenSchema,
    response: invitePreviewSchema,
    handle: ({ context, query }) => getInvitePreview(context, null, query.token),
  }),
  defineRoute({
    operationId: 'redeemInvite',
    summary: 'Consume an invite and become friends with its sender',
    method: 'post',
    path: '/friends',
    body: inviteTokenSchema,
    response: friendSchema,
    status: 201,
    handle: ({ context, user, body }) => redeemInvite(context, user.id, body.token),
  }),
  defineRoute({
    operationId: 'listBlockedUsers',
    summary: 'List the people whom the user has blocked',
    method: 'get',
    path: '/blocks',
    response: z.object({ blockedUsers: z.array(personSchema) }),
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

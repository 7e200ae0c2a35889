import { redeemInvite } from '../../commands/social/edit-friendships.js';
import { defineRoute, type Route } from '../route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { friendSchema } from '../../modules/social/friends/schemas.js';
import { getInvitePreview, listPendingInvites } from '../../modules/social/invites/queries.js';
import {
  createdInviteSchema,
  invitePreviewSchema,
  inviteRequestSchema,
  inviteTokenSchema,
  pendingInvitesSchema,
} from '../../modules/social/invites/schemas.js';
import { cancelInvite, createInvite } from '../../modules/social/invites/service.js';

export const inviteRoutes: Route[] = [
  defineRoute({
    operationId: 'listInvites',
    summary: 'List the user’s pending invites, newest first',
    method: 'get',
    path: '/invites',
    response: pendingInvitesSchema,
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
];

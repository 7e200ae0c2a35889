import { defineRoute, type Route } from '../route.js';
import { findActiveShareLink } from '../../modules/lists/share-links/queries.js';
import {
  currentShareLinkSchema,
  shareLinkRequestSchema,
  shareLinkSchema,
  shareLinkUpdateSchema,
} from '../../modules/lists/share-links/schemas.js';
import {
  createShareLink,
  revokeShareLink,
  updateShareLink,
} from '../../modules/lists/share-links/service.js';

export const shareLinkRoutes: Route[] = [
  defineRoute({
    operationId: 'getShareLink',
    summary: 'Get the user’s active share link, if any',
    method: 'get',
    path: '/share-link',
    response: currentShareLinkSchema,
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
];

import { setFollowOptions } from '../../commands/tracking/set-follow-options.js';
import { setFollow } from '../../commands/tracking/set-follow.js';
import { defineRoute, type Route } from '../route.js';
import {
  followMutationSchema,
  followOptionsMutationSchema,
  followTargetSchema,
} from '../../modules/tracking/follows/schemas.js';

export const followRoutes: Route[] = [
  defineRoute({
    operationId: 'setFollow',
    summary: 'Follow or unfollow an item or a creator',
    method: 'put',
    path: '/follows/{targetType}/{id}',
    params: followTargetSchema,
    body: followMutationSchema,
    handle: ({ context, user, params, body }) => setFollow(context, user.id, params, body),
  }),
  defineRoute({
    operationId: 'setFollowOptions',
    summary: 'Mute a follow or make it private',
    method: 'patch',
    path: '/follows/{targetType}/{id}',
    params: followTargetSchema,
    body: followOptionsMutationSchema,
    handle: ({ context, user, params, body }) => setFollowOptions(context, user.id, params, body),
  }),
];

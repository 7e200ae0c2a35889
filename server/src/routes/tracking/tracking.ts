import {
  addEventLocation,
  deleteEventLocation,
  updateEventLocation,
} from '../../commands/tracking/edit-event-locations.js';
import { setFollow, setFollowOptions } from '../../commands/tracking/edit-follows.js';
import { markEpisodes, markItem, setLove } from '../../commands/tracking/edit-progress.js';
import { undoMutation } from '../../commands/tracking/undo-mutation.js';
import { idParamsSchema, mutationSchema } from '../../http/schemas.js';
import { getEventLocationLimit } from '../../modules/tracking/event-locations/policy.js';
import { listEventLocations } from '../../modules/tracking/event-locations/queries.js';
import {
  eventLocationInputSchema,
  eventLocationSchema,
  eventLocationsSchema,
} from '../../modules/tracking/event-locations/schemas.js';
import {
  followMutationSchema,
  followOptionsMutationSchema,
  followTargetSchema,
} from '../../modules/tracking/follows/schemas.js';
import {
  episodeMarksMutationSchema,
  itemMarkMutationSchema,
  loveMutationSchema,
} from '../../modules/tracking/progress/schemas.js';
import { defineRoute, type Route } from '../route.js';

export const trackingRoutes: Route[] = [
  defineRoute({
    operationId: 'listEventLocations',
    summary: 'List the user’s event locations',
    method: 'get',
    path: '/event-locations',
    response: eventLocationsSchema,
    handle: async ({ context, user }) => ({
      locations: await listEventLocations(context.database, user.id),
      locationLimit: getEventLocationLimit(user),
    }),
  }),
  defineRoute({
    operationId: 'addEventLocation',
    summary: 'Add an event location',
    method: 'post',
    path: '/event-locations',
    body: eventLocationInputSchema,
    response: eventLocationSchema,
    status: 201,
    handle: ({ context, user, body }) => addEventLocation(context, user, body),
  }),
  defineRoute({
    operationId: 'updateEventLocation',
    summary: 'Move an event location or change its radius',
    method: 'patch',
    path: '/event-locations/{id}',
    params: idParamsSchema,
    body: eventLocationInputSchema.partial(),
    response: eventLocationSchema,
    handle: ({ context, user, params, body }) =>
      updateEventLocation(context, user, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteEventLocation',
    summary: 'Delete an event location',
    method: 'delete',
    path: '/event-locations/{id}',
    params: idParamsSchema,
    handle: ({ context, user, params }) => deleteEventLocation(context, user.id, params.id),
  }),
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
  defineRoute({
    operationId: 'markEpisodes',
    summary: 'Mark or unmark episodes of a show',
    method: 'put',
    path: '/items/{id}/episode-marks',
    params: idParamsSchema,
    body: episodeMarksMutationSchema,
    handle: ({ context, viewer, params, body }) => markEpisodes(context, viewer, params.id, body),
  }),
  defineRoute({
    operationId: 'markItem',
    summary: 'Mark or unmark an item other than a show as finished',
    method: 'put',
    path: '/items/{id}/mark',
    params: idParamsSchema,
    body: itemMarkMutationSchema,
    handle: ({ context, user, params, body }) => markItem(context, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'setLove',
    summary: 'Love an item or take that back',
    method: 'put',
    path: '/items/{id}/love',
    params: idParamsSchema,
    body: loveMutationSchema,
    handle: ({ context, user, params, body }) => setLove(context, user.id, params.id, body),
  }),
  defineRoute({
    operationId: 'undoMutation',
    summary: 'Restore what a mutation of the last day changed, except the values changed since',
    method: 'post',
    path: '/mutations/{mutationId}/undo',
    params: mutationSchema.pick({ mutationId: true }),
    handle: ({ context, user, params }) => undoMutation(context, user.id, params.mutationId),
  }),
];

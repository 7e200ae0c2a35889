import {
  addEventLocation,
  deleteEventLocation,
  updateEventLocation,
} from '../../commands/tracking/edit-event-locations.js';
import { defineRoute, type Route } from '../route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getEventLocationLimit } from '../../modules/tracking/event-locations/policy.js';
import { listEventLocations } from '../../modules/tracking/event-locations/queries.js';
import {
  eventLocationInputSchema,
  eventLocationSchema,
  eventLocationsSchema,
} from '../../modules/tracking/event-locations/schemas.js';

export const eventLocationRoutes: Route[] = [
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
];

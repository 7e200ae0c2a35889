import { ensureStreamingServices } from '../../catalog-sync/ensure-streaming-services.js';
import { updateReleasePreferences } from '../../commands/tracking/edit-release-preferences.js';
import { streamingServicesSchema } from '../../modules/catalog/streaming/schemas.js';
import { getServicePlanner } from '../../modules/lists/service-planner/queries.js';
import { servicePlannerSchema } from '../../modules/lists/service-planner/schemas.js';
import { getReleasePreferenceDetails } from '../../modules/tracking/release-preferences/queries.js';
import {
  releasePreferencesSchema,
  releasePreferenceUpdateSchema,
} from '../../modules/tracking/release-preferences/schemas.js';
import { defineRoute, type Route } from '../route.js';

export const releasePreferenceRoutes: Route[] = [
  defineRoute({
    operationId: 'listStreamingServices',
    summary: 'List the streaming services of the user’s region, the most prominent first',
    method: 'get',
    path: '/streaming-services',
    response: streamingServicesSchema,
    handle: async ({ context, viewer }) => ({
      services: await ensureStreamingServices(context, viewer),
    }),
  }),
  defineRoute({
    operationId: 'getReleasePreferences',
    summary: 'Get the services, platforms and kinds of date that count for the user',
    method: 'get',
    path: '/release-preferences',
    response: releasePreferencesSchema,
    handle: ({ context, user }) =>
      getReleasePreferenceDetails(context.database, user.releasePreferences),
  }),
  defineRoute({
    operationId: 'updateReleasePreferences',
    summary: 'Pick or remove services and platforms, or switch a kind of date',
    method: 'patch',
    path: '/release-preferences',
    body: releasePreferenceUpdateSchema,
    response: releasePreferencesSchema,
    handle: async ({ context, user, body }) =>
      getReleasePreferenceDetails(
        context.database,
        await updateReleasePreferences(context, user.id, body),
      ),
  }),
  defineRoute({
    operationId: 'getServicePlanner',
    summary: 'Get what the household has left to watch on each of the user’s services',
    method: 'get',
    path: '/service-planner',
    response: servicePlannerSchema,
    handle: ({ context, viewer }) => getServicePlanner(context.database, viewer),
  }),
];

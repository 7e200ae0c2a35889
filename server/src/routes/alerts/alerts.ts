import { answerWatchPrompt } from '../../commands/tracking/edit-progress.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listDeviceAlerts } from '../../modules/alerts/devices/queries.js';
import {
  alertListSchema,
  deviceParamsSchema,
  deviceRegistrationSchema,
} from '../../modules/alerts/devices/schemas.js';
import { registerDevice } from '../../modules/alerts/devices/service.js';
import { listWatchPrompts } from '../../modules/alerts/watch-prompts/queries.js';
import {
  watchPromptAnswerSchema,
  watchPromptListSchema,
} from '../../modules/alerts/watch-prompts/schemas.js';
import { defineRoute, type Route } from '../route.js';

export const alertRoutes: Route[] = [
  defineRoute({
    operationId: 'registerDevice',
    summary: 'Register a device for this session and report the alerts that it has scheduled',
    method: 'put',
    path: '/devices/{pushToken}',
    params: deviceParamsSchema,
    body: deviceRegistrationSchema,
    handle: ({ context, sessionTokenHash, params, body }) =>
      registerDevice(context, sessionTokenHash, params.pushToken, body),
  }),
  defineRoute({
    operationId: 'listAlerts',
    summary: 'List the unexpired alerts that are due, and the soonest 60 of the next 30 days',
    method: 'get',
    path: '/alerts',
    response: alertListSchema,
    handle: async ({ context, user, sessionTokenHash, viewer }) => ({
      alerts: await listDeviceAlerts(context.database, user, sessionTokenHash, viewer.now),
    }),
  }),
  defineRoute({
    operationId: 'listWatchPrompts',
    summary: 'List the first 5 unanswered prompts of the last 7 days, and of the next 7',
    method: 'get',
    path: '/watch-prompts',
    response: watchPromptListSchema,
    handle: async ({ context, user, viewer }) => ({
      watchPrompts: await listWatchPrompts(context.database, user, viewer.now),
    }),
  }),
  defineRoute({
    operationId: 'answerWatchPrompt',
    summary: 'Answer a Did You Watch? prompt with Yes or Not Yet',
    method: 'put',
    path: '/items/{id}/watch-prompt-answer',
    params: idParamsSchema,
    body: watchPromptAnswerSchema,
    handle: ({ context, user, params, body }) => answerWatchPrompt(context, user, params.id, body),
  }),
];

import { answerWatchPrompt } from '../../commands/tracking/answer-watch-prompt.js';
import { defineRoute, type Route } from '../route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { registerDevice } from '../../modules/alerts/delivery/device-service.js';
import { listDeviceAlerts, listWatchPrompts } from '../../modules/alerts/delivery/queries.js';
import {
  alertListSchema,
  deviceParamsSchema,
  deviceRegistrationSchema,
  watchPromptAnswerSchema,
  watchPromptListSchema,
} from '../../modules/alerts/delivery/schemas.js';

export const alertRoutes: Route[] = [
  defineRoute({
    operationId: 'registerDevice',
    summary: 'Register a device for this session and report the alerts that it has scheduled',
    method: 'put',
    path: '/devices/{pushToken}',
    params: deviceParamsSchema,
    body: deviceRegistrationSchema,
    handle: ({ context, sessionTokenHash, params, body }) =>
      registerDevice(context.database, sessionTokenHash, params.pushToken, body),
  }),
  defineRoute({
    operationId: 'listAlerts',
    summary: 'List the unexpired alerts that are due, and the soonest 60 of the next 30 days',
    method: 'get',
    path: '/alerts',
    response: alertListSchema,
    handle: async ({ context, user, viewer }) => ({
      alerts: await listDeviceAlerts(context.database, user, viewer.now),
    }),
  }),
  defineRoute({
    operationId: 'listWatchPrompts',
    summary: 'List the unanswered Did You Watch? prompts of the last and the next 7 days',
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

import type { RequestHandler } from 'express';
import { z } from 'zod';

import type { AppContext } from '../../context.js';
import { idParamsSchema, idSchema } from '../../http/schemas.js';
import { assertPaidPlan } from '../../modules/accounts/users/policy.js';
import { getCalendarMonth } from '../../modules/lists/calendar/month-queries.js';
import { findSubscriptionId, listCalendarEvents } from '../../modules/lists/calendar/queries.js';
import {
  calendarEventSchema,
  calendarExportSchema,
  calendarMonthSchema,
  calendarSubscriptionSchema,
  monthSchema,
} from '../../modules/lists/calendar/schemas.js';
import { exportCalendar } from '../../modules/lists/calendar/service.js';
import {
  createSubscription,
  exportSubscribedCalendar,
  revokeSubscription,
} from '../../modules/lists/calendar/subscription-service.js';
import { defineRoute, type Route } from '../route.js';

/** Answers calendar apps, which have no session: the `token` parameter authorizes the request. */
export function createCalendarFeed(context: AppContext): RequestHandler<{ token: string }> {
  return async (request, response) => {
    const content = await exportSubscribedCalendar(context, request.params.token);
    response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex' });
    if (content === null) response.sendStatus(404);
    else response.type('text/calendar').send(content);
  };
}

export const calendarRoutes: Route[] = [
  defineRoute({
    operationId: 'getCalendarMonth',
    summary: 'List the dated releases of everything followed in one month',
    method: 'get',
    path: '/calendar/months/{month}',
    params: z.object({ month: monthSchema }),
    response: calendarMonthSchema,
    handle: ({ context, viewer, params }) =>
      getCalendarMonth(context.database, viewer, params.month),
  }),
  defineRoute({
    operationId: 'listCalendarEvents',
    summary: 'List the events that a synced calendar holds (paid plan)',
    method: 'get',
    path: '/calendar/events',
    response: z.object({ events: z.array(calendarEventSchema) }),
    handle: async ({ context, user, viewer }) => {
      assertPaidPlan(user, 'Calendar sync');
      return { events: await listCalendarEvents(context, viewer) };
    },
  }),
  defineRoute({
    operationId: 'exportCalendar',
    summary: 'Export the calendar events as an iCalendar document (paid plan)',
    method: 'post',
    path: '/calendar/exports',
    response: calendarExportSchema,
    handle: async ({ context, user, viewer }) => {
      assertPaidPlan(user, 'Calendar export');
      return { content: await exportCalendar(context, viewer) };
    },
  }),
  defineRoute({
    operationId: 'getCalendarSubscription',
    summary: 'Get the id of the user’s calendar subscription, if any',
    method: 'get',
    path: '/calendar/subscriptions/current',
    response: z.object({ id: idSchema.nullable() }),
    handle: async ({ context, user }) => ({
      id: await findSubscriptionId(context.database, user.id),
    }),
  }),
  defineRoute({
    operationId: 'createCalendarSubscription',
    summary: 'Create a private iCalendar URL (paid plan)',
    method: 'post',
    path: '/calendar/subscriptions',
    response: calendarSubscriptionSchema,
    status: 201,
    handle: ({ context, user }) => {
      assertPaidPlan(user, 'A calendar subscription');
      return createSubscription(context, user.id);
    },
  }),
  defineRoute({
    operationId: 'revokeCalendarSubscription',
    summary: 'Revoke a calendar subscription’s URL permanently',
    method: 'delete',
    path: '/calendar/subscriptions/{id}',
    params: idParamsSchema,
    handle: ({ context, user, params }) => revokeSubscription(context.database, user.id, params.id),
  }),
];

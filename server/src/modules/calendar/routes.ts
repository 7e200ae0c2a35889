import { streamTextField } from '../../http/json-response.js';
import { defineRoute, type Route } from '../../http/route.js';
import { assertPaidPlan } from '../users/policy.js';
import { listCalendarEvents } from './event-queries.js';
import { calendarEventListSchema, calendarExportSchema } from './schemas.js';
import { exportCalendar } from './service.js';

export const calendarRoutes: Route[] = [
  defineRoute({
    operationId: 'listCalendarEvents',
    summary: 'List the events that a synced calendar holds (paid plan)',
    method: 'get',
    path: '/calendar/events',
    response: calendarEventListSchema,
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
      return streamTextField('content', await exportCalendar(context, viewer));
    },
  }),
];

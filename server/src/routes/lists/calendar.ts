import { defineRoute, type Route } from '../route.js';
import { assertPaidPlan } from '../../modules/accounts/users/policy.js';
import { listCalendarEvents } from '../../modules/lists/calendar/events.js';
import {
  calendarEventListSchema,
  calendarExportSchema,
} from '../../modules/lists/calendar/schemas.js';
import { exportCalendar } from '../../modules/lists/calendar/service.js';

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
      return { content: await exportCalendar(context, viewer) };
    },
  }),
];

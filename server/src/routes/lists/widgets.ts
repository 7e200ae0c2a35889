import { defineRoute, type Route } from '../route.js';
import { getWidgetSchedule } from '../../modules/lists/widgets/queries.js';
import { widgetScheduleSchema } from '../../modules/lists/widgets/schemas.js';

export const widgetRoutes: Route[] = [
  defineRoute({
    operationId: 'getWidgetSchedule',
    summary: 'List the releases that the widgets show over the next 30 days',
    method: 'get',
    path: '/widget-schedule',
    response: widgetScheduleSchema,
    handle: ({ context, viewer }) => getWidgetSchedule(context.database, viewer),
  }),
];

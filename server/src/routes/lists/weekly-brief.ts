import { defineRoute, type Route } from '../route.js';
import { assertPaidPlan } from '../../modules/accounts/users/policy.js';
import { getWeeklyBrief } from '../../modules/reports/weekly-brief/queries.js';
import { weeklyBriefSchema } from '../../modules/reports/weekly-brief/schemas.js';

export const weeklyBriefRoutes: Route[] = [
  defineRoute({
    operationId: 'getWeeklyBrief',
    summary: 'Get the Weekly Brief for the current week (paid plan)',
    method: 'get',
    path: '/weekly-brief',
    response: weeklyBriefSchema,
    handle: ({ context, user, viewer }) => {
      assertPaidPlan(user, 'The Weekly Brief');
      return getWeeklyBrief(context.database, viewer);
    },
  }),
];

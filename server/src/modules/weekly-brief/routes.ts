import { defineRoute, type Route } from '../../http/route.js';
import { assertPaidPlan } from '../users/policy.js';
import { getWeeklyBrief } from './queries.js';
import { weeklyBriefSchema } from './schemas.js';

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

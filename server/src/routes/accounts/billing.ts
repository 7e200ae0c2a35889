import { redeemReceipt } from '../../commands/accounts/update-plan.js';
import { defineRoute, type Route } from '../route.js';
import { getCurrentUser } from '../../modules/accounts/users/queries.js';
import { currentUserSchema } from '../../modules/accounts/users/schemas.js';
import { getSubscription } from '../../modules/accounts/billing/queries.js';
import { receiptBodySchema, subscriptionSchema } from '../../modules/accounts/billing/schemas.js';

export const billingRoutes: Route[] = [
  defineRoute({
    operationId: 'getSubscription',
    summary: 'Get the purchase or grant behind the plan of the signed-in user',
    method: 'get',
    path: '/subscription',
    response: subscriptionSchema,
    handle: ({ context, user }) => getSubscription(context.database, user.id),
  }),
  defineRoute({
    operationId: 'redeemReceipt',
    summary: 'Verify a new or restored store receipt and set the plan from it',
    method: 'post',
    path: '/purchases',
    body: receiptBodySchema,
    response: currentUserSchema,
    handle: async ({ context, user, body }) =>
      getCurrentUser(context.database, await redeemReceipt(context, user.id, body.receipt)),
  }),
];

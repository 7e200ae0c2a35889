import { redeemReceipt } from '../../commands/redeem-receipt.js';
import { defineRoute, type Route } from '../../http/route.js';
import { getCurrentUser } from '../users/queries.js';
import { currentUserSchema } from '../users/schemas.js';
import { getSubscription } from './queries.js';
import { receiptBodySchema, subscriptionSchema } from './schemas.js';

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

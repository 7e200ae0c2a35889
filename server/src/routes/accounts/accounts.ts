import { deleteAccount, signInDevice, updateUser } from '../../commands/accounts/edit-account.js';
import { redeemReceipt } from '../../commands/accounts/update-plan.js';
import {
  sessionRequestSchema,
  sessionSchema,
  signInLinkRequestSchema,
} from '../../modules/accounts/auth/schemas.js';
import { deleteSession } from '../../modules/accounts/auth/session-service.js';
import { sendSignInLink } from '../../modules/accounts/auth/sign-in-service.js';
import { getSubscription } from '../../modules/accounts/billing/queries.js';
import { receiptBodySchema, subscriptionSchema } from '../../modules/accounts/billing/schemas.js';
import { getCurrentUser } from '../../modules/accounts/users/queries.js';
import { currentUserSchema, userUpdateSchema } from '../../modules/accounts/users/schemas.js';
import { streamAccountExport } from '../../modules/reports/account-export/queries.js';
import { accountExportSchema } from '../../modules/reports/account-export/schemas.js';
import { definePublicRoute, defineRoute, type Route } from '../route.js';

export const accountRoutes: Route[] = [
  defineRoute({
    operationId: 'exportAccount',
    summary: 'Get everything that is stored about the signed-in user',
    method: 'get',
    path: '/me/export',
    response: accountExportSchema,
    handle: ({ context, user }) => streamAccountExport(context, user),
  }),
  defineRoute({
    operationId: 'deleteAccount',
    summary: 'Delete the signed-in user with all of their data and sessions',
    method: 'delete',
    path: '/me',
    handle: ({ context, user }) => deleteAccount(context, user),
  }),
  definePublicRoute({
    operationId: 'createSignInLink',
    summary: 'Email a one-time sign-in link',
    method: 'post',
    path: '/auth/sign-in-links',
    body: signInLinkRequestSchema,
    status: 202,
    handle: ({ context, body }) => sendSignInLink(context, body.email),
  }),
  definePublicRoute({
    operationId: 'createSession',
    summary: 'Exchange a sign-in token for a session token',
    method: 'post',
    path: '/auth/sessions',
    body: sessionRequestSchema,
    response: sessionSchema,
    handle: async ({ context, body: { token, ...locale } }) => {
      const { sessionToken, user } = await signInDevice(context, token, locale);
      return { sessionToken, user: await getCurrentUser(context.database, user) };
    },
  }),
  defineRoute({
    operationId: 'deleteSession',
    summary: 'Sign out',
    method: 'delete',
    path: '/auth/sessions/current',
    handle: ({ context, sessionTokenHash }) => deleteSession(context, sessionTokenHash),
  }),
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
  defineRoute({
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/me',
    response: currentUserSchema,
    handle: ({ context, user }) => getCurrentUser(context.database, user),
  }),
  defineRoute({
    operationId: 'updateCurrentUser',
    summary: 'Change the name, locale or preferences of the signed-in user',
    method: 'patch',
    path: '/me',
    body: userUpdateSchema,
    response: currentUserSchema,
    handle: async ({ context, user, body }) =>
      getCurrentUser(context.database, await updateUser(context, user.id, body)),
  }),
];

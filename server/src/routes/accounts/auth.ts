import { signInDevice } from '../../commands/accounts/update-user.js';
import { definePublicRoute, defineRoute, type Route } from '../route.js';
import { getCurrentUser } from '../../modules/accounts/users/queries.js';
import {
  sessionRequestSchema,
  sessionSchema,
  signInLinkRequestSchema,
} from '../../modules/accounts/auth/schemas.js';
import { deleteSession } from '../../modules/accounts/auth/session-service.js';
import { sendSignInLink } from '../../modules/accounts/auth/sign-in-service.js';

export const authRoutes: Route[] = [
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
];

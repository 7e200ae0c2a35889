import { updateUser } from '../../commands/update-user.js';
import { defineRoute, type Route } from '../../http/route.js';
import { getCurrentUser } from './queries.js';
import { currentUserSchema, userUpdateSchema } from './schemas.js';

export const userRoutes: Route[] = [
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

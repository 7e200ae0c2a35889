import { updateUser } from '../../commands/accounts/update-user.js';
import { defineRoute, type Route } from '../route.js';
import { getCurrentUser } from '../../modules/accounts/users/queries.js';
import { currentUserSchema, userUpdateSchema } from '../../modules/accounts/users/schemas.js';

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

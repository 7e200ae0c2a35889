import { deleteAccount } from '../../commands/accounts/delete-account.js';
import { defineRoute, type Route } from '../route.js';
import { streamAccountExport } from '../../modules/reports/account-export/queries.js';
import { accountExportSchema } from '../../modules/reports/account-export/schemas.js';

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
];

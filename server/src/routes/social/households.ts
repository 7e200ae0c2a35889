import {
  leaveHousehold,
  removeHouseholdMember,
  resetHouseholdAccess,
} from '../../commands/social/leave-household.js';
import { idParamsSchema, pageQuerySchema } from '../../http/schemas.js';
import {
  findHousehold,
  getMemberSetItemPage,
  getUnassignedItemPage,
} from '../../modules/social/households/item-queries.js';
import {
  currentHouseholdSchema,
  householdItemPageSchema,
  householdNameSchema,
  householdSchema,
  joinRequestSchema,
  memberSetQuerySchema,
} from '../../modules/social/households/schemas.js';
import {
  createHousehold,
  joinHousehold,
  updateOwnedHousehold,
} from '../../modules/social/households/service.js';
import { defineRoute, type Route } from '../route.js';

export const householdRoutes: Route[] = [
  defineRoute({
    operationId: 'getHousehold',
    summary: 'Get the user’s household, if any, with its items by member set',
    method: 'get',
    path: '/household',
    response: currentHouseholdSchema,
    handle: async ({ context, user }) => ({
      household: await findHousehold(context.database, user.id),
    }),
  }),
  defineRoute({
    operationId: 'createHousehold',
    summary: 'Create a household with the user as its owner',
    method: 'post',
    path: '/household',
    body: householdNameSchema,
    response: householdSchema,
    status: 201,
    handle: ({ context, user, body }) => createHousehold(context, user.id, body.name),
  }),
  defineRoute({
    operationId: 'renameHousehold',
    summary: 'Rename the household, as its owner',
    method: 'patch',
    path: '/household',
    body: householdNameSchema,
    response: householdSchema,
    handle: ({ context, user, body }) => updateOwnedHousehold(context.database, user.id, body),
  }),
  defineRoute({
    operationId: 'replaceJoinCode',
    summary: 'Replace the join code and remove the members whom a block hides, as the owner',
    method: 'post',
    path: '/household/join-code',
    response: householdSchema,
    handle: ({ context, user }) => resetHouseholdAccess(context, user.id),
  }),
  defineRoute({
    operationId: 'joinHousehold',
    summary: 'Join a household by its code',
    method: 'post',
    path: '/household/membership',
    body: joinRequestSchema,
    response: householdSchema,
    status: 201,
    handle: ({ context, user, body }) => joinHousehold(context, user.id, body.joinCode),
  }),
  defineRoute({
    operationId: 'leaveHousehold',
    summary: 'Leave the household',
    method: 'delete',
    path: '/household/membership',
    handle: ({ context, user }) => leaveHousehold(context, user.id),
  }),
  defineRoute({
    operationId: 'removeHouseholdMember',
    summary: 'Remove a member and replace the join code, as the owner',
    method: 'delete',
    path: '/household/members/{id}',
    params: idParamsSchema,
    response: householdSchema,
    handle: ({ context, user, params }) => removeHouseholdMember(context, user.id, params.id),
  }),
  defineRoute({
    operationId: 'listUnassignedItems',
    summary: 'List the household’s shows and movies that have no viewing group, newest first',
    method: 'get',
    path: '/household/unassigned-items',
    query: pageQuerySchema,
    response: householdItemPageSchema,
    handle: ({ context, user, query }) => getUnassignedItemPage(context.database, user.id, query),
  }),
  defineRoute({
    operationId: 'listMemberSetItems',
    summary: 'List the items that one set of members watches together, newest first',
    method: 'get',
    path: '/household/assigned-items',
    query: memberSetQuerySchema,
    response: householdItemPageSchema,
    handle: ({ context, user, query }) => getMemberSetItemPage(context.database, user.id, query),
  }),
];

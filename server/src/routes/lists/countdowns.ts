import { ensureDetails } from '../../catalog-sync/ensure-details.js';
import { deleteCountdown, setCountdown } from '../../commands/lists/edit-countdown.js';
import { defineRoute, type Route } from '../route.js';
import { getCountdown } from '../../modules/lists/countdowns/queries.js';
import { countdownInputSchema, countdownSchema } from '../../modules/lists/countdowns/schemas.js';

export const countdownRoutes: Route[] = [
  defineRoute({
    operationId: 'getCountdown',
    summary: 'Get the pinned release with its current date',
    method: 'get',
    path: '/countdown',
    response: countdownSchema,
    handle: ({ context, viewer }) => getCountdown(context.database, viewer),
  }),
  defineRoute({
    operationId: 'setCountdown',
    summary: 'Pin an item’s next exactly dated release',
    method: 'put',
    path: '/countdown',
    body: countdownInputSchema,
    response: countdownSchema,
    handle: async ({ context, viewer, body }) => {
      const { id } = await ensureDetails(context, { targetType: 'item', id: body.itemId });
      await setCountdown(context.database, viewer, id);
      return getCountdown(context.database, viewer);
    },
  }),
  defineRoute({
    operationId: 'deleteCountdown',
    summary: 'Unpin the pinned release',
    method: 'delete',
    path: '/countdown',
    handle: ({ context, user }) => deleteCountdown(context.database, user.id),
  }),
];

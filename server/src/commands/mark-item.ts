import type { AppContext } from '../context.js';
import { HttpError } from '../http/errors.js';
import { recordFeedEvents } from '../modules/feed/service.js';
import { getItem } from '../modules/items/queries.js';
import type { ItemMarkMutation } from '../modules/progress/schemas.js';
import { writeItemMark } from '../modules/progress/service.js';
import { applyMutation } from './apply-mutation.js';

export function markItem(
  context: AppContext,
  userId: string,
  itemId: string,
  mutation: ItemMarkMutation,
): Promise<void> {
  const { database } = context;
  return applyMutation(context, userId, mutation, async (updatedAt) => {
    const item = await getItem(database, itemId);
    if (item.category === 'tv') {
      throw new HttpError(
        'invalid_request',
        `Item ${itemId} is a show, which is marked by episode`,
      );
    }
    await writeItemMark(database, { userId, itemId, isDone: mutation.isDone, updatedAt });
    await recordFeedEvents(context, [userId], 'finished', { targetType: 'item', id: itemId });
  });
}

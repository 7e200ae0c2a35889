import type { AppContext } from '../../context.js';
import { HttpError } from '../../http/errors.js';
import { recordFinishedEvents } from '../../modules/social/feed/service.js';
import { getItem } from '../../modules/tracking/items/queries.js';
import type { ItemMarkMutation } from '../../modules/tracking/progress/schemas.js';
import { writeItemMark } from '../../modules/tracking/progress/service.js';
import { shareMark } from '../../modules/social/viewing-groups/mark-service.js';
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
    const write = { userId, itemId, isDone: mutation.isDone, updatedAt };
    await writeItemMark(database, write);
    const coViewerIds = mutation.isPersonal ? [] : await shareMark(database, write);
    const userIds = [userId, ...coViewerIds];
    await recordFinishedEvents(context, userIds, itemId);
  });
}

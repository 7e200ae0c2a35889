import type { AppContext } from '../../context.js';
import { recordFeedEvents } from '../../modules/social/feed/service.js';
import { getItem } from '../../modules/tracking/items/queries.js';
import type { LoveMutation } from '../../modules/tracking/progress/schemas.js';
import { writeLove } from '../../modules/tracking/progress/service.js';
import { applyMutation } from './apply-mutation.js';

export function setLove(
  context: AppContext,
  userId: string,
  itemId: string,
  mutation: LoveMutation,
): Promise<void> {
  const { database } = context;
  return applyMutation(context, userId, mutation, async (updatedAt) => {
    const item = await getItem(database, itemId);
    await writeLove(database, { userId, itemId: item.id, isLoved: mutation.isLoved, updatedAt });
    if (mutation.isLoved) {
      await recordFeedEvents(context, [userId], 'loved', { targetType: 'item', id: itemId });
    }
  });
}

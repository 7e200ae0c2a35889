import type { AppContext } from '../../context.js';
import type { Viewer } from '../../lib/viewer.js';
import { getItem } from '../../modules/tracking/items/queries.js';
import {
  getCompletionInstant,
  writeCompletedAt,
} from '../../modules/tracking/progress/date-service.js';
import type { CompletionDateMutation } from '../../modules/tracking/progress/schemas.js';
import { applyMutation } from '../run-user-write.js';

export function setCompletionDate(
  context: AppContext,
  viewer: Viewer,
  itemId: string,
  mutation: CompletionDateMutation,
): Promise<void> {
  const { database } = context;
  const { userId } = viewer;
  const { date, episodeIds } = mutation;
  return applyMutation(context, userId, mutation, async (dateUpdatedAt) => {
    const item = await getItem(database, itemId, userId);
    const completedAt = date === null ? null : getCompletionInstant(date, viewer);
    await writeCompletedAt(
      database,
      { userId, itemId: item.id, completedAt, dateUpdatedAt },
      episodeIds,
    );
  });
}

import type { AppContext } from '../../../context.js';
import type { FeedEventKind } from '../../../lib/social-enums.js';
import type { CatalogTarget } from '../../catalog/storage/queries.js';
import { filterFinished } from '../../tracking/progress/queries.js';

/** An action that is undone and repeated keeps its first event. */
export async function recordFeedEvents(
  { database, clock }: AppContext,
  actorIds: string[],
  kind: FeedEventKind,
  { targetType, id: targetId }: CatalogTarget,
): Promise<void> {
  const createdAt = clock.getNow();
  await database.models.FeedEvent.bulkCreate(
    actorIds.map((actorId) => ({ actorId, kind, targetType, targetId, createdAt })),
    { ignoreDuplicates: true },
  );
}

/** Records an event for those of `userIds` who have finished `itemId`, so call it after the marks. */
export async function recordFinishedEvents(
  context: AppContext,
  userIds: string[],
  itemId: string,
): Promise<void> {
  const pairs = userIds.map((userId) => ({ userId, itemId }));
  const actorIds = (await filterFinished(context.database, pairs)).map(({ userId }) => userId);
  await recordFeedEvents(context, actorIds, 'finished', { targetType: 'item', id: itemId });
}

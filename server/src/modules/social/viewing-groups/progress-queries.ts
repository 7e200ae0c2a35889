import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listPrivateFollows } from '../../tracking/follows/queries.js';

/**
 * Returns a lookup of how many episodes of one of `itemIds` one of `coViewerIds` has seen, among
 * those aired for `viewer`. A private follower's own marks are left out, as they would reveal it.
 */
export async function loadWatchedCounts(
  database: Database,
  { now, today }: Viewer,
  itemIds: string[],
  coViewerIds: string[],
): Promise<(itemId: string, coViewerId: string) => number> {
  if (itemIds.length === 0 || coViewerIds.length === 0) return () => 0;

  const privateFollows = await listPrivateFollows(database, coViewerIds, itemIds);
  const rows = await database.models.EpisodeMark.count({
    attributes: ['itemId', 'userId'],
    where: {
      userId: coViewerIds,
      itemId: itemIds,
      isDone: true,
      [Op.and]: privateFollows.map(({ userId, targetId }) => ({
        [Op.not]: { userId, itemId: targetId, markedByUserId: userId },
      })),
    },
    include: {
      association: 'episode',
      where: {
        deletedAt: null,
        number: { [Op.not]: null },
        [Op.or]: [{ airsAt: { [Op.lte]: now } }, { airsAt: null, airDate: { [Op.lte]: today } }],
      },
    },
    group: ['EpisodeMark.item_id', 'EpisodeMark.user_id'],
  });
  return (itemId, coViewerId) =>
    rows.find((row) => row.itemId === itemId && row.userId === coViewerId)?.count ?? 0;
}

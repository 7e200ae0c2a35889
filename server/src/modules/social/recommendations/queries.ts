import { Op, type WhereOptions } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { StoredRecommendation } from '../../../database/models/friends.js';
import { formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { PERSON_ATTRIBUTES, presentPerson } from '../../accounts/users/person.js';
import { getFollowedIds } from '../../tracking/follows/queries.js';
import { getItemSummariesById } from '../../tracking/items/queries.js';
import type { Recommendation } from './schemas.js';

/** Returns the viewer's undismissed recommendations that match `where`, newest first. */
export async function listRecommendations(
  database: Database,
  viewer: Viewer,
  where: WhereOptions<StoredRecommendation>,
  limit: number,
): Promise<Recommendation[]> {
  const rows = await database.models.Recommendation.findAll({
    where: { [Op.and]: [{ recipientId: viewer.userId, isDismissed: false }, where] },
    include: { association: 'sender', attributes: PERSON_ATTRIBUTES },
    order: [
      ['createdAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit,
  });
  const itemsById = await getItemSummariesById(
    database,
    viewer,
    rows.map(({ itemId }) => itemId),
  );
  return rows.flatMap(({ id, sender, itemId, note, isSeen, createdAt }) => {
    const item = itemsById.get(itemId);
    if (!item) return [];
    return {
      id,
      sender: presentPerson(sender),
      item,
      note,
      isSeen,
      createdAt: formatInstant(createdAt),
    };
  });
}

export async function listUnfollowedRecommendations(
  database: Database,
  viewer: Viewer,
  limit: number,
): Promise<Recommendation[]> {
  const rows = await database.models.Recommendation.findAll({
    attributes: ['itemId'],
    where: { recipientId: viewer.userId, isDismissed: false },
    raw: true,
  });
  if (rows.length === 0) return [];

  const itemIds = rows.map(({ itemId }) => itemId);
  const followedIds = await getFollowedIds(database, viewer.userId, 'item', itemIds);
  return listRecommendations(database, viewer, { itemId: { [Op.notIn]: [...followedIds] } }, limit);
}

export function countUnseenRecommendations(
  database: Database,
  recipientId: string,
): Promise<number> {
  return database.models.Recommendation.count({
    where: { recipientId, isSeen: false, isDismissed: false },
  });
}

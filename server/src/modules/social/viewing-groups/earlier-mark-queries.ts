import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { listPrivateFollows } from '../../tracking/follows/queries.js';
import { getItem } from '../../tracking/items/queries.js';
import { listPeople } from '../friends/queries.js';
import { listSharingMembers } from './queries.js';
import type { EarlierMarks } from './schemas.js';

/** Returns since when each co-viewer has shared marks with `userId`, omitting a private follower. */
async function listPairings(
  database: Database,
  userId: string,
  itemId: string,
): Promise<{ coViewerId: string; pairedAt: number }[]> {
  const members = await listSharingMembers(database, userId, [itemId]);
  const ownMember = members.find((member) => member.userId === userId);
  if (ownMember?.kind !== 'watch') return [];

  const memberIds = members.map((member) => member.userId);
  const privateFollows = await listPrivateFollows(database, memberIds, [itemId]);
  const omittedIds = [userId, ...privateFollows.map((follow) => follow.userId)];
  return members
    .filter((member) => !omittedIds.includes(member.userId))
    .map((member) => ({
      coViewerId: member.userId,
      pairedAt: Math.max(member.joinedAt, ownMember.joinedAt),
    }));
}

/**
 * Returns what the co-viewers of `userId` had watched before they shared a group, except what
 * `userId` has marked or unmarked.
 */
export async function getEarlierMarks(
  database: Database,
  userId: string,
  itemId: string,
): Promise<EarlierMarks> {
  const { EpisodeMark, ItemMark } = database.models;
  const { category } = await getItem(database, itemId);
  const earlierFilters = (await listPairings(database, userId, itemId)).map(
    ({ coViewerId, pairedAt }) => ({
      userId: coViewerId,
      itemId,
      isDone: true,
      updatedAt: { [Op.lte]: pairedAt },
    }),
  );
  const where = { [Op.or]: [{ userId, itemId }, ...earlierFilters] };
  const marks: { userId: string; episodeId?: string }[] =
    category === 'tv'
      ? await EpisodeMark.findAll({
          attributes: ['userId', 'episodeId'],
          where,
          include: { association: 'episode', attributes: [], where: { deletedAt: null } },
          raw: true,
        })
      : await ItemMark.findAll({ attributes: ['userId'], where, raw: true });

  const ownIds = new Set(
    marks.filter((mark) => mark.userId === userId).map((mark) => mark.episodeId ?? itemId),
  );
  const missingMarks = marks.filter((mark) => !ownIds.has(mark.episodeId ?? itemId));
  return {
    coViewers: await listPeople(
      database,
      missingMarks.map((mark) => mark.userId),
    ),
    episodeIds: [...new Set(missingMarks.flatMap((mark) => mark.episodeId ?? []))],
  };
}

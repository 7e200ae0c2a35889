import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { MarkWrite } from '../../tracking/progress/progress-sql.js';
import { insertSharedEpisodeMarks } from './marks-sql.js';
import { listSharingMembers } from './queries.js';

/** Lists those who have been in the watch group of `mark.userId` since before `mark` was made. */
async function listRecipientIds(database: Database, mark: MarkWrite): Promise<string[]> {
  const memberIds = (await listSharingMembers(database, mark.userId, [mark.itemId]))
    .filter(({ kind, joinedAt }) => kind === 'watch' && joinedAt <= mark.updatedAt)
    .map(({ userId }) => userId);
  return memberIds.includes(mark.userId) ? memberIds.filter((id) => id !== mark.userId) : [];
}

/**
 * Applies `mark` to its user's co-viewers and returns their ids. Without `episodeIds` it applies to
 * the item itself.
 */
export async function shareMark(
  database: Database,
  mark: MarkWrite,
  episodeIds?: string[],
): Promise<string[]> {
  const coViewerIds = await listRecipientIds(database, mark);
  if (coViewerIds.length === 0) return [];

  const { EpisodeMark, ItemMark } = database.models;
  const { userId: markedByUserId, itemId, isDone, updatedAt } = mark;
  const values = { isDone, markedByUserId, updatedAt };
  // A mark replaces an earlier unmark and never a mark that is set. An unmark reverts only the
  // earlier marks that the same user set.
  const where = {
    userId: coViewerIds,
    itemId,
    updatedAt: { [Op.lte]: updatedAt },
    ...(isDone ? { isDone: false } : { isDone: true, markedByUserId }),
  };
  if (episodeIds) {
    await EpisodeMark.update(values, { where: { ...where, episodeId: episodeIds } });
    if (isDone) await insertSharedEpisodeMarks(database, mark, coViewerIds, episodeIds);
  } else {
    await ItemMark.update(values, { where });
    const newMarks = coViewerIds.map((userId) => ({ ...values, userId, itemId }));
    if (isDone) await ItemMark.bulkCreate(newMarks, { ignoreDuplicates: true });
  }
  return coViewerIds;
}

import { col, fn, Op } from 'sequelize';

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
  // A mark that is set keeps its author and date. It takes the new `updatedAt`, so that an Undo of the write
  // that set it leaves it set. An unmark reverts only the earlier marks that the same user set.
  const author = fn('iif', col('is_done'), col('marked_by_user_id'), markedByUserId);
  const completedAt = isDone ? fn('iif', col('is_done'), col('completed_at'), updatedAt) : null;
  const values = { isDone, markedByUserId: author, updatedAt, completedAt };
  const where = {
    userId: coViewerIds,
    itemId,
    updatedAt: { [Op.lte]: updatedAt },
    ...(!isDone && { markedByUserId }),
  };
  if (episodeIds) {
    await EpisodeMark.update(values, { where: { ...where, episodeId: episodeIds } });
    if (isDone) await insertSharedEpisodeMarks(database, mark, coViewerIds, episodeIds);
  } else {
    await ItemMark.update(values, { where });
    const newMarks = coViewerIds.map((userId) => ({
      ...mark,
      userId,
      markedByUserId,
      completedAt: updatedAt,
    }));
    if (isDone) await ItemMark.bulkCreate(newMarks, { ignoreDuplicates: true });
  }
  return coViewerIds;
}

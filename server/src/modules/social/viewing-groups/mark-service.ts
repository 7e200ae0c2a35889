import { col, fn, Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { filterManagedUserIds } from '../../accounts/users/queries.js';
import type { MarkWrite } from '../../tracking/progress/progress-sql.js';
import { insertSharedEpisodeMarks } from './marks-sql.js';

/**
 * Applies `mark` to those of `userIds` who did not make it. Without `episodeIds` it applies to the
 * item itself.
 */
export async function shareMark(
  database: Database,
  mark: MarkWrite,
  userIds: string[],
  episodeIds?: string[],
): Promise<void> {
  const coViewerIds = userIds.filter((id) => id !== mark.userId);
  if (coViewerIds.length === 0) return;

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
    // A managed user cannot correct their own marks, so anyone who marks for them can.
    ...(!isDone && {
      [Op.or]: [{ markedByUserId }, { userId: await filterManagedUserIds(database, coViewerIds) }],
    }),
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
}

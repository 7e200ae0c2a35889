import type { Database } from '../../../database/database.js';
import { getLocalDateTime } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { resolveMergedIds } from '../../catalog/storage/queries.js';

/** Returns the local day of the mark on `episodeId`, or else of the item's latest dated mark. */
export async function getCompletionDate(
  database: Database,
  { userId, timeZone }: Viewer,
  itemId: string,
  episodeId?: string,
): Promise<string | null> {
  const { EpisodeMark, ItemMark } = database.models;
  const where = { userId, itemId };
  const episodeFilter = episodeId
    ? { episodeId: await resolveMergedIds(database, [episodeId]) }
    : {};
  const mark =
    (await EpisodeMark.findOne({
      where: { ...where, ...episodeFilter },
      order: [['completedAt', 'DESC']],
    })) ?? (await ItemMark.findOne({ where }));
  const completedAt = mark?.completedAt ?? null;
  return completedAt === null ? null : getLocalDateTime(completedAt, timeZone).date;
}

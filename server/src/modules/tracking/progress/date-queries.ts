import type { Database } from '../../../database/database.js';
import { HttpError } from '../../../http/errors.js';
import { getLocalDateTime } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { resolveMergedIds } from '../../catalog/storage/queries.js';
import { getItem } from '../items/queries.js';

async function resolveEpisodeId(
  database: Database,
  itemId: string,
  episodeId: string,
): Promise<string> {
  const id = await resolveMergedIds(database, [episodeId]);
  const episode = await database.models.Episode.findOne({ where: { id, itemId } });
  if (!episode) throw new HttpError('not_found', `Item ${itemId} has no episode ${episodeId}`);
  return episode.id;
}

/** Returns the local day of the mark on `episodeId`, or else of the item's latest dated mark. */
export async function getCompletionDate(
  database: Database,
  { userId, timeZone }: Viewer,
  itemId: string,
  episodeId?: string,
): Promise<string | null> {
  await getItem(database, itemId, userId);
  const { EpisodeMark, ItemMark } = database.models;
  const where = { userId, itemId };
  const episodeFilter = episodeId
    ? { episodeId: await resolveEpisodeId(database, itemId, episodeId) }
    : {};
  const mark =
    (await EpisodeMark.findOne({
      where: { ...where, ...episodeFilter },
      order: [['completedAt', 'DESC']],
    })) ?? (await ItemMark.findOne({ where }));
  const completedAt = mark?.completedAt ?? null;
  return completedAt === null ? null : getLocalDateTime(completedAt, timeZone).date;
}

import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { ItemMark } from '../../../database/models/tracking.js';
import { HttpError } from '../../../http/errors.js';
import { addDays, getZonedInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { resolveMergedIds } from '../../catalog/storage/queries.js';

type DateWrite = Pick<ItemMark, 'userId' | 'itemId' | 'completedAt' | 'dateUpdatedAt'>;

/** Noon stays on its day when the user's time zone changes. */
const COMPLETION_HOUR = 12;

/** Tomorrow is accepted as now, because a traveling phone can be a day ahead of its account. */
export function getCompletionInstant(date: string, { today, now, timeZone }: Viewer): number {
  if (date > addDays(today, 1)) {
    throw new HttpError('invalid_request', `date ${date} is after today ${today}`);
  }
  return Math.min(getZonedInstant(date, COMPLETION_HOUR, timeZone), now);
}

/**
 * Returns the episodes that must take `completedAt` for it to be their show's date: those marked
 * last and any after it. If the old or the new date is unknown, that is all of them.
 */
async function listRedatedEpisodeIds(
  { models }: Database,
  { userId, itemId, completedAt }: DateWrite,
): Promise<string[]> {
  const marks = await models.EpisodeMark.findAll({
    attributes: ['episodeId', 'completedAt'],
    where: { userId, itemId, isDone: true },
    order: [['completedAt', 'DESC']],
    raw: true,
  });
  const threshold = Math.min(marks[0]?.completedAt ?? -Infinity, completedAt ?? -Infinity);
  return marks
    .filter((mark) => (mark.completedAt ?? -Infinity) >= threshold)
    .map(({ episodeId }) => episodeId);
}

/** Dates the marks of `episodeIds`, or else the item. It sets no mark, and a later edit wins. */
export async function writeCompletedAt(
  database: Database,
  write: DateWrite,
  episodeIds?: string[],
): Promise<void> {
  const { EpisodeMark, ItemMark } = database.models;
  const { userId, itemId, ...values } = write;
  const where = { userId, itemId, isDone: true, dateUpdatedAt: { [Op.lte]: write.dateUpdatedAt } };
  const episodeId = episodeIds
    ? await resolveMergedIds(database, episodeIds)
    : await listRedatedEpisodeIds(database, write);
  await EpisodeMark.update(values, { where: { ...where, episodeId } });
  if (!episodeIds) await ItemMark.update(values, { where });
}

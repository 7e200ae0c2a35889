import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { ItemLove } from '../../../database/models/tracking.js';
import { HttpError } from '../../../http/errors.js';
import type { Viewer } from '../../../lib/viewer.js';
import { localizeAirTime } from '../../catalog/releases/release.js';
import type { MarkWrite } from './progress-sql.js';

export { writeEpisodeMarks } from './progress-sql.js';

/** Returns the ids of the dated regular episodes in `seasons`. */
export async function listSeasonEpisodeIds(
  { models }: Database,
  itemId: string,
  seasons: number[] = [],
): Promise<string[]> {
  if (seasons.length === 0) return [];
  const isSet = { [Op.not]: null };
  const episodes = await models.Episode.findAll({
    attributes: ['id'],
    where: { itemId, season: seasons, deletedAt: null, number: isSet, airDate: isSet },
    raw: true,
  });
  return episodes.map(({ id }) => id);
}

/**
 * Returns those of `episodeIds` that `isDone` can be set on. An episode dated after today cannot be
 * marked; it is skipped, so that a date that moved while a bulk mark was queued does not lose the rest.
 */
export async function listMarkableEpisodeIds(
  database: Database,
  { timeZone, today }: Viewer,
  { itemId, isDone }: MarkWrite,
  episodeIds: string[],
): Promise<string[]> {
  const episodes = await database.models.Episode.findAll({
    attributes: ['id', 'airDate', 'airsAt'],
    where: { id: episodeIds, itemId },
    raw: true,
  });
  if (episodes.length < new Set(episodeIds).size) {
    throw new HttpError(
      'not_found',
      `episodeIds has an id that is not an episode of item ${itemId}`,
    );
  }
  const markableEpisodes = episodes.filter((episode) => {
    const { date } = localizeAirTime(episode, timeZone);
    return !isDone || date === null || date <= today;
  });
  if (markableEpisodes.length === 0) {
    throw new HttpError('episode_not_aired', `Every episode in episodeIds airs after ${today}`);
  }
  return markableEpisodes.map((episode) => episode.id);
}

/** Resolves conflicts as `writeEpisodeMarks` does. */
export async function writeItemMark({ models }: Database, write: MarkWrite): Promise<void> {
  const { userId, itemId, isDone } = write;
  const storedMark = await models.ItemMark.findOne({ where: { userId, itemId } });
  const updatedAt = Math.max(write.updatedAt, storedMark?.updatedAt ?? write.updatedAt);
  if (updatedAt === write.updatedAt || (isDone && storedMark?.markedByUserId !== userId)) {
    const markedAt = storedMark?.isDone ? storedMark.completedAt : write.updatedAt;
    const completedAt = isDone ? markedAt : null;
    await models.ItemMark.upsert({ ...write, markedByUserId: userId, updatedAt, completedAt });
  }
}

/** Stores `love` unless a later one is stored. Returns whether the item is then loved. */
export async function writeLove({ models }: Database, love: ItemLove): Promise<boolean> {
  const { userId, itemId, updatedAt } = love;
  const storedLove = await models.ItemLove.findOne({ where: { userId, itemId } });
  if (storedLove && storedLove.updatedAt > updatedAt) return storedLove.isLoved;
  await models.ItemLove.upsert(love);
  return love.isLoved;
}

import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { Viewer } from '../../../lib/viewer.js';
import { localizeAirTime } from '../../catalog/releases/release.js';
import { loadWatchedCounts } from '../../social/viewing-groups/progress-queries.js';
import { getItem } from '../../tracking/items/queries.js';
import type { EpisodeDetails, ItemDetails } from '../../tracking/items/schemas.js';
import { listOmittedSeasons } from './omitted-seasons.js';

/** Returns the episodes in viewing order, followed by the specials. */
export async function listEpisodes(
  { models }: Database,
  { userId, timeZone, today }: Viewer,
  itemId: string,
  requestedSeason: number | undefined,
): Promise<Pick<ItemDetails, 'episodes' | 'omittedSeasons'>> {
  const [episodes, marks] = await Promise.all([
    models.Episode.findAll({
      attributes: ['id', 'season', 'number', 'title', 'airDate', 'airsAt'],
      where: { itemId, deletedAt: null },
      order: ['season', 'number', 'airDate'],
      raw: true,
    }),
    models.EpisodeMark.findAll({
      attributes: ['episodeId'],
      where: { userId, itemId, isDone: true },
      raw: true,
    }),
  ]);
  const doneEpisodeIds = new Set(marks.map(({ episodeId }) => episodeId));
  const markedEpisodes = episodes.map(({ id, season, number, title, airDate, airsAt }) => ({
    id,
    season,
    number,
    title,
    airDate,
    airsAt,
    isDone: doneEpisodeIds.has(id),
  }));
  const omittedSeasons = listOmittedSeasons(markedEpisodes, today, requestedSeason);
  const omittedNumbers = new Set(omittedSeasons.map(({ season }) => season));
  return {
    omittedSeasons,
    episodes: markedEpisodes
      .filter(({ season, number }) => number === null || !omittedNumbers.has(season))
      .sort((left, right) => Number(left.number === null) - Number(right.number === null))
      .map(({ airDate, airsAt, ...episode }) => ({
        ...episode,
        ...localizeAirTime({ airDate, airsAt }, timeZone),
      })),
  };
}

/** Returns the details of the regular episodes of `season`, or without one those of the specials. */
export async function listEpisodeDetails(
  database: Database,
  itemId: string,
  season: number | undefined,
): Promise<EpisodeDetails[]> {
  await getItem(database, itemId);
  const position = season === undefined ? { number: null } : { season, number: { [Op.not]: null } };
  return database.models.Episode.findAll({
    attributes: ['id', 'stillUrl', 'runtimeMinutes', 'summary'],
    where: { itemId, deletedAt: null, ...position },
    raw: true,
  });
}

/** Counts, by user id, the marks of `coViewers` on the episodes that have aired for `viewer`. */
export async function getCoViewerWatchedCounts(
  database: Database,
  viewer: Viewer,
  itemId: string,
  coViewers: { id: string }[],
): Promise<Record<string, number>> {
  const coViewerIds = coViewers.map(({ id }) => id);
  const getWatchedCount = await loadWatchedCounts(database, viewer, [itemId], coViewerIds);
  return Object.fromEntries(coViewerIds.map((id) => [id, getWatchedCount(itemId, id)]));
}

import type { Episode } from '../../../database/models/catalog.js';
import { groupBy } from '../../../lib/collections.js';
import { MAX_LISTED_EPISODE_COUNT } from '../../../lib/shared-limits.js';
import { getRecentStartDate } from '../../catalog/releases/release.js';
import type { OmittedSeason } from '../../tracking/items/schemas.js';

type MarkedEpisode = Pick<Episode, 'id' | 'season' | 'number' | 'airDate'> & { isDone: boolean };
type RegularEpisode = MarkedEpisode & { number: number };

function findNextEpisode(episodes: RegularEpisode[]): RegularEpisode | undefined {
  return episodes.find(({ airDate, isDone }) => airDate !== null && !isDone);
}

function summarizeSeason(season: number, episodes: RegularEpisode[]): OmittedSeason {
  const airedEpisodes = episodes.filter(({ airDate }) => airDate !== null);
  const next = findNextEpisode(episodes);
  return {
    season,
    airedCount: airedEpisodes.length,
    watchedCount: airedEpisodes.filter(({ isDone }) => isDone).length,
    nextEpisode: next ? { id: next.id, season, number: next.number } : null,
  };
}

/**
 * Returns the counts of the seasons that exceed `MAX_LISTED_EPISODE_COUNT`, counting outward from
 * the first unwatched of `episodes`, which are in viewing order. It never omits that episode's
 * season, `requestedSeason`, or a season whose counts can change as time passes.
 */
export function listOmittedSeasons(
  episodes: MarkedEpisode[],
  today: string,
  requestedSeason: number | undefined,
): OmittedSeason[] {
  const regularEpisodes = episodes.filter((row): row is RegularEpisode => row.number !== null);
  const currentSeason = (findNextEpisode(regularEpisodes) ?? regularEpisodes.at(-1))?.season ?? 0;
  const seasonsByDistance = [...groupBy(regularEpisodes, ({ season }) => season)].sort(
    ([left], [right]) =>
      Math.abs(left - currentSeason) - Math.abs(right - currentSeason) || right - left,
  );

  const recentStartDate = getRecentStartDate(today);
  const omittedSeasons: OmittedSeason[] = [];
  let episodeCount = 0;
  for (const [season, seasonEpisodes] of seasonsByDistance) {
    episodeCount += seasonEpisodes.length;
    const isRequired =
      season === currentSeason ||
      season === requestedSeason ||
      seasonEpisodes.some(({ airDate }) => airDate !== null && airDate >= recentStartDate);
    if (!isRequired && episodeCount > MAX_LISTED_EPISODE_COUNT) {
      omittedSeasons.push(summarizeSeason(season, seasonEpisodes));
    }
  }
  return omittedSeasons.sort((left, right) => left.season - right.season);
}

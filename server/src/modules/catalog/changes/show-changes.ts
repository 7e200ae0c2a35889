import type { Episode } from '../../../database/models/catalog.js';
import { groupBy } from '../../../lib/collections.js';
import type { ItemSnapshot } from '../storage/snapshot-queries.js';
import {
  createTimeChange,
  detectDateChange,
  NO_DATE,
  type DateValue,
  type DetectedChange,
} from './date-change.js';
import { isUpcoming } from '../releases/release.js';

function getAirDate({ airDate, airsAt }: Episode): DateValue {
  return airDate === null ? NO_DATE : { date: airDate, datePrecision: 'day', airsAt };
}

function listRegularEpisodes({ episodes }: ItemSnapshot): Episode[] {
  return episodes
    .filter(({ number, deletedAt }) => number !== null && deletedAt === null)
    .sort(
      (left, right) => left.season - right.season || Number(left.number) - Number(right.number),
    );
}

/** A season starts with its first dated episode, or else on its announced date. */
function getPremieresBySeason(snapshot: ItemSnapshot): Map<number, DateValue> {
  const premieres = new Map<number, DateValue>();
  for (const { season, date, datePrecision } of snapshot.releases) {
    if (season !== null) premieres.set(season, { date, datePrecision });
  }
  for (const [season, episodes] of groupBy(listRegularEpisodes(snapshot), (row) => row.season)) {
    const firstEpisode = episodes.find(({ airDate }) => airDate !== null);
    premieres.set(
      season,
      firstEpisode ? getAirDate(firstEpisode) : (premieres.get(season) ?? NO_DATE),
    );
  }
  return premieres;
}

function detectSeasonChanges(
  before: ItemSnapshot,
  after: ItemSnapshot,
  today: string,
): DetectedChange[] {
  const previousPremieres = getPremieresBySeason(before);
  const nextPremieres = getPremieresBySeason(after);
  const lastKnownSeason = Math.max(1, ...previousPremieres.keys());
  const seasons = new Set([...previousPremieres.keys(), ...nextPremieres.keys()]);

  return [...seasons].flatMap((season) => {
    const premiere = nextPremieres.get(season) ?? NO_DATE;
    const isAwaited =
      premiere.date === null ? after.item.lifecycle === 'active' : isUpcoming(premiere, today);
    const change: DetectedChange | null =
      season > lastKnownSeason && isAwaited
        ? { kind: 'new_season', ...premiere }
        : detectDateChange(previousPremieres.get(season) ?? NO_DATE, premiere, today);
    return change ? { ...change, releaseType: 'season', season } : [];
  });
}

function detectAirTimeChange(
  previous: Episode,
  next: Episode,
  today: string,
): DetectedChange | null {
  const airDate = getAirDate(next);
  if (previous.airDate !== next.airDate) {
    return detectDateChange(getAirDate(previous), airDate, today);
  }

  const isChanged =
    previous.airsAt !== null && next.airsAt !== null && previous.airsAt !== next.airsAt;
  if (!isChanged || !isUpcoming(airDate, today)) return null;
  return { ...createTimeChange(airDate), airsAt: next.airsAt, previousAirsAt: previous.airsAt };
}

function detectSpecialChanges(
  before: ItemSnapshot,
  after: ItemSnapshot,
  today: string,
): DetectedChange[] {
  return after.episodes
    .filter(({ specialType, deletedAt }) => specialType === 'story' && deletedAt === null)
    .flatMap((special) => {
      const previous = before.episodes.find(({ id }) => id === special.id);
      const change = previous
        ? detectAirTimeChange(previous, special, today)
        : detectDateChange(NO_DATE, getAirDate(special), today);
      return change ? { ...change, releaseType: 'special' } : [];
    });
}

function detectEpisodeChanges(
  before: ItemSnapshot,
  after: ItemSnapshot,
  today: string,
): DetectedChange[] {
  const previousEpisodes = new Map(before.episodes.map((episode) => [episode.id, episode]));
  return listRegularEpisodes(after).flatMap((episode) => {
    const previous = previousEpisodes.get(episode.id);
    const change = previous && detectAirTimeChange(previous, episode, today);
    if (!change || change.kind === 'date_set') return [];
    return {
      ...change,
      releaseType: 'episode',
      season: episode.season,
      episodeNumber: episode.number,
    };
  });
}

/** Reports each season or story special that is new or has moved, and the first other episode that moved. */
export function detectShowChanges(
  before: ItemSnapshot,
  after: ItemSnapshot,
  today: string,
): DetectedChange[] {
  const seasonChanges = detectSeasonChanges(before, after, today);
  const episodeChanges = detectEpisodeChanges(before, after, today).filter(
    ({ season }) => !seasonChanges.some((change) => change.season === season),
  );
  const episodeChange =
    episodeChanges.find(({ kind }) => kind === 'date_moved') ?? episodeChanges[0];
  return [
    ...seasonChanges,
    ...(episodeChange ? [episodeChange] : []),
    ...detectSpecialChanges(before, after, today),
  ];
}

import type {
  Episode,
  ItemDetails,
  MyListItemEntry,
  OmittedSeason,
  Progress,
} from '@/lib/api/generated';
import { getDeviceDateTime } from '@/lib/time-zone';

export interface LocalTime {
  /** The user's calendar date, as `YYYY-MM-DD`. */
  today: string;
  /** Epoch milliseconds. */
  now: number;
}

export function getLocalTime(now: number): LocalTime {
  return { now, today: getDeviceDateTime(now).date };
}

type RegularEpisode = Episode & { number: number };

export function isRegularEpisode(episode: Episode): episode is RegularEpisode {
  return episode.number !== null;
}

/** A special without a date can be marked, because providers often omit the dates of old ones. */
export function isMarkable(episode: Episode, today: string): boolean {
  return episode.date === null ? !isRegularEpisode(episode) : episode.date <= today;
}

export function hasAired(episode: Episode, { today, now }: LocalTime): boolean {
  return episode.startsAt ? Date.parse(episode.startsAt) <= now : isMarkable(episode, today);
}

/** Returns the unmarked ones of `episodes` that can be marked. */
export function getUnwatchedEpisodes<T extends Episode>(episodes: T[], today: string): T[] {
  return episodes.filter((episode) => !episode.isDone && isMarkable(episode, today));
}

/** Returns the unwatched regular `episodes` up to and including `lastEpisode`; none for a special. */
export function getUnwatchedEpisodesUpTo(
  episodes: Episode[],
  lastEpisode: Episode,
  today: string,
): Episode[] {
  const regularEpisodes = episodes.filter(isRegularEpisode);
  const lastIndex = regularEpisodes.findIndex(({ id }) => id === lastEpisode.id);
  return getUnwatchedEpisodes(regularEpisodes.slice(0, lastIndex + 1), today);
}

/** Returns the first unwatched regular episode, which may not have aired. Undefined if it is omitted. */
export function findNextEpisode({ episodes, progress }: ItemDetails): Episode | undefined {
  const { nextEpisode } = progress;
  return nextEpisode
    ? episodes.find(({ id }) => id === nextEpisode.id)
    : episodes.filter(isRegularEpisode).find(({ isDone, date }) => !isDone && date !== null);
}

export function sumCounts(seasons: OmittedSeason[], key: 'airedCount' | 'watchedCount'): number {
  return seasons.reduce((sum, season) => sum + season[key], 0);
}

export function completeSeason(season: OmittedSeason): OmittedSeason {
  return { ...season, watchedCount: season.airedCount, nextEpisode: null };
}

export function filterUnwatchedSeasons(seasons: OmittedSeason[]): OmittedSeason[] {
  return seasons.filter(({ airedCount, watchedCount }) => watchedCount < airedCount);
}

export function countUnwatchedEpisodes(seasons: OmittedSeason[]): number {
  return sumCounts(seasons, 'airedCount') - sumCounts(seasons, 'watchedCount');
}

/** Derives a show's progress from its episodes and omitted seasons, by the server's rules. */
export function getShowProgress(show: ItemDetails, time: LocalTime): Progress {
  const { omittedSeasons } = show;
  const datedEpisodes = show.episodes.filter(isRegularEpisode).filter(({ date }) => date !== null);
  const airedEpisodes = datedEpisodes.filter((episode) => hasAired(episode, time));
  const watchedEpisodes = airedEpisodes.filter((episode) => episode.isDone);
  const [next] = getUnwatchedEpisodes(datedEpisodes, time.today);
  const [unwatchedSeason] = filterUnwatchedSeasons(omittedSeasons);
  const isNextOmitted = unwatchedSeason && (!next || unwatchedSeason.season < next.season);
  const listedNext = next ? { id: next.id, season: next.season, number: next.number } : null;
  return {
    ...show.progress,
    airedCount: airedEpisodes.length + sumCounts(omittedSeasons, 'airedCount'),
    watchedCount: watchedEpisodes.length + sumCounts(omittedSeasons, 'watchedCount'),
    nextEpisode: isNextOmitted ? unwatchedSeason.nextEpisode : listedNext,
    isFinished:
      show.lifecycle !== 'active' &&
      !unwatchedSeason &&
      datedEpisodes.length > 0 &&
      datedEpisodes.every((episode) => episode.isDone),
  };
}

/** Returns whether the cached `show` agrees with its My List row, which is refetched more often. */
export function matchesListEntry(show: ItemDetails, { item, progress }: MyListItemEntry): boolean {
  return (
    show.lifecycle === item.lifecycle &&
    show.nextRelease?.date === item.nextRelease?.date &&
    show.progress.airedCount === progress.airedCount &&
    show.progress.watchedCount === progress.watchedCount &&
    show.progress.nextEpisode?.id === progress.nextEpisode?.id
  );
}

/** Returns the regular `episodes` that "I’m caught up" marks. */
export function getUnwatchedAiredEpisodes(episodes: Episode[], time: LocalTime): Episode[] {
  return episodes
    .filter(isRegularEpisode)
    .filter((episode) => !episode.isDone && hasAired(episode, time));
}

/** With co-viewers a bulk mark must ask whom it is for, which a toast cannot do. */
export function isCaughtUpOfferAvailable({
  isFollowed,
  coViewers,
  progress,
}: ItemDetails): boolean {
  const isUnstarted = progress.airedCount > 0 && progress.watchedCount === 0;
  return isFollowed && isUnstarted && coViewers.length === 0;
}

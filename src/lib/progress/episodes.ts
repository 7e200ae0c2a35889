import type { Episode, ItemDetails, Progress } from '@/lib/api/generated';

export interface LocalTime {
  /** The user's calendar date, as `YYYY-MM-DD`. */
  today: string;
  /** Epoch milliseconds. */
  now: number;
}

type RegularEpisode = Episode & { number: number };

export function isRegularEpisode(episode: Episode): episode is RegularEpisode {
  return episode.number !== null;
}

function isAirDayReached(episode: Episode, today: string): boolean {
  return episode.date !== null && episode.date <= today;
}

function hasAired(episode: Episode, { today, now }: LocalTime): boolean {
  return episode.startsAt ? Date.parse(episode.startsAt) <= now : isAirDayReached(episode, today);
}

/** Returns the unmarked ones of `episodes` whose air day has come. */
export function getUnwatchedEpisodes<T extends Episode>(episodes: T[], today: string): T[] {
  return episodes.filter((episode) => !episode.isDone && isAirDayReached(episode, today));
}

/** Derives a show's progress from its episodes, by the rules that the server applies. */
export function getShowProgress(show: ItemDetails, time: LocalTime): Progress {
  const datedEpisodes = show.episodes.filter(isRegularEpisode).filter(({ date }) => date !== null);
  const airedEpisodes = datedEpisodes.filter((episode) => hasAired(episode, time));
  const [next] = getUnwatchedEpisodes(datedEpisodes, time.today);
  return {
    ...show.progress,
    airedCount: airedEpisodes.length,
    watchedCount: airedEpisodes.filter((episode) => episode.isDone).length,
    nextEpisode: next ? { id: next.id, season: next.season, number: next.number } : null,
    isFinished:
      show.lifecycle !== 'active' &&
      datedEpisodes.length > 0 &&
      datedEpisodes.every((episode) => episode.isDone),
  };
}

export function hasSameEpisodeProgress(left: Progress, right: Progress): boolean {
  return (
    left.airedCount === right.airedCount &&
    left.watchedCount === right.watchedCount &&
    left.nextEpisode?.id === right.nextEpisode?.id
  );
}

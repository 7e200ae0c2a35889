import type { Episode, ItemDetails } from '@/lib/api/generated';

import { isRegularEpisode } from './episodes';

export type SeasonKey = number | 'specials';

export function getSeasonKey(episode: Episode): SeasonKey {
  return isRegularEpisode(episode) ? episode.season : 'specials';
}

/** `episodes` are in viewing order, so the result has the specials last. */
export function listSeasonKeys(episodes: Episode[]): SeasonKey[] {
  return [...new Set(episodes.map(getSeasonKey))];
}

/** Returns the season of the first unwatched episode, else the last season. Null without episodes. */
export function getInitialSeasonKey({ episodes, progress }: ItemDetails): SeasonKey | null {
  if (progress.nextEpisode) return progress.nextEpisode.season;
  const regularEpisodes = episodes.filter(isRegularEpisode);
  const episode =
    regularEpisodes.find(({ isDone, date }) => !isDone && date !== null) ??
    regularEpisodes.at(-1) ??
    episodes.at(0);
  return episode ? getSeasonKey(episode) : null;
}

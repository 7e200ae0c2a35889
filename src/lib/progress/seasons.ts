import type { Episode, ItemDetails } from '@/lib/api/generated';

import { findNextEpisode, isRegularEpisode } from './episodes';

export type SeasonKey = number | 'specials';

export function getSeasonKey(episode: Episode): SeasonKey {
  return isRegularEpisode(episode) ? episode.season : 'specials';
}

/** Returns the regular seasons in order, the omitted ones included. */
export function listSeasonNumbers({ episodes, omittedSeasons }: ItemDetails): number[] {
  const seasons = [...episodes.filter(isRegularEpisode), ...omittedSeasons].map(
    ({ season }) => season,
  );
  return [...new Set(seasons)].sort((left, right) => left - right);
}

export function listSeasonKeys(show: ItemDetails): SeasonKey[] {
  const seasons = listSeasonNumbers(show);
  return show.episodes.every(isRegularEpisode) ? seasons : [...seasons, 'specials'];
}

/** The result is empty for an omitted season. */
export function listSeasonEpisodes({ episodes }: ItemDetails, key: SeasonKey | null): Episode[] {
  return episodes.filter((episode) => getSeasonKey(episode) === key);
}

/** Returns the season of the first unwatched episode, else the last season. Null without episodes. */
export function getInitialSeasonKey(show: ItemDetails): SeasonKey | null {
  const nextEpisode = show.progress.nextEpisode ?? findNextEpisode(show);
  return nextEpisode?.season ?? listSeasonNumbers(show).at(-1) ?? listSeasonKeys(show)[0] ?? null;
}

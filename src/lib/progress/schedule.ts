import type { Episode, ItemSummary, ListGroup, Release } from '@/lib/api/generated';

import { isRegularEpisode } from './episodes';

type Schedule = Pick<ItemSummary, 'latestRelease' | 'nextRelease'>;

/** Returns `release` moved to the next air day of the regular `episodes`, or null if there is none. */
export function getFollowingRelease<EpisodeRelease extends Release>(
  release: EpisodeRelease,
  episodes: Episode[],
): EpisodeRelease | null {
  const airDate = release.date;
  if (airDate === null || !['episode', 'special'].includes(release.type)) return null;
  const regularEpisodes = episodes.filter(isRegularEpisode);
  const nextEpisode = regularEpisodes.find(({ date }) => date !== null && date > airDate);
  if (!nextEpisode) return null;

  const { date, time, startsAt, season, number: episodeNumber } = nextEpisode;
  const episodeCount = regularEpisodes.filter((episode) => episode.date === date).length;
  return { ...release, type: 'episode', date, time, startsAt, season, episodeNumber, episodeCount };
}

/** Updates a cached `item` whose `nextRelease` is before `today`, as happens offline. */
export function advanceSchedule<Item extends Schedule>(
  item: Item,
  today: string,
  episodes: Episode[] = [],
): Item {
  const { nextRelease } = item;
  if (!nextRelease?.date || nextRelease.date >= today) return item;

  const followingRelease = getFollowingRelease(nextRelease, episodes);
  const advancedItem = { ...item, latestRelease: nextRelease, nextRelease: followingRelease };
  return advanceSchedule(advancedItem, today, episodes);
}

/** Returns the group of an item whose follow is still queued. The server groups all others. */
export function getListGroup({ category, status, nextRelease }: ItemSummary): ListGroup {
  if (category === 'tv') return status === 'out_now' ? 'coming_soon' : status;
  if (category === 'movie') return status;
  if (nextRelease?.date) return 'upcoming';
  return status === 'out_now' ? 'released' : 'undated';
}

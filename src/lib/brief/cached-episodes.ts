import type { Brief, BriefEntry, Episode } from '@/lib/api/generated';
import { isRegularEpisode } from '@/lib/progress/episodes';

/** Returns an entry for each air day after that of `entry`, through the first one after `today`. */
function listFollowingEntries(entry: BriefEntry, episodes: Episode[], today: string): BriefEntry[] {
  const airDate = entry.date;
  if (airDate === null || airDate > today) return [];
  const nextEpisode = episodes.find(({ date }) => date !== null && date > airDate);
  if (!nextEpisode) return [];

  const { date, time, startsAt, season, number: episodeNumber } = nextEpisode;
  const episodeCount = episodes.filter((episode) => episode.date === date).length;
  const nextEntry = { ...entry, date, time, startsAt, season, episodeNumber, episodeCount };
  return [nextEntry, ...listFollowingEntries(nextEntry, episodes, today)];
}

/** A `page` from before `today` has one upcoming episode per show. This adds those that followed. */
export function addCachedEpisodes(
  page: Brief,
  today: string,
  getEpisodes: (itemId: string) => Episode[],
): Brief {
  if (page.today >= today) return page;
  const addedEntries = page.upcomingReleases
    .filter((entry) => entry.type === 'episode')
    .flatMap((entry) =>
      listFollowingEntries(entry, getEpisodes(entry.itemId).filter(isRegularEpisode), today),
    );
  return { ...page, upcomingReleases: [...page.upcomingReleases, ...addedEntries] };
}

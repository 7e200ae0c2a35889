import type { Brief, BriefRelease, Episode } from '@/lib/api/generated';
import { isRegularEpisode } from '@/lib/progress/episodes';
import { getFollowingRelease } from '@/lib/progress/schedule';

/** Returns an entry for each air day after that of `entry`, through the first one after `today`. */
function listFollowingEntries(
  entry: BriefRelease,
  episodes: Episode[],
  today: string,
): BriefRelease[] {
  if (entry.date === null || entry.date > today) return [];
  const release = getFollowingRelease(entry, episodes);
  if (!release) return [];

  const releaseEpisodes = episodes
    .filter(isRegularEpisode)
    .filter(({ date }) => date === release.date);
  const nextEntry = { ...release, episodes: releaseEpisodes };
  return [nextEntry, ...listFollowingEntries(nextEntry, episodes, today)];
}

/** A `page` from before `today` has one upcoming episode per show. This adds those that followed. */
export function addCachedEpisodes(
  page: Brief,
  today: string,
  getEpisodes: (itemId: string) => Episode[],
): Brief {
  if (page.today >= today) return page;
  const addedEntries = page.upcomingReleases.flatMap((entry) =>
    listFollowingEntries(entry, getEpisodes(entry.itemId), today),
  );
  return { ...page, upcomingReleases: [...page.upcomingReleases, ...addedEntries] };
}

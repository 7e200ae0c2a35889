import type { BriefEntry } from '@/lib/api/generated';
import { buildTimeline } from '@/lib/widgets/timeline';

import { createBriefEntry } from './brief';

export function createEpisodeEntry(title: string, startsAt: string, fields = {}) {
  return createBriefEntry(title, startsAt.slice(0, 10), {
    category: 'tv',
    type: 'episode',
    startsAt,
    season: 2,
    episodeNumber: 6,
    episodeCount: 1,
    ...fields,
  });
}

export const TODAY_EPISODE = createEpisodeEntry('The Salt Line', '2027-01-08T21:00:00Z', {
  itemId: 'salt-line',
  coverUrl: 'https://covers.example.com/the-salt-line.jpg',
});
const TOMORROW_ALBUM = createBriefEntry('Slow Weather', '2027-01-09', {
  itemId: 'slow-weather',
  category: 'music',
  type: 'album',
  subtitle: 'Juniper Vale',
});
export const LATER_MOVIE = createBriefEntry('Perihelion', '2027-01-22', {
  itemId: 'perihelion',
  category: 'movie',
  type: 'theatrical',
});

export function createTimeline({
  releases = [TODAY_EPISODE, TOMORROW_ALBUM, LATER_MOVIE],
  pinnedRelease = null as BriefEntry | null,
  now = '2027-01-08T09:00:00Z',
  endDate = '2027-02-06',
} = {}) {
  const source = {
    schedule: { releases, endDate },
    pinnedRelease,
    regionCode: 'GB',
    is24Hour: true,
  };
  return buildTimeline(source, Date.parse(now));
}

/** A timeline whose pinned release starts in three hours. */
export function createTimerTimeline(pinnedRelease = TODAY_EPISODE) {
  return createTimeline({ pinnedRelease, now: '2027-01-08T18:00:00Z' });
}

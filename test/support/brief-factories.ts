import type { Brief, BriefEntry, Release } from '@/lib/api/generated';

export function createRelease(date: string | null, fields: Partial<Release> = {}): Release {
  return {
    type: 'publication',
    date,
    datePrecision: date ? 'day' : null,
    time: null,
    startsAt: null,
    foreignRegion: null,
    platforms: [],
    season: null,
    episodeNumber: null,
    episodeCount: 0,
    ...fields,
  };
}

export function createBriefEntry(
  title: string,
  date: string | null,
  fields: Partial<BriefEntry> = {},
): BriefEntry {
  return {
    itemId: title,
    category: 'book',
    title,
    subtitle: null,
    coverUrl: null,
    ...createRelease(date),
    ...fields,
  };
}

export function createBriefPage(today: string, fields: Partial<Brief>): Brief {
  const { recentReleases = [], upcomingReleases = [], laterReleases = [] } = fields;
  return {
    today,
    followCount: 1,
    recentReleases,
    upcomingReleases,
    laterReleases,
    totalCounts: {
      recentReleases: recentReleases.length,
      upcomingReleases: upcomingReleases.length,
      laterReleases: laterReleases.length,
    },
    nextOffset: null,
    ...fields,
  };
}

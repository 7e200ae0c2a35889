import type {
  Brief,
  BriefRelease,
  ItemSummary,
  Release,
  WeeklyBrief,
  WidgetSchedule,
} from '@/lib/api/generated';
import { EMPTY_RELEASE_FACTS } from '@/lib/brief/releases';

import { getLocalDate } from '../start-time';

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
  fields: Partial<BriefRelease> = {},
): BriefRelease {
  return {
    itemId: title,
    category: 'book',
    title,
    subtitle: null,
    coverUrl: null,
    backdropUrl: null,
    ...EMPTY_RELEASE_FACTS,
    ...createRelease(date),
    ...fields,
  };
}

export function createBriefPage(today: string, fields: Partial<Brief>): Brief {
  const { recentReleases = [], upcomingReleases = [], laterReleases = [] } = fields;
  return {
    today,
    followCount: 1,
    readingInviters: [],
    isEventLocationMissing: false,
    customItemMatches: [],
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

/** Returns the entry of `item`'s next release, or of its latest one. */
export function createItemEntry(item: ItemSummary): BriefRelease {
  const release = item.nextRelease ?? item.latestRelease;
  return createBriefEntry(item.title, null, {
    itemId: item.id,
    category: item.category,
    ...release,
  });
}

/** Returns a brief for the day on which the test clock starts. */
export function createBrief(fields: Partial<Brief> = {}): Brief {
  return createBriefPage(getLocalDate(0), fields);
}

export function createWidgetSchedule(items: ItemSummary[]): WidgetSchedule {
  return { releases: items.map(createItemEntry), endDate: getLocalDate(90) };
}

export function createWeeklyBrief(fields: Partial<WeeklyBrief> = {}): WeeklyBrief {
  return {
    startDate: getLocalDate(0),
    endDate: getLocalDate(6),
    days: [],
    dateChanges: [],
    unwatchedShows: [],
    friendLoves: [],
    ...fields,
  };
}

import type {
  Brief,
  BriefEntry,
  BriefRelease,
  CalendarMonth,
  ItemSummary,
  MyListEntry,
  Progress,
  Release,
} from '@/lib/api/generated';
import { EMPTY_RELEASE_FACTS } from '@/lib/brief/releases';
import { BRIEF_SECTION_NAMES, getSectionName, type BriefSectionName } from '@/lib/brief/sections';
import { getMonth } from '@/lib/calendar/month';
import { getExactDate } from '@/lib/format/releases';
import { getListGroup } from '@/lib/progress/schedule';

import { getEntryTarget, getListCategory, isItem, type FollowTarget } from '../follow-target';
import type { MutationTarget, Resources } from './definition';

export interface FollowChange extends MutationTarget {
  /** Lets a list show the target before the server has the follow. */
  summary: FollowTarget;
  isFollowed: boolean;
}

type DatedRelease = BriefRelease & { date: string };

export const EMPTY_PROGRESS: Progress = {
  airedCount: 0,
  watchedCount: 0,
  nextEpisode: null,
  isFinished: false,
  isLoved: false,
};

export function createListEntry(target: FollowTarget): MyListEntry {
  const options = {
    followedAt: null,
    isMuted: false,
    isPrivate: false,
    alertMode: 'episodes',
  } as const;
  if (!isItem(target)) {
    return {
      ...options,
      targetType: 'creator',
      group: 'creators',
      creator: target,
      nextItem: null,
    };
  }
  const group = getListGroup(target);
  return {
    ...options,
    targetType: 'item',
    group,
    isPrivate: target.customItem !== undefined,
    item: target,
    progress: EMPTY_PROGRESS,
    coViewers: [],
    laggingCoViewerIds: [],
  };
}

/** A new follow goes first, because only the server knows its position. */
export function updateList(
  list: Resources['myList'],
  { targetId, summary, isFollowed }: FollowChange,
): Resources['myList'] {
  const { category, pages } = list;
  const isOtherEntry = (entry: MyListEntry): boolean => getEntryTarget(entry).id !== targetId;
  if (!isFollowed) {
    return {
      category,
      pages: pages.map((page) => ({ ...page, entries: page.entries.filter(isOtherEntry) })),
    };
  }

  const [firstPage, ...laterPages] = pages;
  const isMissing =
    getListCategory(summary) === category &&
    pages.every((page) => page.entries.every(isOtherEntry));
  if (!firstPage || !isMissing) return list;
  const entries = [createListEntry(summary), ...firstPage.entries];
  return { category, pages: [{ ...firstPage, entries }, ...laterPages] };
}

function insertByDate(
  entries: BriefRelease[],
  entry: BriefRelease,
  section: BriefSectionName,
): BriefRelease[] {
  const { date } = entry;
  const index = entries.findIndex((other) => {
    if (date === null || other.date === null) return other.date === null;
    return section === 'recentReleases' ? other.date < date : other.date > date;
  });
  return index === -1
    ? [...entries, entry]
    : [...entries.slice(0, index), entry, ...entries.slice(index)];
}

function createBriefRelease(item: ItemSummary, release: Release): BriefRelease {
  const { id: itemId, category, title, subtitle, coverUrl, backdropUrl } = item;
  return {
    ...EMPTY_RELEASE_FACTS,
    ...release,
    itemId,
    category,
    title,
    subtitle,
    coverUrl,
    backdropUrl,
  };
}

function addBriefItem(brief: Brief, item: ItemSummary): Brief {
  const result = { ...brief };
  for (const release of [item.latestRelease, item.nextRelease]) {
    const section = release && getSectionName(release, brief.today);
    if (!release || !section) continue;
    const entry = createBriefRelease(item, release);
    result[section] = insertByDate(brief[section], entry, section);
  }
  return result;
}

function removeBriefItem(brief: Brief, itemId: string): Brief {
  const result = { ...brief };
  for (const section of BRIEF_SECTION_NAMES) {
    result[section] = brief[section].filter((entry) => entry.itemId !== itemId);
  }
  return result;
}

/** `followCount` becomes at least 1 after a follow; only the server knows the exact counts. */
export function updateBrief(
  pages: Brief[],
  { targetId, summary, isFollowed }: FollowChange,
): Brief[] {
  if (!isFollowed) return pages.map((page) => removeBriefItem(page, targetId));

  const isListed = pages.some((page) =>
    BRIEF_SECTION_NAMES.some((section) => page[section].some(({ itemId }) => itemId === targetId)),
  );
  return pages.map((page, pageIndex) => {
    const result = { ...page, followCount: Math.max(page.followCount, 1) };
    return pageIndex === 0 && isItem(summary) && !isListed ? addBriefItem(result, summary) : result;
  });
}

/** A follow adds only the releases in its `summary`; the server knows the others. */
function updateDatedReleases<Entry extends BriefEntry>(
  releases: Entry[],
  { targetId, summary, isFollowed }: FollowChange,
  isDateListed: (date: string) => boolean,
): (Entry | DatedRelease)[] {
  const otherReleases = releases.filter(({ itemId }) => itemId !== targetId);
  if (!isFollowed) return otherReleases;
  if (!isItem(summary) || otherReleases.length < releases.length) return releases;

  const newReleases = [summary.latestRelease, summary.nextRelease].flatMap((release) => {
    const date = getExactDate(release);
    if (!release || !date || !isDateListed(date)) return [];
    return { ...createBriefRelease(summary, release), date };
  });
  return [...releases, ...newReleases];
}

export function updateCalendarMonth(
  { month, releases }: CalendarMonth,
  change: FollowChange,
): CalendarMonth {
  return {
    month,
    releases: updateDatedReleases(releases, change, (date) => getMonth(date) === month),
  };
}

/** The widgets sort the releases and skip those that are past. */
export function updateWidgetReleases(releases: BriefEntry[], change: FollowChange): BriefEntry[] {
  return updateDatedReleases(releases, change, () => true);
}

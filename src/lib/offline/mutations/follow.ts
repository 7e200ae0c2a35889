import {
  setFollow,
  type Brief,
  type BriefEntry,
  type BriefRelease,
  type CalendarMonth,
  type ItemSummary,
  type MyListEntry,
  type Progress,
  type Release,
} from '@/lib/api/generated';
import { QUERY_KEYS, RELEASE_QUERY_KEYS } from '@/lib/api/query-keys';
import { EMPTY_RELEASE_FACTS } from '@/lib/brief/releases';
import { BRIEF_SECTION_NAMES, getSectionName, type BriefSectionName } from '@/lib/brief/sections';
import { getMonth } from '@/lib/calendar/month';
import { getExactDate } from '@/lib/format/releases';
import { getListGroup } from '@/lib/progress/schedule';
import { updateViewers } from '@/lib/up-next/marks';

import {
  getEntryTarget,
  getListCategory,
  getTargetType,
  isItem,
  type FollowTarget,
} from '../follow-target';
import {
  getMutationTarget,
  type FollowState,
  type MutationDefinition,
  type MutationTarget,
  type Resources,
} from './definition';

export interface FollowMutation extends MutationTarget {
  kind: 'follow';
  /** Lets a list show the target before the server has the follow. */
  summary: FollowTarget;
  isFollowed: boolean;
}

export const EMPTY_PROGRESS: Progress = {
  airedCount: 0,
  watchedCount: 0,
  nextEpisode: null,
  isFinished: false,
  isLoved: false,
};

/** Copies only the summary fields, because `target` may be a whole details response. */
function createSummary(target: FollowTarget, isFollowed: boolean): FollowTarget {
  const common = { id: target.id, subtitle: target.subtitle, isFollowed };
  if (!isItem(target)) {
    return { ...common, kind: target.kind, name: target.name, imageUrl: target.imageUrl };
  }
  const { category, title, coverUrl, year, lifecycle, status, latestRelease, nextRelease } = target;
  return {
    ...common,
    category,
    title,
    coverUrl,
    backdropUrl: target.backdropUrl,
    year,
    lifecycle,
    status,
    latestRelease,
    nextRelease,
    hasSchedule: target.hasSchedule,
    customItem: target.customItem,
  };
}

export function createFollowMutation(target: FollowTarget, isFollowed: boolean): FollowMutation {
  const summary = createSummary(target, isFollowed);
  return { kind: 'follow', ...getMutationTarget(target), summary, isFollowed };
}

function updateFollowState(state: FollowState, { isFollowed }: FollowMutation): FollowState {
  if (isFollowed) return { ...state, isFollowed };
  return {
    ...state,
    isFollowed,
    isMuted: false,
    alertMode: 'episodes',
    hasLeftViewingGroup: true,
  };
}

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
function updateList(
  list: Resources['myList'],
  { targetId, summary, isFollowed }: FollowMutation,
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
function updateBrief(pages: Brief[], { targetId, summary, isFollowed }: FollowMutation): Brief[] {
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
function updateCalendarMonth(
  { month, releases }: CalendarMonth,
  { targetId, summary, isFollowed }: FollowMutation,
): CalendarMonth {
  const otherReleases = releases.filter(({ itemId }) => itemId !== targetId);
  if (!isFollowed) return { month, releases: otherReleases };
  if (!isItem(summary) || otherReleases.length < releases.length) return { month, releases };

  const newReleases = [summary.latestRelease, summary.nextRelease].flatMap((release) => {
    const date = getExactDate(release);
    if (!release || !date || getMonth(date) !== month) return [];
    return { ...createBriefRelease(summary, release), date };
  });
  return { month, releases: [...releases, ...newReleases] };
}

/** Like `updateCalendarMonth`. The widgets sort the releases and skip those that are past. */
function updateWidgetReleases(
  releases: BriefEntry[],
  { targetId, summary, isFollowed }: FollowMutation,
): BriefEntry[] {
  const otherReleases = releases.filter(({ itemId }) => itemId !== targetId);
  if (!isFollowed) return otherReleases;
  if (!isItem(summary) || otherReleases.length < releases.length) return releases;

  const newReleases = [summary.latestRelease, summary.nextRelease].flatMap((release) =>
    release && getExactDate(release) ? createBriefRelease(summary, release) : [],
  );
  return [...releases, ...newReleases];
}

export const followDefinition: MutationDefinition<FollowMutation> = {
  send: ({ summary, isFollowed }, request) =>
    setFollow({
      ...request,
      path: { ...request.path, targetType: getTargetType(summary) },
      body: { ...request.body, isFollowed },
    }),
  apply: {
    follow: updateFollowState,
    myList: updateList,
    brief: updateBrief,
    upNext: (resource, { isFollowed }) =>
      updateViewers(resource, [resource.userId], () => ({ isHidden: !isFollowed })),
    calendarMonth: updateCalendarMonth,
    widgetReleases: updateWidgetReleases,
  },
  getAffectedQueryKeys: ({ targetId, summary }) => [
    ...RELEASE_QUERY_KEYS,
    [...QUERY_KEYS[getTargetType(summary)], targetId],
    [...QUERY_KEYS.myList, getListCategory(summary)],
    // A creator's nearby events are listed too.
    ...(isItem(summary) ? [] : [[...QUERY_KEYS.myList, 'event']]),
    QUERY_KEYS.currentUser,
    QUERY_KEYS.feedUnseenCount,
    QUERY_KEYS.groups,
    QUERY_KEYS.history,
    QUERY_KEYS.suggestions,
  ],
};

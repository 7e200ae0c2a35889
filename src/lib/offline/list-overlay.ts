import type { QueryClient } from '@tanstack/react-query';

import type {
  Brief,
  CalendarMonth,
  Category,
  CategoryCounts,
  ItemDetails,
  MyListEntry,
  MyListItemEntry,
  MyListPage,
  Progress,
  WidgetSchedule,
} from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/api/generated/constants.gen';
import {
  completeSeason,
  isRegularEpisode,
  matchesListEntry,
  sumCounts,
  type LocalTime,
} from '@/lib/progress/episodes';

import { applyMarksToBrief } from './brief-overlay';
import { applyToItem, getEpisodeMarks, getFollowState } from './item-overlay';
import { applyMutations, type Mutation } from './mutations';
import { getCachedListPages } from './queries';

/** Keeps only the last follow of each target, so that a row that is followed again keeps its data. */
function removeSupersededFollows(mutations: Mutation[]): Mutation[] {
  const follows = mutations.filter(({ kind }) => kind === 'follow');
  const latestFollows = new Map(follows.map((follow) => [follow.targetId, follow]));
  return mutations.filter(
    (mutation) => mutation.kind !== 'follow' || latestFollows.get(mutation.targetId) === mutation,
  );
}

/** Adds, removes and marks the entries of the brief's `pages`. */
export function applyToBrief(pages: Brief[], mutations: Mutation[]): Brief[] {
  return applyMutations('brief', pages, removeSupersededFollows(mutations)).map((page) =>
    applyMarksToBrief(page, mutations),
  );
}

export function applyToCalendarMonth(month: CalendarMonth, mutations: Mutation[]): CalendarMonth {
  return applyMutations('calendarMonth', month, removeSupersededFollows(mutations));
}

export function applyToWidgetSchedule(
  schedule: WidgetSchedule,
  mutations: Mutation[],
): WidgetSchedule {
  const currentMutations = removeSupersededFollows(mutations);
  return {
    ...schedule,
    releases: applyMutations('widgetReleases', schedule.releases, currentMutations),
  };
}

/** Adds rows to, and removes them from, the `pages` of `category`. `applyToListEntry` updates a row. */
export function applyToList(
  pages: MyListPage[],
  category: Category,
  mutations: Mutation[],
): MyListPage[] {
  return applyMutations('myList', { category, pages }, removeSupersededFollows(mutations)).pages;
}

/** Adds to `counts` the rows that `mutations` add to, or remove from, each cached list. */
export function applyToCategoryCounts(
  queryClient: QueryClient,
  counts: CategoryCounts,
  mutations: Mutation[],
): CategoryCounts {
  const result = { ...counts };
  for (const category of CATEGORIES) {
    const pages = getCachedListPages(queryClient, category);
    for (const page of pages) result[category] -= page.entries.length;
    for (const page of applyToList(pages, category, mutations))
      result[category] += page.entries.length;
  }
  return result;
}

/** Adds the marks that a list row implies and an older `show` lacks, such as those of a co-viewer. */
function addImpliedMarks(show: ItemDetails, { watchedCount, nextEpisode }: Progress): ItemDetails {
  if (watchedCount <= show.progress.watchedCount) return show;

  const datedEpisodes = show.episodes.filter(
    (episode) => isRegularEpisode(episode) && episode.date,
  );
  const nextIndex = datedEpisodes.findIndex(({ id }) => id === nextEpisode?.id);
  const earlierSeasons = show.omittedSeasons.filter(
    ({ season }) => season < (nextEpisode?.season ?? Infinity),
  );
  const listedWatchedCount = watchedCount - sumCounts(earlierSeasons, 'airedCount');
  const watchedEpisodes = new Set(
    datedEpisodes.slice(0, nextIndex === -1 ? listedWatchedCount : nextIndex),
  );
  const episodes = show.episodes.map((episode) =>
    watchedEpisodes.has(episode) ? { ...episode, isDone: true } : episode,
  );
  const omittedSeasons = show.omittedSeasons.map((season) =>
    earlierSeasons.includes(season) ? completeSeason(season) : season,
  );
  return { ...show, episodes, omittedSeasons };
}

/**
 * A list entry has counts but no episodes, so marks are applied to the cached `show`. Without a
 * usable one, only a mark on the entry's next episode can be counted.
 */
function getEpisodeProgress(
  entry: MyListItemEntry,
  show: ItemDetails | undefined,
  targetMutations: Mutation[],
  time: LocalTime,
): Progress {
  const { progress } = entry;
  const marks = getEpisodeMarks(targetMutations);
  const isShowUsable =
    show !== undefined &&
    (matchesListEntry(show, entry) ||
      show.progress.airedCount > progress.airedCount ||
      show.episodes.some((episode) => marks.has(episode.id)));
  if (isShowUsable) {
    const updatedShow = applyToItem(addImpliedMarks(show, progress), targetMutations, time);
    return { ...updatedShow.progress, isLoved: progress.isLoved };
  }
  if (!progress.nextEpisode || !marks.get(progress.nextEpisode.id)) return progress;

  const watchedCount = Math.min(progress.watchedCount + 1, progress.airedCount);
  return { ...progress, watchedCount, nextEpisode: null };
}

/** Returns `entry` as it will be once the server has `targetMutations`. */
export function applyToListEntry(
  entry: MyListEntry,
  details: ItemDetails | undefined,
  targetMutations: Mutation[],
  time: LocalTime,
): MyListEntry {
  const { isMuted, isPrivate, alertMode, hasLeftViewingGroup } = getFollowState(
    { ...entry, isFollowed: true },
    targetMutations,
  );
  if (entry.targetType === 'creator') return { ...entry, isMuted, isPrivate };

  const progress =
    entry.item.category === 'tv'
      ? getEpisodeProgress(entry, details, targetMutations, time)
      : entry.progress;
  return {
    ...entry,
    isMuted,
    isPrivate,
    alertMode,
    progress: applyMutations('progress', progress, targetMutations),
    coViewers: hasLeftViewingGroup ? [] : entry.coViewers,
  };
}

import type {
  Category,
  CreatorKind,
  ItemDetails,
  ItemSummary,
  ListGroup,
  MyListEntry,
  MyListItemEntry,
  MyListPage,
  Progress,
} from '@/lib/api/generated';
import { isRegularEpisode, matchesListEntry, type LocalTime } from '@/lib/progress/episodes';

import {
  applyFollowOptions,
  applyGroupExit,
  applyItemFlags,
  applyToItem,
  getEpisodeMarks,
} from './item-overlay';
import { getLatestFollows, isItem, type FollowTarget, type Mutation } from './mutations';

export const CREATOR_CATEGORIES: Record<CreatorKind, Category> = {
  author: 'book',
  artist: 'music',
  performer: 'event',
};

const EMPTY_PROGRESS: Progress = {
  airedCount: 0,
  watchedCount: 0,
  nextEpisode: null,
  isFinished: false,
  isLoved: false,
};

export function getEntryTarget(entry: MyListEntry): FollowTarget {
  return entry.targetType === 'item' ? entry.item : entry.creator;
}

function getListCategory(target: FollowTarget): Category {
  return isItem(target) ? target.category : CREATOR_CATEGORIES[target.kind];
}

function getListGroup({ category, status, nextRelease }: ItemSummary): ListGroup {
  if (category === 'tv') return status === 'out_now' ? 'coming_soon' : status;
  if (category === 'movie') return status;
  if (nextRelease?.date) return 'upcoming';
  return status === 'out_now' ? 'released' : 'undated';
}

function createEntry(target: FollowTarget): MyListEntry {
  const options = { isMuted: false, isPrivate: false };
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
    item: target,
    progress: EMPTY_PROGRESS,
    coViewers: [],
  };
}

/** Removes unfollowed targets from the `pages` of `category` and puts new follows on the first page. */
export function applyFollowsToList(
  pages: MyListPage[],
  category: Category,
  mutations: Mutation[],
): MyListPage[] {
  const follows = getLatestFollows(mutations);
  if (follows.size === 0) return pages;

  const listedIds = new Set(
    pages.flatMap((page) => page.entries).map((entry) => getEntryTarget(entry).id),
  );
  const addedEntries = [...follows.values()]
    .filter(({ isFollowed, targetId }) => isFollowed && !listedIds.has(targetId))
    .filter(({ summary }) => getListCategory(summary) === category)
    .map(({ summary }) => createEntry(summary));

  return pages.map((page, pageIndex) => {
    const keptEntries = page.entries.filter(
      (entry) => follows.get(getEntryTarget(entry).id)?.isFollowed ?? true,
    );
    return { ...page, entries: pageIndex === 0 ? [...addedEntries, ...keptEntries] : keptEntries };
  });
}

/** Adds the marks that a list row implies and an older `show` lacks, such as those of a co-viewer. */
function addImpliedMarks(show: ItemDetails, { watchedCount, nextEpisode }: Progress): ItemDetails {
  if (watchedCount <= show.progress.watchedCount) return show;

  const datedEpisodes = show.episodes.filter(
    (episode) => isRegularEpisode(episode) && episode.date,
  );
  const nextIndex = datedEpisodes.findIndex(({ id }) => id === nextEpisode?.id);
  const watchedEpisodes = new Set(
    datedEpisodes.slice(0, nextIndex === -1 ? watchedCount : nextIndex),
  );
  const episodes = show.episodes.map((episode) =>
    watchedEpisodes.has(episode) ? { ...episode, isDone: true } : episode,
  );
  return { ...show, episodes };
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
  const options = applyFollowOptions(entry, targetMutations);
  if (entry.targetType === 'creator') return { ...entry, ...options };

  const progress =
    entry.item.category === 'tv'
      ? getEpisodeProgress(entry, details, targetMutations, time)
      : entry.progress;
  return {
    ...entry,
    ...options,
    progress: applyItemFlags(progress, targetMutations),
    coViewers: applyGroupExit(entry.coViewers, targetMutations),
  };
}

import {
  notifyManager,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { applyToWatchPrompts } from '@/lib/alerts/watch-prompt-overlay';
import type {
  Brief,
  CategoryCounts,
  CreatorDetails,
  ItemDetails,
  MyListPage,
  WatchPrompt,
} from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/format/categories';
import { getLocalTime, type LocalTime } from '@/lib/progress/episodes';
import { createPersistOptions } from '@/lib/session/query-persistence';
import type { SessionContext } from '@/lib/session/session-context';

import { applyToBrief } from './brief-overlay';
import { applyToCreator } from './creator-overlay';
import { applyToItem, selectTargetMutations } from './item-overlay';
import { applyFollowsToList, applyToListEntry, getEntryTarget } from './list-overlay';
import { getLatestFollows, type FollowMutation, type Mutation } from './mutations';
import {
  BRIEF_QUERY_KEY,
  CREATOR_QUERY_ROOT,
  getCachedItem,
  getCachedListPages,
  getMyListQueryKey,
  invalidateServerData,
  ITEM_QUERY_ROOT,
  MY_LIST_QUERY_ROOT,
  SUGGESTIONS_QUERY_ROOT,
  WATCH_PROMPTS_QUERY_KEY,
} from './queries';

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
    for (const page of applyFollowsToList(pages, category, mutations))
      result[category] += page.entries.length;
  }
  return result;
}

/** Sets `isFollowed` on every item and creator summary inside `value`, whichever resource it is. */
function applyFollowFlags(value: unknown, follows: Map<unknown, FollowMutation>): unknown {
  if (Array.isArray(value)) return value.map((element) => applyFollowFlags(element, follows));
  if (!value || Object.getPrototypeOf(value) !== Object.prototype) return value;

  const result = Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, applyFollowFlags(field, follows)]),
  );
  const follow = follows.get(result.id);
  return follow && 'isFollowed' in result ? { ...result, isFollowed: follow.isFollowed } : result;
}

/** Unlike `setQueriesData`, keeps each query as stale as it was. */
function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  for (const [key, data] of queryClient.getQueriesData<Data>({ queryKey })) {
    const updatedAt = queryClient.getQueryState(key)?.dataUpdatedAt;
    if (data !== undefined) queryClient.setQueryData(key, update(data), { updatedAt });
  }
}

function updatePages<Page>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (pages: Page[]) => Page[],
): void {
  updateQueries<InfiniteData<Page>>(queryClient, queryKey, (data) => ({
    ...data,
    pages: update(data.pages),
  }));
}

function updateLists(queryClient: QueryClient, mutations: Mutation[], time: LocalTime): void {
  // The counts come first, because they are derived from the rows that are about to change.
  updatePages<MyListPage>(queryClient, [MY_LIST_QUERY_ROOT], (pages) =>
    pages.map((page) => ({
      ...page,
      categoryCounts: applyToCategoryCounts(queryClient, page.categoryCounts, mutations),
    })),
  );
  for (const category of CATEGORIES) {
    updatePages<MyListPage>(queryClient, getMyListQueryKey(category), (pages) =>
      applyFollowsToList(pages, category, mutations),
    );
  }
  updatePages<MyListPage>(queryClient, [MY_LIST_QUERY_ROOT], (pages) =>
    pages.map((page) => ({
      ...page,
      entries: page.entries.map((entry) => {
        const { id } = getEntryTarget(entry);
        const targetMutations = selectTargetMutations(mutations, id);
        if (targetMutations.length === 0) return entry;
        return applyToListEntry(entry, getCachedItem(queryClient, id), targetMutations, time);
      }),
    })),
  );
}

function updateCache(queryClient: QueryClient, mutations: Mutation[], time: LocalTime): void {
  updateLists(queryClient, mutations, time);
  for (const targetId of new Set(mutations.map((mutation) => mutation.targetId))) {
    updateQueries<ItemDetails>(queryClient, [ITEM_QUERY_ROOT, targetId], (item) =>
      applyToItem(item, mutations, time),
    );
    updatePages<CreatorDetails>(queryClient, [CREATOR_QUERY_ROOT, targetId], (pages) =>
      pages.map((page) => applyToCreator(page, mutations)),
    );
  }
  updateQueries<WatchPrompt[]>(queryClient, WATCH_PROMPTS_QUERY_KEY, (prompts) =>
    applyToWatchPrompts(prompts, mutations),
  );
  const follows = getLatestFollows(mutations);
  if (follows.size === 0) return;
  updatePages<Brief>(queryClient, BRIEF_QUERY_KEY, (pages) => applyToBrief(pages, mutations));
  updateQueries(queryClient, [], (data) => applyFollowFlags(data, follows));
}

/**
 * Writes acknowledged `mutations` into the query cache, stores it and starts a refetch. Once this
 * resolves, no screen can fall back to older data, even after a restart without a network.
 */
export async function commitToCache(context: SessionContext, mutations: Mutation[]): Promise<void> {
  const { queryClient, services } = context;
  // A read in flight may have been answered before the writes, and would overwrite them.
  const reads = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
  await Promise.allSettled(reads.map((query) => query.promise));

  updateCache(queryClient, mutations, getLocalTime(services.clock.getNow()));
  void invalidateServerData(queryClient, [SUGGESTIONS_QUERY_ROOT]);
  void queryClient.invalidateQueries({ queryKey: [SUGGESTIONS_QUERY_ROOT], refetchType: 'none' });
  await persistQueryClientSave(createPersistOptions(context));
  // Components are notified in a later task, and until then they hold the data without `mutations`.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}

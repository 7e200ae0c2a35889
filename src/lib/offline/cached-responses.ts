import type { QueryClient } from '@tanstack/react-query';

import { applyToWatchPrompts } from '@/lib/alerts/alert-overlay';
import type {
  Brief,
  CalendarMonth,
  CatalogChangePage,
  CreatorDetails,
  FeedPage,
  FeedTarget,
  FriendListPage,
  HistoryPage,
  ItemDetails,
  ItemSummary,
  MyListEntry,
  MyListPage,
  SearchResults,
  Suggestions,
  WatchPrompt,
  WeeklyBrief,
  WidgetSchedule,
} from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/api/generated/constants.gen';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { updateEachPage, updatePages, updateQueries } from '@/lib/api/query-updates';
import type { LocalTime } from '@/lib/progress/episodes';

import { getEntryTarget, type FollowTarget } from './follow-target';
import { applyToCreator, applyToItem, applyToSummary } from './item-overlay';
import {
  applyToBrief,
  applyToCalendarMonth,
  applyToCategoryCounts,
  applyToList,
  applyToListEntry,
  applyToWidgetSchedule,
} from './list-overlay';
import { applyMutations, filterTargetMutations, type Mutation, type Resources } from './mutations';
import { getCachedItem, getItemQueryKey } from './queries';

function updateMyList(queryClient: QueryClient, mutations: Mutation[], time: LocalTime): void {
  function updateEntry(entry: MyListEntry): MyListEntry {
    const { id } = getEntryTarget(entry);
    const targetMutations = filterTargetMutations(mutations, id);
    if (targetMutations.length === 0) return entry;
    return applyToListEntry(entry, getCachedItem(queryClient, id), targetMutations, time);
  }

  // The counts come first, because they are derived from the rows that are about to change.
  updateEachPage<MyListPage>(queryClient, { queryKey: QUERY_KEYS.myList }, (page) => ({
    ...page,
    categoryCounts: applyToCategoryCounts(queryClient, page.categoryCounts, mutations),
  }));
  for (const category of CATEGORIES) {
    updatePages<MyListPage>(queryClient, { queryKey: [...QUERY_KEYS.myList, category] }, (pages) =>
      applyToList(pages, category, mutations).map((page) => ({
        ...page,
        entries: page.entries.map(updateEntry),
      })),
    );
  }
}

function updateDetails(queryClient: QueryClient, mutations: Mutation[], time: LocalTime): void {
  for (const targetId of new Set(mutations.map((mutation) => mutation.targetId))) {
    updateQueries<ItemDetails>(queryClient, { queryKey: getItemQueryKey(targetId) }, (item) =>
      applyToItem(item, mutations, time),
    );
    updateEachPage<CreatorDetails>(
      queryClient,
      { queryKey: [...QUERY_KEYS.creator, targetId] },
      (page) => applyToCreator(page, mutations),
    );
  }
}

/** Updates the item and creator summaries, which carry `isFollowed`, inside other responses. */
function updateSummaries(queryClient: QueryClient, mutations: Mutation[]): void {
  const updateSummary = <Summary extends FollowTarget>(summary: Summary): Summary =>
    applyToSummary(summary, mutations);
  const updateItemRow = <Row extends { item: ItemSummary }>(row: Row): Row => ({
    ...row,
    item: updateSummary(row.item),
  });
  const updateTargetRow = <Row extends FeedTarget>(row: Row): Row =>
    row.targetType === 'item'
      ? { ...row, item: updateSummary(row.item) }
      : { ...row, creator: updateSummary(row.creator) };

  updateQueries<ItemDetails>(queryClient, { queryKey: QUERY_KEYS.item }, (item) => ({
    ...item,
    creators: item.creators.map(updateSummary),
    series: item.series?.creator
      ? { ...item.series, creator: updateSummary(item.series.creator) }
      : item.series,
  }));
  updateEachPage<CreatorDetails>(queryClient, { queryKey: QUERY_KEYS.creator }, (page) => ({
    ...page,
    upcomingWorks: page.upcomingWorks.map(updateSummary),
    releasedWorks: page.releasedWorks.map(updateSummary),
    nearbyEvents: page.nearbyEvents.map(updateSummary),
  }));
  updateQueries<SearchResults>(queryClient, { queryKey: QUERY_KEYS.search }, (search) => ({
    ...search,
    results: search.results.map(updateSummary),
  }));
  updateQueries<ItemSummary[]>(queryClient, { queryKey: QUERY_KEYS.popularItems }, (items) =>
    items.map(updateSummary),
  );
  updateQueries<Suggestions>(
    queryClient,
    { queryKey: QUERY_KEYS.suggestions, exact: true },
    (suggestions) => ({
      recommendations: suggestions.recommendations.map(updateItemRow),
      friendLoves: suggestions.friendLoves.map(updateItemRow),
      creatorWorks: suggestions.creatorWorks.map(updateItemRow),
      relatedWorks: suggestions.relatedWorks.map(updateItemRow),
      popularItems: suggestions.popularItems.map(updateSummary),
    }),
  );
  updateQueries<WeeklyBrief>(queryClient, { queryKey: QUERY_KEYS.weeklyBrief }, (brief) => ({
    ...brief,
    dateChanges: brief.dateChanges.map(updateItemRow),
    friendLoves: brief.friendLoves.map(updateItemRow),
  }));
  updateEachPage<CatalogChangePage>(
    queryClient,
    { queryKey: QUERY_KEYS.catalogChanges },
    (page) => ({
      ...page,
      changes: page.changes.map(updateItemRow),
    }),
  );
  updateEachPage<FeedPage>(queryClient, { queryKey: QUERY_KEYS.feed }, (page) => ({
    ...page,
    entries: page.entries.map((entry) => ({ ...entry, target: updateTargetRow(entry.target) })),
  }));
  updateEachPage<FriendListPage>(
    queryClient,
    { queryKey: QUERY_KEYS.friend, predicate: ({ queryKey }) => queryKey.includes('list') },
    (page) => ({ ...page, entries: page.entries.map(updateTargetRow) }),
  );
}

/** Applies acknowledged `mutations` to each cached response that holds one of their resources. */
export function updateCachedResponses(
  queryClient: QueryClient,
  mutations: Mutation[],
  time: LocalTime,
): void {
  // A row's progress is derived from the cached details as they were before `mutations`.
  updateMyList(queryClient, mutations, time);
  updateDetails(queryClient, mutations, time);
  updateSummaries(queryClient, mutations);
  updatePages<Brief>(queryClient, { queryKey: QUERY_KEYS.brief }, (pages) =>
    applyToBrief(pages, mutations),
  );
  updateQueries<CalendarMonth>(queryClient, { queryKey: QUERY_KEYS.calendarMonth }, (month) =>
    applyToCalendarMonth(month, mutations),
  );
  updateQueries<WidgetSchedule>(queryClient, { queryKey: QUERY_KEYS.widgetSchedule }, (schedule) =>
    applyToWidgetSchedule(schedule, mutations),
  );
  updateEachPage<HistoryPage>(queryClient, { queryKey: QUERY_KEYS.historyEntries }, (page) => ({
    ...page,
    entries: applyMutations('history', page.entries, mutations),
  }));
  updateQueries<Resources['completionDate']>(
    queryClient,
    { queryKey: QUERY_KEYS.completionDate },
    (completion) => applyMutations('completionDate', completion, mutations),
  );
  updateQueries<WatchPrompt[]>(queryClient, { queryKey: QUERY_KEYS.watchPrompts }, (prompts) =>
    applyToWatchPrompts(prompts, mutations),
  );
}

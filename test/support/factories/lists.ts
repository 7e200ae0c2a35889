import type {
  CalendarEvent,
  CatalogChange,
  CatalogChangeKind,
  CatalogChangePage,
  CategoryCounts,
  CreatorSummary,
  ItemDetails,
  ItemSummary,
  MyListCreatorEntry,
  MyListEntry,
  MyListItemEntry,
  MyListPage,
  SearchResult,
  SearchResults,
  Suggestions,
} from '@/lib/api/generated';

import { getLocalDate, START_TIME } from '../start-time';
import { createId } from './ids';

export function createCategoryCounts(items: ItemSummary[]): CategoryCounts {
  const counts = { tv: 0, movie: 0, book: 0, music: 0, game: 0, event: 0 };
  for (const { category } of items) counts[category] += 1;
  return counts;
}

export function createListEntry(
  item: ItemDetails,
  fields: Partial<MyListItemEntry> = {},
): MyListItemEntry {
  const { status: group, progress, coViewers, isMuted, isPrivate, alertMode } = item;
  return {
    targetType: 'item',
    group,
    followedAt: START_TIME,
    item,
    progress,
    coViewers,
    laggingCoViewerIds: [],
    isMuted,
    isPrivate,
    alertMode,
    ...fields,
  };
}

export function createCreatorListEntry(creator: CreatorSummary): MyListCreatorEntry {
  return {
    targetType: 'creator',
    group: 'creators',
    followedAt: START_TIME,
    creator,
    nextItem: null,
    isMuted: false,
    alertMode: 'episodes',
    isPrivate: false,
  };
}

export function createMyListPage(
  entries: MyListEntry[],
  fields: Partial<MyListPage> = {},
): MyListPage {
  const items = entries.flatMap((entry) => (entry.targetType === 'item' ? entry.item : []));
  return { categoryCounts: createCategoryCounts(items), entries, nextOffset: null, ...fields };
}

function createSearchResult(target: ItemSummary | CreatorSummary): SearchResult {
  return 'name' in target
    ? { ...target, targetType: 'creator', title: target.name }
    : { ...target, targetType: 'item' };
}

export function createSearchResults(
  targets: (ItemSummary | CreatorSummary)[],
  fields: Partial<SearchResults> = {},
): SearchResults {
  return {
    results: targets.map(createSearchResult),
    hasMoreEvents: false,
    unavailableCategories: [],
    unconfiguredCategories: [],
    credits: [],
    ...fields,
  };
}

export function createSuggestions(fields: Partial<Suggestions> = {}): Suggestions {
  return {
    recommendations: [],
    friendLoves: [],
    creatorWorks: [],
    relatedWorks: [],
    popularItems: [],
    ...fields,
  };
}

export function createCatalogChange(
  kind: CatalogChangeKind,
  item: ItemSummary,
  fields: Partial<CatalogChange> = {},
): CatalogChange {
  return {
    id: 1,
    kind,
    isDelay: false,
    createdAt: START_TIME,
    item,
    release: null,
    previousRelease: null,
    trailerUrl: null,
    ...fields,
  };
}

export function createCatalogChangePage(changes: CatalogChange[]): CatalogChangePage {
  return { changes, nextOffset: null };
}

export function createCalendarEvent(title: string): CalendarEvent {
  const id = createId(title);
  return {
    uid: id,
    date: getLocalDate(1),
    title,
    description: '',
    url: `https://morrow.test/titles/${id}`,
  };
}

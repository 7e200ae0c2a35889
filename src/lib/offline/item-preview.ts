import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { ItemDetails, MyListEntry, MyListItemEntry } from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/api/generated/constants.gen';

import { getEntryTarget } from './follow-target';
import { applyToList } from './list-overlay';
import { isFollowAdded, type Mutation } from './mutations';
import { createListEntry } from './mutations/follow-lists';
import { getCachedListPages, isItemQueryKey } from './queries';

const itemPreviewSchema = z.object({
  category: z.enum(CATEGORIES),
  title: z.string(),
  coverUrl: z.string().nullable(),
  backdropUrl: z.string().nullable(),
});

export type ItemPreview = z.output<typeof itemPreviewSchema>;

function findPreview(value: unknown, itemId: string): ItemPreview | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  const isMatch =
    ('id' in value && value.id === itemId) || ('itemId' in value && value.itemId === itemId);
  let preview = isMatch ? itemPreviewSchema.safeParse(value).data : undefined;
  for (const field of Object.values(value)) preview ??= findPreview(field, itemId);
  return preview;
}

/** Finds the title and cover of `itemId` in whichever cached list has a row for it. */
export function findCachedPreview(
  queryClient: QueryClient,
  itemId: string,
): ItemPreview | undefined {
  const lists = queryClient.getQueriesData({
    predicate: ({ queryKey }) => !isItemQueryKey(queryKey),
  });
  return findPreview(lists, itemId);
}

function createPartialDetails({
  item,
  progress,
  coViewers,
  isMuted,
  isPrivate,
  alertMode,
}: MyListItemEntry): ItemDetails {
  return {
    ...item,
    progress,
    coViewers,
    isMuted,
    isPrivate,
    alertMode,
    releases: [item.latestRelease, item.nextRelease]
      .filter((release) => release !== null)
      .map((release) => ({ ...release, previousDate: null, previousDatePrecision: null })),
    hasDetails: item.customItem !== undefined,
    genre: null,
    score: null,
    ageRating: null,
    credits: [],
    series: null,
    omittedSeasons: [],
    coViewerWatchedCounts: {},
    runtimeMinutes: null,
    synopsis: null,
    provider: '',
    sourceUrl: null,
    trailerUrl: null,
    onSaleAt: null,
    presales: [],
    briefCreatorIds: [],
    creators: [],
    links: [],
    episodes: [],
  };
}

/** Returns the cached or queued My List row of `targetId`, also while its unfollow is queued. */
export function findListEntry(
  queryClient: QueryClient,
  targetId: string,
  targetMutations: Mutation[],
): MyListEntry | undefined {
  const follows = targetMutations.filter(isFollowAdded);
  return CATEGORIES.flatMap((category) =>
    applyToList(getCachedListPages(queryClient, category), category, follows),
  )
    .flatMap((page) => page.entries)
    .find((entry) => getEntryTarget(entry).id === targetId);
}

/** Builds details from the item's My List row or queued follow, which is enough to act on it without a network. */
export function findPartialDetails(
  queryClient: QueryClient,
  itemId: string,
  targetMutations: Mutation[],
): ItemDetails | undefined {
  const creation = targetMutations.find((mutation) => mutation.kind === 'custom_item');
  const follow = targetMutations.find((mutation) => mutation.kind === 'follow');
  const entry = creation
    ? createListEntry(creation.summary)
    : (findListEntry(queryClient, itemId, targetMutations) ??
      (follow && createListEntry(follow.summary)));
  return entry?.targetType === 'item' ? createPartialDetails(entry) : undefined;
}

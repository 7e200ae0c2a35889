import type { QueryClient } from '@tanstack/react-query';

import type { CreatorDetails } from '@/lib/api/generated';

import { findListEntry } from './item-preview';
import type { Mutation } from './mutations';

/** Builds details from the creator's My List row, which is enough to unfollow or mute it offline. */
export function findPartialCreator(
  queryClient: QueryClient,
  creatorId: string,
  targetMutations: Mutation[],
): CreatorDetails | undefined {
  const entry = findListEntry(queryClient, creatorId, targetMutations);
  if (entry?.targetType !== 'creator') return undefined;
  return {
    ...entry.creator,
    isMuted: entry.isMuted,
    alertMode: entry.alertMode,
    isPrivate: entry.isPrivate,
    hasDetails: false,
    provider: '',
    sourceUrl: null,
    links: [],
    upcomingWorks: [],
    releasedWorks: [],
    releasedWorkCount: 0,
    nearbyEvents: [],
    otherEvents: [],
    locationNames: [],
    otherEventCount: 0,
    nextOffset: null,
  };
}

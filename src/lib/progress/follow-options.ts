import { CATEGORIES } from '@/lib/format/categories';
import { applyFollowOptions, selectTargetMutations } from '@/lib/offline/item-overlay';
import { getEntryTarget } from '@/lib/offline/list-overlay';
import type { FollowOptions } from '@/lib/offline/mutations';
import { getCachedItem, getCachedListPages } from '@/lib/offline/queries';
import { getMutations } from '@/lib/offline/queue-store';
import type { Session } from '@/lib/session/session';

const DEFAULT_OPTIONS: FollowOptions = { isMuted: false, isPrivate: false };

/** Returns the cached options of the follow of `targetId` with the queued mutations applied. */
export function getCurrentFollowOptions(
  { mutationQueue, queryClient }: Session,
  targetId: string,
): FollowOptions {
  const listEntry = CATEGORIES.flatMap((category) => getCachedListPages(queryClient, category))
    .flatMap((page) => page.entries)
    .find((entry) => getEntryTarget(entry).id === targetId);
  return applyFollowOptions(
    listEntry ?? getCachedItem(queryClient, targetId) ?? DEFAULT_OPTIONS,
    selectTargetMutations(getMutations(mutationQueue.store.getState()), targetId),
  );
}

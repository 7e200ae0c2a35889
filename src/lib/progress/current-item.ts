import type { ItemDetails } from '@/lib/api/generated';
import { applyToItem } from '@/lib/offline/item-overlay';
import { getCachedItem } from '@/lib/offline/queries';
import { getMutations } from '@/lib/offline/queue-store';
import type { Session } from '@/lib/session/session';

import { getLocalTime } from './episodes';

/** Returns the cached details of `itemId` with the queued mutations applied. */
export function getCurrentItem(
  { mutationQueue, queryClient, services }: Session,
  itemId: string,
): ItemDetails | undefined {
  const item = getCachedItem(queryClient, itemId);
  const mutations = getMutations(mutationQueue.store.getState());
  return item && applyToItem(item, mutations, getLocalTime(services.clock.getNow()));
}

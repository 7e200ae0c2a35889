import { applyToItem } from '@/lib/offline/item-overlay';
import { getCachedItem } from '@/lib/offline/queries';
import { getMutations } from '@/lib/offline/queue-store';
import type { Session } from '@/lib/session/session';

import { getLocalTime } from './episodes';

const REQUESTED_VERSION_KEY = 'store-review-version';

/** Asks for a store rating if the show `itemId` is finished, at most once per app version. */
export async function requestReviewIfFinished(session: Session, itemId: string): Promise<void> {
  const { appVersion, clock, storage, storeReview } = session.services;
  const show = getCachedItem(session.queryClient, itemId);
  const mutations = getMutations(session.mutationQueue.store.getState());
  if (!show || !applyToItem(show, mutations, getLocalTime(clock.getNow())).progress.isFinished)
    return;
  if ((await storage.getItem(REQUESTED_VERSION_KEY)) === appVersion) return;

  await storage.setItem(REQUESTED_VERSION_KEY, appVersion);
  await storeReview.requestReview();
}

import type { Session } from '@/lib/session/session';

import { getCurrentItem } from './current-item';

const REQUESTED_VERSION_KEY = 'store-review-version';

/** Asks for a store rating if the show `itemId` is finished, at most once per app version. */
export async function requestReviewIfFinished(session: Session, itemId: string): Promise<void> {
  const { appVersion, storage, storeReview } = session.services;
  if (!getCurrentItem(session, itemId)?.progress.isFinished) return;
  if ((await storage.getItem(REQUESTED_VERSION_KEY)) === appVersion) return;

  await storage.setItem(REQUESTED_VERSION_KEY, appVersion);
  await storeReview.requestReview();
}

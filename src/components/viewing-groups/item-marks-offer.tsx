import { useState, type ReactElement } from 'react';

import type { ItemDetails } from '@/lib/api/generated';

import { EarlierMarksOffer } from './earlier-marks-offer';

/** Avoids a request where the user is known to lack no mark of a co-viewer. */
function isPossiblyBehind({ category, coViewerWatchedCounts, progress }: ItemDetails): boolean {
  if (category === 'movie') return true;
  return Object.values(coViewerWatchedCounts).some((count) => count > progress.watchedCount);
}

interface ItemMarksOfferProps {
  item: ItemDetails;
}

export function ItemMarksOffer({ item }: ItemMarksOfferProps): ReactElement | null {
  // Removing the offer after a single mark would move the episode list under the user's finger.
  const [wasBehind, setWasBehind] = useState(false);
  if (!wasBehind && isPossiblyBehind(item)) setWasBehind(true);
  if (!wasBehind || item.coViewers.length === 0 || item.progress.isFinished) return null;

  return <EarlierMarksOffer item={item} coViewerIds={item.coViewers.map(({ id }) => id)} />;
}

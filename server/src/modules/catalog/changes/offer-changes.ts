import type { Offer } from '../../../database/models/offers.js';
import { groupBy } from '../../../lib/collections.js';
import type { DetectedChange } from './date-change.js';

/** Describes the `newOffers` of one item. The regions of one service share a change. */
export function createOfferChanges(
  newOffers: Pick<Offer, 'region' | 'serviceId' | 'serviceName'>[],
): DetectedChange[] {
  return [...groupBy(newOffers, ({ serviceId }) => serviceId)].map(([serviceId, offers]) => {
    const isWorldwide = offers.some(({ region }) => region === null);
    return {
      kind: 'new_offer',
      releaseType: 'streaming',
      platforms: [offers[0].serviceName],
      platformIds: [serviceId],
      regions: isWorldwide ? null : offers.flatMap(({ region }) => region ?? []),
    };
  });
}

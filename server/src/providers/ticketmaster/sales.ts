import { groupBy } from '../../lib/collections.js';
import type { ProviderItem } from '../entries.js';
import { MIN_ON_SALE_INSTANT, UPSELL_NAME_PATTERN } from './listings.js';
import type { Listing } from './schemas.js';

/** A date that is not set yet can be a placeholder in the year 2099 or 9999. */
export const MIN_PLACEHOLDER_DATE = '2099-01-01';

const PRESALE_NAME_PATTERN = /pre[- ]?sale/i;

function isRealInstant(instant: number | undefined): instant is number {
  return (
    instant !== undefined &&
    instant >= MIN_ON_SALE_INSTANT &&
    instant < Date.parse(MIN_PLACEHOLDER_DATE)
  );
}

export function getOnSaleInstant({ sales }: Listing): number | null {
  const { startDateTime, startTBA = false, startTBD = false } = sales?.public ?? {};
  return !startTBA && !startTBD && isRealInstant(startDateTime) ? startDateTime : null;
}

/** Names presales that start together after the first one that is not for premium tickets. */
function getPresaleName(names: string[]): string {
  const name = names.find((candidate) => !UPSELL_NAME_PATTERN.test(candidate)) ?? names[0];
  if (!name) return 'Presale';
  return PRESALE_NAME_PATTERN.test(name) ? name : `${name} presale`;
}

/** Returns one presale for each start before the public sale, soonest first. */
export function mapPresales(listing: Listing): ProviderItem['presales'] {
  const onSaleAt = getOnSaleInstant(listing) ?? Infinity;
  const presalesByStart = groupBy(
    listing.sales?.presales ?? [],
    (presale) => presale.startDateTime,
  );
  return [...presalesByStart]
    .flatMap(([startsAt, presales]) => {
      if (!isRealInstant(startsAt) || startsAt >= onSaleAt) return [];
      const endInstants = presales.map(({ endDateTime }) => endDateTime).filter(isRealInstant);
      return {
        name: getPresaleName(presales.flatMap(({ name }) => name ?? [])),
        startsAt,
        endsAt: endInstants.length > 0 ? Math.max(...endInstants) : null,
      };
    })
    .sort((left, right) => left.startsAt - right.startsAt);
}

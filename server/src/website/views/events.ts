import { getLocalDateTime } from '../../lib/time.js';
import type { Viewer } from '../../lib/viewer.js';
import type { TicketSale } from '../../modules/catalog/events/schemas.js';
import { createUndatedRelease } from '../../modules/catalog/releases/release.js';
import type { Release } from '../../modules/catalog/releases/schemas.js';
import type { Chip } from './artwork.js';
import { formatReleaseDateTime } from './dates.js';

/** Returns the start of `sale` in the viewer's time zone. */
export function localizeSale(sale: TicketSale, viewer: Viewer): Release {
  const { date, time } = getLocalDateTime(Date.parse(sale.startsAt), viewer.timeZone);
  return { ...createUndatedRelease('event'), date, time, datePrecision: 'day' };
}

export function createSaleChips(sale: TicketSale | null | undefined, viewer: Viewer): Chip[] {
  if (!sale) return [];
  const start = formatReleaseDateTime(localizeSale(sale, viewer), viewer);
  return [{ label: `${sale.name === null ? 'On sale' : 'Presale'} ${start}`, icon: 'ticket-fill' }];
}

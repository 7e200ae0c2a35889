import type { Item, Presale } from '../../../database/models/catalog.js';
import { formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import type { Schedule } from '../releases/schemas.js';
import type { TicketSale, TicketSales } from './schemas.js';

/** Whether `event` is canceled, unlisted or has started, so that it offers no tickets. */
export function isSaleClosed(
  { lifecycle, startsAt, latestRelease }: Pick<Item, 'lifecycle' | 'startsAt'> & Schedule,
  { now, today }: Viewer,
): boolean {
  if (lifecycle !== 'active') return true;
  return startsAt === null ? (latestRelease?.date ?? today) < today : startsAt <= now;
}

/** A presale is over at its end, and at the latest when the public sale opens. */
export function presentSales(
  { onSaleAt }: Pick<Item, 'onSaleAt'>,
  presales: Presale[],
  now: number,
): TicketSales {
  return {
    onSaleAt: onSaleAt === null ? null : formatInstant(onSaleAt),
    presales: presales
      .filter(({ endsAt }) => Math.min(endsAt ?? Infinity, onSaleAt ?? Infinity) > now)
      .map(({ name, startsAt }) => ({ name, startsAt: formatInstant(startsAt) })),
  };
}

/** Returns the sales that start after `now`, soonest first. */
export function listComingSales({ onSaleAt, presales }: TicketSales, now: number): TicketSale[] {
  const sales = onSaleAt === null ? presales : [...presales, { name: null, startsAt: onSaleAt }];
  return sales.filter(({ startsAt }) => Date.parse(startsAt) > now);
}

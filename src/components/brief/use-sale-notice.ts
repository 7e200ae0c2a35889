import { useDateContext, useNow } from '@/hooks/use-clock';
import type { BriefRelease } from '@/lib/api/generated';
import { formatSaleStart, isBeforeSale } from '@/lib/format/events';

/** Returns "Tickets on sale Fri 10:00" or "Ticket presale Fri 10:00"; null once it has started. */
export function useSaleNotice({ event }: BriefRelease): string | null {
  const context = useDateContext();
  const now = useNow();
  const sale = event?.nextSale;
  if (!sale || !isBeforeSale(sale.startsAt, now)) return null;
  return `${sale.name === null ? 'Tickets' : 'Ticket'} ${formatSaleStart(sale, context)}`;
}

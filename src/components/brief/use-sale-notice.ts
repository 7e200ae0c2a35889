import { useDateContext, useNow } from '@/hooks/use-clock';
import type { ListedRelease } from '@/lib/brief/releases';
import { formatSaleStart, isBeforeSale } from '@/lib/format/events';

/** Returns "Tickets on sale Fri 10:00" or "Ticket presale Fri 10:00"; null once it has started. */
export function useSaleNotice({ event }: ListedRelease): string | null {
  const context = useDateContext();
  const now = useNow();
  const sale = event?.nextSale;
  if (!sale || !isBeforeSale(sale.startsAt, now)) return null;
  return `${sale.name === null ? 'Tickets' : 'Ticket'} ${formatSaleStart(sale, context)}`;
}

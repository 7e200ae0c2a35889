import type { User } from '../../../database/models/accounts.js';
import { createAlertIdentity, type Alert } from '../../../lib/alert.js';
import { formatInstant, getLocalDateTime, HOUR_MS } from '../../../lib/time.js';
import { formatTime } from '../../catalog/releases/labels.js';
import { getAlertTiming, isAlertKindEnabled, type PlanInput, type TicketSale } from './rule.js';

const MIN_LEAD_TIME_MS = HOUR_MS;

function createTicketsAlert(user: User, { itemId, title, subtitle, onSaleAt }: TicketSale): Alert {
  const sale = getLocalDateTime(onSaleAt, user.timeZone);
  const chosenAt = getAlertTiming(user, 'tickets', sale.date).sendAt;
  const sendAt = Math.min(chosenAt, onSaleAt - MIN_LEAD_TIME_MS);
  const day = getLocalDateTime(sendAt, user.timeZone).date === sale.date ? 'today' : 'tomorrow';
  const announcement = `Tickets go on sale ${day} at ${formatTime(sale.time, user.region)}`;
  return {
    ...createAlertIdentity(user.id, 'tickets', itemId, formatInstant(onSaleAt).slice(0, 10)),
    title,
    body: subtitle ? `${announcement} · ${subtitle}` : announcement,
    sendAt,
    expiresAt: onSaleAt,
    localDate: null,
    localHour: null,
    details: {},
  };
}

/** Alerts at the chosen hour on the day of a sale, or 1 hour before it opens if that is earlier. */
export function planTicketsAlerts({ user, items }: PlanInput): Alert[] {
  if (!isAlertKindEnabled(user, 'tickets')) return [];
  return items.flatMap(({ ticketSale }) =>
    ticketSale ? createTicketsAlert(user, ticketSale) : [],
  );
}

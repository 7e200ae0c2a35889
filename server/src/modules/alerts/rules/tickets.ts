import { createAlertIdentity, type Alert } from '../../../lib/alert.js';
import { DAY_MS, getLocalDateTime, getUtcDate, HOUR_MS } from '../../../lib/time.js';
import type { SaleStart } from '../../catalog/events/queries.js';
import { formatTime } from '../../catalog/releases/labels.js';
import { getAlertTiming, isAlertKindEnabled, type PlanInput } from './rule.js';

const MIN_LEAD_TIME_MS = HOUR_MS;
/** The length of the day on which daylight saving time ends. */
const MAX_LEAD_TIME_MS = DAY_MS + HOUR_MS;

function createTicketsAlert({ user, getInstant }: PlanInput, saleStart: SaleStart): Alert {
  const { itemId, title, subtitle, presaleName, onSaleAt } = saleStart;
  const sale = getLocalDateTime(onSaleAt, user.timeZone);
  const chosenAt = getAlertTiming(user, 'tickets', sale.date, getInstant).sendAt;
  const sendAt = Math.min(chosenAt, onSaleAt - MIN_LEAD_TIME_MS);
  const day = getLocalDateTime(sendAt, user.timeZone).date === sale.date ? 'today' : 'tomorrow';
  const subject = presaleName === null ? 'Tickets go on sale' : `${presaleName} starts`;
  // Several presales can start on one day, also on that of the public sale.
  const occurrence = presaleName === null ? getUtcDate(onSaleAt) : String(onSaleAt);
  const announcement = `${subject} ${day} at ${formatTime(sale.time, user.region)}`;
  return {
    ...createAlertIdentity(user.id, 'tickets', itemId, occurrence),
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
export function planTicketsAlerts(input: PlanInput): Alert[] {
  if (!isAlertKindEnabled(input.user, 'tickets')) return [];
  return input.items
    .flatMap(({ ticketSales }) => ticketSales)
    .filter(({ onSaleAt }) => onSaleAt - MAX_LEAD_TIME_MS <= input.window.endsAt)
    .map((sale) => createTicketsAlert(input, sale));
}

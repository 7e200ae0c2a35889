import type { User } from '../../../database/models/accounts.js';
import type { StoredAlertJob } from '../../../database/models/alerts.js';
import type { Alert, AlertKind } from '../../../lib/alert.js';
import type { CalendarEntry } from '../../catalog/releases/calendar-entries.js';
import { getEnabledAlertKinds } from '../../accounts/users/policy.js';

/** Selects the alerts that have not expired at `startsAt` and are due by `endsAt`. */
export interface TimeWindow {
  startsAt: number;
  endsAt: number;
}

export interface TicketSale {
  itemId: string;
  title: string;
  subtitle: string | null;
  onSaleAt: number;
}

/** A tracked item that is not muted, with its dates around the window. */
export interface AlertedItem {
  /** The earliest unmuted follow that leads to it. */
  followedAt: number;
  calendarEntries: CalendarEntry[];
  watchedEpisodeIds: Set<string>;
  ticketSale: TicketSale | undefined;
}

/** A pure rule for one dated kind. Of the alerts that share a key, the first in the window counts. */
export type AlertPlanner = (user: User, items: AlertedItem[], window: TimeWindow) => Alert[];

export interface AlertJob extends StoredAlertJob {
  user: User;
}

export function isAlertKindEnabled(user: User, kind: AlertKind): boolean {
  return getEnabledAlertKinds(user).some((enabledKind) => enabledKind === kind);
}

export function getUserIds(rows: Pick<Alert, 'userId'>[]): string[] {
  return [...new Set(rows.map((row) => row.userId))];
}

export function getItemIds(rows: Pick<Alert, 'itemId'>[]): string[] {
  return [...new Set(rows.flatMap((row) => row.itemId ?? []))];
}

import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import type { Alert, AlertKind } from '../../../lib/alert.js';
import type { CalendarEntry } from '../../catalog/releases/calendar-queries.js';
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

/** An item that a user's unmuted follows lead to, with its dates around the window. */
export interface AlertedItem {
  /** The earliest of those follows. */
  followedAt: number;
  calendarEntries: CalendarEntry[];
  watchedEpisodeIds: Set<string>;
  ticketSale: TicketSale | undefined;
}

/** A pure rule for one dated kind. Of the alerts that share a key, the first in the window counts. */
export type AlertPlanner = (user: User, items: AlertedItem[], window: TimeWindow) => Alert[];

export interface AlertJob extends Alert {
  id: number;
  origin: 'plan' | 'event';
  state: 'queued' | 'sent' | 'failed';
  /** By the push token of each device already sent to: whether it had scheduled the alert. */
  receipts: Record<string, boolean>;
  user: User;
}

/** Returns those of one kind's event-caused `jobs` that still hold. It may reword them. */
export type AlertValidator = (
  database: Database,
  jobs: AlertJob[],
  now: number,
) => Promise<AlertJob[]>;

export function isAlertKindEnabled(user: User, kind: AlertKind): boolean {
  return getEnabledAlertKinds(user).some((enabledKind) => enabledKind === kind);
}

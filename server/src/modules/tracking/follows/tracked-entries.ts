import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import { groupBy } from '../../../lib/collections.js';
import type { CalendarEntry, CalendarLocale } from '../../catalog/releases/calendar-entries.js';
import { loadCalendarEntryLookup } from '../../catalog/releases/queries.js';
import { isNewOffer, type DateRange } from '../../catalog/releases/release.js';
import { filterFinished } from '../progress/queries.js';
import type { TrackedItem } from './tracked-items.js';

/** Users who share a region and time zone. */
export interface LocaleUsers extends CalendarLocale {
  users: Pick<User, 'id' | 'releasePreferences'>[];
}

interface TrackedEntries {
  trackedItem: TrackedItem;
  /** In date order. */
  entries: CalendarEntry[];
}

/** Returns each of `trackedItems` with the releases within `range` that count for its user. */
export async function listTrackedEntries(
  database: Database,
  trackedItems: TrackedItem[],
  { users, ...locale }: LocaleUsers,
  range: DateRange,
): Promise<TrackedEntries[]> {
  const itemIds = [...new Set(trackedItems.map(({ itemId }) => itemId))];
  const getEntries = await loadCalendarEntryLookup(database, itemIds, locale, range);
  const itemsByUserId = groupBy(trackedItems, ({ userId }) => userId);
  const rows = users.flatMap(({ id, releasePreferences }) =>
    (itemsByUserId.get(id) ?? []).map((trackedItem) => ({
      trackedItem,
      entries: getEntries(trackedItem.itemId, releasePreferences).filter(
        ({ providerDate }) => Date.parse(providerDate) < trackedItem.trackedUntil,
      ),
    })),
  );

  const offeredItems = rows
    .filter(({ entries }) => entries.some(({ release }) => isNewOffer(release)))
    .map(({ trackedItem }) => trackedItem);
  const finishedItems = new Set(await filterFinished(database, offeredItems));
  return rows.map(({ trackedItem, entries }) => ({
    trackedItem,
    entries: finishedItems.has(trackedItem)
      ? entries.filter(({ release }) => !isNewOffer(release))
      : entries,
  }));
}

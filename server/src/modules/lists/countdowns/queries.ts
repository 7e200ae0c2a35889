import type { Database } from '../../../database/database.js';
import { addDays } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { createBriefEntry } from '../brief/queries.js';
import { selectDailyEntries } from '../../catalog/releases/calendar-entries.js';
import {
  getCalendarEntriesByItemId,
  type CalendarEntry,
} from '../../catalog/releases/calendar-queries.js';
import { getReleaseKeys } from './release-keys.js';
import type { Countdown } from './schemas.js';

const FUTURE_DAY_COUNT = 36_500;

/** Returns the exactly dated releases of `itemId` that have not started, soonest first. */
export async function listPendingEntries(
  database: Database,
  viewer: Viewer,
  itemId: string,
): Promise<CalendarEntry[]> {
  const entriesByItemId = await getCalendarEntriesByItemId(database, [itemId], viewer, {
    // An event is dated at its venue, which can be a day behind the viewer.
    startDate: addDays(viewer.today, -1),
    endDate: addDays(viewer.today, FUTURE_DAY_COUNT),
  });
  const entries = entriesByItemId.get(itemId) ?? [];
  const isShow = entries[0]?.item.category === 'tv';
  return (isShow ? selectDailyEntries(entries) : entries).filter(({ date, release }) =>
    release.startsAt ? Date.parse(release.startsAt) > viewer.now : date > viewer.today,
  );
}

export async function getCountdown(database: Database, viewer: Viewer): Promise<Countdown> {
  const [countdown] = await database.selectRows<{ itemId: string; releaseKey: string }>(
    'SELECT item_id AS itemId, release_key AS releaseKey FROM countdowns WHERE user_id = $userId',
    { userId: viewer.userId },
  );
  if (!countdown) return { release: null };

  const entries = await listPendingEntries(database, viewer, countdown.itemId);
  const entry = entries.find((candidate) =>
    getReleaseKeys(candidate).includes(countdown.releaseKey),
  );
  return { release: entry ? createBriefEntry(entry.item, entry.release) : null };
}

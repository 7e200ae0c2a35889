import type { Database } from '../../../database/database.js';
import { HOME_RELEASE_TYPES } from '../../../lib/catalog-enums.js';
import { addDays } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { pickDailyEntries, type CalendarEntry } from '../../catalog/releases/calendar-entries.js';
import { getCalendarEntriesByItemId } from '../../catalog/releases/queries.js';
import { createBriefEntry } from '../brief/queries.js';
import { listViewerEntries } from '../calendar/queries.js';
import type { Countdown, WidgetSchedule } from './schemas.js';

const ITEM_COUNT = 3;
const SCHEDULE_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 730;
const COUNTDOWN_DAY_COUNT = 36_500;

/** Returns the first entry on or after `date` of each of the next `ITEM_COUNT` items. */
function pickNextEntries(entries: CalendarEntry[], date: string): CalendarEntry[] {
  const entriesByItemId = new Map<string, CalendarEntry>();
  for (const entry of entries) {
    if (entry.date < date || entriesByItemId.has(entry.item.id)) continue;
    entriesByItemId.set(entry.item.id, entry);
    if (entriesByItemId.size === ITEM_COUNT) break;
  }
  return [...entriesByItemId.values()];
}

export async function getWidgetSchedule(
  database: Database,
  viewer: Viewer,
): Promise<WidgetSchedule> {
  const { today } = viewer;
  const entries = await listViewerEntries(database, viewer, {
    startDate: today,
    endDate: addDays(today, FUTURE_DAY_COUNT),
  });
  const dates = Array.from({ length: SCHEDULE_DAY_COUNT }, (_, index) => addDays(today, index));
  const pickedEntries = new Set(dates.flatMap((date) => pickNextEntries(entries, date)));
  return {
    releases: entries
      .filter((entry) => pickedEntries.has(entry))
      .map(({ item, release }) => createBriefEntry(item, release)),
    endDate: addDays(today, SCHEDULE_DAY_COUNT - 1),
  };
}

/**
 * Returns the keys that identify `entry` whatever its date, the most specific first. A season has
 * the key of its first episode, which replaces it once the episodes are dated.
 */
function getReleaseKeys({ release, episodes }: CalendarEntry): string[] {
  const { type, season, platforms } = release;
  if (type === 'season') return [`episode:${season}:1`];
  if (type === 'episode') {
    return episodes.map((episode) => `episode:${episode.season}:${episode.number}`);
  }
  const keys = [...platforms.map((platform) => `${type}:${platform}`), type];
  return HOME_RELEASE_TYPES.includes(type) ? [...keys, 'home'] : keys;
}

/** Returns the exactly dated releases of `itemId` that have not started, soonest first. */
async function listPendingEntries(
  database: Database,
  viewer: Viewer,
  itemId: string,
): Promise<CalendarEntry[]> {
  const entriesByItemId = await getCalendarEntriesByItemId(database, [itemId], viewer, {
    // An event is dated at its venue, which can be a day behind the viewer.
    startDate: addDays(viewer.today, -1),
    endDate: addDays(viewer.today, COUNTDOWN_DAY_COUNT),
  });
  const entries = entriesByItemId.get(itemId) ?? [];
  const isShow = entries[0]?.item.category === 'tv';
  return (isShow ? pickDailyEntries(entries) : entries).filter(({ date, release }) =>
    release.startsAt ? Date.parse(release.startsAt) > viewer.now : date > viewer.today,
  );
}

export async function findNextReleaseKey(
  database: Database,
  viewer: Viewer,
  itemId: string,
): Promise<string | undefined> {
  const entries = await listPendingEntries(database, viewer, itemId);
  return entries.flatMap(getReleaseKeys)[0];
}

export async function getCountdown(database: Database, viewer: Viewer): Promise<Countdown> {
  const countdown = await database.models.Countdown.findByPk(viewer.userId);
  if (!countdown) return { release: null };

  const entries = await listPendingEntries(database, viewer, countdown.itemId);
  const entry = entries.find((candidate) =>
    getReleaseKeys(candidate).includes(countdown.releaseKey),
  );
  return { release: entry ? createBriefEntry(entry.item, entry.release) : null };
}

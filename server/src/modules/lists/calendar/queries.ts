import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import { compareText } from '../../../lib/text.js';
import { addDays } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import {
  describeRelease,
  pickDailyEntries,
  type CalendarEntry,
} from '../../catalog/releases/calendar-entries.js';
import { formatReleaseName } from '../../catalog/releases/labels.js';
import type { DateRange } from '../../catalog/releases/release.js';
import { listTrackedEntries, type LocaleUsers } from '../../tracking/follows/tracked-entries.js';
import { listTrackedItems, type TrackedItem } from '../../tracking/follows/tracked-items.js';
import type { CalendarEvent } from './schemas.js';

const PAST_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 730;

function compareEntries(left: CalendarEntry, right: CalendarEntry): number {
  return (
    compareText(left.date, right.date) ||
    compareText(left.item.title, right.item.title) ||
    compareText(left.item.id, right.item.id)
  );
}

/** Returns the releases in `range` of `trackedItems`, by user id, in date order. */
export async function listEntriesByUser(
  database: Database,
  trackedItems: TrackedItem[],
  localeUsers: LocaleUsers,
  range: DateRange,
): Promise<Map<string, CalendarEntry[]>> {
  const rows = await listTrackedEntries(database, trackedItems, localeUsers, range);
  return new Map(
    [...groupBy(rows, ({ trackedItem }) => trackedItem.userId)].map(([userId, userRows]) => [
      userId,
      userRows.flatMap(({ entries }) => pickDailyEntries(entries)).sort(compareEntries),
    ]),
  );
}

export async function listViewerEntries(
  database: Database,
  viewer: Viewer,
  range: DateRange,
): Promise<CalendarEntry[]> {
  const trackedItems = await listTrackedItems(database, [viewer.userId], { range });
  const users = [{ id: viewer.userId, releasePreferences: viewer.releasePreferences }];
  const entriesByUserId = await listEntriesByUser(
    database,
    trackedItems,
    { ...viewer, users },
    range,
  );
  return entriesByUserId.get(viewer.userId) ?? [];
}

/** Identifies the release without its date. */
function createUid({ item, release, episodes, specialId }: CalendarEntry): string {
  const episodeId = episodes[0]?.id ?? specialId;
  if (episodeId) return `${item.id}.${release.type}.${episodeId}`;

  const [platform = ''] = release.platforms.toSorted();
  return [item.id, release.type, release.season, encodeURIComponent(platform)]
    .filter(Boolean)
    .join('.');
}

function formatEventTitle({ item, release }: CalendarEntry): string {
  const hasSeveralReleaseTypes = ['tv', 'movie', 'game'].includes(item.category);
  return hasSeveralReleaseTypes ? `${item.title} (${formatReleaseName(release)})` : item.title;
}

export async function listCalendarEvents(
  { database, config }: AppContext,
  viewer: Viewer,
): Promise<CalendarEvent[]> {
  const entries = await listViewerEntries(database, viewer, {
    startDate: addDays(viewer.today, -PAST_DAY_COUNT),
    endDate: addDays(viewer.today, FUTURE_DAY_COUNT),
  });
  return entries.map((entry) => ({
    uid: createUid(entry),
    date: entry.date,
    title: formatEventTitle(entry),
    description: describeRelease(entry, viewer.region),
    url: `${config.publicUrl}/titles/${entry.item.id}`,
  }));
}

export async function findSubscriptionId(
  database: Database,
  userId: string,
): Promise<string | null> {
  const subscription = await database.models.CalendarSubscription.findOne({ where: { userId } });
  return subscription?.id ?? null;
}

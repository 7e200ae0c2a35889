import type { AppContext } from '../../../context.js';
import { addDays } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { describeRelease, type CalendarEntry } from '../../catalog/releases/calendar-entries.js';
import { formatReleaseName } from '../../catalog/releases/labels.js';
import { listViewerEntries } from './queries.js';
import type { CalendarEvent } from './schemas.js';

const PAST_DAY_COUNT = 30;
const FUTURE_DAY_COUNT = 730;

/** Identifies the release without its date. */
function createUid({ item, release, episodes }: CalendarEntry): string {
  if (episodes[0]) return `${item.id}.${release.type}.${episodes[0].id}`;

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

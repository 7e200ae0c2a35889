import { describeRelease } from '../../catalog/releases/calendar-entries.js';
import type { CalendarEntry } from '../../catalog/releases/calendar-queries.js';
import { formatReleaseName } from '../../catalog/releases/labels.js';
import type { CalendarEvent } from './schemas.js';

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

export function createEvent(entry: CalendarEntry, region: string, url: string): CalendarEvent {
  return {
    uid: createUid(entry),
    date: entry.date,
    title: formatEventTitle(entry),
    description: describeRelease(entry, region),
    url,
  };
}

import type { User } from '../../../database/models/accounts.js';
import { createAlertIdentity, type Alert } from '../../../lib/alert.js';
import { groupBy } from '../../../lib/collections.js';
import { addDays, getLocalDateTime } from '../../../lib/time.js';
import type { CalendarEntry } from '../../releases/calendar-queries.js';
import { formatReleaseName, formatTime } from '../../releases/labels.js';
import { isAlertKindEnabled, type AlertedItem } from '../rule.js';
import { getAlertTiming } from '../timing.js';

/** "S2 E6 at 21:00", "In cinemas", "Streaming on Lumen" or "New book by Ada Vale". */
function describeRelease({ item, release }: CalendarEntry, region: string): string {
  const parts = [formatReleaseName(release)];
  const hasCreatorSubtitle = item.category === 'book' || item.category === 'music';
  if (release.time) parts.push(`at ${formatTime(release.time, region)}`);
  if (release.platforms.length > 0) parts.push(`on ${release.platforms.join(', ')}`);
  if (item.subtitle && hasCreatorSubtitle) parts.push(`by ${item.subtitle}`);
  if (item.subtitle && item.category === 'event') parts.push(`· ${item.subtitle}`);
  if (release.foreignRegion) parts.push(`(${release.foreignRegion})`);
  return parts.join(' ');
}

/** Returns one entry a day. A season's announced date is redundant once its episodes are dated. */
function selectDailyEntries(entries: CalendarEntry[]): CalendarEntry[] {
  const hasEpisodes = (season: number | null): boolean =>
    entries.some(({ release }) => release.type === 'episode' && release.season === season);
  const distinctEntries = entries.filter(
    ({ release }) => release.type !== 'season' || !hasEpisodes(release.season),
  );
  return [...groupBy(distinctEntries, (entry) => entry.date).values()].map(([entry]) => entry);
}

function isFollowedInAdvance(user: User, followedAt: number, entry: CalendarEntry): boolean {
  if (getLocalDateTime(followedAt, user.timeZone).date < entry.date) return true;

  const { startsAt } = entry.release;
  const { sendAt } = getAlertTiming(user, 'release', entry.date);
  return startsAt !== null && followedAt < Math.min(Date.parse(startsAt), sendAt);
}

/** Returns the alert for the release day, then its fallback for the next day. */
function createReleaseAlerts(user: User, entry: CalendarEntry): Alert[] {
  const { item, date, providerDate } = entry;
  const description = describeRelease(entry, user.region);
  const createAlert = (localDate: string, prefix: string): Alert => ({
    title: item.title,
    body: `${prefix}: ${description}`,
    details: { release: { date, description } },
    ...createAlertIdentity(user.id, 'release', item.id, providerDate),
    ...getAlertTiming(user, 'release', localDate),
  });

  // An event is over by the next day, so it has no fallback.
  if (item.category === 'event') return [createAlert(date, 'Today')];
  return [createAlert(date, 'Out today'), createAlert(addDays(date, 1), 'Out yesterday')];
}

export function planReleaseAlerts(user: User, items: AlertedItem[]): Alert[] {
  if (!isAlertKindEnabled(user, 'release')) return [];

  return items.flatMap(({ calendarEntries, followedAt }) =>
    selectDailyEntries(calendarEntries)
      .filter((entry) => isFollowedInAdvance(user, followedAt, entry))
      .flatMap((entry) => createReleaseAlerts(user, entry)),
  );
}

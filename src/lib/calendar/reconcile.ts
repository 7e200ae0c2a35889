import type { CalendarEvent } from '@/lib/api/generated';
import { THEME_COLORS } from '@/lib/theme/colors';
import type { DeviceCalendar, DeviceEvent, EventDetails } from '@/services/device-calendar';

const CALENDAR_TITLE = 'Morrow';
// The uid is in the notes, the only free field on both platforms, so no stored id can go stale.
const UID_PREFIX = '#morrow-';
/** One listing covers four years, so these reach from 13 years ago to 15 years ahead. */
const SEARCH_OFFSETS_YEARS = [0, -4, 4, -8, 8, -12, 12];

function getUid({ notes }: DeviceEvent): string | undefined {
  return notes.split(UID_PREFIX)[1]?.split(/\s/)[0];
}

function isSyncedEvent(event: DeviceEvent): boolean {
  return getUid(event) !== undefined;
}

function createEventDetails({ uid, title, date, description, url }: CalendarEvent): EventDetails {
  return { title, date, notes: `${description}\n${url}${UID_PREFIX}${uid}` };
}

function hasSameDetails(left: EventDetails, right: EventDetails): boolean {
  return left.title === right.title && left.date === right.date && left.notes === right.notes;
}

/**
 * Returns `storedId` if that calendar exists, else the one that an earlier install or another device
 * filled, else a new one. A user's own calendar with the same title is never selected.
 */
export async function findOrCreateCalendar(
  deviceCalendar: DeviceCalendar,
  storedId: string | null,
): Promise<string> {
  const calendars = await deviceCalendar.listCalendars();
  // Ids are not unique across phones, and a restored backup brings `storedId` from another one.
  const candidates = calendars.filter(
    ({ id, title }) => id === storedId || title === CALENDAR_TITLE,
  );
  for (const { id, title } of candidates) {
    if (id === storedId && title === CALENDAR_TITLE) return id;
    if ((await deviceCalendar.listEvents(id)).some(isSyncedEvent)) return id;
  }
  return deviceCalendar.createCalendar(CALENDAR_TITLE, THEME_COLORS.dark.accent);
}

/** Makes the synced events of `calendarId` equal to `events`. Events that the user added stay. */
export async function reconcileEvents(
  deviceCalendar: DeviceCalendar,
  calendarId: string,
  events: CalendarEvent[],
): Promise<void> {
  const unmatchedDetails = new Map(events.map((event) => [event.uid, createEventDetails(event)]));
  for (const deviceEvent of await deviceCalendar.listEvents(calendarId)) {
    const uid = getUid(deviceEvent);
    if (uid === undefined) continue;

    const details = unmatchedDetails.get(uid);
    unmatchedDetails.delete(uid);
    if (!details) {
      await deviceEvent.delete();
    } else if (!hasSameDetails(deviceEvent, details)) {
      await deviceEvent.update(details);
    }
  }
  for (const details of unmatchedDetails.values()) {
    await deviceCalendar.createEvent(calendarId, details);
  }
}

async function hasUserEvents(deviceCalendar: DeviceCalendar, calendarId: string): Promise<boolean> {
  for (const offsetYears of SEARCH_OFFSETS_YEARS) {
    const events = await deviceCalendar.listEvents(calendarId, offsetYears);
    if (!events.every(isSyncedEvent)) return true;
  }
  return false;
}

/** Deletes `calendarId`, or only its synced events if the user has renamed it or added their own. */
export async function removeCalendar(
  deviceCalendar: DeviceCalendar,
  calendarId: string,
): Promise<void> {
  const calendar = (await deviceCalendar.listCalendars()).find(({ id }) => id === calendarId);
  if (!calendar) return;

  if (calendar.title === CALENDAR_TITLE && !(await hasUserEvents(deviceCalendar, calendarId))) {
    await deviceCalendar.deleteCalendar(calendarId);
  } else {
    await reconcileEvents(deviceCalendar, calendarId, []);
  }
}

import { addHours } from 'date-fns/addHours';
import { addYears } from 'date-fns/addYears';
import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  ExpoCalendar,
  type ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getSourcesSync,
  type ModifiableEventProperties,
  requestCalendarPermissions,
  SourceType,
} from 'expo-calendar';
import { updateCalendarAsync } from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';

import { getDeviceDateTime, getMidnight } from '@/lib/time-zone';

import type { DeviceCalendar, EventDetails } from '../device-calendar';

const HOURS_PER_DAY = 24;
/** The longest range that EventKit searches. */
const MAX_RANGE_YEARS = 4;

function getAccountDetails(title: string): Parameters<typeof createCalendar>[0] {
  if (Platform.OS === 'android') {
    return {
      name: title,
      ownerAccount: title,
      accessLevel: CalendarAccessLevel.OWNER,
      source: { name: title, type: SourceType.LOCAL, isLocalAccount: true },
    };
  }
  // The default source can be a Google account, which refuses new calendars. iCloud hides local ones.
  const sources = getSourcesSync();
  const source =
    sources.find(({ type, name }) => type === SourceType.CALDAV && name === 'iCloud') ??
    sources.find(({ type }) => type === SourceType.LOCAL);
  return { entityType: EntityTypes.EVENT, sourceId: source?.id };
}

/** Android stores an all-day event between two UTC midnights, and iOS on its local day. */
function createEventProperties({
  title,
  date,
  notes,
}: EventDetails): Partial<ModifiableEventProperties> {
  const period =
    Platform.OS === 'android'
      ? {
          startDate: new Date(date),
          endDate: addHours(new Date(date), HOURS_PER_DAY),
          timeZone: 'UTC',
        }
      : { startDate: new Date(getMidnight(date)), endDate: new Date(getMidnight(date)) };
  return { title, notes, allDay: true, ...period };
}

function getEventDate({ startDate }: ExpoCalendarEvent): string {
  const instant = new Date(startDate);
  return Platform.OS === 'android'
    ? instant.toISOString().slice(0, 10)
    : getDeviceDateTime(instant.getTime()).date;
}

/**
 * On Android, expo-calendar lists no events for a calendar that the user has hidden, so such a
 * calendar is made visible for the read. Only the legacy API sets `isVisible`.
 */
async function readEvents(
  calendar: ExpoCalendar,
  startDate: Date,
  endDate: Date,
): Promise<ExpoCalendarEvent[]> {
  if (calendar.isVisible !== false) return calendar.listEvents(startDate, endDate);

  await updateCalendarAsync(calendar.id, { isVisible: true });
  try {
    return await calendar.listEvents(startDate, endDate);
  } finally {
    await updateCalendarAsync(calendar.id, { isVisible: false });
  }
}

export const systemCalendar: DeviceCalendar = {
  hasPermission: async () => (await getCalendarPermissions()).granted,
  openSystemSettings: () => Linking.openSettings(),
  openSubscription: (url) => Linking.openURL(url.replace(/^https?:/, 'webcal:')),
  listCalendars: () => getCalendars(EntityTypes.EVENT),

  async requestPermission() {
    await requestCalendarPermissions();
  },

  async createCalendar(title, color) {
    return (await createCalendar({ title, color, ...getAccountDetails(title) })).id;
  },

  async deleteCalendar(calendarId) {
    const calendar = await ExpoCalendar.get(calendarId);
    await calendar.delete();
  },

  async listEvents(calendarId, offsetYears = 0) {
    const calendar = await ExpoCalendar.get(calendarId);
    const startDate = addYears(Date.now(), offsetYears - 1);
    const events = await readEvents(calendar, startDate, addYears(startDate, MAX_RANGE_YEARS));
    return events.map((event) => ({
      title: event.title,
      date: getEventDate(event),
      notes: event.notes ?? '',
      // On iOS, `event.id` is not the identifier that `ExpoCalendarEvent.get` looks up.
      update: (details) => event.update(createEventProperties(details)),
      delete: () => event.delete(),
    }));
  },

  async createEvent(calendarId, details) {
    const calendar = await ExpoCalendar.get(calendarId);
    await calendar.createEvent(createEventProperties(details));
  },
};

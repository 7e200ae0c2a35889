import * as Calendar from 'expo-calendar';
import { updateCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { removeCalendar } from '@/lib/calendar/reconcile';

import { systemCalendar } from './system-calendar';

jest.mock('expo-calendar', () => ({
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  SourceType: { CALDAV: 'caldav', LOCAL: 'local' },
  ExpoCalendar: { get: jest.fn() },
  createCalendar: jest.fn(async () => ({ id: 'calendar-id' })),
  getCalendars: jest.fn(),
  getSourcesSync: () => [
    { id: 'google', type: 'caldav', name: 'Gmail' },
    { id: 'icloud', type: 'caldav', name: 'iCloud' },
  ],
}));
jest.mock('expo-calendar/legacy', () => ({ updateCalendarAsync: jest.fn() }));

const DETAILS = { title: 'Whiteout', date: '2027-07-09', notes: 'New book' };

let calendar;
let events;

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08T09:00Z'));
  events = [];
  calendar = {
    id: 'calendar-id',
    title: 'Morrow',
    isVisible: true,
    delete: jest.fn(),
    createEvent: async (event) => events.push({ ...event, update: jest.fn(), delete: jest.fn() }),
    listEvents: async (minDate, maxDate) =>
      events.filter(
        ({ startDate }) => calendar.isVisible && startDate >= minDate && startDate <= maxDate,
      ),
  };
  Calendar.ExpoCalendar.get.mockResolvedValue(calendar);
  Calendar.getCalendars.mockResolvedValue([calendar]);
  updateCalendarAsync.mockImplementation(async (_id, details) => Object.assign(calendar, details));
});

it('creates the calendar in an account that accepts one', async () => {
  await systemCalendar.createCalendar('Morrow', '#58CFF0');

  expect(Calendar.createCalendar.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { sourceId: 'icloud', entityType: 'event' },
      android: { accessLevel: 'owner', source: { isLocalAccount: true } },
    }),
  );
});

it('starts an all-day event at the midnight that the platform expects', async () => {
  const expectedStart = Platform.select({
    ios: new Date(2027, 6, 9),
    android: new Date('2027-07-09T00:00:00Z'),
  });

  await systemCalendar.createEvent(calendar.id, DETAILS);

  expect(events).toMatchObject([{ allDay: true, startDate: expectedStart }]);
});

it('reads back the details that it wrote', async () => {
  await systemCalendar.createEvent(calendar.id, DETAILS);

  expect(await systemCalendar.listEvents(calendar.id)).toMatchObject([DETAILS]);
});

it.each(['update', 'delete'])('calls %s on the listed event, without a lookup', async (method) => {
  await systemCalendar.createEvent(calendar.id, DETAILS);
  const [listedEvent] = await systemCalendar.listEvents(calendar.id);

  await listedEvent[method](DETAILS);

  expect(events[0][method]).toHaveBeenCalledTimes(1);
});

it.each(['2024-05-01', '2033-05-01'])(
  'does not delete a calendar that holds the user’s own event on %s',
  async (date) => {
    await systemCalendar.createEvent(calendar.id, { title: 'Dentist', date, notes: '' });

    await removeCalendar(systemCalendar, calendar.id);

    expect(calendar.delete).not.toHaveBeenCalled();
  },
);

describe('a hidden calendar', () => {
  beforeEach(() => {
    calendar.isVisible = false;
  });

  it('lists its events', async () => {
    await systemCalendar.createEvent(calendar.id, DETAILS);

    expect(await systemCalendar.listEvents(calendar.id)).toMatchObject([DETAILS]);
  });

  it('stays hidden after a listing', async () => {
    await systemCalendar.listEvents(calendar.id);

    expect(calendar.isVisible).toBe(false);
  });
});

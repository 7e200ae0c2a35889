import * as Calendar from 'expo-calendar';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { systemCalendar } from './system-calendar';
import { systemFileSharing } from './system-file-sharing';

jest.mock('expo-calendar', () => ({
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  SourceType: { CALDAV: 'caldav', LOCAL: 'local' },
  ExpoCalendar: { get: jest.fn() },
  createCalendar: jest.fn(async () => ({ id: 'calendar-id' })),
  getSourcesSync: () => [
    { id: 'google', type: 'caldav', name: 'Gmail' },
    { id: 'icloud', type: 'caldav', name: 'iCloud' },
  ],
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({
    uri: segments.join('/'),
    create: jest.fn(),
    write: jest.fn(),
  })),
}));

const DETAILS = { title: 'Whiteout', date: '2027-07-09', notes: 'New book' };

function mockCalendarEvents() {
  const events = [];
  Calendar.ExpoCalendar.get.mockResolvedValue({
    createEvent: async (event) =>
      events.push({ ...JSON.parse(JSON.stringify(event)), update: jest.fn(), delete: jest.fn() }),
    listEvents: async () => events,
  });
  return events;
}

describe('systemCalendar', () => {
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
    const events = mockCalendarEvents();
    const expectedStart = Platform.select({
      ios: new Date(2027, 6, 9),
      android: new Date('2027-07-09T00:00:00Z'),
    });

    await systemCalendar.createEvent('calendar-id', DETAILS);

    expect(events).toMatchObject([{ allDay: true, startDate: expectedStart.toISOString() }]);
  });

  it('reads back the details that it wrote', async () => {
    mockCalendarEvents();

    await systemCalendar.createEvent('calendar-id', DETAILS);

    expect(await systemCalendar.listEvents('calendar-id')).toMatchObject([DETAILS]);
  });

  it.each(['update', 'delete'])(
    'calls %s on the listed event, without a lookup',
    async (method) => {
      const events = mockCalendarEvents();
      await systemCalendar.createEvent('calendar-id', DETAILS);
      const [listedEvent] = await systemCalendar.listEvents('calendar-id');

      await listedEvent[method](DETAILS);

      expect(events[0][method]).toHaveBeenCalledTimes(1);
    },
  );
});

describe('systemFileSharing', () => {
  it('writes the content to the cache and shares that file', async () => {
    await systemFileSharing.shareFile({
      name: 'morrow.ics',
      content: 'BEGIN:VCALENDAR',
      mimeType: 'text/calendar',
    });

    expect(File.mock.results[0].value.write).toHaveBeenCalledWith('BEGIN:VCALENDAR');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/morrow.ics', {
      mimeType: 'text/calendar',
    });
  });
});

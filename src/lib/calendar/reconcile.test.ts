import { FakeCalendar } from '../../../dev/fakes/fake-calendar';
import { findOrCreateCalendar, reconcileEvents, removeCalendar } from './reconcile';

const EVENT = {
  uid: 'item.publication',
  title: 'Salt, Smoke; Stone',
  date: '2027-02-12',
  description: 'New book',
  url: 'https://morrow.example/titles/item',
};
const PERSONAL_EVENT = { title: 'Dentist', date: '2027-02-12', notes: '' };

async function createSyncedCalendar() {
  const device = new FakeCalendar();
  const calendarId = await findOrCreateCalendar(device, null);
  await reconcileEvents(device, calendarId, [EVENT]);
  const [syncedEvent] = await device.listEvents(calendarId);
  return { device, calendarId, syncedEvent };
}

describe('reconcileEvents', () => {
  it('leaves an unchanged event as it is', async () => {
    const { device, calendarId, syncedEvent } = await createSyncedCalendar();
    const updateEvent = jest.spyOn(syncedEvent, 'update');

    await reconcileEvents(device, calendarId, [EVENT]);

    expect(await device.listEvents(calendarId)).toEqual([syncedEvent]);
    expect(updateEvent).not.toHaveBeenCalled();
  });

  it('moves an event instead of replacing it', async () => {
    const { device, calendarId, syncedEvent } = await createSyncedCalendar();

    await reconcileEvents(device, calendarId, [{ ...EVENT, date: '2027-03-19' }]);

    expect(await device.listEvents(calendarId)).toEqual([{ ...syncedEvent, date: '2027-03-19' }]);
  });

  it('removes a duplicate', async () => {
    const { device, calendarId, syncedEvent } = await createSyncedCalendar();
    await device.createEvent(calendarId, syncedEvent);

    await reconcileEvents(device, calendarId, [EVENT]);

    expect(await device.listEvents(calendarId)).toEqual([syncedEvent]);
  });

  it('removes an unlisted event and keeps one that the user added', async () => {
    const { device, calendarId } = await createSyncedCalendar();
    await device.createEvent(calendarId, PERSONAL_EVENT);

    await reconcileEvents(device, calendarId, []);

    expect(await device.listEvents(calendarId)).toMatchObject([PERSONAL_EVENT]);
  });
});

describe('findOrCreateCalendar', () => {
  it('reuses the calendar of an earlier install', async () => {
    const { device, calendarId } = await createSyncedCalendar();

    expect(await findOrCreateCalendar(device, null)).toBe(calendarId);
  });

  it('skips the user’s own calendar with the same title', async () => {
    const device = new FakeCalendar();
    const personalId = await device.createCalendar('Morrow');

    expect(await findOrCreateCalendar(device, null)).not.toBe(personalId);
  });

  it('skips another calendar that has the stored id', async () => {
    const device = new FakeCalendar();
    const personalId = await device.createCalendar('Work');

    expect(await findOrCreateCalendar(device, personalId)).not.toBe(personalId);
  });
});

describe('removeCalendar', () => {
  it('deletes only the synced calendar', async () => {
    const { device, calendarId } = await createSyncedCalendar();
    await device.createCalendar('Work');

    await removeCalendar(device, calendarId);

    expect(await device.listCalendars()).toMatchObject([{ title: 'Work' }]);
  });

  it('keeps the events that the user added', async () => {
    const { device, calendarId } = await createSyncedCalendar();
    await device.createEvent(calendarId, PERSONAL_EVENT);

    await removeCalendar(device, calendarId);

    expect(await device.listEvents(calendarId)).toMatchObject([PERSONAL_EVENT]);
  });
});

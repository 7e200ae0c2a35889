import ICAL from 'ical.js';
import { expect, it } from 'vitest';

import { setReleaseDate } from '../../../test/alerts.js';
import {
  buildWeeklyEpisodes,
  createCreator,
  createFollowedItem,
  createShow,
  createUser,
  followTarget,
} from '../../../test/factories.js';
import { getBody } from '../../../test/social.js';
import { startTestServer } from '../../../test/test-server.js';

async function createPaidUser(attributes = {}) {
  return createUser(await startTestServer(), { plan: 'paid', ...attributes });
}

async function exportEvents(user) {
  const { body } = await user.api.post('/calendar/exports').expect(200);
  const components = new ICAL.Component(ICAL.parse(body.content)).getAllSubcomponents('vevent');
  return components.map((component) => new ICAL.Event(component));
}

async function listEvents(user) {
  return (await getBody(user, '/calendar/events')).events;
}

async function listDates(user) {
  return (await listEvents(user)).map(({ date }) => date);
}

it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'exports DTSTAMP, a date as DTSTART and the next date as DTEND in %s',
  async (timeZone) => {
    const user = await createPaidUser({ timeZone });
    await createFollowedItem(user, { title: 'Salt, Smoke; Stone', date: '2027-02-12' });

    const [event] = await exportEvents(user);

    expect(event.summary).toBe('Salt, Smoke; Stone');
    expect([event.startDate, event.endDate].map(String)).toEqual(['2027-02-12', '2027-02-13']);
    expect(String(event.component.getFirstPropertyValue('dtstamp'))).toBe('2027-02-01T12:00:00Z');
  },
);

it('exports a title with quotes, a backslash and emoji unchanged', async () => {
  const user = await createPaidUser();
  const title = `"Salt" \\ Smoke ${'🎬'.repeat(30)}`;
  await createFollowedItem(user, { title, date: '2027-02-12' });

  expect((await exportEvents(user))[0].summary).toBe(title);
});

it('keeps the UID and raises SEQUENCE when a date moves', async () => {
  const user = await createPaidUser();
  const item = await createFollowedItem(user, { title: 'Salt, Smoke; Stone', date: '2027-02-12' });
  const [originalEvent] = await exportEvents(user);

  await setReleaseDate(user.server, item, '2027-03-19');

  const [movedEvent] = await exportEvents(user);
  expect(String(movedEvent.startDate)).toBe('2027-03-19');
  expect(movedEvent.uid).toBe(originalEvent.uid);
  expect(movedEvent.sequence).toBe(originalEvent.sequence + 1);
});

it('keeps SEQUENCE for an unchanged event', async () => {
  const user = await createPaidUser();
  await createFollowedItem(user, { title: "It's $5 or $$ale?", date: '2027-02-12' });
  await exportEvents(user);

  expect((await exportEvents(user))[0].sequence).toBe(0);
});

it('omits imprecise, undated and canceled releases', async () => {
  const user = await createPaidUser();
  await createFollowedItem(user, { date: '2028' });
  await createFollowedItem(user);
  await createFollowedItem(user, { date: '2027-02-12', lifecycle: 'canceled' });

  expect(await listEvents(user)).toEqual([]);
});

it('lists each air day of a show without repeating the season date', async () => {
  const user = await createPaidUser();
  await createFollowedItem(user, {
    title: 'Night Desk',
    category: 'tv',
    episodes: buildWeeklyEpisodes('2027-02-03', 2),
    releases: [{ type: 'season', season: 1, date: '2027-02-03' }],
  });

  const events = await listEvents(user);

  expect(events.map(({ title }) => title)).toEqual([
    'Night Desk (Season 1 premiere)',
    'Night Desk (S1 E2)',
  ]);
  expect(events[0].uid).not.toBe(events[1].uid);
});

it('lists the episodes of a show that is tracked through its creator', async () => {
  const user = await createPaidUser();
  const creator = await createCreator(user.server);
  await createShow(user.server, buildWeeklyEpisodes('2027-02-03', 2), { creators: [creator] });
  await followTarget(user, creator).expect(204);

  expect(await listDates(user)).toEqual(['2027-02-03', '2027-02-10']);
});

it('orders events by date', async () => {
  const user = await createPaidUser();
  const dates = ['2027-02-04', '2027-02-02', '2027-02-05', '2027-02-03'];
  for (const date of dates) await createFollowedItem(user, { date });

  expect(await listDates(user)).toEqual(dates.toSorted());
});

it('keeps an event for 30 days after its date', async () => {
  const user = await createPaidUser();
  for (const date of ['2027-01-01', '2027-01-02']) await createFollowedItem(user, { date });

  expect(await listDates(user)).toEqual(['2027-01-02']);
});

it.each([
  [{}, ['2027-02-10', '2027-09-01']],
  [{ timeZone: 'Asia/Tokyo' }, ['2027-02-11', '2027-09-01']],
  [{ region: 'IE' }, ['2027-02-10', '2027-09-08']],
])('dates events for a user with %o', async (locale, expectedDates) => {
  const user = await createPaidUser(locale);
  await createFollowedItem(user, {
    category: 'tv',
    episodes: [{ airDate: '2027-02-10', airsAt: '2027-02-10T21:00:00Z' }],
    releases: [
      { type: 'season', season: 2, date: '2027-09-01' },
      { type: 'season', season: 2, date: '2027-09-08', region: 'IE' },
    ],
  });

  expect(await listDates(user)).toEqual(expectedDates);
});

async function listMonthDates(user, month) {
  return (await getBody(user, `/calendar/months/${month}`)).releases.map(({ date }) => date);
}

it('lists the exact dates of one month on the free plan', async () => {
  const user = await createUser(await startTestServer());
  for (const date of ['2027-01-31', '2027-02-28', '2027-02-01', '2027-03-01', '2027-02']) {
    await createFollowedItem(user, { date });
  }

  expect(await listMonthDates(user, '2027-02')).toEqual(['2027-02-01', '2027-02-28']);
});

it('lists every episode of a past month', async () => {
  const user = await createUser(await startTestServer());
  await createFollowedItem(user, {
    category: 'tv',
    episodes: buildWeeklyEpisodes('2025-06-20', 3),
  });

  expect(await listMonthDates(user, '2025-06')).toEqual(['2025-06-20', '2025-06-27']);
});

it('puts an episode in the month of the user’s local day', async () => {
  const user = await createUser(await startTestServer(), { timeZone: 'Asia/Tokyo' });
  await createFollowedItem(user, {
    category: 'tv',
    episodes: [{ airDate: '2027-02-28', airsAt: '2027-02-28T21:00:00Z' }],
  });

  expect(await listMonthDates(user, '2027-02')).toEqual([]);
  expect(await listMonthDates(user, '2027-03')).toEqual(['2027-03-01']);
});

it.each(['2027-13', '2027-2', '9999-12'])('rejects the month %s', async (month) => {
  const user = await createUser(await startTestServer());

  await user.api.get(`/calendar/months/${month}`).expect(400);
});

import { screen, waitFor } from '@testing-library/react-native';

import { createFollowMutation } from '@/lib/offline/mutations';
import { applyToCalendarMonth } from '@/lib/offline/list-overlay';

import { setWindow } from '../../../test/support/device';
import { createBriefEntry } from '../../../test/support/factories/brief';
import { createUpcomingMovie } from '../../../test/support/factories/catalog';
import {
  findButton,
  findHeading,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';
import { listHeadings } from '../../../test/support/tracking-screens';

const RELEASES = [
  createBriefEntry('Lanternfall', '2038-01-04', { category: 'game' }),
  createBriefEntry('Low Tide', '2038-01-08'),
  createBriefEntry('Slow Weather', '2038-01-15', { category: 'music' }),
  createBriefEntry('Ash and Oath', '2038-01-15'),
  createBriefEntry('Perihelion', '2038-02-10'),
];
const SUBSCRIPTION = { id: 'first', url: 'https://morrow.test/calendars/token.ics' };

const app = setUpScreens();

function renderCalendar(user = {}) {
  return app.renderScreen('Calendar', {
    user,
    responses: {
      'GET /calendar/months/{month}': ({ params: { month } }) => ({
        month,
        releases: RELEASES.filter(({ date }) => date.startsWith(month)),
      }),
    },
  });
}

it('lists today’s releases, then those of a chosen day', async () => {
  await renderCalendar();
  await screen.findByText('Low Tide');

  await pressButton('Friday 15 January, Slow Weather and 1 more');

  expect(await screen.findByText('Ash and Oath')).toBeOnTheScreen();
  expect(screen.queryByText('Low Tide')).not.toBeOnTheScreen();
});

it('filters the month by category', async () => {
  await renderCalendar();

  await pressControl('tab', 'Books');
  expect(await findButton('Friday 15 January, Ash and Oath')).toBeOnTheScreen();

  await pressControl('tab', 'Movies');
  expect(await screen.findByText('No movies in January')).toBeOnTheScreen();
});

it('opens the next month at its first release, and returns with Today', async () => {
  await renderCalendar();

  await pressButton('Next month');
  await findHeading('Wednesday 10 February');
  await pressButton('Today');

  expect(await findHeading('Friday 8 January')).toBeOnTheScreen();
});

it('lists the days without a grid at a large text size', async () => {
  setWindow({ fontScale: 2 });
  await renderCalendar();

  await pressButton('Earlier this month');

  expect(listHeadings()).toEqual(expect.arrayContaining(['Monday 4 January', 'Friday 15 January']));
  expect(screen.queryByRole('button', { name: /^Friday 15 January/ })).not.toBeOnTheScreen();
});

it('opens the next month after a restart without a network', async () => {
  await renderCalendar();
  await waitFor(async () =>
    expect((await app.services.storage.getAllKeys()).join()).toContain('2038-02'),
  );
  app.setOnline(false);
  await app.restart();

  await pressButton('Next month');

  expect(await screen.findByText('Perihelion')).toBeOnTheScreen();
});

it('adds a queued follow to its month once, and removes a queued unfollow', () => {
  const movie = createUpcomingMovie('Perihelion', 14);
  const follow = createFollowMutation(movie, true);

  const january = applyToCalendarMonth({ month: '2038-01', releases: [] }, [follow]);

  expect(applyToCalendarMonth(january, [follow]).releases).toMatchObject([{ date: '2038-01-22' }]);
  expect(applyToCalendarMonth({ month: '2038-02', releases: [] }, [follow]).releases).toEqual([]);
  expect(applyToCalendarMonth(january, [createFollowMutation(movie, false)]).releases).toEqual([]);
});

it('locks subscribing, sync and export on the free plan', async () => {
  await renderCalendar();

  await pressButton('Add to your own calendar');

  expect(await screen.findAllByText('Plus')).toHaveLength(3);
});

it('creates an address and hands it to the calendar app', async () => {
  await renderCalendar({ plan: 'paid' });
  app.api.setResponsesAfter(
    'POST /calendar/subscriptions',
    { 'GET /calendar/subscriptions/current': { id: SUBSCRIPTION.id } },
    SUBSCRIPTION,
  );

  await pressButton('Add to your own calendar');
  await pressButton(/^Subscribe in any calendar/);
  await pressButton('Create my address');
  await pressButton('Open in calendar app');

  expect(app.services.deviceCalendar.subscribedUrls).toEqual([SUBSCRIPTION.url]);
});

it('turns off an address that another device created', async () => {
  await app.renderScreen('CalendarSubscription', {
    user: { plan: 'paid' },
    responses: { 'GET /calendar/subscriptions/current': { id: 'other' } },
  });
  app.api.setResponsesAfter('DELETE /calendar/subscriptions/other', {
    'GET /calendar/subscriptions/current': { id: null },
  });
  await screen.findByText(/This phone has no copy/);

  await pressButton('Turn off address');
  await pressButton('Turn off');

  expect(await findButton('Create my address')).toBeOnTheScreen();
});

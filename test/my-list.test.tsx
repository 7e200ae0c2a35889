import { screen, waitFor } from '@testing-library/react-native';

import * as itemRowModule from '@/components/items/item-row';
import * as entryChipsModule from '@/components/my-list/entry-chips';

import { setUpApp } from './support/app-harness';
import { followCreator } from './support/creators';
import { enterText, pressButton, pressControl } from './support/interactions';
import { fetchItem } from './support/tracking';
import {
  findCheckbox,
  launchFollowing,
  listHeadings,
  openMyList,
  transformResponses,
  waitForSync,
} from './support/tracking-screens';

const app = setUpApp();

it('groups shows by status', async () => {
  await launchFollowing(app, ['Dry Country', 'Night Desk', 'Crown of Ash']);

  await openMyList();

  await screen.findByText(/^Ended \d{4}$/);
  expect(listHeadings()).toEqual(['My List', 'Coming Soon', 'Awaiting Next Season', 'Aired']);
});

it('counts the follows of each category', async () => {
  await launchFollowing(app, ['Night Desk', 'Crown of Ash', 'Perihelion']);

  await openMyList();

  expect(await screen.findByRole('tab', { name: 'TV 2' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Movies 1' })).toBeOnTheScreen();
});

it('shows the next air date of a mid-season show beside the first unwatched episode', async () => {
  await launchFollowing(app, ['The Salt Line']);

  await openMyList();

  expect(await screen.findByRole('button', { name: /Up next/ })).toHaveTextContent(
    'The Salt LineNew episode todayUp next: S1 E1Seen 0 of 13',
  );
});

it('asks for an event location above followed performers', async () => {
  const { client, email } = await app.createAccount();
  await followCreator(client, 'Wendell Achebe');
  await app.launchSignedIn(email);
  await openMyList();

  await pressControl('tab', /^Events/);

  expect(await screen.findByText('Where do you go to events?')).toBeOnTheScreen();
});

it('shows a mark in the checkbox, the chip and the list before any response', async () => {
  const { client } = await launchFollowing(app, ['Night Desk']);
  await openMyList();
  await pressButton(/^Night Desk/);
  app.requests.delay('');

  await pressControl('checkbox', /^S1 E1,/);

  await findCheckbox(/^S1 E1,/, true);
  await screen.findByText('Seen 1 of 8');
  await pressButton('Back');
  await screen.findByText('Up next: S1 E2');
  expect(screen.getByText('Seen 1 of 8')).toBeOnTheScreen();
  expect((await fetchItem(client, 'Night Desk')).progress.watchedCount).toBe(0);
});

it('re-renders only the marked row', async () => {
  const renderRow = jest.spyOn(itemRowModule, 'ItemRow');
  // Perihelion has a row in My Brief, which stays mounted below My List and is refetched too.
  await launchFollowing(app, ['Night Desk', 'Dry Country', 'Perihelion']);
  await openMyList();
  await screen.findByText('Seen 0 of 6');
  renderRow.mockClear();

  await pressButton('Mark S1 E1 of Night Desk as watched');
  await waitForSync(app);

  expect(new Set(renderRow.mock.calls.map(([props]) => props.item.title))).toEqual(
    new Set(['Night Desk']),
  );
  renderRow.mockRestore();
});

it('never shows the earlier progress while a mark is acknowledged', async () => {
  const renderChips = jest.spyOn(entryChipsModule, 'EntryChips');
  await launchFollowing(app, ['Night Desk']);
  await openMyList();
  await pressButton('Mark S1 E1 of Night Desk as watched');
  renderChips.mockClear();

  await waitForSync(app);

  const watchedCounts = renderChips.mock.calls.map(([{ entry }]) => entry.progress.watchedCount);
  expect(new Set(watchedCounts)).toEqual(new Set([1]));
  renderChips.mockRestore();
});

it('filters a long list without a network', async () => {
  await app.launchSignedIn('plus@example.com');
  await openMyList();
  await screen.findByText('The Salt Line');
  app.setOnline(false);

  await enterText('Filter this list', 'cafe manana');

  await waitFor(() => expect(screen.queryByText('The Salt Line')).toBeNull());
  expect(screen.getByText('Café Mañana')).toBeOnTheScreen();
});

it('asks the server to filter a list that has further pages', async () => {
  transformResponses(app, '/my-list', (page, { url }) =>
    url.includes('filter=dry')
      ? page
      : { ...page, entries: page.entries.slice(0, 1), nextOffset: 100 },
  );
  app.requests.delay('GET /my-list?category=tv&filter=&offset=100');
  await app.launchSignedIn('plus@example.com');
  await (
    await app.runtime.sessionManager.getSession()
  ).queryClient.cancelQueries({ queryKey: ['my-list'] });
  await openMyList();

  await enterText('Filter this list', 'dry');

  expect(await screen.findByText('Dry Country')).toBeOnTheScreen();
});

it('mounts under 60 rows of a list with 5,000', async () => {
  transformResponses(app, '/my-list', (page) => ({
    ...page,
    entries: page.entries.flatMap((entry) =>
      Array.from({ length: 5000 }, (_, index) => ({
        ...entry,
        item: { ...entry.item, id: `movie-${index}`, title: `Movie ${index}` },
      })),
    ),
  }));
  await launchFollowing(app, ['Perihelion']);

  await openMyList();

  expect((await screen.findAllByText(/^Movie \d+$/)).length).toBeLessThan(60);
});

it('shows an error, not an empty list, when the list cannot be loaded', async () => {
  const stopFailing = app.requests.fail('GET /my-list', { status: 500 });
  await app.launchSignedIn();
  await openMyList();
  await screen.findByText('Couldn’t load your list');

  stopFailing();
  await pressButton('Try again');

  expect(await screen.findByText('No shows yet')).toBeOnTheScreen();
});

it('opens Quick Add from an empty category', async () => {
  await launchFollowing(app, ['Perihelion']);
  await openMyList();
  await pressControl('tab', 'Books');

  await pressButton('Find something to follow');

  expect(await screen.findByText('Copied a link?')).toBeOnTheScreen();
});

it('gives a caught-up show the time of tonight’s episode instead of "Up next"', async () => {
  await launchFollowing(app, ['The Salt Line']);
  await openMyList();
  await pressButton(/^The Salt Line/);
  await pressButton('I’m caught up');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Caught up/ })).toHaveTextContent(
    'The Salt LineTodayS2 E6 at 21:00Caught up',
  );
});

import { screen, waitFor } from '@testing-library/react-native';

import * as itemRowModule from '@/components/items/item-row';
import * as entryChipsModule from '@/components/my-list/entry-chips';

import { createBrief, createItemEntry } from '../../../test/support/factories/brief';
import {
  createAiredSeason,
  createCreator,
  createEpisode,
  createItem,
  createShow,
  createUpcomingMovie,
} from '../../../test/support/factories/catalog';
import {
  createCategoryCounts,
  createCreatorListEntry,
  createListEntry,
  createMyListPage,
} from '../../../test/support/factories/lists';
import { enterText, pressButton, pressControl } from '../../../test/support/interactions';
import { createItemResponses } from '../../../test/support/item-responses';
import { setUpScreens } from '../../../test/support/screen-harness';
import { renderMyList } from '../../../test/support/screen-states';
import {
  findCheckbox,
  listHeadings,
  openMyList,
  waitForOfflineData,
  waitForSync,
} from '../../../test/support/tracking-screens';

const SHOW = createShow('Night Desk', createAiredSeason(1, 8));
const ENDED_SHOW = createShow('Dry Country', createAiredSeason(1, 6), {
  lifecycle: 'ended',
  status: 'aired',
});
const AIRING_SHOW = createShow('The Salt Line', [
  ...createAiredSeason(1, 8),
  ...createAiredSeason(2, 5),
  createEpisode(2, 6, 0),
]);
const MOVIE = createUpcomingMovie('Perihelion', 14);

const app = setUpScreens();

function createItems(count: number, category) {
  return Array.from({ length: count }, (_, index) => createItem(`Title ${index}`, { category }));
}

it('groups shows by status', async () => {
  await renderMyList(app, [AIRING_SHOW, SHOW, ENDED_SHOW]);

  await screen.findByText(/^Ended \d{4}$/);
  expect(listHeadings()).toEqual(['My List', 'Coming Soon', 'Awaiting Next Season', 'Aired']);
});

it('opens at the first category that has a follow', async () => {
  await app.renderScreen('Brief', {
    responses: createItemResponses([{ ...MOVIE, isFollowed: true }]),
  });
  await waitForOfflineData(app);

  await openMyList();

  expect(await screen.findByRole('tab', { name: 'Movies 1', selected: true })).toBeOnTheScreen();
});

it('counts the follows of each category', async () => {
  await renderMyList(app, [SHOW, ENDED_SHOW, MOVIE]);

  expect(await screen.findByRole('tab', { name: 'TV 2' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Movies 1' })).toBeOnTheScreen();
});

it('shows the next air date of a mid-season show beside the first unwatched episode', async () => {
  await renderMyList(app, [AIRING_SHOW]);

  expect(await screen.findByRole('button', { name: /Up next/ })).toHaveTextContent(
    'The Salt LineNew episode todayUp next: S1 E1Seen 0 of 13',
  );
});

it('gives a caught-up show the time of tonight’s episode instead of "Up next"', async () => {
  await renderMyList(app, [AIRING_SHOW]);
  await pressButton(/^The Salt Line/);
  await pressButton('I’m caught up');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Caught up/ })).toHaveTextContent(
    'The Salt LineTodayS2 E6 at 21:00Caught up',
  );
});

it('labels only the co-viewer who is behind', async () => {
  const entry = createListEntry(SHOW, {
    coViewers: [
      { id: 'noor', displayName: 'Noor' },
      { id: 'sam', displayName: 'Sam' },
    ],
    laggingCoViewerIds: ['sam'],
  });

  await app.renderScreen('MyList', {
    responses: {
      ...createItemResponses([SHOW]),
      'GET /my-list': ({ query }) => createMyListPage(query.category === 'tv' ? [entry] : []),
    },
  });

  expect(await screen.findByText('Noor, Sam (behind)')).toBeOnTheScreen();
});

it('asks for an event location above followed performers', async () => {
  const entry = createCreatorListEntry(createCreator('Wendell Achebe', { kind: 'performer' }));
  await app.renderScreen('MyList', {
    responses: {
      'GET /my-list': ({ query }) => createMyListPage(query.category === 'event' ? [entry] : []),
    },
  });

  await pressControl('tab', /^Events/);

  expect(await screen.findByText('Where do you go to events?')).toBeOnTheScreen();
});

it('shows a mark in the checkbox, the chip and the list before any response', async () => {
  await renderMyList(app, [SHOW]);
  await pressButton(/^Night Desk/);
  app.requests.delay('');

  await pressControl('checkbox', /^S1 E1,/);

  await findCheckbox(/^S1 E1,/, true);
  await screen.findByText('Seen 1 of 8');
  await pressButton('Back');
  await screen.findByText('Up next: S1 E2');
  expect(screen.getByText('Seen 1 of 8')).toBeOnTheScreen();
  expect(app.api.listRequests('PUT /items/{id}/episode-marks')).toEqual([]);
});

it('re-renders only the marked row', async () => {
  const renderRow = jest.spyOn(itemRowModule, 'ItemRow');
  const shows = [SHOW, ENDED_SHOW].map((show) => ({ ...show, isFollowed: true }));
  // My Brief and its row stay mounted below My List.
  await app.renderScreen('Brief', {
    responses: {
      ...createItemResponses(shows),
      'GET /brief': createBrief({ upcomingReleases: [createItemEntry(MOVIE)] }),
    },
  });
  await openMyList();
  await screen.findByText('Seen 0 of 6');
  await waitForOfflineData(app, [SHOW.id, ENDED_SHOW.id]);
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
  await renderMyList(app, [SHOW]);
  const resumeRequests = app.requests.delay('PUT /items');
  await pressButton('Mark S1 E1 of Night Desk as watched');
  renderChips.mockClear();

  resumeRequests();
  await waitForSync(app);

  const watchedCounts = renderChips.mock.calls.map(([{ entry }]) => entry.progress.watchedCount);
  expect(new Set(watchedCounts)).toEqual(new Set([1]));
  renderChips.mockRestore();
});

it('filters a long list without a network', async () => {
  await renderMyList(app, [...createItems(25, 'tv'), createShow('Café Mañana', [])]);
  await screen.findByText('Title 0');
  app.setOnline(false);

  await enterText('Filter this list', 'cafe manana');

  await waitFor(() => expect(screen.queryByText('Title 0')).not.toBeOnTheScreen());
  expect(screen.getByText('Café Mañana')).toBeOnTheScreen();
});

it('asks the server to filter a list that has further pages', async () => {
  const categoryCounts = { ...createCategoryCounts([]), tv: 200 };
  const firstPage = createMyListPage([createListEntry(SHOW)], { categoryCounts, nextOffset: 100 });
  const filteredPage = createMyListPage([createListEntry(ENDED_SHOW)], { categoryCounts });
  const getPage = ({ query }) => {
    if (query.offset === '100') return new Promise(() => undefined);
    return query.filter === 'dry' ? filteredPage : firstPage;
  };
  await app.renderScreen('MyList', {
    responses: { ...createItemResponses([SHOW, ENDED_SHOW]), 'GET /my-list': getPage },
  });

  await enterText('Filter this list', 'dry');

  expect(await screen.findByText('Dry Country')).toBeOnTheScreen();
});

it('mounts under 60 rows of a list with 5,000', async () => {
  const entries = createItems(5000, 'movie').map((item) => createListEntry(item));
  await app.renderScreen('MyList', {
    responses: {
      'GET /my-list': ({ query }) => createMyListPage(query.category === 'movie' ? entries : []),
    },
  });

  await pressControl('tab', /^Movies/);

  expect((await screen.findAllByText(/^Title \d+$/)).length).toBeLessThan(60);
});

it('shows an error, not an empty list, when the list cannot be loaded', async () => {
  const stopFailing = app.requests.fail('GET /my-list', { status: 500 });
  await app.renderScreen('MyList');
  await screen.findByText('Couldn’t load your list');

  stopFailing();
  await pressButton('Try again');

  expect(await screen.findByText('No shows yet')).toBeOnTheScreen();
});

it('opens Quick Add from an empty category', async () => {
  await renderMyList(app, [MOVIE]);
  await pressControl('tab', 'Books');

  await pressButton('Find something to follow');

  expect(await screen.findByText('Copied a link?')).toBeOnTheScreen();
});

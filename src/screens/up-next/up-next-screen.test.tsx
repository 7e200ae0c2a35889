import { fireEvent, screen } from '@testing-library/react-native';

import { createCustomSummary } from '@/lib/custom-items/summary';
import { getItemQuery } from '@/lib/offline/queries';

import { getSession } from '../../../test/support/alerts';
import { createAiredSeason, createItem, createShow } from '../../../test/support/factories/catalog';
import { createHousehold } from '../../../test/support/factories/groups';
import { createPerson } from '../../../test/support/factories/social';
import { createUpNextItem, createUpNextPage } from '../../../test/support/factories/up-next';
import {
  findButton,
  pressButton,
  pressControl,
  pullToRefresh,
} from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';
import { getLocalDate } from '../../../test/support/start-time';
import { findCheckbox, waitForSync } from '../../../test/support/tracking-screens';

const [ALEX, LEO, IDA] = ['Alex', 'Leo', 'Ida'].map(createPerson);
const SHOW = createShow('Night Desk', createAiredSeason(1, 4));
const MOVIE = createItem('Glass City', { category: 'movie' });
const SHOW_ITEM = createUpNextItem(SHOW, [[ALEX, 0]]);
const MOVIE_ITEM = createUpNextItem(MOVIE, [[ALEX, 0]], { runtimeMinutes: 114 });
const MARK_OPERATION = 'PUT /items/night-desk/episode-marks';

const app = setUpScreens();

async function renderUpNext(entries, candidates = entries) {
  await app.renderScreen('UpNext', {
    responses: {
      'GET /household': { household: createHousehold([ALEX, LEO, IDA]) },
      'GET /items/night-desk': SHOW,
      'GET /up-next': createUpNextPage(entries),
      'GET /up-next/snapshot': { candidates },
      [MARK_OPERATION]: null,
    },
  });
  await screen.findByRole('checkbox', { name: 'Leo' });
  await waitForSync(app);
}

function pressEpisodeCheck(number: number) {
  return pressControl('checkbox', `Mark S1 E${number} of Night Desk as watched`);
}

function listTitles() {
  return screen.queryAllByText(/^(Night Desk|Glass City)$/).map(({ props }) => props.children);
}

async function openActions() {
  fireEvent(await findButton(/Night Desk/), 'longPress');
}

it('moves a row on to the next episode, and back after Undo', async () => {
  await renderUpNext([SHOW_ITEM]);
  app.setOnline(false);

  await pressEpisodeCheck(1);
  await findCheckbox(/S1 E2/, false);
  await pressButton('Undo');

  expect(await findCheckbox(/S1 E1/, false)).toBeOnTheScreen();
});

it('names nobody in a mark for the user alone, so that it reaches their group', async () => {
  await renderUpNext([{ ...SHOW_ITEM, section: 'shared', coViewers: [LEO] }]);
  expect(screen.getByRole('heading', { name: 'With others' })).toBeOnTheScreen();

  await pressEpisodeCheck(1);

  await app.api.waitForRequest(MARK_OPERATION);
  expect(app.api.listRequests(MARK_OPERATION)[0].body).not.toHaveProperty('userIds');
});

it('keeps a finished row in its position until the next refresh', async () => {
  await renderUpNext([MOVIE_ITEM, SHOW_ITEM]);
  app.api.setResponsesAfter('PUT /items/{id}/mark', {
    'GET /up-next': createUpNextPage([SHOW_ITEM]),
  });

  await pressControl('checkbox', 'Mark Glass City as watched');
  await waitForSync(app);
  expect(listTitles()).toEqual(['Glass City', 'Night Desk']);
  expect(await findCheckbox(/Glass City/, true)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Watch 1' })).toBeOnTheScreen();

  await pullToRefresh();
  await waitForSync(app);
  expect(listTitles()).toEqual(['Night Desk']);
});

it('hides a row until Undo', async () => {
  await renderUpNext([MOVIE_ITEM, SHOW_ITEM]);
  app.setOnline(false);

  await openActions();
  await pressButton(/^Hide from Up Next/);
  await screen.findByRole('tab', { name: 'Watch 1' });
  expect(screen.queryByRole('checkbox', { name: /Night Desk/ })).not.toBeOnTheScreen();

  await pressButton('Undo');
  expect(await findCheckbox(/Night Desk/, false)).toBeOnTheScreen();
});

it('filters by length offline', async () => {
  await renderUpNext([MOVIE_ITEM, SHOW_ITEM]);
  app.setOnline(false);

  await pressControl('checkbox', 'Under 1 hour');

  expect(listTitles()).toEqual(['Night Desk']);
});

it('lists a custom show that is added offline, without a word of episodes', async () => {
  await renderUpNext([]);
  app.setOnline(false);
  const summary = createCustomSummary(
    { id: 'custom', isFollowed: true, customItem: { isSearchEnabled: true } },
    { title: 'Ash', category: 'tv', period: { date: getLocalDate(-3), datePrecision: 'day' } },
    getLocalDate(0),
  );

  await getSession(app).mutationQueue.enqueue({ kind: 'custom_item', targetId: 'custom', summary });

  expect(await findCheckbox('Mark Ash as watched', false)).toBeEnabled();
  expect(screen.queryByText(/episodes/)).not.toBeOnTheScreen();
});

it('stops at the last cached episode instead of claiming to be caught up', async () => {
  await renderUpNext([createUpNextItem(SHOW, [[ALEX, 3]], { releasedCount: 20 })]);
  app.setOnline(false);

  await pressEpisodeCheck(4);

  expect(await screen.findByText('More episodes load when you are online')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Night Desk/ })).toBeDisabled();
});

describe('with other people selected offline', () => {
  beforeEach(async () => {
    const progress = [
      [ALEX, 1],
      [LEO, 1],
      [IDA, 3],
    ];
    await renderUpNext([], [createUpNextItem(SHOW, progress, { groups: [[LEO, IDA]] })]);
    const { client, queryClient } = getSession(app);
    await queryClient.prefetchQuery(getItemQuery(client, SHOW.id));
    app.setOnline(false);
    for (const name of ['Leo', 'Ida', 'Alex']) await pressControl('checkbox', name);
  });

  it('marks several episodes for exactly those people', async () => {
    await screen.findByText('Leo is 2 behind');

    for (const number of [2, 3]) await pressEpisodeCheck(number);
    await screen.findByText('Everyone here is in step');
    app.setOnline(true);

    await app.api.waitForRequest(MARK_OPERATION, {
      episodeIds: [SHOW.episodes[2].id],
      userIds: ['leo', 'ida'],
    });
  });

  it('leaves the user’s own progress as it is', async () => {
    await pressEpisodeCheck(2);

    await pressButton(/Night Desk/);

    expect(
      await screen.findAllByRole('checkbox', { name: /Episode 1\.2/, checked: false }),
    ).not.toEqual([]);
  });

  it('names who would be left out', async () => {
    await pressControl('checkbox', 'Ida');

    expect(await screen.findByText('Ida isn’t here')).toBeOnTheScreen();
  });

  it('goes back one episode', async () => {
    await openActions();
    await pressButton(/^Go back to S1 E1/);

    expect(await findCheckbox(/S1 E1/, false)).toBeOnTheScreen();
  });
});

it('offers no filters for an empty list', async () => {
  await renderUpNext([]);

  expect(await screen.findByText('Nothing to watch')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Under 1 hour' })).not.toBeOnTheScreen();
});

it('counts the episodes left when only one viewer has started a show', async () => {
  await renderUpNext([
    createUpNextItem(SHOW, [
      [ALEX, 2],
      [LEO, 0],
    ]),
  ]);

  expect(await screen.findByText(/4 left/)).toBeOnTheScreen();
});

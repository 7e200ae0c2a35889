import { screen, waitFor } from '@testing-library/react-native';

import { setWindow } from '../../../test/support/device';
import {
  createBrief,
  createBriefEntry,
  createItemEntry,
} from '../../../test/support/factories/brief';
import {
  createEpisode,
  createShow,
  createUpcomingMovie,
} from '../../../test/support/factories/catalog';
import { createSearchResults } from '../../../test/support/factories/lists';
import { enterText, pressButton } from '../../../test/support/interactions';
import { createItemResponses } from '../../../test/support/item-responses';
import { setUpScreens } from '../../../test/support/screen-harness';
import { getLocalDate, getLocalInstant } from '../../../test/support/start-time';
import {
  listHeadings,
  waitForOfflineData,
  waitForSync,
} from '../../../test/support/tracking-screens';

const MOVIE = createUpcomingMovie('Perihelion', 14);
const SHOW = createShow('Halcyon Station', [createEpisode(3, 1, 1)], { isFollowed: true });
const BRIEF = createBrief({
  followCount: 4,
  recentReleases: [createBriefEntry('Ember and Oath', getLocalDate(-1))],
  upcomingReleases: [createItemEntry(SHOW), createItemEntry(MOVIE)],
  laterReleases: [createBriefEntry('The Second Witness', null)],
});

const app = setUpScreens();

function renderBrief() {
  const itemResponses = createItemResponses([SHOW, { ...MOVIE, isFollowed: true }]);
  return app.renderScreen('Brief', { responses: { ...itemResponses, 'GET /brief': BRIEF } });
}

function findEntry(text: RegExp) {
  return screen.findByRole('button', { name: text });
}

describe('without follows', () => {
  beforeEach(async () => {
    const items = [MOVIE, createUpcomingMovie('Crown of Ash', 20)];
    await app.renderScreen('Brief', { responses: { 'GET /popular-items': { items } } });
  });

  it('shows a popular title in Coming Up as soon as it is followed offline', async () => {
    await screen.findByText('Perihelion');
    app.setOnline(false);

    await pressButton('Follow Perihelion');

    expect(await screen.findByText('Coming Up')).toBeOnTheScreen();
    expect(await screen.findByText('Perihelion')).toBeOnTheScreen();
  });

  it('keeps offering popular titles after the first follow', async () => {
    app.api.setResponsesAfter('PUT /follows/item/perihelion', {
      'GET /brief': createBrief({ upcomingReleases: [createItemEntry(MOVIE)] }),
    });

    await pressButton('Follow Perihelion');
    await waitForSync(app);

    await screen.findByText('Coming Up');
    expect(screen.getByRole('button', { name: 'Follow Crown of Ash' })).toBeOnTheScreen();
  });
});

it('hides a title as soon as it is unfollowed offline', async () => {
  app.api.setResponses({ 'GET /search': createSearchResults([{ ...MOVIE, isFollowed: true }]) });
  await renderBrief();
  await screen.findByText('Perihelion');
  await enterText('Quick Add', 'perihelion');
  await screen.findByLabelText('Unfollow Perihelion');
  app.setOnline(false);

  await pressButton('Unfollow Perihelion');
  await pressButton('Done');

  await screen.findByText('Coming Up');
  expect(screen.queryByText('Perihelion')).not.toBeOnTheScreen();
});

it.each([
  [390, ['My Brief', 'Out Now', 'Coming Up', 'Later']],
  [800, ['My Brief', 'Out Now', 'Later', 'Coming Up']],
])('orders the sections at a width of %i', async (width, expected) => {
  setWindow({ width });

  await renderBrief();

  await waitFor(() =>
    expect(listHeadings().filter((name) => expected.includes(name))).toEqual(expected),
  );
});

it('shows a skeleton until the brief has loaded', async () => {
  const resumeRequests = app.requests.delay('GET /brief');
  await renderBrief();
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  resumeRequests();

  expect(await screen.findByText('Out Now')).toBeOnTheScreen();
});

it('reports a failed load and retries it', async () => {
  const restoreRequests = app.requests.fail('GET /brief', { status: 500 });
  await renderBrief();
  await screen.findByText('Couldn’t load your brief');

  restoreRequests();
  await pressButton('Try again');

  expect(await screen.findByText('Out Now')).toBeOnTheScreen();
});

it('renders the cached brief before any response', async () => {
  await renderBrief();
  await waitForOfflineData(app);
  app.requests.delay('');

  await app.restart();

  expect(await findEntry(/Perihelion/)).toBeOnTheScreen();
});

it('relabels tomorrow’s cached release as Today when a day passes offline', async () => {
  await renderBrief();
  expect(await findEntry(/Halcyon Station/)).toHaveTextContent(/Tomorrow/);
  app.setOnline(false);

  await app.setClock(getLocalInstant(1, 12));

  expect(await findEntry(/^Today$/)).toHaveTextContent(/TodayHalcyon StationSeason 3 premiere/);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('opens the Title page from a row', async () => {
  await renderBrief();

  await pressButton(/Halcyon Station/);

  expect(await screen.findByText('Episodes')).toBeOnTheScreen();
});

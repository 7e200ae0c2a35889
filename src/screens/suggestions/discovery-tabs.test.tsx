import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createRelease } from '../../../test/support/factories/brief';
import {
  createEpisode,
  createItem,
  createNearbyEvent,
  createShow,
  createUpcomingMovie,
} from '../../../test/support/factories/catalog';
import {
  createCatalogChange,
  createCatalogChangePage,
  createSuggestions,
} from '../../../test/support/factories/lists';
import { createPerson, createRecommendation } from '../../../test/support/factories/social';
import { findHeading, pressButton, pressControl } from '../../../test/support/interactions';
import { createItemResponses } from '../../../test/support/item-responses';
import { setUpScreens } from '../../../test/support/screen-harness';
import { getLocalDate } from '../../../test/support/start-time';
import { findItemHeading, waitForSync } from '../../../test/support/tracking-screens';

const MOVIE = createUpcomingMovie('Perihelion', 14);
const SHOW = createShow('Fourth Floor Walk-Up', [createEpisode(4, 1, 30)]);
const JONAS = createPerson('Jonas');
const RECOMMENDED_BOOK = createItem('Room 614');
const SUGGESTIONS = createSuggestions({
  recommendations: [createRecommendation(JONAS, RECOMMENDED_BOOK, { note: 'Read it twice.' })],
  friendLoves: [{ item: createItem('How Rivers Think'), lovedBy: [JONAS] }],
  creatorWorks: [
    { item: createItem('The Second Witness'), lovedItem: createItem('Ember and Oath') },
  ],
  relatedWorks: [
    {
      item: createItem('Glass City'),
      relation: 'cast',
      creatorName: 'Kofi Ansah',
      sourceTitle: 'Night Desk',
    },
  ],
  popularItems: [MOVIE],
});
const TRAILER = createCatalogChange('trailer', MOVIE, {
  trailerUrl: 'https://example.com/trailers/perihelion',
});
const CHANGES = [
  TRAILER,
  createCatalogChange('tickets', createNearbyEvent('Winter Tour'), { id: 2 }),
  createCatalogChange('date_set', SHOW, {
    id: 3,
    createdAt: `${getLocalDate(-3)}T12:00:00Z`,
    release: createRelease(getLocalDate(30), { type: 'season', season: 4 }),
  }),
];

const app = setUpScreens();

beforeEach(() => {
  app.api.setResponses({
    ...createItemResponses([MOVIE, SHOW, RECOMMENDED_BOOK]),
    'GET /suggestions': SUGGESTIONS,
    'GET /catalog-changes': ({ query }) =>
      createCatalogChangePage(query.filter === 'trailers' ? [TRAILER] : CHANGES),
  });
});

async function openTab(name: string) {
  fireEvent.press((await screen.findAllByText(name)).at(-1));
}

describe('For You', () => {
  beforeEach(() => app.renderScreen('Suggestions'));

  it('states the reason for each kind of entry', async () => {
    await screen.findByText('Jonas recommends');

    for (const text of [
      '“Read it twice.”',
      'Loved by friends',
      'You loved Ember and Oath',
      'With Kofi Ansah from Night Desk',
      'Popular in Movies',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('keeps a followed suggestion only until the next visit', async () => {
    app.api.setResponsesAfter('PUT /follows/item/perihelion', {
      'GET /suggestions': { ...SUGGESTIONS, popularItems: [] },
    });

    await pressButton('Follow Perihelion');
    await waitForSync(app);
    expect(screen.getByRole('button', { name: 'Unfollow Perihelion' })).toBeOnTheScreen();

    await openTab('News');
    await openTab('For You');
    await waitFor(() => expect(screen.queryByText('Perihelion')).not.toBeOnTheScreen());
  });

  it('adds a recommendation to My List', async () => {
    await pressButton('Add to My List: Room 614');

    await screen.findByText('In My List');
    await app.api.waitForRequest('PUT /follows/item/room-614', { isFollowed: true });
  });

  it('opens the Title page of a recommendation that is in My List', async () => {
    await pressButton('Add to My List: Room 614');

    await pressButton('In My List. Open Room 614');

    expect(await screen.findByText('Following')).toBeOnTheScreen();
  });

  it('dismisses a recommendation and restores it with Undo', async () => {
    app.api.setResponsesAfter('PATCH /recommendations/{id}', {
      'GET /suggestions': { ...SUGGESTIONS, recommendations: [] },
    });
    await pressButton('Dismiss Room 614');
    await waitFor(() => expect(screen.queryByText('Jonas recommends')).not.toBeOnTheScreen());
    app.api.setResponsesAfter('PATCH /recommendations/{id}', { 'GET /suggestions': SUGGESTIONS });

    fireEvent.press(await screen.findByText('Undo'));

    expect(await screen.findByText('Jonas recommends')).toBeOnTheScreen();
    expect(app.api.listRequests('PATCH /recommendations/{id}')).toMatchObject([
      { body: { isDismissed: true } },
      { body: { isDismissed: false } },
    ]);
  });

  it('keeps a recommendation that cannot be dismissed offline', async () => {
    await screen.findByText('Room 614');
    app.setOnline(false);

    await pressButton('Dismiss Room 614');

    await screen.findByText('Can’t reach Morrow. Check your connection.');
    expect(screen.getByText('Jonas recommends')).toBeOnTheScreen();
  });
});

describe('News', () => {
  it('groups changes by recency', async () => {
    await app.renderScreen('CatalogChanges');

    for (const name of ['Today', 'Last 7 days']) expect(await findHeading(name)).toBeOnTheScreen();
  });

  it('opens the title of a change', async () => {
    await app.renderScreen('CatalogChanges');

    await pressButton(/Season 4 has a date/);

    expect(await findItemHeading('Fourth Floor Walk-Up')).toBeOnTheScreen();
  });

  it('filters trailers and opens one', async () => {
    await app.renderScreen('CatalogChanges');
    await screen.findByText('Tickets on sale');

    await pressControl('tab', 'Trailers');
    await pressButton('Watch the trailer for Perihelion');

    expect(screen.queryByText('Tickets on sale')).not.toBeOnTheScreen();
    expect(app.services.browser.openUrl).toHaveBeenCalledWith(TRAILER.trailerUrl);
  });

  it('leads from the empty state to For You', async () => {
    await app.renderScreen('CatalogChanges', {
      responses: { 'GET /catalog-changes': createCatalogChangePage([]) },
    });

    await pressButton('Find something to follow');

    expect(await screen.findByText('Popular and coming soon')).toBeOnTheScreen();
  });
});

describe.each([
  ['For You', 'GET /suggestions', 'Loved by friends'],
  ['News', 'GET /catalog-changes', 'Tickets on sale'],
])('%s without data', (tabName, requestLine, expectedText) => {
  it('retries after a failed request', async () => {
    const endFailure = app.requests.fail(requestLine, { status: 500 });
    await app.renderScreen('Brief');
    await openTab(tabName);
    await screen.findByText(/^Couldn’t load/);

    endFailure();
    await pressButton('Try again');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    await app.renderScreen('Brief');
    app.setOnline(false);
    await openTab(tabName);
    await screen.findByText('You are offline');

    app.setOnline(true);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

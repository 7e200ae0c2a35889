import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BriefBody } from '@/components/brief/brief-body';

import { createUser } from '../../../test/support/factories/accounts';
import {
  createAiredSeason,
  createCreator,
  createItem,
  createShow,
} from '../../../test/support/factories/catalog';
import { createSearchResults } from '../../../test/support/factories/lists';
import { enterText, pressButton, pressControl } from '../../../test/support/interactions';
import { createItemResponses } from '../../../test/support/item-responses';
import { setUpScreens } from '../../../test/support/screen-harness';

const UNAVAILABLE_FAILURE = { status: 503, code: 'search_unavailable' };
const SHOW = createShow('Halcyon Station', createAiredSeason(1, 2));
const BOOK = createItem('The Second Witness');
const ARTIST = createCreator('Juniper Vale');

const app = setUpScreens();

function renderBrief(results = createSearchResults([SHOW])) {
  return app.renderScreen('Brief', {
    responses: { ...createItemResponses([SHOW, BOOK]), 'GET /search': results },
  });
}

async function renderSearch(text: string, results?) {
  await renderBrief(results);
  await enterText('Quick Add', text);
}

it('does not render the brief again for a keystroke', async () => {
  await renderSearch('halc');
  await screen.findByText(SHOW.title);
  const { props: expectedProps } = screen.UNSAFE_getByType(BriefBody);

  fireEvent.changeText(screen.getByLabelText('Quick Add'), 'halcy');

  expect(screen.UNSAFE_getByType(BriefBody).props === expectedProps).toBe(true);
});

it('asks for a place after following an artist who tours', async () => {
  await renderSearch('juniper', createSearchResults([ARTIST]));
  app.api.setResponsesAfter('PUT /follows/creator/{id}', {
    'GET /creators/{id}': { ...ARTIST, isFollowed: true, otherEventCount: 6 },
  });

  await pressButton(`Follow ${ARTIST.name}`);

  expect(await screen.findByText('Want dates near you?')).toBeOnTheScreen();
});

it.each([
  ['a title', 'second witness', BOOK, BOOK.title],
  ['a creator', '  JUNIPER ', ARTIST, ARTIST.name],
  ['a link', 'https://www.tvmaze.com/shows/900001', SHOW, SHOW.title],
])('follows %s in one tap', async (_kind, text, target, name) => {
  const operation = `PUT /follows/{targetType}/${target.id}`;
  await renderSearch(text, createSearchResults([target]));
  app.api.setResponsesAfter(operation, {
    'GET /me': createUser({ followCount: 1 }),
    'GET /creators/{id}': { ...ARTIST, isFollowed: true },
    'GET /search': createSearchResults([{ ...target, isFollowed: true }]),
  });

  await pressButton(`Follow ${name}`);

  await app.api.waitForRequest(operation, { isFollowed: true });
  expect(await screen.findByText('1 of 25 free follows used')).toBeOnTheScreen();
  expect(screen.getByLabelText(`Unfollow ${name}`)).toBeOnTheScreen();
});

it('offers "I’m caught up" after following a show that has aired', async () => {
  await renderSearch('halcyon');
  await pressButton('Follow Halcyon Station');

  await pressButton('I’m caught up');

  await app.api.waitForRequest('PUT /items/halcyon-station/episode-marks', {
    episodeIds: ['s1e1', 's1e2'],
    isDone: true,
  });
});

it('asks for an event location after following a performer', async () => {
  const performer = createCreator('Wendell Achebe', { kind: 'performer' });
  app.api.setResponses({
    'GET /creators/{id}': { ...performer, isFollowed: true },
    'PUT /follows/creator/{id}': null,
  });
  await renderSearch('wendell', createSearchResults([performer]));
  await pressButton('Follow Wendell Achebe');

  await pressButton('Choose a place');

  expect(await screen.findByLabelText('Search for a city')).toBeOnTheScreen();
});

it('shows the credit that a provider requires beside its results', async () => {
  const credit = { name: 'Google Books', url: 'https://example.com/', notice: 'Powered by Google' };

  await renderSearch('witness', createSearchResults([BOOK], { credits: [credit] }));

  expect(await screen.findByText(credit.notice)).toBeOnTheScreen();
});

it('hides the tab bar while it is open', async () => {
  await renderSearch('halcyon');
  await waitFor(() => expect(screen.queryByText('For You')).not.toBeOnTheScreen());

  await pressButton('Done');

  expect(await screen.findByText('For You')).toBeOnTheScreen();
});

it('filters the results by category', async () => {
  await renderSearch('on', ({ query }) =>
    createSearchResults(query.category === 'book' ? [BOOK] : [SHOW, BOOK]),
  );
  await screen.findByText(SHOW.title);

  await pressControl('tab', 'Books');

  expect(await screen.findByText(BOOK.title)).toBeOnTheScreen();
  expect(screen.queryByText(SHOW.title)).not.toBeOnTheScreen();
});

it('shows local matches while the providers have not answered', async () => {
  app.requests.delay('GET /search?query=halcyon&scope=all');

  await renderSearch('halcyon');

  expect(await screen.findByText('Halcyon Station')).toBeOnTheScreen();
  expect(screen.getByLabelText('Searching')).toBeOnTheScreen();
});

it('replaces the results of unrelated text with a spinner', async () => {
  await renderSearch('halcyon');
  await screen.findByText('Halcyon Station');
  app.requests.delay('GET /search');

  await enterText('Quick Add', 'juniper');

  await waitFor(() => expect(screen.queryAllByText('Halcyon Station').length).toBe(0));
  expect(screen.getByLabelText('Searching')).toBeOnTheScreen();
});

it.each([
  ['refusal', UNAVAILABLE_FAILURE],
  ['timeout', { code: 'timeout' }],
])('keeps the text after a %s and retries it', async (_kind, failure) => {
  const restoreRequests = app.requests.fail('GET /search', failure);
  await renderSearch('halcyon');
  await screen.findByText('Search unavailable');

  restoreRequests();
  await pressButton('Try again');

  expect(await screen.findByText('Halcyon Station')).toBeOnTheScreen();
});

it('keeps local matches when the provider search fails', async () => {
  app.requests.fail('GET /search?query=halcyon&scope=all', UNAVAILABLE_FAILURE);

  await renderSearch('halcyon');

  expect(await screen.findByText('Halcyon Station')).toBeOnTheScreen();
  expect(await screen.findByText('Search unavailable')).toBeOnTheScreen();
});

it('names the categories whose provider failed', async () => {
  await renderSearch(
    'halcyon',
    createSearchResults([SHOW], { unavailableCategories: ['game', 'book'] }),
  );

  expect(await screen.findByText('Books and Games could not be searched.')).toBeOnTheScreen();
});

it('says that nothing matches', async () => {
  await renderSearch('zzzzqqq', createSearchResults([]));

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it.each([
  ['below the results', [SHOW]],
  ['instead of blaming the spelling', []],
])('names the categories that the server is not set up for, %s', async (_position, targets) => {
  await renderSearch('halcyon', createSearchResults(targets, { unconfiguredCategories: ['game'] }));

  expect(await screen.findByText(/This server isn’t set up for Games\./)).toBeOnTheScreen();
  expect(screen.queryByText(/spelling/)).not.toBeOnTheScreen();
});

it('says that a link is not supported', async () => {
  app.requests.fail('GET /search', { status: 422, code: 'link_unsupported' });

  await renderSearch('https://example.com/');

  expect(await screen.findByText('Morrow can’t read this link')).toBeOnTheScreen();
});

it('runs a search typed offline after reconnecting', async () => {
  await renderBrief();
  app.setOnline(false);
  await enterText('Quick Add', 'halcyon');
  await screen.findByText('Search needs a connection');

  app.setOnline(true);

  expect(await screen.findByText('Halcyon Station')).toBeOnTheScreen();
});

it('opens with the query parameter of the Brief route', async () => {
  await renderBrief();

  app.openLink('morrow://brief?query=halcyon');

  expect(await screen.findByLabelText('Follow Halcyon Station')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quick Add')).toHaveDisplayValue('halcyon');
});

it('says to wait past the search limit, and keeps local matches', async () => {
  app.requests.fail('GET /search?query=halcyon&scope=all', {
    status: 429,
    code: 'search_rate_limited',
  });

  await renderSearch('halcyon');

  await waitFor(() => {
    expect(screen.getByText(/You have searched a lot in the last minute/)).toBeOnTheScreen();
    expect(screen.getByText(SHOW.title)).toBeOnTheScreen();
  });
});

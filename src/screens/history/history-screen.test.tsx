import { act, screen } from '@testing-library/react-native';

import { createFollowMutation } from '@/lib/offline/mutations';

import { getSession } from '../../../test/support/alerts';
import { setWindow } from '../../../test/support/device';
import { createAiredSeason, createItem, createShow } from '../../../test/support/factories/catalog';
import { createHistoryEntry, createHistorySummary } from '../../../test/support/factories/history';
import { createCategoryCounts } from '../../../test/support/factories/lists';
import { createPerson } from '../../../test/support/factories/social';
import {
  enterText,
  findHeading,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';
import { renderItemScreen } from '../../../test/support/screen-states';
import { waitForSync } from '../../../test/support/tracking-screens';

const SET_DATE = 'PUT /items/{id}/completion-date';

const app = setUpScreens();
const book = createItem('Ember and Oath');
const undatedBook = createItem('How Rivers Think');

function renderHistory() {
  const entries = [createHistoryEntry(book, '2026-12-07'), createHistoryEntry(undatedBook, null)];
  return app.renderScreen('History', {
    responses: {
      'GET /history/summary': createHistorySummary({
        years: [2026],
        markCounts: { ...createCategoryCounts([]), tv: 1412 },
        topCoViewer: { person: createPerson('Sam'), episodeCount: 164, movieCount: 0 },
      }),
      'GET /history': ({ query }) => ({
        entries: query.filter === 'all' ? entries : [],
        nextOffset: null,
      }),
      [SET_DATE]: null,
    },
  });
}

it('opens on the totals of the latest year with a mark', async () => {
  await renderHistory();

  expect(await findHeading('December')).toBeOnTheScreen();
  expect(await screen.findByLabelText('1,412 episodes')).toBeOnTheScreen();
  expect(screen.getByText('164 episodes with Sam')).toBeOnTheScreen();
});

it('reports a failure once, and reloads the totals with the titles', async () => {
  const endFailure = app.requests.fail('GET /history', { status: 500 });
  await renderHistory();
  await findHeading('Couldn’t load your history');
  expect(screen.queryByText('Couldn’t load your totals')).not.toBeOnTheScreen();
  endFailure();

  await pressButton('Try again');

  expect(await screen.findByLabelText('1,412 episodes')).toBeOnTheScreen();
});

it('does not scale its title beside the year button at width 320', async () => {
  setWindow({ width: 320, fontScale: 2 });
  await renderHistory();

  expect(await findHeading('History')).toHaveProp('allowFontScaling', false);
});

it('shows unknown dates only in All time', async () => {
  await renderHistory();
  await findHeading('December');
  expect(screen.queryByText('Date unknown')).not.toBeOnTheScreen();

  await pressButton('Show all time');

  expect(await findHeading('Date unknown')).toBeOnTheScreen();
});

it('names the filter that has no entries', async () => {
  await renderHistory();

  await pressControl('tab', 'Loved');

  expect(await findHeading('No loved titles in 2026')).toBeOnTheScreen();
});

it('moves a title to another month while offline, and back with Undo', async () => {
  await renderHistory();
  await pressButton(`Change the date of ${book.title}`);
  act(() => app.services.connectivity.setOnline(false));

  await enterText('Date', '2026-03-04');
  await pressButton('Save date');
  expect(await findHeading('March')).toBeOnTheScreen();

  await pressButton('Undo');
  expect(await findHeading('December')).toBeOnTheScreen();
});

it('clears the date of one episode', async () => {
  const episodes = createAiredSeason(1, 1).map((episode) => ({
    ...episode,
    title: 'Pilot',
    isDone: true,
  }));
  await renderItemScreen(app, createShow('Night Desk', episodes), {
    'GET /items/{id}/completion-date': { date: '2025-03-04' },
    [SET_DATE]: null,
  });

  await pressButton(/Pilot/);
  await pressButton('4 Mar 2025');
  await pressButton('I don’t remember');

  await app.api.waitForRequest(SET_DATE, { date: null, episodeIds: [episodes[0].id] });
});

it('unfollows the chosen finished titles at the limit, then makes the refused follow', async () => {
  const newBook = createItem('The Second Witness');
  const endLimit = app.requests.fail('PUT /follows', { status: 403, code: 'follow_limit_reached' });
  await app.renderScreen('About', {
    user: { followCount: 25 },
    responses: {
      'GET /finished-follows': { items: [book, undatedBook] },
      'PUT /follows/item/{id}': null,
    },
  });
  await act(() => getSession(app).mutationQueue.enqueue(createFollowMutation(newBook, true)));
  await pressButton(/^Unfollow 2 finished titles/);
  endLimit();

  await pressControl('checkbox', undatedBook.title);
  await pressButton('Unfollow 1 title');

  await waitForSync(app);
  expect(app.api.listRequests('PUT /follows/item/{id}')).toMatchObject([
    { params: { id: book.id }, body: { isFollowed: false } },
    { params: { id: newBook.id }, body: { isFollowed: true } },
  ]);
});

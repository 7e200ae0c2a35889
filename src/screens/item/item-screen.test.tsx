import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as checkButtonModule from '@/components/ui/check-button';

import { setWindow } from '../../../test/support/device';
import {
  createAiredSeason,
  createCatalogLink,
  createCreator,
  createEpisode,
  createItem,
  createShow,
  createUpcomingMovie,
} from '../../../test/support/factories/catalog';
import { pressButton, pressControl } from '../../../test/support/interactions';
import { NOT_FOUND } from '../../../test/support/request-interceptor';
import { setUpScreens } from '../../../test/support/screen-harness';
import { renderItemScreen } from '../../../test/support/screen-states';
import { recordTimers } from '../../../test/support/timers';
import { findCheckbox, listHeadings, waitForSync } from '../../../test/support/tracking-screens';

const SHOW = createShow('Night Desk', createAiredSeason(1, 8), { isFollowed: true });
const TWO_SEASON_SHOW = createShow(
  'Black Pine County',
  [
    createEpisode(0, null, -200, { title: 'Making Black Pine' }),
    ...createAiredSeason(1, 2),
    ...createAiredSeason(2, 3),
  ],
  { isFollowed: true },
);
const BOOK = createItem('Ember and Oath', { isFollowed: true });
const REVIEW_DELAY_MS = 6500;
const MARK_OPERATION = 'PUT /items/{id}/episode-marks';

const app = setUpScreens();

it('offers "I’m caught up" after following a show that has aired', async () => {
  await renderItemScreen(app, { ...SHOW, isFollowed: false });

  await pressButton('Follow');
  await pressButton('I’m caught up');

  await screen.findByText('Caught up');
  await app.api.waitForRequest('PUT /follows/item/night-desk', { isFollowed: true });
  await app.api.waitForRequest(MARK_OPERATION, {
    episodeIds: SHOW.episodes.map(({ id }) => id),
    isDone: true,
  });
});

it('opens at the first unwatched season', async () => {
  const episodes = [
    ...createAiredSeason(1, 2, { isDone: true }),
    ...createAiredSeason(2, 2),
    ...createAiredSeason(3, 2),
  ];

  await renderItemScreen(app, createShow('The Salt Line', episodes, { isFollowed: true }));

  expect(await screen.findByRole('tab', { name: 'Season 2' })).toBeSelected();
});

describe('when the window becomes wide', () => {
  it('keeps the selected season', async () => {
    await renderItemScreen(app, TWO_SEASON_SHOW);
    await pressControl('tab', 'Specials');

    setWindow({ width: 800 });

    expect(await findCheckbox(/Making Black Pine/, false)).toBeOnTheScreen();
  });

  it.each([
    ['the overview', 'Recommend', 'Recommend Black Pine County'],
    ['an episode', /Episode 1\.2/, 'Episode 1.2'],
  ])('keeps a sheet of %s open', async (_source, buttonName, sheetTitle) => {
    await renderItemScreen(app, TWO_SEASON_SHOW);
    await pressButton(buttonName);
    const heading = await screen.findByRole('heading', { name: sheetTitle });

    setWindow({ width: 800 });

    expect(listHeadings()).toEqual([sheetTitle]);
    expect(heading).toBeOnTheScreen();
  });
});

it('re-renders only the marked episode and the one that it reveals', async () => {
  const renderCheckbox = jest.spyOn(checkButtonModule, 'CheckButton');
  await renderItemScreen(app, SHOW);
  await findCheckbox(/^S1 E8,/, false);
  renderCheckbox.mockClear();

  await pressControl('checkbox', /^S1 E1,/);
  await waitForSync(app);

  const codes = renderCheckbox.mock.calls.flatMap(
    ([props]) => props.accessibilityLabel.match(/^S1 E\d/) ?? [],
  );
  expect(codes).toEqual(['S1 E1', 'S1 E2']);
  renderCheckbox.mockRestore();
});

it('closes its menu when a link opens another screen', async () => {
  await renderItemScreen(app, SHOW);
  await pressButton('More options');
  await screen.findByText('Mute alerts');

  app.openLink('morrow://settings');

  await waitFor(() => expect(screen.queryByText('Mute alerts')).not.toBeOnTheScreen());
});

it('dismisses a toast when a sheet opens', async () => {
  await renderItemScreen(app, SHOW);
  await pressControl('checkbox', /^S1 E1,/);
  await screen.findByText('Undo');

  await pressButton('More options');

  await screen.findByText('Mute alerts');
  expect(screen.queryByText('Undo', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('keeps the earlier marks when marking a season is undone', async () => {
  await renderItemScreen(app, SHOW);
  await pressControl('checkbox', /^S1 E1,/);
  await screen.findByText('Seen 1 of 8');
  await pressButton('Mark season');
  await screen.findByText('7 episodes marked as watched');
  await waitForSync(app);
  const { mutationId } = app.api.listRequests(MARK_OPERATION).at(-1).body;
  app.setOnline(false);

  fireEvent.press(await screen.findByText('Undo'));

  await screen.findByText('Seen 1 of 8');
  app.setOnline(true);
  await app.api.waitForRequest(`POST /mutations/${mutationId}/undo`);
});

it('adds and removes no button when an episode is marked out of order', async () => {
  const countButtons = () =>
    screen.getAllByRole('button', { name: /Episode|Mark|caught up/ }).length;
  await renderItemScreen(app, SHOW);
  await findCheckbox(/^S1 E8,/, false);
  const buttonCount = countButtons();

  await pressControl('checkbox', /^S1 E4,/);

  await screen.findByText('Seen 1 of 8');
  expect(countButtons()).toBe(buttonCount);
});

it('marks across seasons from the sheet of an episode', async () => {
  await renderItemScreen(app, TWO_SEASON_SHOW);
  await pressControl('tab', 'Season 2');

  await pressButton(/Episode 2\.2/);
  await pressButton(/Mark up to here/);

  await app.api.waitForRequest(MARK_OPERATION, {
    episodeIds: ['s1e1', 's1e2', 's2e1', 's2e2'],
    isDone: true,
  });
});

it('marks a book as read', async () => {
  await renderItemScreen(app, BOOK);

  await pressControl('checkbox', 'Mark as read');

  await findCheckbox('Read', true);
  await app.api.waitForRequest('PUT /items/ember-and-oath/mark', { isDone: true });
});

it('loves a title', async () => {
  await renderItemScreen(app, BOOK);

  await pressButton('Love');

  await app.api.waitForRequest('PUT /items/ember-and-oath/love', { isLoved: true });
});

it('shows that a follow is muted', async () => {
  await renderItemScreen(app, { ...BOOK, isMuted: true });

  expect(await screen.findByText('Muted')).toBeOnTheScreen();
});

it('says that the work of a followed creator is already in the brief', async () => {
  const creators = [createCreator('Juniper Vale', { isFollowed: true })];

  await renderItemScreen(
    app,
    createUpcomingMovie('Slow Weather', 7, {
      category: 'music',
      creators,
      briefCreatorIds: ['juniper-vale'],
    }),
  );

  expect(await screen.findByText(/^You follow Juniper Vale/)).toBeOnTheScreen();
});

it('opens the only streaming service in its own app', async () => {
  const link = createCatalogLink('stream', 'Streamly');
  await renderItemScreen(app, { ...SHOW, links: [link] });

  fireEvent.press(screen.getByLabelText('Streamly'));

  expect(app.services.browser.openExternalUrl).toHaveBeenCalledWith(link.url);
});

it('opens a where-to-watch link in the in-app browser', async () => {
  const link = createCatalogLink('rent', 'Streamly');
  await renderItemScreen(app, { ...SHOW, links: [link] });

  fireEvent.press(await screen.findByText('Streamly'));

  expect(app.services.browser.openUrl).toHaveBeenCalledWith(link.url);
});

it('names no service on a main button that could only open the page of offers', async () => {
  const link = {
    ...createCatalogLink('stream', 'Streamly'),
    isSubscribed: true,
    isOffersPage: true,
  };
  await renderItemScreen(app, { ...SHOW, links: [link] });

  expect(screen.getByRole('button', { name: 'Where to watch' })).toBeOnTheScreen();
  expect(await screen.findByText('Stream · You have it · via TMDB')).toBeOnTheScreen();
});

it('asks for a store rating after a finished show', async () => {
  await renderItemScreen(app, { ...SHOW, lifecycle: 'ended' });
  const fireTimer = recordTimers('setTimeout');

  await pressButton('Mark season');
  await waitForSync(app);
  fireTimer(REVIEW_DELAY_MS);

  await waitFor(() => expect(app.services.storeReview.requestCount).toBe(1));
});

it('mounts under 60 rows of a season with 1,000 episodes', async () => {
  await renderItemScreen(
    app,
    createShow('Night Desk', createAiredSeason(1, 1000), { isFollowed: true }),
  );

  await screen.findByText('Seen 0 of 1000');
  expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(60);
});

it('loads the details on "Try again" after a failure', async () => {
  const stopFailing = app.requests.fail('GET /items', { status: 500 });
  await app.renderScreen('Item', {
    params: { itemId: BOOK.id },
    responses: { 'GET /items/{id}': BOOK },
  });
  await screen.findByText('Couldn’t load the details');

  stopFailing();
  await pressButton('Try again');

  expect(await screen.findByText(BOOK.synopsis)).toBeOnTheScreen();
});

it('says that an unknown title was not found', async () => {
  app.requests.fail('GET /items', NOT_FOUND);

  await app.renderScreen('Item', { params: { itemId: 'unknown' } });

  expect(await screen.findByText('Title not found')).toBeOnTheScreen();
});

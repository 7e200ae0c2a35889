import { screen, waitFor } from '@testing-library/react-native';

import { returnToForeground } from '../../../test/support/device';
import { createAiredSeason, createItem, createShow } from '../../../test/support/factories/catalog';
import { pressControl } from '../../../test/support/interactions';
import { createItemResponses } from '../../../test/support/item-responses';
import { setUpScreens } from '../../../test/support/screen-harness';
import {
  findCheckbox,
  openItem,
  openMyList,
  waitForOfflineData,
  waitForSync,
} from '../../../test/support/tracking-screens';

const SHOW = createShow('Night Desk', createAiredSeason(1, 8), { isFollowed: true });
const COPY_PREFIX = 'GET /offline-copies';
/** The request for Up Next and the TV list starts with another parameter. */
const LATER_COPY_PREFIX = `${COPY_PREFIX}?categories=movie`;

const app = setUpScreens();

function renderBrief(items = [SHOW]) {
  return app.renderScreen('Brief', { responses: createItemResponses(items) });
}

function listCopyLines(prefix = COPY_PREFIX) {
  return app.requests.lines.filter((line) => line.startsWith(prefix));
}

function createShows(showCount: number) {
  return Array.from({ length: showCount }, (_, index) =>
    createShow(`Show ${index}`, createAiredSeason(1, 1), { isFollowed: true }),
  );
}

it.each([
  [25, 2],
  [100, 5],
])('stores %i shows with every list in %i requests', async (showCount, expectedRequestCount) => {
  const shows = createShows(showCount);

  await renderBrief(shows);

  await waitForOfflineData(
    app,
    shows.map(({ id }) => `"${id}"`),
  );
  expect(listCopyLines()).toHaveLength(expectedRequestCount);
});

it('asks for no more copies after a request that got no response', async () => {
  app.requests.fail(COPY_PREFIX, { code: 'timeout' });

  await renderBrief();

  await waitFor(() => expect(listCopyLines()).toHaveLength(1));
  await waitForSync(app);
  expect(listCopyLines()).toHaveLength(1);
});

it('resumes on foreground although My List, behind a title, has an earlier timeout', async () => {
  const stopFailing = app.requests.fail('GET /', { code: 'timeout' });
  await app.renderScreen('MyList', { responses: createItemResponses([SHOW]) });
  await waitForSync(app);
  stopFailing();
  await openItem(app, SHOW);

  returnToForeground();

  await waitFor(() => expect(listCopyLines(LATER_COPY_PREFIX)).toHaveLength(1));
});

it('opens My List without waiting for its first copy', async () => {
  app.requests.delay(COPY_PREFIX);
  await renderBrief();
  await waitFor(() => expect(listCopyLines()).toHaveLength(1));

  await openMyList();

  expect(await screen.findByText('Seen 0 of 8')).toBeOnTheScreen();
});

it('switches category without waiting for its first copy', async () => {
  const movie = createItem('Heist at Noon', { category: 'movie', isFollowed: true });
  app.requests.delay(LATER_COPY_PREFIX);
  await renderBrief([SHOW, movie]);
  await waitFor(() => expect(listCopyLines(LATER_COPY_PREFIX)).toHaveLength(1));
  await openMyList();

  await pressControl('tab', /^Movies/);

  expect(await screen.findByText('Heist at Noon')).toBeOnTheScreen();
});

it('opens a show without waiting for its first copy', async () => {
  app.requests.delay(LATER_COPY_PREFIX);
  await renderBrief();
  await waitFor(() => expect(listCopyLines(LATER_COPY_PREFIX)).toHaveLength(1));

  await openItem(app, SHOW);

  expect(await findCheckbox(/^S1 E1,/, false)).toBeOnTheScreen();
});

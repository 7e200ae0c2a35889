import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { DeviceEventEmitter, KeyboardAvoidingView, StyleSheet } from 'react-native';

import { MAX_SERVER_ERROR_COUNT } from '@/lib/offline/replay';

import { getSession } from '../../../test/support/alerts';
import { createAiredSeason, createItem, createShow } from '../../../test/support/factories/catalog';
import {
  createDoubleTap,
  findButton,
  pressButton,
  pressControl,
  pullToRefresh,
} from '../../../test/support/interactions';
import { createItemResponses } from '../../../test/support/item-responses';
import { setUpScreens } from '../../../test/support/screen-harness';
import { renderMyList } from '../../../test/support/screen-states';
import {
  fillQueue,
  findCheckbox,
  openItem,
  restartOffline,
  waitForOfflineData,
  waitForSync,
} from '../../../test/support/tracking-screens';

const SHOW = createShow('Night Desk', createAiredSeason(1, 8));
const MARK_OPERATION = 'PUT /items/night-desk/episode-marks';

const app = setUpScreens();

async function storeOfflineData(item, showIds: string[] = []) {
  await app.renderScreen('Brief', { responses: createItemResponses([item]) });
  await waitForOfflineData(app, showIds);
}

it('caches a mark from another device once My List shows it', async () => {
  await renderMyList(app, [SHOW]);
  const episodes = SHOW.episodes.map((episode) => ({ ...episode, isDone: episode.number === 1 }));
  app.api.setResponses(
    createItemResponses([createShow(SHOW.title, episodes, { isFollowed: true })]),
  );
  pullToRefresh();
  await screen.findByText('Seen 1 of 8');
  await waitForSync(app);
  app.setOnline(false);

  await pressButton(/^Night Desk/);

  expect(await findCheckbox(/^S1 E1,/, true)).toBeOnTheScreen();
});

it('marks a movie whose details were never loaded', async () => {
  await storeOfflineData(createItem('Heist at Noon', { category: 'movie', isFollowed: true }));
  await restartOffline(app);
  await pressButton(/^Heist at Noon/);

  await pressControl('checkbox', 'Mark as watched');
  await findCheckbox('Watched', true);
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Watched/ })).toBeOnTheScreen();
});

it('lists a title that was followed offline', async () => {
  await storeOfflineData(SHOW);
  await openItem(app, SHOW);
  await waitForOfflineData(app, [SHOW.id]);
  app.setOnline(false);

  await pressButton('Follow');
  await restartOffline(app);

  await screen.findByText('Seen 0 of 8');
  expect(screen.getByRole('tab', { name: 'TV 1' })).toBeOnTheScreen();
});

it('names the title of a refused change and reverts it', async () => {
  await renderMyList(app, [SHOW]);
  app.requests.fail('PUT /items', { status: 409, code: 'episode_not_aired' });

  await pressButton('Mark S1 E1 of Night Desk as watched');

  await screen.findByText('Couldn’t update Night Desk. This episode has not aired yet.');
  expect(screen.getByText('Seen 0 of 8')).toBeOnTheScreen();
});

it('does not confirm a mark that a full queue refuses', async () => {
  await storeOfflineData({ ...SHOW, isFollowed: true }, [SHOW.id]);
  await restartOffline(app);
  await fillQueue(app);
  jest.mocked(impactAsync).mockClear();

  await pressButton('Mark S1 E1 of Night Desk as watched');

  await screen.findByText(/Couldn’t update Night Desk. Too many changes are waiting/);
  expect(screen.queryByText('S1 E1 marked as watched')).not.toBeOnTheScreen();
  expect(impactAsync).not.toHaveBeenCalled();
});

it('marks one episode for a double tap on the row’s check', async () => {
  await renderMyList(app, [SHOW]);
  const [firstTap, secondTap] = createDoubleTap();

  fireEvent.press(await findButton(/^Mark S1 E1/), firstTap);
  fireEvent.press(await findButton(/^Mark S1 E2/), secondTap);
  await waitForSync(app);

  expect(app.api.listRequests(MARK_OPERATION)).toHaveLength(1);
});

it('does not call status 500 offline', async () => {
  await renderMyList(app, [SHOW]);
  app.requests.fail('PUT /items', { status: 500 });

  await pressButton('Mark S1 E1 of Night Desk as watched');

  expect(await screen.findByText('Server problem')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

async function failTwoMarks() {
  await renderMyList(app, [SHOW]);
  const { mutationQueue } = getSession(app);
  const stopFailing = app.requests.fail('PUT /items', { status: 500 });
  await pressButton('Mark S1 E1 of Night Desk as watched');
  await pressButton('Mark S1 E2 of Night Desk as watched');
  for (let attempt = 0; attempt < MAX_SERVER_ERROR_COUNT; attempt++) await mutationQueue.drain();
  await screen.findByText('2 changes didn’t sync');
  return stopFailing;
}

it('keeps the screen above the keyboard while the failed changes push it down', async () => {
  await failTwoMarks();
  const screenView = screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
  const fireLayout = (view, height) =>
    fireEvent(view, 'layout', { persist: jest.fn(), nativeEvent: { layout: { y: 0, height } } });
  fireLayout(screen.getByText('2 changes didn’t sync'), 120);
  fireLayout(screenView, 724);

  await act(async () => {
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 544, height: 300 } });
  });

  expect(StyleSheet.flatten(screenView.props.style).paddingBottom).toBe(300);
});

it('offers a retry for the changes of a title that the server keeps failing on', async () => {
  const stopFailing = await failTwoMarks();

  stopFailing();
  await pressButton('Retry');

  await app.api.waitForRequest(MARK_OPERATION, { episodeIds: ['s1e2'], isDone: true });
  expect(app.api.listRequests(MARK_OPERATION)).toHaveLength(2);
});

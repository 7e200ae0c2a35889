import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { markEpisodes } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { getCachedItem } from '@/lib/offline/queries';
import { MAX_SERVER_ERROR_COUNT } from '@/lib/offline/replay';

import { setUpApp } from './support/app-harness';
import { pressButton, pressControl } from './support/interactions';
import { START_TIME } from './support/start-time';
import { fetchItem } from './support/tracking';
import {
  fillQueue,
  findCheckbox,
  launchFollowing,
  openMyList,
  openItem,
  restartOffline,
  waitForWatchedCount,
} from './support/tracking-screens';

const app = setUpApp();

it('marks the next episode repeatedly and keeps the marks through a restart', async () => {
  const { client } = await launchFollowing(app, ['Night Desk']);
  await restartOffline(app);

  for (const number of [1, 2, 3]) await pressButton(`Mark S1 E${number} of Night Desk as watched`);
  await restartOffline(app);

  await screen.findByText('Seen 3 of 8');
  app.setOnline(true);
  await waitForWatchedCount(client, 3);
});

it('caches a mark from another device once My List shows it', async () => {
  const { client, items } = await launchFollowing(app, ['Night Desk']);
  const { queryClient } = await app.runtime.sessionManager.getSession();
  const [{ id, episodes }] = items;
  await markEpisodes({
    client,
    path: { id },
    body: {
      episodeIds: [episodes[0].id],
      isDone: true,
      mutationId: randomUUID(),
      updatedAt: START_TIME,
    },
  });
  await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.myList });

  await openMyList();

  await waitFor(() => expect(getCachedItem(queryClient, id).episodes[0].isDone).toBe(true));
});

it('marks a movie whose details were never loaded', async () => {
  await launchFollowing(app, ['Heist at Noon']);
  await restartOffline(app);
  await pressButton(/^Heist at Noon/);

  await pressControl('checkbox', 'Mark as watched');
  await findCheckbox('Watched', true);
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Watched/ })).toBeOnTheScreen();
});

it('lists a title that was followed offline', async () => {
  const { client } = await launchFollowing(app, []);
  await openItem(app, await fetchItem(client, 'Night Desk'));
  app.setOnline(false);

  await pressButton('Follow');
  await restartOffline(app);

  await screen.findByText('Seen 0 of 8');
  expect(screen.getByRole('tab', { name: 'TV 1' })).toBeOnTheScreen();
});

it('names the title of a refused change and reverts it', async () => {
  await launchFollowing(app, ['Night Desk']);
  await openMyList();
  app.requests.fail('PUT /items', { status: 409, code: 'episode_not_aired' });

  await pressButton('Mark S1 E1 of Night Desk as watched');

  await screen.findByText('Couldn’t update Night Desk. This episode has not aired yet.');
  expect(screen.getByText('Seen 0 of 8')).toBeOnTheScreen();
});

it('does not confirm a mark that a full queue refuses', async () => {
  await launchFollowing(app, ['Night Desk']);
  await restartOffline(app);
  await fillQueue(app);

  await pressButton('Mark S1 E1 of Night Desk as watched');

  await screen.findByText(/Couldn’t update Night Desk. Too many changes are waiting/);
  expect(screen.queryByText('S1 E1 marked as watched')).toBeNull();
});

it('offers a retry for a change that the server keeps failing on', async () => {
  const { client } = await launchFollowing(app, ['Night Desk']);
  const { mutationQueue } = await app.runtime.sessionManager.getSession();
  await openMyList();
  const stopFailing = app.requests.fail('PUT /items', { status: 500 });
  await pressButton('Mark S1 E1 of Night Desk as watched');
  for (let attempt = 0; attempt < MAX_SERVER_ERROR_COUNT; attempt++) await mutationQueue.drain();
  await screen.findByText('1 change didn’t sync');

  stopFailing();
  await pressButton('Retry');

  await waitForWatchedCount(client, 1);
});

it('keeps the queue of an expired session for the same account only', async () => {
  const { client, email } = await launchFollowing(app, ['Night Desk']);
  await openMyList();
  const stopFailing = app.requests.fail('PUT /items', { status: 401, code: 'unauthenticated' });
  await pressButton('Mark S1 E1 of Night Desk as watched');
  await screen.findByLabelText('Email address');
  stopFailing();
  app.terminate();

  const otherAccount = await app.launchSignedIn();
  await openMyList();
  await screen.findByText('No shows yet');
  await waitForWatchedCount(otherAccount.client, 0);
  await waitForWatchedCount(client, 0);
  app.terminate();

  await app.launchSignedIn(email);
  await waitForWatchedCount(client, 1);
});

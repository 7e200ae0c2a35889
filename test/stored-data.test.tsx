import { screen, waitFor } from '@testing-library/react-native';

import { createApiClient } from '@/lib/api/api-client';
import { createSession, getCurrentUser } from '@/lib/api/generated';

import STORED_ROWS from './fixtures/storage-1.0.0.json';
import { TEST_LOCALE } from './support/accounts';
import { setUpApp } from './support/app-harness';
import { fetchItem, followItem } from './support/tracking';
import { openMyList, waitForSync } from './support/tracking-screens';

// The fixture is what release 1.0.0 stored on a phone that queued one write of every kind offline.
const STORED_AT = '2038-01-10T08:01:00Z';
const STORED_CREDENTIALS = JSON.parse(STORED_ROWS.credentials);

const app = setUpApp();
let account;

function parseStoredRow(key) {
  return JSON.parse(STORED_ROWS[`account/${STORED_CREDENTIALS.userId}/${key}`]);
}

/** Pairs each stored id with the one that the test server gave to the same item or episode. */
async function listCatalogReplacements() {
  const replacements = [];
  for (const { mutation } of parseStoredRow('mutation-queue').state.entries) {
    const { id, episodes } = await fetchItem(account.client, mutation.title);
    replacements.push([mutation.targetId, id]);
    for (const [index, episode] of episodes.entries()) {
      const storedShow = parseStoredRow(`query-cache/["item","${mutation.targetId}"]`).state.data;
      replacements.push([storedShow.episodes[index].id, episode.id]);
    }
  }
  return replacements;
}

async function restoreStorage() {
  const token = await app.devServer.createSignInToken(account.email);
  const { data: session } = await createSession({
    client: createApiClient(app.services),
    body: { token, ...TEST_LOCALE },
  });
  const replacements = [
    [STORED_CREDENTIALS.userId, account.id],
    [STORED_CREDENTIALS.sessionToken, session.sessionToken],
    // The cache expires by the system clock.
    [parseStoredRow('query-cache').timestamp, Date.now()],
    ...(await listCatalogReplacements()),
  ];

  let json = JSON.stringify(STORED_ROWS);
  for (const [storedValue, value] of replacements) json = json.replaceAll(storedValue, value);
  for (const [key, value] of Object.entries(JSON.parse(json)))
    await app.services.storage.setItem(key, value);
}

beforeEach(async () => {
  account = await app.createAccount();
  for (const title of ['Halcyon Station', 'Heist at Noon']) await followItem(account.client, title);
  await app.setClock(STORED_AT);
  await restoreStorage();
  app.setOnline(false);
  await app.launch();
});

it('shows the cached brief with the queued follow and answer applied', async () => {
  expect(await screen.findAllByText('Halcyon Station')).not.toHaveLength(0);
  expect(screen.getByText('Perihelion')).toBeOnTheScreen();
  expect(screen.queryByText('Did you watch Halcyon Station?')).not.toBeOnTheScreen();
});

it('shows the cached list with the queued marks applied', async () => {
  await openMyList();

  expect(await screen.findByText('Seen 2 of 13')).toBeOnTheScreen();
});

it('restores the alerts and the calendar setting', async () => {
  const { alertSync, calendarSync } = await app.runtime.sessionManager.getSession();
  const listSendTimes = ({ alerts }) => alerts.map((alert) => alert.sendAt);

  expect(listSendTimes(alertSync.store.getState())).toEqual(
    listSendTimes(parseStoredRow('alerts').state),
  );
  expect(calendarSync.store.getState().isEnabled).toBe(true);
});

it('sends every queued write and the pending setting once online', async () => {
  const { client } = account;

  app.setOnline(true);
  await waitForSync(app);

  const { episodes } = await fetchItem(client, 'Halcyon Station');
  expect(episodes.filter((episode) => episode.isDone)).toMatchObject([
    { season: 1, number: 1 },
    { season: 3, number: 1 },
  ]);
  expect(await fetchItem(client, 'Heist at Noon')).toMatchObject({
    isMuted: true,
    progress: { isFinished: true, isLoved: true },
  });
  expect((await fetchItem(client, 'Perihelion')).isFollowed).toBe(true);
  await waitFor(async () => expect((await getCurrentUser({ client })).data.digest).toBe('monthly'));
});

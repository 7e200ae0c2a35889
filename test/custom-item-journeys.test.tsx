import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { getMyList, listAlerts, putCustomItem } from '@/lib/api/generated';

import { listPendingAlerts } from './support/alerts';
import { setUpApp } from './support/app-harness';
import { enterText, findButton, pressButton, pressControl } from './support/interactions';
import { getLocalDate } from './support/start-time';
import { openItem, waitForOfflineData, waitForSync } from './support/tracking-screens';

const TITLE = 'Ash and Oath';

const app = setUpApp();

async function pickDay(dayCount: number) {
  await pressButton(/^Date/);
  await enterText('Date', getLocalDate(dayCount));
  await pressButton('Use this date');
}

async function listItems(client, category) {
  const { data } = await getMyList({ client, query: { category } });
  return data.entries.map(({ item }) => item);
}

async function launchWithCustomItem(fields) {
  const { client } = await app.launchSignedIn();
  const id = randomUUID();
  const body = { mutationId: id, updatedAt: new Date(0).toISOString(), ...fields };
  await putCustomItem({ client, path: { id }, body });
  return { client, id };
}

it('creates, opens and edits a custom item offline, with its alert', async () => {
  const { client } = await app.launchSignedIn();
  await waitForOfflineData(app);
  app.setOnline(false);
  await enterText('Quick Add', TITLE);
  await pressButton('Wait for it anyway');
  await pickDay(3);
  await pressButton('Add to My List');

  await pressButton(new RegExp(TITLE));
  await pressButton('Edit');
  await pressControl('radio', 'Book');
  await enterText('Author', 'Sunniva Marrack');
  await pickDay(5);
  await pressButton('Save');

  await screen.findByText('By Sunniva Marrack');
  expect(screen.queryByText('Recommend')).not.toBeOnTheScreen();
  const listReleaseAlerts = () => listPendingAlerts(app).filter(({ kind }) => kind === 'release');
  await waitFor(() => expect(listReleaseAlerts()).toMatchObject([{ localDate: getLocalDate(5) }]));
  const [{ dedupeKey, sendAt, expiresAt }] = listReleaseAlerts();
  app.setOnline(true);
  await waitForSync(app);
  expect(await listItems(client, 'book')).toMatchObject([
    { title: TITLE, subtitle: 'Sunniva Marrack' },
  ]);
  expect((await listAlerts({ client })).data.alerts).toContainEqual(
    expect.objectContaining({ dedupeKey, sendAt, expiresAt }),
  );
});

it('deletes a custom item and restores it with Undo', async () => {
  const { client, id } = await launchWithCustomItem({ category: 'book', title: TITLE });
  await openItem(app, { id, title: TITLE });
  await pressControl('switch', 'Keep looking');

  await pressButton('Delete this title');
  await waitForSync(app);
  expect(await listItems(client, 'book')).toEqual([]);
  await pressButton('Undo');

  await findButton(new RegExp(TITLE));
  await waitForSync(app);
  expect(await listItems(client, 'book')).toMatchObject([
    { id, customItem: { isSearchEnabled: false } },
  ]);
});

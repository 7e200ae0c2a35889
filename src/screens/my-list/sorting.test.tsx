import { screen, waitFor } from '@testing-library/react-native';

import { createItem } from '../../../test/support/factories/catalog';
import { createListEntry, createMyListPage } from '../../../test/support/factories/lists';
import { findButton, pressButton, pressControl } from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';

function createEntry(title, followedAt) {
  return createListEntry(createItem(title, { category: 'tv' }), { group: 'aired', followedAt });
}

const ENTRIES = [
  createEntry('Zinc Road', '2038-01-02T00:00:00Z'),
  createEntry('The Birch Road', '2038-01-01T00:00:00Z'),
  createEntry('Cove Road', '2038-01-03T00:00:00Z'),
];

const app = setUpScreens();

async function renderList(getPage) {
  await app.renderScreen('MyList', {
    responses: { 'GET /my-list': getPage, 'GET /items/{id}': ENTRIES[0].item },
  });
  await waitFor(async () =>
    expect((await app.services.storage.getAllKeys()).join()).toContain('"my-list","tv"'),
  );
}

async function selectSort(label) {
  await pressButton('Sort');
  await pressControl('radio', label);
}

function getLongListPage({ query }) {
  const entries = query.sort === 'title' ? [createEntry('Ash Road', null)] : ENTRIES;
  const pendingPage = new Promise(() => undefined);
  return query.offset === '0' ? createMyListPage(entries, { nextOffset: 100 }) : pendingPage;
}

it.each([
  ['A to Z', ['The Birch Road', 'Cove Road', 'Zinc Road']],
  ['Recently added', ['Cove Road', 'Zinc Road', 'The Birch Road']],
])(
  'keeps the grid and the order %s after a restart without a network',
  async (label, expectedTitles) => {
    await renderList(() => createMyListPage(ENTRIES));
    app.setOnline(false);
    await selectSort(label);
    await pressButton('Show as grid');

    await app.restart();

    await findButton('Show as list');
    const titles = await screen.findAllByText(/ Road$/);
    expect(titles.map(({ props }) => props.children)).toEqual(expectedTitles);
  },
);

it('asks the server to sort a list that has further pages', async () => {
  await renderList(getLongListPage);

  await selectSort('A to Z');

  expect(await screen.findByText('Ash Road')).toBeOnTheScreen();
});

it('says that only the stored part of a long list is sorted offline', async () => {
  await renderList(getLongListPage);
  app.setOnline(false);

  await selectSort('A to Z');

  expect(await screen.findByText(/saved on this phone were sorted/)).toBeOnTheScreen();
});

import type { Page } from '@playwright/test';

import { fetchCreator } from '../test/support/creators';
import { clickButton, clickTab } from './support/interactions';
import { getRow, getRowTop, scrollRowToTop } from './support/list-rows';
import { PHONE_VIEWPORT } from './support/settings';
import { expect, test } from './support/shared-page';

const ROW_COUNT = 1000;
const UNPAGED_ROW_COUNT = 80;

/** Answers `urlPattern` with a page of `ROW_COUNT` rows, which `createFields` builds from the real response. */
function routeLongList(page: Page, urlPattern: string | RegExp, createFields) {
  return page.route(urlPattern, async (route) => {
    const url = new URL(route.request().url());
    const offset = Number(url.searchParams.get('offset'));
    const limit = Number(url.searchParams.get('limit') ?? UNPAGED_ROW_COUNT);
    url.searchParams.delete('offset');
    const body = await (await route.fetch({ url: url.href })).json();

    const length = Math.min(limit, ROW_COUNT - offset);
    const rowNumbers = Array.from({ length }, (_, index) => offset + index + 1);
    const nextOffset = offset + length < ROW_COUNT ? offset + length : null;
    await route.fulfill({ json: { ...body, ...createFields(body, rowNumbers), nextOffset } });
  });
}

function copyItem(item, rowNumber: number) {
  return { ...item, id: `item-${rowNumber}`, title: `Title ${rowNumber}` };
}

function copyRow(row, rowNumber: number) {
  return { ...row, id: rowNumber, item: copyItem(row.item, rowNumber) };
}

const LISTS = [
  {
    name: 'My List',
    urlPattern: /my-list\?.*category=tv/,
    createFields: ({ entries }, rowNumbers) => ({
      entries: rowNumbers.map((rowNumber) => copyRow(entries[0], rowNumber)),
    }),
  },
  {
    name: 'For You',
    urlPattern: '**/api/v1/suggestions',
    createFields: ({ recommendations }, rowNumbers) => ({
      popularItems: rowNumbers.map((rowNumber) => copyItem(recommendations[0].item, rowNumber)),
    }),
  },
  {
    name: 'News',
    urlPattern: '**/api/v1/catalog-changes?*',
    createFields: ({ changes }, rowNumbers) => ({
      changes: rowNumbers.map((rowNumber) => copyRow(changes[rowNumber % 2], rowNumber)),
    }),
  },
];

for (const { name, urlPattern, createFields } of LISTS) {
  test(`${name} keeps its 40th item at the top from 390 to 800 wide and back`, async ({
    app,
    page,
  }) => {
    await routeLongList(page, urlPattern, createFields);
    await app.disableOfflineCopies();
    await app.launchSignedIn('maya@example.com');
    await page.getByText(name, { exact: true }).click();
    await scrollRowToTop(page, 40);
    const expectedTop = await getRowTop(page, 40);

    await page.setViewportSize({ ...PHONE_VIEWPORT, width: 800 });
    await expect.poll(() => getRowTop(page, 40)).toBeCloseTo(expectedTop, -1);
    expect(await getRowTop(page, 39)).toBeCloseTo(expectedTop, -1);

    await page.setViewportSize(PHONE_VIEWPORT);
    await expect.poll(() => getRowTop(page, 40)).toBeCloseTo(expectedTop, -1);
  });
}

test('My List keeps its position behind a title, and no other category takes it', async ({
  app,
  page,
}) => {
  await routeLongList(page, /my-list\?.*category=(tv|movie)/, LISTS[0].createFields);
  await app.disableOfflineCopies();
  await app.launchSignedIn('maya@example.com');
  await clickButton(page, 'My List');
  await scrollRowToTop(page, 40);
  const expectedTop = await getRowTop(page, 40);

  await getRow(page, 41).click();
  await clickButton(page, 'Back');
  await expect.poll(() => getRowTop(page, 40)).toBeCloseTo(expectedTop, -1);

  await clickTab(page, /^Movies/);
  await page.setViewportSize({ ...PHONE_VIEWPORT, width: 800 });
  expect(await getRowTop(page, 1)).toBeGreaterThan(0);
});

test('the Creator page loads 1,000 works by page and mounts only those near the viewport', async ({
  app,
  page,
}) => {
  await routeLongList(page, '**/api/v1/creators/*', ({ releasedWorks }, rowNumbers) => ({
    releasedWorks: rowNumbers.map((rowNumber) => copyItem(releasedWorks[0], rowNumber)),
  }));
  const { client } = await app.launchSignedIn();
  await app.openLink(`morrow://creators/${(await fetchCreator(client, 'Imogen Achterberg')).id}`);
  await expect(getRow(page, 1)).toBeVisible();

  await scrollRowToTop(page, 150);

  expect(await page.getByText(/^Title \d+$/).count()).toBeLessThan(50);
});

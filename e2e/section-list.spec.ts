import { lightFormat } from 'date-fns';

import { createBriefEntry, createBriefPage } from '../test/support/factories/brief';
import { getRow, getRowTop, scrollRowToTop } from './support/list-rows';
import { completeLayout } from './support/page-clock';
import { PHONE_VIEWPORT, START_TIME } from './support/settings';
import { expect, test } from './support/shared-page';

const ENTRY_COUNT = 500;
const WIDE_VIEWPORT = { width: 800, height: 844 };
const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };

// Albums have square covers, so the rows differ in height.
const entries = Array.from({ length: ENTRY_COUNT }, (_, index) =>
  createBriefEntry(`Title ${index + 1}`, '2027-03-01', {
    category: index % 3 === 0 ? 'music' : 'book',
  }),
);

/** Opens a brief whose section `sectionName` pages through `entries`. */
async function launchWithEntries({ app, page }, sectionName, otherSections = {}) {
  await page.route('**/api/v1/brief?*', (route) => {
    const parameters = new URL(route.request().url()).searchParams;
    const startIndex = Number(parameters.get('offset'));
    const endIndex = startIndex + Number(parameters.get('limit'));
    const json = createBriefPage(lightFormat(START_TIME, 'yyyy-MM-dd'), {
      ...otherSections,
      [sectionName]: entries.slice(startIndex, endIndex),
      nextOffset: endIndex < ENTRY_COUNT ? endIndex : null,
    });
    json.totalCounts[sectionName] = ENTRY_COUNT;
    return route.fulfill({ json });
  });
  await app.launchSignedIn();
  await expect(getRow(page, 1)).toBeVisible();
}

test('a long list has two columns from a width of 600 and mounts only nearby rows', async ({
  app,
  page,
}) => {
  await launchWithEntries({ app, page }, 'laterReleases');

  await page.setViewportSize({ width: 599, height: 844 });
  expect(await getRowTop(page, 2)).toBeGreaterThan(await getRowTop(page, 1));

  await page.setViewportSize({ width: 600, height: 844 });
  expect(await getRowTop(page, 2)).toBe(await getRowTop(page, 1));

  await page.setViewportSize(PHONE_VIEWPORT);
  await completeLayout(page);
  await scrollRowToTop(page, 110);
  expect(await page.getByText(/^Title \d+$/).count()).toBeLessThan(40);
});

// With a second section, a wide brief moves Coming Up to a list of its own.
const OTHER_SECTIONS_BY_WIDE_LAYOUT = {
  'one list': {},
  'two lists': { laterReleases: [createBriefEntry('Undated', null)] },
};

for (const [layout, otherSections] of Object.entries(OTHER_SECTIONS_BY_WIDE_LAYOUT)) {
  test(`keeps the 40th row at the top through an unfold and a rotation into ${layout}`, async ({
    app,
    page,
  }) => {
    await launchWithEntries({ app, page }, 'upcomingReleases', otherSections);
    await scrollRowToTop(page, 40);
    const expectedTop = await getRowTop(page, 40);

    for (const viewport of [WIDE_VIEWPORT, PHONE_VIEWPORT, LANDSCAPE_VIEWPORT, PHONE_VIEWPORT]) {
      await page.setViewportSize(viewport);
      await expect.poll(() => getRowTop(page, 40)).toBeCloseTo(expectedTop, -1);
    }
  });
}

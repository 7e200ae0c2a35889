import { addDays, lightFormat } from 'date-fns';

import { createBriefEntry, createBriefPage } from '../../test/support/factories/brief';
import { WHITE_SVG } from '../support/artwork';
import { expect, test } from '../support/fixtures';
import { scrollBy } from '../support/interactions';
import { ALL_WIDTHS, START_TIME } from '../support/settings';

const WHITE_URL = `data:image/svg+xml;base64,${btoa(WHITE_SVG)}`;
const LONG_TITLE =
  'The Extraordinary and Entirely True Adventures of the Lighthouse Keeper’s Youngest Daughter';
const MOVIE = { category: 'movie', type: 'theatrical' };
const ARTWORK_CASES = {
  'White backdrop': { ...MOVIE, backdropUrl: WHITE_URL },
  'White cover only': { ...MOVIE, coverUrl: WHITE_URL },
  [LONG_TITLE]: { subtitle: 'Imogen Achterberg' },
  'No artwork': MOVIE,
};

function getDate(dayOffset: number) {
  return lightFormat(addDays(START_TIME, dayOffset), 'yyyy-MM-dd');
}

function createEntries(dayOffset: number) {
  return Object.entries(ARTWORK_CASES).map(([title, fields]) =>
    createBriefEntry(title, getDate(dayOffset), { itemId: `${title} ${dayOffset}`, ...fields }),
  );
}

test('brief-artwork', async ({ app, page }) => {
  const json = createBriefPage(getDate(0), {
    isEventLocationMissing: true,
    recentReleases: [...createEntries(0).slice(1), ...createEntries(-2)],
    upcomingReleases: createEntries(14),
  });
  await page.route('**/api/v1/brief?*', (route) => route.fulfill({ json }));
  await app.launchSignedIn();
  await expect(page.getByText('is on tour')).toBeVisible();
  await app.saveScreenshots('brief-artwork', ALL_WIDTHS);

  await scrollBy(page, 3000);
  await app.saveScreenshots('brief-artwork-timeline', ALL_WIDTHS);
});

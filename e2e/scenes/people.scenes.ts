import { searchCatalog } from '@/lib/api/generated';

import { expect, test } from '../support/fixtures';
import { ALL_WIDTHS } from '../support/settings';

test('people-and-series', async ({ app, page }) => {
  const { client } = await app.launchReadOnly('maya@example.com');
  const { data } = await searchCatalog({ client, query: { query: 'Perihelion' } });
  await app.openLink(`morrow://titles/${data.results[0].id}`);
  const directorLink = page.getByText('Directed by').locator('..').getByRole('link');
  await expect(directorLink).toBeVisible();
  await app.saveScreenshots('people-byline');

  await directorLink.click();
  await expect(page.getByRole('heading', { name: 'Upcoming' })).toBeVisible();
  await app.saveScreenshots('people-person', ALL_WIDTHS);

  await app.openLink(`morrow://titles/${data.results[0].id}`);
  const seriesCard = page.getByRole('button', { name: /^The Far Light films/ });
  await seriesCard.scrollIntoViewIfNeeded();
  await app.saveScreenshots('people-series-card');

  await seriesCard.click();
  await expect(page.getByText('Movie series')).toBeVisible();
  await app.saveScreenshots('people-series');

  await app.openLink('morrow://for-you');
  await page.getByText('From names on your list').evaluate((heading) => heading.scrollIntoView());
  await app.saveScreenshots('people-for-you');
});

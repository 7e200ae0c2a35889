import { fetchCreator } from '../../test/support/creators';
import { expect, test } from '../support/fixtures';

test('tours', async ({ app, page }) => {
  const { client } = await app.launchReadOnly('maya@example.com');
  const artist = await fetchCreator(client, 'Juniper Vale');
  await page.getByLabel('Quick Add').fill('slow weather tour');
  await expect(page.getByText('There are more live dates')).toBeVisible();
  await app.saveScreenshots('tour-search');

  await app.openLink(`morrow://creators/${artist.id}`);
  await page.getByText(/^New York/).scrollIntoViewIfNeeded();
  await app.saveScreenshots('tour-creator');
});

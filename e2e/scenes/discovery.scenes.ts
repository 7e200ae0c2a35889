import { fetchCreator } from '../../test/support/creators';
import { expect, test } from '../support/fixtures';
import { ALL_WIDTHS } from '../support/settings';

const NAMES_BY_SCENE = {
  'creator-author': 'Imogen Achterberg',
  'creator-performer': 'Wendell Achebe',
  'creator-artist': 'Juniper Vale',
};

async function openCreator({ app, page }, client, name: string) {
  await app.openLink(`morrow://creators/${(await fetchCreator(client, name)).id}`);
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('creator', async ({ app, page }) => {
  const { client } = await app.launchReadOnly('maya@example.com');
  for (const [sceneName, name] of Object.entries(NAMES_BY_SCENE)) {
    await openCreator({ app, page }, client, name);
    await app.saveScreenshots(sceneName, ALL_WIDTHS);
  }

  await page.getByRole('button', { name: /^Greenhouse Tapes/ }).scrollIntoViewIfNeeded();
  await app.saveScreenshots('creator-released');

  await page.getByRole('button', { name: 'More options' }).click();
  await app.saveScreenshots('creator-menu');
});

test('city-picker', async ({ app, page }) => {
  const { client } = await app.launchSignedIn();
  await openCreator({ app, page }, client, 'Juniper Vale');
  await app.saveScreenshots('creator-no-location');

  await page.evaluate(() => devControls.fakes.geolocation.setPermissionDenied(true));
  await page.getByRole('button', { name: 'Choose a place' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await app.saveScreenshots('city-picker-denied');

  await page.getByRole('textbox', { name: 'Search for a city' }).fill('manch');
  await expect(page.getByText('New Hampshire, United States').first()).toBeVisible();
  await app.saveScreenshots('city-picker-results', ALL_WIDTHS);

  await page.getByRole('button', { name: 'New Hampshire' }).click();
  await expect(page.getByText('Nothing nearby')).toBeVisible();
  await app.openLink('morrow://settings');
  await page.getByRole('button', { name: 'Add another place' }).scrollIntoViewIfNeeded();
  await app.saveScreenshots('settings-events');

  await page.getByRole('button', { name: 'Within 50 km' }).click();
  await page.getByRole('button', { name: 'Remove' }).click();
  await app.saveScreenshots('event-location-remove');
  await page.getByRole('button', { name: 'Remove place' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('event-locations', async ({ app, page }) => {
  const { client } = await app.launchReadOnly('plus@example.com');
  await openCreator({ app, page }, client, 'Juniper Vale');
  await page.getByRole('button', { name: 'Change' }).click();
  await app.saveScreenshots('event-locations', ALL_WIDTHS);

  await page.getByRole('button', { name: 'Within' }).first().click();
  await app.saveScreenshots('event-location-radius');
});

test('for-you', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await app.openLink('morrow://for-you');
  await expect(page.getByText('Loved by friends')).toBeVisible();
  await app.saveScreenshots('for-you', ALL_WIDTHS);

  await app.openLink('morrow://news');
  await expect(page.getByText('Tickets on sale')).toBeVisible();
  await app.saveScreenshots('news', ALL_WIDTHS);
});

test('for-you-new-account', async ({ app, page }) => {
  await app.launchSignedIn();
  await app.openLink('morrow://for-you');
  await expect(page.getByText('Popular and coming soon')).toBeVisible();
  await app.saveScreenshots('for-you-popular');

  const json = {
    recommendations: [],
    friendLoves: [],
    creatorWorks: [],
    relatedWorks: [],
    popularItems: [],
  };
  await page.route('**/api/v1/suggestions', (route) => route.fulfill({ json }));
  await app.resetQueries();
  await expect(page.getByText('Nothing to suggest yet')).toBeVisible();
  await app.saveScreenshots('for-you-empty');

  await app.openLink('morrow://news');
  await expect(page.getByText('No news yet')).toBeVisible();
  await app.saveScreenshots('news-empty');
});

test('about', async ({ app, page }) => {
  const logo =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 62 30"><text x="9" y="21" font-family="sans-serif">LOGO</text></svg>';
  await page.route('**/api/v1/credits', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.credits[0].logoUrl = `data:image/svg+xml,${encodeURIComponent(logo)}`;
    await route.fulfill({ response, json });
  });
  await app.launchSignedIn();
  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'About' }).click();
  await expect(page.getByText('GeoNames', { exact: true })).toBeVisible();
  await app.saveScreenshots('about', ALL_WIDTHS);
});

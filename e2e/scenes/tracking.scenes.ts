import { followCreator } from '../../test/support/creators';
import { fetchItem } from '../../test/support/tracking';
import { expect, test } from '../support/fixtures';
import { closeSheet } from '../support/interactions';
import { ALL_WIDTHS } from '../support/settings';

const TITLES_BY_SCENE = {
  'title-movie': 'The Last Cartographer',
  'title-book': 'Ember and Oath',
  'title-album': 'Slow Weather',
  'title-game': 'Drift Protocol',
  'title-event': 'Sorry I’m Early',
  'title-show': 'The Salt Line',
};

test('title', async ({ app, page }) => {
  const { client } = await app.launchReadOnly('maya@example.com');
  for (const [sceneName, title] of Object.entries(TITLES_BY_SCENE)) {
    const item = await fetchItem(client, title);
    await app.openLink(`morrow://titles/${item.id}`);
    await expect(page.getByText(item.synopsis)).toBeVisible();
    await app.saveScreenshots(sceneName, ALL_WIDTHS);
  }

  await page.getByRole('button', { name: 'More options' }).click();
  await app.saveScreenshots('title-menu');
});

test('title-episodes', async ({ app, page }) => {
  const { client } = await app.launchSignedIn();
  await app.openLink(`morrow://titles/${(await fetchItem(client, 'Black Pine County')).id}`);
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await app.saveScreenshots('title-followed');

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('switch', { name: 'Mute alerts' }).click();
  await page.getByRole('switch', { name: 'Keep private' }).click();
  await closeSheet(page);
  await app.saveScreenshots('title-muted-private');

  await page.getByRole('checkbox', { name: 'S1 E4' }).click();
  await app.saveScreenshots('title-episodes');

  await page.getByRole('button', { name: 'Widowmaker' }).click();
  await app.saveScreenshots('title-episode-sheet');
});

test('my-list', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await page.getByRole('button', { name: 'My List' }).click();
  await expect(page.getByRole('heading', { name: 'Coming Soon' })).toBeVisible();
  await app.saveScreenshots('my-list', ALL_WIDTHS);

  await page.getByRole('tab', { name: 'Music' }).click();
  await app.saveScreenshots('my-list-creators');

  await app.setOnline(false);
  await page.getByRole('tab', { name: 'Movies' }).click();
  await app.saveScreenshots('my-list-offline');

  await page.getByRole('button', { name: /^Heist at Noon/ }).click();
  await page.getByRole('checkbox', { name: 'Mark as watched' }).click();
  await app.saveScreenshots('title-offline');
});

test('my-list-filter', async ({ app, page }) => {
  await app.launchReadOnly('plus@example.com');
  await page.getByRole('button', { name: 'My List' }).click();
  await page.getByLabel('Filter this list').fill('co');
  await app.saveScreenshots('my-list-filter');
});

test('my-list-empty', async ({ app, page }) => {
  await app.launchSignedIn();
  await page.getByRole('button', { name: 'My List' }).click();
  await expect(page.getByText('No shows yet')).toBeVisible();
  await app.saveScreenshots('my-list-empty');
});

test('my-list-without-location', async ({ app, page }) => {
  const { client, email } = await app.createAccount();
  await followCreator(client, 'Wendell Achebe');
  await app.launchSignedIn(email);
  await expect(page.getByText('No new dates yet')).toBeVisible();
  await app.saveScreenshots('brief-no-releases');

  await page.getByRole('button', { name: 'My List' }).click();
  await page.getByRole('tab', { name: 'Events' }).click();
  await app.saveScreenshots('my-list-without-location');
});

test('my-list-unavailable', async ({ app, page }) => {
  const failRequests = await app.holdRequests('/my-list?*');
  await app.launchSignedIn();
  await page.getByRole('button', { name: 'My List' }).click();
  await app.saveScreenshots('my-list-loading');

  failRequests();
  await expect(page.getByText('Couldn’t load your list')).toBeVisible();
  await app.saveScreenshots('my-list-error');
});

test('title-states', async ({ app, page }) => {
  const { client } = await app.launchSignedIn();
  const item = await fetchItem(client, 'Perihelion');
  await page.route(`**/api/v1/items/${item.id}`, (route) =>
    route.fulfill({
      json: { ...item, hasDetails: false, hasSchedule: false, synopsis: null, links: [] },
    }),
  );
  await app.openLink(`morrow://titles/${item.id}`);
  await expect(page.getByText('Couldn’t load the details')).toBeVisible();
  await app.saveScreenshots('title-without-details');

  const { id } = await fetchItem(client, 'Crown of Ash');
  await page.route(`**/api/v1/items/${id}`, () => undefined);
  await app.openLink(`morrow://titles/${id}`);
  await app.saveScreenshots('title-loading');

  await app.openLink(`morrow://titles/${(await fetchItem(client, 'Slow Weather')).id}`);
  await page.getByRole('button', { name: 'Where to listen' }).click();
  await app.saveScreenshots('title-links');

  await app.openLink('morrow://titles/unknown');
  await expect(page.getByText('Title not found')).toBeVisible();
  await app.saveScreenshots('title-not-found');
});

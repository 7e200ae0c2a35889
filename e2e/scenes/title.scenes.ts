import { fetchItem } from '../../test/support/tracking';
import { WHITE_SVG } from '../support/artwork';
import { expect, test } from '../support/fixtures';
import {
  clickButton,
  clickTab,
  closeSheet,
  saveScreenshotsWithText,
} from '../support/interactions';
import { ALL_WIDTHS, DEFAULT_WIDTHS } from '../support/settings';

const TITLES_BY_SCENE = {
  'title-movie': 'Vertigo Street',
  'title-upcoming-movie': 'Perihelion',
  'title-book': 'Ember and Oath',
  'title-album': 'Slow Weather',
  'title-game': 'Drift Protocol',
  'title-event': 'Sorry I’m Early',
  'title-show': 'The Salt Line',
};

async function openTitle({ app, page }, client, title) {
  const item = await fetchItem(client, title);
  await app.openLink(`morrow://titles/${item.id}`);
  await expect(page.getByText(item.synopsis)).toBeVisible();
}

test('title-categories', async ({ app, page }) => {
  const { client } = await app.launchReadOnly('maya@example.com');
  for (const [sceneName, title] of Object.entries(TITLES_BY_SCENE)) {
    await openTitle({ app, page }, client, title);
    await app.saveScreenshots(sceneName, ALL_WIDTHS);
  }

  await page.getByRole('heading', { name: 'Episodes' }).evaluate((heading) => {
    heading.style.scrollMarginTop = '120px';
    heading.scrollIntoView();
  });
  await app.saveScreenshots('title-scrolled');

  await clickButton(page, 'All');
  await app.saveScreenshots('title-credits');

  await closeSheet(page);
  await clickButton(page, 'More options');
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

test('title-season-complete', async ({ app, page }) => {
  const { client } = await app.launchSignedIn();
  await openTitle({ app, page }, client, 'Black Pine County');
  await clickButton(page, 'Follow');
  await clickButton(page, 'Mark season');

  // The default `advanceMs` would move the clock past the end of the overlay.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 500));
  await page.clock.runFor(500);
  await app.saveScreenshots('title-season-complete', DEFAULT_WIDTHS, 50);
});

test('title-artwork', async ({ app, page }) => {
  const { client } = await app.launchSignedIn();
  await page.route('**/dev/*/signal-lost*.jpg', (route) =>
    route.fulfill({ contentType: 'image/svg+xml', body: WHITE_SVG }),
  );
  await openTitle({ app, page }, client, 'Signal Lost');
  await app.saveScreenshots('title-white-artwork');

  await openTitle({ app, page }, client, 'Ashby Wharf');
  await app.saveScreenshots('title-no-artwork');

  await app.setOnline(false);
  await clickTab(page, 'Season 20');
  await page.mouse.wheel(0, 300);
  await app.saveScreenshots('title-season-offline');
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
  const failRequests = await app.holdRequests(`/items/${id}`);
  await app.openLink(`morrow://titles/${id}`);
  await app.saveScreenshots('title-loading');

  failRequests();
  await saveScreenshotsWithText({ app, page }, 'Something went wrong', 'title-error');

  await app.openLink(`morrow://titles/${(await fetchItem(client, 'Slow Weather')).id}`);
  await page.getByRole('button', { name: 'Where to listen' }).click();
  await app.saveScreenshots('title-links');

  await app.openLink('morrow://titles/unknown');
  await expect(page.getByText('Title not found')).toBeVisible();
  await app.saveScreenshots('title-not-found');
});

import { expect, test } from '../support/fixtures';
import { openTogether, scrollBy } from '../support/interactions';
import { ALL_WIDTHS } from '../support/settings';

const LOGO_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="62" height="30"><text x="14" y="20">Logo</text></svg>';
const BOOK_CREDIT = {
  name: 'Google Books',
  url: 'https://books.google.com/',
  notice: 'Book data powered by Google.',
  logoUrl: `data:image/svg+xml;base64,${btoa(LOGO_SVG)}`,
};

test('brief', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await expect(page.getByText('Out Now')).toBeVisible();
  await app.saveScreenshots('brief', ALL_WIDTHS);

  await app.setOnline(false);
  await app.saveScreenshots('brief-offline');

  await app.setOnline(true);
  await scrollBy(page, 600);
  await app.saveScreenshots('brief-timeline', ALL_WIDTHS);

  await scrollBy(page, 640);
  await app.saveScreenshots('brief-timeline-months');

  await scrollBy(page, 9000);
  await app.saveScreenshots('brief-later');
});

test('brief-actions', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await page
    .getByRole('button', { name: /^Today/ })
    .first()
    .click({ delay: 900 });
  await expect(page.getByText('Unfollow')).toBeAttached();
  await app.saveScreenshots('brief-actions');

  await app.openLink('morrow://household');
  await expect(page.getByText('Still to Decide')).toBeVisible();
  await app.saveScreenshots('together', ALL_WIDTHS);

  await openTogether(page, 'Friends');
  await expect(page.getByText('Your friends')).toBeVisible();
  await app.saveScreenshots('together-friends');
});

test('brief-empty', async ({ app, page }) => {
  await app.launchSignedIn();
  await expect(page.getByText('Coming soon')).toBeVisible();
  await expect(page.getByLabel('Quick Add')).toBeFocused();
  await app.saveScreenshots('brief-empty', ALL_WIDTHS);

  await page.getByRole('button', { name: 'Follow Perihelion' }).click();
  await expect(page.getByText('More to follow')).toBeVisible();
  await app.saveScreenshots('brief-first-follow');
});

test('brief-unavailable', async ({ app, page }) => {
  const failRequests = await app.holdRequests('/brief?*');
  await app.launchSignedIn();
  await expect(page.getByLabel('Quick Add')).toBeVisible();
  await app.saveScreenshots('brief-loading');

  failRequests();
  await expect(page.getByText('Couldn’t load your brief')).toBeVisible();
  await app.saveScreenshots('brief-error');
});

test('quick-add', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await expect(page.getByText('Coming Up')).toBeVisible();
  const field = page.getByLabel('Quick Add');
  await field.click();
  await expect(page.getByText('Coming soon')).toBeVisible();
  await app.saveScreenshots('quick-add-open');

  await field.fill('the s');
  await expect(page.getByText('free follows used')).toBeVisible();
  await app.saveScreenshots('quick-add', ALL_WIDTHS);

  await field.fill('juniper');
  await expect(page.getByRole('button', { name: 'Unfollow Juniper Vale' })).toBeVisible();
  await app.saveScreenshots('quick-add-creator');

  await field.fill('https://example.com/');
  await expect(page.getByText('can’t read this link')).toBeVisible();
  await app.saveScreenshots('quick-add-unsupported-link');

  await page.route('**/api/v1/search?*', () => undefined);
  await field.fill('halcyon');
  await expect(page.getByText('Still searching')).toBeVisible();
  await app.saveScreenshots('quick-add-slow');

  await expect(page.getByText('Search unavailable')).toBeVisible();
  await app.saveScreenshots('quick-add-unavailable');
});

test('quick-add-states', async ({ app, page }) => {
  await app.launchSignedIn();
  const field = page.getByLabel('Quick Add');
  await field.fill('black pine');
  await page.getByRole('button', { name: 'Follow Black Pine County' }).click();
  await expect(page.getByRole('button', { name: 'I’m caught up' })).toBeVisible();
  await app.saveScreenshots('quick-add-caught-up');

  await field.fill('wendell');
  await page.getByRole('button', { name: 'Follow Wendell Achebe' }).click();
  await expect(page.getByRole('button', { name: 'Choose a place' })).toBeVisible();
  await app.saveScreenshots('quick-add-location-offer');

  await page.route('**/api/v1/search?query=ember*', async (route) => {
    const body = await (await route.fetch()).json();
    await route.fulfill({ json: { ...body, credits: [BOOK_CREDIT] } });
  });
  await field.fill('ember');
  await expect(page.getByText(BOOK_CREDIT.notice)).toBeVisible();
  await app.saveScreenshots('quick-add-credit');

  await field.fill('zzyzx');
  await expect(page.getByText('No matches')).toBeVisible();
  await app.saveScreenshots('quick-add-no-matches');

  await app.setOnline(false);
  await field.fill('halcyon');
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await app.saveScreenshots('quick-add-offline');
});

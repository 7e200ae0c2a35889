import { followCreator } from '../../test/support/creators';
import { expect, test } from '../support/fixtures';
import { ALL_WIDTHS } from '../support/settings';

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
  await app.disableOfflineCopies();
  await app.launchSignedIn();
  await page.getByRole('button', { name: 'My List' }).click();
  await app.saveScreenshots('my-list-loading');

  failRequests();
  await expect(page.getByText('Couldn’t load your list')).toBeVisible();
  await app.saveScreenshots('my-list-error');
});

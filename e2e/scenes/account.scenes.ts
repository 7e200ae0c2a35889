import { addEventLocation, deleteAccount, updateCurrentUser } from '@/lib/api/generated';

import { createEmail } from '../../test/support/accounts';
import { createAccountAtLimit, setSubscriptionState } from '../../test/support/billing';
import { followItem } from '../../test/support/tracking';
import { expect, test } from '../support/fixtures';
import { clickButton, closeSheet, saveScreenshotsWithText } from '../support/interactions';
import { ALL_WIDTHS } from '../support/settings';

const LONG_DISPLAY_NAME = 'Maximiliana Wolfeschlegelsteinhausen de la Fuentes';
const EVENT_LOCATIONS = [
  { name: 'Manchester', latitude: 53.48, longitude: -2.24 },
  { name: 'Newcastle upon Tyne', latitude: 54.97, longitude: -1.61 },
];

test('sign-in', async ({ app, page }) => {
  await app.launch();
  await expect(page.getByLabel('Email address')).toBeVisible();
  await app.saveScreenshots('sign-in', ALL_WIDTHS);

  await page.getByLabel('Email address').fill(createEmail());
  await app.setOnline(false);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
  await expect(page.getByText('Can’t reach Morrow')).toBeVisible();
  await app.saveScreenshots('sign-in-offline');

  await app.setOnline(true);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await app.saveScreenshots('sign-in-sent');

  await clickButton(page, 'Resend link');
  await saveScreenshotsWithText({ app, page }, 'New link sent', 'sign-in-resent');

  await app.openLink('morrow://sign-in?token=unknown');
  await expect(page.getByText('Link no longer valid')).toBeVisible();
  await app.saveScreenshots('sign-in-invalid-link');
});

test('display-name', async ({ app, page }) => {
  await app.launchSignedIn(createEmail());
  await expect(page.getByLabel('Your name')).toBeVisible();
  await app.saveScreenshots('display-name', ALL_WIDTHS);
});

test('account', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await page.getByRole('button', { name: 'Account' }).click();
  await app.saveScreenshots('account', ALL_WIDTHS);

  await page.getByRole('button', { name: 'Edit name' }).click();
  await app.saveScreenshots('account-edit-name');
  await closeSheet(page);

  await clickButton(page, 'Sign out');
  await app.saveScreenshots('account-sign-out');
});

test('account-downgraded', async ({ app, page }) => {
  const account = await createAccountAtLimit(app);
  const { client } = account;
  await updateCurrentUser({ client, body: { displayName: LONG_DISPLAY_NAME } });
  await setSubscriptionState(account, 'renewing');
  await followItem(client, 'The Second Witness');
  for (const body of EVENT_LOCATIONS) await addEventLocation({ client, body });
  await setSubscriptionState(account, 'expired');
  await app.launchSignedIn(account.email);
  await clickButton(page, 'Account');
  await saveScreenshotsWithText({ app, page }, 'over the limit', 'account-downgraded');

  await clickButton(page, 'Settings');
  await clickButton(page, /Paused without/);
  await app.saveScreenshots('event-location-paused');
});

test('account-deleted', async ({ app, page }) => {
  const { client } = await app.launchSignedIn();
  await deleteAccount({ client });
  await app.openLink('morrow://news');
  await saveScreenshotsWithText({ app, page }, 'Account deleted', 'sign-in-deleted');
});

test('session-expired', async ({ app, page }) => {
  await app.launchSignedIn();
  await page.route('**/api/v1/**', (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthenticated', message: '' } }),
  );
  await app.openLink('morrow://news');
  await saveScreenshotsWithText({ app, page }, 'Sign in again', 'sign-in-expired');
});

test('settings', async ({ app, page }) => {
  await app.launchSignedIn();
  await app.openLink('morrow://settings');
  await expect(page.getByText('Alert time')).toBeVisible();
  await app.saveScreenshots('settings', ALL_WIDTHS);

  await page.getByRole('button', { name: 'Alert time' }).click();
  await app.saveScreenshots('settings-alert-time');

  await page.getByRole('radio', { name: '09:00' }).click();
  await page.getByRole('button', { name: 'Region' }).click();
  await app.saveScreenshots('settings-region', ALL_WIDTHS);

  await page.getByRole('textbox', { name: 'Search countries' }).fill('qqqq');
  await app.saveScreenshots('settings-region-no-matches');

  await clickButton(page, 'Back');
  await app.setOnline(false);
  await clickButton(page, /^Family alerts/);
  await app.saveScreenshots('settings-family-alerts');
  await closeSheet(page);

  await page.getByText('Changes sync when you reconnect.').scrollIntoViewIfNeeded();
  await app.saveScreenshots('settings-offline');
});

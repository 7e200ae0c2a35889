import { createEmail } from '../../test/support/accounts';
import { expect, test } from '../support/fixtures';
import { ALL_WIDTHS } from '../support/settings';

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
});

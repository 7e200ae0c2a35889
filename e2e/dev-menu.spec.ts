import { DevServerClient } from '../dev/dev-server-client';
import { createEmail } from '../test/support/accounts';
import { expect, test } from './support/fixtures';
import { SERVER_URL } from './support/settings';

test('signs in through the emailed link and stays signed in after a reload', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Email address').fill(createEmail());
  await page.keyboard.press('Enter');
  await expect(page.getByText('Check your email')).toBeVisible();

  await page.getByRole('button', { name: 'Dev menu' }).click();
  await page.getByRole('button', { name: 'Open the latest sign-in link' }).click();
  await page.getByLabel('Your name').fill('Robin');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'My Brief' })).toBeVisible();

  await page.goto('/settings');
  await expect(page.getByText('Alert time')).toBeVisible();
});

// Jest mocks the sheet, so only a browser shows that it reopens after closing within one frame.
test('asks before a second sign-in link replaces the session', async ({ app, page }) => {
  const devServer = new DevServerClient(SERVER_URL);
  const { email } = await app.createAccount();
  await app.launch();
  await app.openLink(`morrow://sign-in?token=${await devServer.createSignInToken(email)}`);
  await expect(page.getByRole('heading', { name: 'My Brief' })).toBeVisible();

  await app.openLink(`morrow://sign-in?token=${await devServer.createSignInToken(createEmail())}`);

  await expect(page.getByRole('dialog', { name: 'Sign in with this link?' })).toBeVisible();
});

test('signs in as a sample account and goes offline', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Dev menu' }).click();
  await page.getByRole('button', { name: /^Maya/ }).click();
  await expect(page.getByRole('heading', { name: 'Out Now' })).toBeVisible();

  await page.getByRole('button', { name: 'Dev menu' }).click();
  await page.getByRole('switch', { name: 'Go offline' }).click();
  await page.getByRole('button', { name: 'Close dev menu' }).click();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
});

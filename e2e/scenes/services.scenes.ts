import { expect, test } from '../support/fixtures';
import { ALL_WIDTHS } from '../support/settings';

test('services', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await app.openLink('morrow://settings/services');
  await expect(page.getByRole('button', { name: /^Remind me/ })).toBeVisible();
  await app.saveScreenshots('services', ALL_WIDTHS);

  await app.setOnline(false);
  await app.saveScreenshots('services-cached');
  await app.setOnline(true);

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await expect(page.getByRole('checkbox', { name: 'Picture Palace' })).toBeVisible();
  await app.saveScreenshots('services-picker');
});

test('services-empty', async ({ app, page }) => {
  await app.launchReadOnly('new@example.com');
  await app.openLink('morrow://settings/services');
  await expect(page.getByRole('button', { name: 'Choose services' })).toBeVisible();
  await app.saveScreenshots('services-empty');

  await page.getByRole('button', { name: /^My platforms/ }).click();
  await expect(page.getByRole('checkbox', { name: 'Mac' })).toBeVisible();
  await app.saveScreenshots('services-platforms');
});

import { expect, test } from '../support/fixtures';

test('dev-menu', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await page.evaluate(() => devControls.setMenuOpen(true));
  await expect(page.getByRole('button', { name: 'Omar' })).toBeVisible();
  await app.saveScreenshots('dev-menu');
});

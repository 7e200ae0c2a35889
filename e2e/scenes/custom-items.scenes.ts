import { expect, test } from '../support/fixtures';
import { clickButton } from '../support/interactions';

test('custom-item', async ({ app, page }) => {
  await app.launchSignedIn();
  await page.getByRole('textbox', { name: 'Quick Add' }).fill('Ash and Oath');
  await expect(page.getByText('No matches')).toBeVisible();
  await app.saveScreenshots('custom-item-search');

  await clickButton(page, 'Wait for it anyway');
  await page.getByRole('radio', { name: 'Book' }).click();
  await page.getByRole('textbox', { name: 'Author' }).fill('Sunniva Marrack');
  await app.saveScreenshots('custom-item-sheet');

  await clickButton(page, /^Date/);
  await page.getByRole('radio', { name: 'Month', exact: true }).click();
  await clickButton(page, 'Next year');
  await app.saveScreenshots('custom-item-date');

  await clickButton(page, 'Use this date');
  await page.getByRole('button', { name: 'Add to My List' }).press('Enter');
  await clickButton(page, /^Ash and Oath/);
  await expect(page.getByRole('switch', { name: 'Keep looking' })).toBeVisible();
  await app.saveScreenshots('custom-item-page');
});

test('custom-item-match', async ({ app, page }) => {
  await app.launchReadOnly('plus@example.com');
  await expect(page.getByText('Is this it?')).toBeVisible();
  await app.saveScreenshots('custom-item-match');
});

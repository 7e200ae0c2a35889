import { fetchItem, followItem } from '../../test/support/tracking';
import { expect, test } from '../support/fixtures';

test('countdown', async ({ app, page }) => {
  const { client, email } = await app.createAccount();
  for (const title of ['The Salt Line', 'Halcyon Station', 'Perihelion'])
    await followItem(client, title);
  await app.launchSignedIn(email);

  async function pressCountdownTile(title) {
    const item = await fetchItem(client, title);
    await app.openLink(`morrow://titles/${item.id}`);
    await expect(page.getByText(item.synopsis)).toBeVisible();
    await page.getByRole('button', { name: 'Live countdown' }).click();
  }

  await pressCountdownTile('Starwright II');
  await expect(page.getByRole('timer')).toBeVisible();
  await app.saveScreenshots('countdown-title');

  await pressCountdownTile('Halcyon Station');
  await expect(page.getByRole('timer')).toBeVisible();
  await app.openLink('morrow://brief');
  await app.saveScreenshots('countdown-brief');

  await page.evaluate(() => devControls.setMenuOpen(true));
  await page.getByRole('button', { name: 'Next timeline entry' }).scrollIntoViewIfNeeded();
  await app.saveScreenshots('countdown-widget-preview');
  await page.evaluate(() => devControls.setMenuOpen(false));

  await pressCountdownTile('Sands of Ishkar');
  await app.saveScreenshots('countdown-unavailable');
});

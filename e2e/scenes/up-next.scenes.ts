import { followItem } from '../../test/support/tracking';
import { expect, test } from '../support/fixtures';
import {
  clickButton,
  clickTab,
  closeSheet,
  saveScreenshotsWithText,
  scrollBy,
} from '../support/interactions';
import { ALL_WIDTHS } from '../support/settings';

async function toggleCheckboxes(page, ...names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
}

test('up-next', async ({ app, page }) => {
  const fixtures = { app, page };
  await app.launchReadOnly('maya@example.com');
  await app.openLink('morrow://up-next');
  await saveScreenshotsWithText(fixtures, 'With others', 'up-next', ALL_WIDTHS);

  await toggleCheckboxes(page, 'Under 30 min');
  await saveScreenshotsWithText(fixtures, 'Nothing that short', 'up-next-empty-filtered');
  await clickButton(page, 'Show any length');

  await clickTab(page, /^Read/);
  await expect(page.getByRole('checkbox', { name: /as read$/ })).toBeVisible();
  await app.saveScreenshots('up-next-read');
  await clickTab(page, /^Play/);
  await app.saveScreenshots('up-next-play');
  await clickTab(page, /^Watch/);

  await toggleCheckboxes(page, 'Leo', 'Ida', 'Maya');
  await saveScreenshotsWithText(fixtures, 'Leo is 2 behind', 'up-next-people', ALL_WIDTHS);

  await page.getByRole('button', { name: /Fourth Floor Walk-Up/ }).click({ delay: 700 });
  await saveScreenshotsWithText(fixtures, 'Go back to', 'up-next-actions');
  await closeSheet(page);

  await app.setOnline(false);
  await toggleCheckboxes(page, 'Maya', 'Sam', 'Under 1 hour');
  await saveScreenshotsWithText(fixtures, 'Noor isn’t here', 'up-next-cached');

  await scrollBy(page, 3000);
  await app.saveScreenshots('up-next-end');
});

test('up-next-empty', async ({ app, page }) => {
  await app.launchSignedIn();
  await app.openLink('morrow://up-next');
  await saveScreenshotsWithText({ app, page }, 'Nothing to watch', 'up-next-empty');
});

test('up-next-marked', async ({ app, page }) => {
  const account = await app.createAccount();
  for (const title of ['Night Desk', 'Glass City']) await followItem(account.client, title);
  await app.launchSignedIn(account.email);
  await app.openLink('morrow://up-next');
  await page.getByRole('checkbox', { name: 'Mark Glass City as watched' }).click();
  await saveScreenshotsWithText({ app, page }, 'Undo', 'up-next-marked');
});

test('up-next-listen', async ({ app, page }) => {
  const account = await app.createAccount();
  await followItem(account.client, 'Greenhouse Tapes');
  await app.launchSignedIn(account.email);
  await app.openLink('morrow://up-next');
  await clickTab(page, /^Listen/);
  await saveScreenshotsWithText({ app, page }, 'Greenhouse Tapes', 'up-next-listen');
});

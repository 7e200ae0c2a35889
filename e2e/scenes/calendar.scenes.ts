import { expect, test } from '../support/fixtures';
import {
  clickButton,
  clickTab,
  closeSheet,
  saveScreenshotsWithText,
} from '../support/interactions';
import { ALL_WIDTHS, FONT_SCALE } from '../support/settings';

test('calendar-month', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await clickButton(page, 'Open calendar');
  if (!FONT_SCALE) await clickButton(page, /^Friday 15 January, /);
  await saveScreenshotsWithText({ app, page }, 'Friday 15 January', 'calendar', ALL_WIDTHS);

  await clickButton(page, 'Add to your own calendar');
  await app.saveScreenshots('calendar-locked');
  await closeSheet(page);

  await app.setOnline(false);
  await clickButton(page, 'Previous month');
  await app.saveScreenshots('calendar-offline');

  await clickButton(page, 'Previous month');
  await saveScreenshotsWithText({ app, page }, 'You are offline', 'calendar-not-stored');
});

test('calendar-states', async ({ app, page }) => {
  const failRequests = await app.holdRequests('/calendar/months/2027-02');
  await app.disableOfflineCopies();
  await app.launchSignedIn();
  await clickButton(page, 'Open calendar');
  await saveScreenshotsWithText({ app, page }, 'Nothing in January', 'calendar-empty');

  await clickButton(page, 'Next month');
  await app.saveScreenshots('calendar-loading');

  failRequests();
  await saveScreenshotsWithText({ app, page }, 'Couldn’t load this month', 'calendar-error');
});

test('calendar-address', async ({ app, page }) => {
  await app.launchSignedIn('plus@example.com');
  await clickButton(page, 'Open calendar');
  await clickButton(page, 'Add to your own calendar');
  await app.saveScreenshots('calendar-options');

  await clickButton(page, /^Subscribe in any calendar/);
  await saveScreenshotsWithText({ app, page }, 'Create my address', 'calendar-address-new');

  await clickButton(page, 'Create my address');
  await saveScreenshotsWithText({ app, page }, 'Your address is on', 'calendar-address');

  await clickButton(page, 'Turn off address');
  await clickButton(page, 'Turn off');
  await expect(page.getByText('Create my address')).toBeVisible();
});

test('my-list-grid', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await clickButton(page, 'My List');
  await clickButton(page, 'Show as grid');
  await saveScreenshotsWithText({ app, page }, 'Coming Soon', 'my-list-grid', ALL_WIDTHS);

  await clickTab(page, /^Books/);
  await saveScreenshotsWithText({ app, page }, 'Authors', 'my-list-grid-books');

  await clickButton(page, 'Sort');
  await app.saveScreenshots('my-list-sort');
});

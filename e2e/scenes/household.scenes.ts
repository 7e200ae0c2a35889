import { fetchItem } from '../../test/support/tracking';
import { movePointerTo, startDrag } from '../support/drag';
import { expect, test } from '../support/fixtures';
import {
  clickButton,
  closeSheet,
  openSheet,
  saveScreenshotsWithText,
} from '../support/interactions';
import { ALL_WIDTHS } from '../support/settings';

test('household', async ({ app, page }) => {
  const fixtures = { app, page };
  await app.launchReadOnly('maya@example.com');
  await app.openLink('morrow://household');
  await saveScreenshotsWithText(fixtures, 'Good Neighbours', 'household', ALL_WIDTHS);

  await startDrag(page, 'Good Neighbours');
  await movePointerTo(page, page.getByRole('button', { name: /^Everyone/ }));
  await saveScreenshotsWithText(fixtures, 'Let go to add', 'household-drag');
  await movePointerTo(page, page.getByRole('heading', { name: 'Who Watches?' }));
  await page.mouse.up();
  await expect(page.getByTestId('drag-preview')).toBeHidden();

  await clickButton(page, 'Signal Lost');
  await saveScreenshotsWithText(fixtures, 'Who watches this?', 'household-assignment');
  await closeSheet(page);

  await clickButton(page, /^Everyone/);
  await saveScreenshotsWithText(fixtures, 'Leo is 1 behind', 'household-member-set', ALL_WIDTHS);
  await clickButton(page, 'Back');

  await clickButton(page, 'Add someone');
  await saveScreenshotsWithText(fixtures, 'No account?', 'household-add');
  await closeSheet(page);

  await clickButton(page, 'Profile Leo');
  await saveScreenshotsWithText(fixtures, 'Remove profile', 'household-profile');
  await clickButton(page, 'Remove profile');
  await saveScreenshotsWithText(fixtures, 'Remove Leo?', 'household-profile-remove');
  await closeSheet(page);

  await clickButton(page, 'Manage household');
  await saveScreenshotsWithText(fixtures, 'Leave household', 'household-settings', ALL_WIDTHS);

  await clickButton(page, 'Replace the code');
  await saveScreenshotsWithText(fixtures, 'old code', 'household-replace-code');
  await closeSheet(page);

  await clickButton(page, /^Name/);
  await saveScreenshotsWithText(fixtures, 'Rename household', 'household-rename');
  await closeSheet(page);

  await clickButton(page, 'Leave household');
  await saveScreenshotsWithText(fixtures, 'Leave this household?', 'household-leave');
  await closeSheet(page);

  await clickButton(page, 'Sam');
  await saveScreenshotsWithText(fixtures, 'Block', 'household-member');
});

test('household-setup', async ({ app, page }) => {
  const fixtures = { app, page };
  await app.launchSignedIn();
  await app.openLink('morrow://household');
  await saveScreenshotsWithText(fixtures, 'Who watches what?', 'household-setup');

  await openSheet(page, 'Join with a code');
  await page.getByLabel('Join code').fill('K7M2Q');
  await clickButton(page, 'Join');
  await saveScreenshotsWithText(fixtures, 'letters and digits', 'household-join');
  await closeSheet(page);

  await openSheet(page, 'Create a household');
  await page.getByLabel('Household name').fill('Oak Lane');
  await app.saveScreenshots('household-create');
  await clickButton(page, 'Create');
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveScreenshotsWithText(fixtures, 'Nothing to decide', 'household-empty');

  await clickButton(page, /^Just me/);
  await saveScreenshotsWithText(fixtures, 'Go to Still to Decide', 'household-member-set-empty');
});

test('household-offline', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await app.openLink('morrow://household');
  await clickButton(page, 'Signal Lost');
  await app.setOnline(false);
  await saveScreenshotsWithText({ app, page }, 'Reconnect', 'household-assignment-offline');
  await closeSheet(page);
  await app.saveScreenshots('household-cached');
});

test('watch-together', async ({ app, page }) => {
  const fixtures = { app, page };
  const { client } = await app.launchReadOnly('maya@example.com');
  await app.openLink(`morrow://titles/${(await fetchItem(client, 'Night Desk')).id}`);
  await saveScreenshotsWithText(fixtures, 'With Jonas', 'watch-together-title');

  await clickButton(page, 'Watch Together');
  await saveScreenshotsWithText(fixtures, 'Leave group', 'watch-together');
  await closeSheet(page);

  await clickButton(page, 'Mark season');
  await saveScreenshotsWithText(fixtures, 'Just me', 'watch-together-bulk-mark');
});

test('read-together', async ({ app, page }) => {
  const fixtures = { app, page };
  await app.launchReadOnly('maya@example.com');
  await saveScreenshotsWithText(fixtures, 'invited you', 'read-together-banner');

  await clickButton(page, 'View');
  await saveScreenshotsWithText(fixtures, 'Your groups', 'read-together', ALL_WIDTHS);

  await clickButton(page, /^Readers of/);
  await saveScreenshotsWithText(fixtures, 'Invite people', 'read-together-group');
  await closeSheet(page);

  await clickButton(page, 'Start a reading group');
  await saveScreenshotsWithText(fixtures, 'On your list', 'read-together-picker', ALL_WIDTHS);
});

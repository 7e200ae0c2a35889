import { createFriendship, createInviteLink } from '../../test/support/friends';
import { fetchItem } from '../../test/support/tracking';
import { expect, test } from '../support/fixtures';
import {
  clickButton,
  clickTab,
  closeSheet,
  openSheet,
  openTogether,
  saveScreenshotsWithText,
} from '../support/interactions';
import { ALL_WIDTHS } from '../support/settings';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen de la Fuente';

test('friends', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await expect(page.getByRole('tab', { name: /^Together/ })).toBeVisible();
  await app.saveScreenshots('friends-badge');
  await openTogether(page, 'Friends');
  await expect(page.getByText('Pending invites')).toBeVisible();
  await app.saveScreenshots('friends', ALL_WIDTHS);

  await clickButton(page, 'Withdraw invite link');
  await app.saveScreenshots('friends-invite-withdraw');
  await closeSheet(page);

  await clickTab(page, /^Feed/);
  await expect(page.getByText('Jonas recommends')).toBeVisible();
  await app.saveScreenshots('friends-feed', ALL_WIDTHS);
  await clickTab(page, 'Friends');

  await clickButton(page, /^Priya/);
  await expect(page.getByRole('tab', { name: /^Books/ })).toBeVisible();
  await app.saveScreenshots('friends-list', ALL_WIDTHS);
  await clickButton(page, 'Friend settings');
  await app.saveScreenshots('friends-settings');
  await app.setOnline(false);
  await app.saveScreenshots('friends-settings-offline');
  await app.setOnline(true);
  await clickButton(page, 'Report');
  await app.saveScreenshots('friends-report');
});

test('friends-invite', async ({ app, page }) => {
  await app.launchSignedIn();
  await openTogether(page, 'Friends');
  await expect(page.getByText('Invite your first friend')).toBeVisible();
  await app.saveScreenshots('friends-empty');

  await clickButton(page, 'Scan QR');
  await app.saveScreenshots('friends-scan', ALL_WIDTHS);
  await page.evaluate(() => devControls.fakes.camera.emitError());
  await app.saveScreenshots('friends-scan-error');
  await clickButton(page, 'Back');

  await page.evaluate(() => devControls.fakes.camera.setPermissionDenied(true));
  await clickButton(page, 'Scan QR');
  await app.saveScreenshots('friends-scan-denied');
  await clickButton(page, 'Back');

  await openSheet(page, 'Show QR');
  await page.getByRole('checkbox', { name: 'Books' }).click();
  await clickButton(page, 'Show my code');
  await expect(page.getByRole('img', { name: 'Invite QR code' })).toBeVisible();
  await app.saveScreenshots('friends-invite-qr');
  await clickButton(page, 'Done');

  await clickButton(page, 'Copy link');
  await app.saveScreenshots('friends-invite-link');
  await closeSheet(page);

  await clickButton(page, 'Email');
  await app.saveScreenshots('friends-invite-email');
});

test('friends-accept', async ({ app, page }) => {
  const inviter = await app.createAccount({ displayName: 'Robin' });
  const { token } = await createInviteLink(inviter, ['tv', 'book']);
  await app.launchSignedIn();
  await app.openLink(`morrow://invite?token=${token}`);
  await expect(page.getByText('Robin wants to be friends')).toBeVisible();
  await app.saveScreenshots('friends-accept');
  await clickButton(page, 'Accept invite');
  await expect(page.getByText('You and Robin are friends')).toBeVisible();
  await app.saveScreenshots('friends-accepted');

  await clickButton(page, 'Done');
  await expect(page.getByText(/^Nothing in/)).toBeVisible();
  await app.saveScreenshots('friends-list-empty');

  await app.openLink('morrow://invite?token=unknown');
  await expect(page.getByText('Invite no longer valid')).toBeVisible();
  await app.saveScreenshots('friends-invite-invalid');
});

test('friends-block', async ({ app, page }) => {
  await createFriendship(
    await app.createAccount({ displayName: LONG_NAME }),
    await app.launchSignedIn(),
  );
  await openTogether(page, 'Friends');
  await clickButton(page, new RegExp(`^${LONG_NAME}`));
  await clickButton(page, 'Friend settings');
  await clickButton(page, 'Block');
  await app.saveScreenshots('friends-block');
  await clickButton(page, 'Block Maximiliana');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.openLink('morrow://settings');
  await clickButton(page, 'Blocked people');
  await app.saveScreenshots('friends-blocked', ALL_WIDTHS);
});

test('friends-recommend', async ({ app, page }) => {
  const { client } = await app.launchReadOnly('maya@example.com');
  await app.openLink(`morrow://titles/${(await fetchItem(client, 'The Salt Line')).id}`);
  await expect(page.getByText(/loved it/)).toBeVisible();
  await app.saveScreenshots('friends-title');
  await clickButton(page, /loved it/);
  await app.saveScreenshots('friends-title-people');
  await closeSheet(page);

  await openSheet(page, 'Recommend');
  await page.getByRole('checkbox', { name: 'Theo' }).click();
  await page.getByLabel('Note (optional)').fill('Give it two episodes. Trust me.');
  await app.saveScreenshots('friends-recommend');
});

test('friends-block-inviter', async ({ app, page }) => {
  const { token } = await createInviteLink(await app.createAccount({ displayName: 'Robin' }));
  await app.launchSignedIn();
  await app.openLink(`morrow://invite?token=${token}`);
  await clickButton(page, 'Block or report');
  await app.saveScreenshots('friends-block-inviter');
  await clickButton(page, 'Block');
  await clickButton(page, 'Block Robin');
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});

test('friends-none', async ({ app, page }) => {
  const { client } = await app.launchSignedIn(
    (await app.createAccount({ isFeedEnabled: false })).email,
  );
  await app.openLink('morrow://feed');
  await saveScreenshotsWithText({ app, page }, 'Your feed is off', 'friends-feed-off');

  await app.openLink(`morrow://titles/${(await fetchItem(client, 'The Salt Line')).id}`);
  await clickButton(page, 'Recommend');
  await saveScreenshotsWithText({ app, page }, 'Invite a friend', 'friends-recommend-empty');
  await closeSheet(page);

  await clickButton(page, 'Watch Together');
  await saveScreenshotsWithText({ app, page }, 'Invite a friend', 'watch-together-empty');
});

test('friends-share-list', async ({ app, page }) => {
  await app.launchSignedIn();
  await clickButton(page, 'Account');
  await clickButton(page, 'Share My List');
  await page.getByRole('checkbox', { name: 'Books' }).click();
  await app.saveScreenshots('friends-share-new');
  await clickButton(page, 'Create link');
  await expect(page.getByText('Your list is shared')).toBeVisible();
  await app.saveScreenshots('friends-share-active', ALL_WIDTHS);
  await clickButton(page, 'Stop sharing');
  await app.saveScreenshots('friends-share-stop');
});

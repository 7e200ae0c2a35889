import { MAX_SERVER_ERROR_COUNT } from '@/lib/offline/replay';

import { createFriendship } from '../../test/support/friends';
import { fetchItem, followItem } from '../../test/support/tracking';
import { test } from '../support/fixtures';
import { clickButton, closeSheet, saveScreenshotsWithText } from '../support/interactions';

function exhaustRetries(page) {
  return page.evaluate(async (attemptCount) => {
    const { mutationQueue } = await devControls.runtime.sessionManager.getSession();
    for (let attempt = 0; attempt < attemptCount; attempt++) await mutationQueue.drain();
  }, MAX_SERVER_ERROR_COUNT);
}

test('sync-failed', async ({ app, page }) => {
  const fixtures = { app, page };
  const account = await app.createAccount();
  await followItem(account.client, 'Night Desk');
  await app.launchSignedIn(account.email);
  await page.route('**/episode-marks', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Simulated failure' } }),
  );
  await clickButton(page, 'My List');
  await clickButton(page, 'Mark S1 E1 of Night Desk as watched');
  await exhaustRetries(page);
  await saveScreenshotsWithText(fixtures, '1 change didn’t sync', 'sync-failed');

  await clickButton(page, 'Retry');
  await exhaustRetries(page);
  await clickButton(page, 'Discard 1 change');
  await saveScreenshotsWithText(fixtures, 'will be undone', 'sync-discard');
  await closeSheet(page);

  await clickButton(page, 'Back');
  await clickButton(page, 'Account');
  await clickButton(page, 'Sign out');
  await saveScreenshotsWithText(fixtures, 'would be lost', 'sign-out-unsynced');
});

test('leave-group', async ({ app, page }) => {
  const { client } = await app.launchReadOnly('maya@example.com');
  await app.openLink(`morrow://titles/${(await fetchItem(client, 'Night Desk')).id}`);
  await clickButton(page, 'Watch Together');
  await clickButton(page, 'Leave group');
  await saveScreenshotsWithText({ app, page }, 'Leave this group?', 'leave-group');
});

test('friends-together-off', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await app.openLink('morrow://friends');
  await clickButton(page, /^Jonas/);
  await clickButton(page, 'Friend settings');
  await page.getByRole('switch', { name: 'Watch Together' }).click();
  await saveScreenshotsWithText({ app, page }, 'Stop watching with', 'friends-together-off');
});

test('friends-remove', async ({ app, page }) => {
  const fixtures = { app, page };
  await createFriendship(
    await app.createAccount({ displayName: 'Theo' }),
    await app.launchSignedIn(),
  );
  await app.openLink('morrow://friends');
  await clickButton(page, /^Theo/);
  await clickButton(page, 'Friend settings');
  await clickButton(page, 'Remove');
  await saveScreenshotsWithText(fixtures, 'Remove Theo', 'friends-remove');

  await page.getByRole('switch', { name: 'Also block them' }).click();
  await clickButton(page, 'Report them first');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await clickButton(page, 'Send report');
  await saveScreenshotsWithText(fixtures, 'Report sent', 'friends-remove-reported');

  await clickButton(page, 'Remove and block');
  await saveScreenshotsWithText(fixtures, 'Removed and blocked Theo', 'friends-removed');
});

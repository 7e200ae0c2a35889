import type { Page } from '@playwright/test';

import { createFriendship } from '../test/support/friends';
import { followItem } from '../test/support/tracking';
import { clickButton, openSheet } from './support/interactions';
import { completeLayout } from './support/page-clock';
import { PHONE_INSETS, PHONE_VIEWPORT } from './support/settings';
import { expect, test } from './support/shared-page';

const FRIEND_NAMES = [...'ABCDEFGHIJKLMNOP'].map((letter) => `Friend ${letter}`);

function getInviteButton(page: Page) {
  return page.getByRole('button', { name: 'Invite', exact: true });
}

test('keeps the footer of a long sheet above the home bar and clear of its last row', async ({
  app,
  page,
}) => {
  const user = await app.createAccount();
  for (const displayName of FRIEND_NAMES) {
    await createFriendship(await app.createAccount({ displayName }), user);
  }
  const book = await followItem(user.client, 'The Orchard at Low Tide');
  await app.launchSignedIn(user.email);
  await app.openLink(`morrow://titles/${book.id}`);
  await clickButton(page, 'Read Together');
  await completeLayout(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Show more' }).click();
  await completeLayout(page);

  await expect(async () => {
    const { y, height } = await getInviteButton(page).boundingBox();
    expect(y + height).toBeLessThan(PHONE_VIEWPORT.height - PHONE_INSETS.bottom);
  }).toPass({ timeout: 30_000 });

  await page.getByRole('checkbox', { name: 'Friend P' }).click();
  await getInviteButton(page).click();

  await expect(page.getByText(/^Invited Friend/)).toBeVisible();
});

test('keeps a sheet at the bottom of the window when the browser scrolls to its content', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await clickButton(page, 'Account');
  await openSheet(page, 'Sign out');
  await page.getByRole('button', { name: 'Cancel' }).click({ trial: true });

  await page.getByRole('dialog').evaluate((dialog) => dialog.scrollIntoView());

  const { y, height } = await page.getByRole('dialog').boundingBox();
  expect(y + height).toBeCloseTo(PHONE_VIEWPORT.height, 0);
});

import { addDays, setHours } from 'date-fns';

import { DevServerClient } from '../../dev/dev-server-client';
import { fetchItem, followItem } from '../../test/support/tracking';
import { expect, test } from '../support/fixtures';
import { SERVER_URL } from '../support/settings';

function setClock(page, date) {
  return page.evaluate((now) => devControls.setNow(now), date.getTime());
}

let initialTime;

test.beforeEach(async () => {
  initialTime = new Date(await new DevServerClient(SERVER_URL).getNow());
});

test.afterEach(async ({ app, page }) => {
  await app.setOnline(true);
  await setClock(page, initialTime);
});

test('watch-prompt', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await setClock(page, setHours(addDays(initialTime, 1), 12));
  await app.setOnline(false);
  await expect(page.getByRole('button', { name: 'Not Yet' })).toBeVisible();
  await app.saveScreenshots('brief-watch-prompt');

  await page.evaluate(() => devControls.setMenuOpen(true));
  await page.getByText('Delivered', { exact: true }).scrollIntoViewIfNeeded();
  await app.saveScreenshots('dev-menu-pushes');
});

test('notifications-denied', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await page.evaluate(() => devControls.fakes.pushGateway.setPermissionDenied(true));
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await app.saveScreenshots('brief-notifications-denied');

  await app.openLink('morrow://settings');
  await expect(page.getByText('Release emails')).toBeVisible();
  await app.saveScreenshots('settings-notifications-denied');
});

test('alert-modes', async ({ app, page }) => {
  const { client } = await app.launchSignedIn();
  const show = await fetchItem(client, 'The Salt Line');
  await app.openLink(`morrow://titles/${show.id}`);
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await page.getByRole('button', { name: /^Alerts:/ }).click();
  await expect(page.getByText(/^Season \d ends on/)).toBeVisible();
  await app.saveScreenshots('title-alert-modes');
});

test('alert-earlier-episodes', async ({ app, page }) => {
  const { client } = await app.launchSignedIn();
  await followItem(client, 'Halcyon Station');
  await setClock(page, setHours(addDays(initialTime, 2), 12));
  await app.resetQueries();
  await page.getByRole('button', { name: 'Yes', exact: true }).click();
  await expect(page.getByText(/earlier episodes too/)).toBeVisible();
  await app.saveScreenshots('brief-earlier-episodes');
});

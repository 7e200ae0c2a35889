import { getCurrentUser } from '@/lib/api/generated';

import { fetchItem, followItem } from '../test/support/tracking';
import { expect, test } from './support/shared-page';

/** Taps the present centers of `locators`, 200 ms apart on the page's clock. */
async function tapInSuccession(page, locators) {
  await locators.at(-1).click({ trial: true });
  const boxes = await Promise.all(locators.map((locator) => locator.boundingBox()));
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  for (const { x, y, width, height } of boxes) {
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.clock.runFor(200);
  }
  await page.clock.resume();
  await page.evaluate(async () => {
    const { mutationQueue } = await devControls.runtime.sessionManager.getSession();
    await mutationQueue.drain();
  });
}

async function openFollowedShow(app) {
  const { client, email } = await app.createAccount();
  const { id } = await followItem(client, 'Night Desk');
  await app.launchSignedIn(email);
  await app.openLink(`morrow://titles/${id}`);
  return async () => (await fetchItem(client, 'Night Desk')).progress.watchedCount;
}

test('a double tap on Mark season does not unmark it', async ({ app, page }) => {
  const getWatchedCount = await openFollowedShow(app);
  const button = page.getByRole('button', { name: 'Mark season' });

  await tapInSuccession(page, [button, button]);

  expect(await getWatchedCount()).toBeGreaterThan(1);
});

test('two quick taps on neighboring episodes mark both', async ({ app, page }) => {
  const getWatchedCount = await openFollowedShow(app);
  const checkboxes = [/^S1 E3,/, /^S1 E4,/].map((name) => page.getByRole('checkbox', { name }));

  await tapInSuccession(page, checkboxes);

  expect(await getWatchedCount()).toBe(2);
});

test('a double tap on a plus follows one title', async ({ app, page }) => {
  const { client } = await app.launchSignedIn();
  const button = page.getByRole('button', { name: /^Follow / }).first();

  await tapInSuccession(page, [button, button]);

  expect((await getCurrentUser({ client })).data.followCount).toBe(1);
});

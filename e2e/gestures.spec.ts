import { fetchItem } from '../test/support/tracking';
import { clickButton, scrollBy } from './support/interactions';
import { completeLayout } from './support/page-clock';
import { expect, test } from './support/shared-page';

test('a swipe on the calendar opens the next month', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await clickButton(page, 'Open calendar');
  const { x, y } = await page.getByRole('button', { name: /^Friday 15 January, / }).boundingBox();

  await page.mouse.move(x + 20, y + 40);
  await page.mouse.down();
  await page.mouse.move(x - 140, y + 40, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'February', exact: true })).toBeVisible();
});

test('My Brief’s header scrolls away, and a scrolled Quick Add keeps its focus', async ({
  app,
  page,
}) => {
  await app.launchReadOnly('maya@example.com');
  await expect(page.getByText('Out Now')).toBeVisible();
  const field = page.getByLabel('Quick Add');

  await scrollBy(page, 400);
  await expect(field).not.toBeInViewport();

  await scrollBy(page, -2000);
  await expect(field).toBeInViewport();

  await scrollBy(page, 70);
  await expect(page.getByRole('heading', { name: 'My Brief' })).not.toBeInViewport();
  // react-native-web reports the end of a scroll on a timer, and then dismisses the keyboard.
  await completeLayout(page);
  await field.click();
  await page.keyboard.type('salt');
  await expect(field).toHaveValue('salt');
  await expect(field).toBeInViewport({ ratio: 1 });
});

test('a title’s name enters the header as the page scrolls, and leaves it at the top', async ({
  app,
  page,
}) => {
  const { client } = await app.launchSignedIn();
  const show = await fetchItem(client, 'Night Desk');
  await app.openLink(`morrow://titles/${show.id}`);
  await expect(page.getByRole('heading', { name: 'Episodes' })).toBeVisible();
  const headerTitle = page.getByRole('button', { name: 'Back' }).locator('+ [aria-hidden]');

  await scrollBy(page, 400);
  await expect(headerTitle).toHaveCSS('opacity', '1');

  await scrollBy(page, -2000);
  await expect(headerTitle).toHaveCSS('opacity', '0');
});

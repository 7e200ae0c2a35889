import { createTestHousehold, fetchCoViewerNames } from '../test/support/households';
import { movePointerTo, startDrag } from './support/drag';
import { completeLayout } from './support/page-clock';
import { expect, test } from './support/shared-page';

const TITLE = 'Night Desk';

async function openHousehold(app) {
  const household = await createTestHousehold(app, TITLE);
  await app.launchSignedIn(household.alex.email);
  await app.openLink('morrow://household');
  return household;
}

test('assigns a cover only when it is dropped on a group', async ({ app, page }) => {
  const { robin, item } = await openHousehold(app);
  const target = page.getByRole('button', { name: /^Everyone/ });

  await startDrag(page, TITLE);
  await movePointerTo(page, page.getByRole('heading', { name: 'Who Watches?' }));
  await page.mouse.up();

  await expect(page.getByTestId('drag-preview')).toBeHidden();
  await expect(page.getByText('No titles yet')).toHaveCount(2);
  await expect(page.getByRole('dialog')).toBeHidden();

  await startDrag(page, TITLE);
  await movePointerTo(page, target);
  await expect(target).toContainText('Let go to add');
  await page.mouse.up();

  await expect(target).toContainText('8 episodes waiting');
  await expect.poll(() => fetchCoViewerNames(robin, item)).toEqual(['Alex']);
});

test('scrolls to an off-screen group while a cover is near the edge', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 520 });
  await openHousehold(app);
  const target = page.getByRole('button', { name: /^Just me/ });
  await startDrag(page, TITLE);
  await expect(target).not.toBeInViewport();

  await page.mouse.move(200, 500, { steps: 8 });
  await expect(target).toBeInViewport({ ratio: 1 });
  await completeLayout(page);
  await movePointerTo(page, target);
  await expect(target).toContainText('Let go to add');
  await page.mouse.up();

  await expect(target).toContainText('8 episodes waiting');
});

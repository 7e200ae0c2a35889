import { expect, type Locator, type Page } from '@playwright/test';

/** Holds the pointer on the cover of `title` until its drag starts. */
export async function startDrag(page: Page, title: string) {
  await page.getByRole('button', { name: title, exact: true }).hover();
  await page.mouse.down();
  await expect(page.getByTestId('drag-preview')).toBeVisible();
}

export async function movePointerTo(page: Page, target: Locator) {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 8 });
}

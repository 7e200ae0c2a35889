import { expect, type Page } from '@playwright/test';

import { completeLayout } from './page-clock';

/** Finds the row whose title is `Title <rowNumber>`. */
export function getRow(page: Page, rowNumber: number) {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(`Title ${rowNumber}`, { exact: true }) });
}

/** Returns the row's distance from the top edge of its list. */
export async function getRowTop(page: Page, rowNumber: number) {
  await completeLayout(page);
  return getRow(page, rowNumber).evaluate((row) => {
    let list = row.parentElement;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    return row.getBoundingClientRect().y - list.getBoundingClientRect().y;
  });
}

export async function scrollRowToTop(page: Page, rowNumber: number) {
  const row = getRow(page, rowNumber);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await row.evaluate((element) => element.scrollIntoView());
}

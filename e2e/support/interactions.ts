import { expect, type Page } from '@playwright/test';

import { completeLayout } from './page-clock';

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function clickTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Opens the Together tab, then the section whose pill is named `name`. */
export async function openTogether(page: Page, name: string | RegExp) {
  await clickTab(page, /^Together/);
  await clickTab(page, name);
}

export async function scrollBy(page: Page, distance: number) {
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, distance);
}

/** Waits for the sheet to settle. */
export async function openSheet(page: Page, buttonName: string | RegExp) {
  await clickButton(page, buttonName);
  await expect(page.getByRole('dialog').last()).toBeVisible();
  await completeLayout(page);
}

export async function closeSheet(page: Page) {
  await page.mouse.click(195, 20);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function saveScreenshotsWithText(
  { app, page },
  text: string | RegExp,
  name: string,
  widths?: number[],
) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await app.saveScreenshots(name, widths);
}

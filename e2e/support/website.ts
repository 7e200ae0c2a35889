import { expect, type Page } from '@playwright/test';

import { SERVER_URL } from './settings';

export const WEBSITE_THEMES = ['dark', 'light'];

export async function findMailedLink(page: Page, email: string, pathname: string) {
  const messages = await (await page.request.get(`${SERVER_URL}/dev/mail.json`)).json();
  return messages
    .filter((message) => message.to === email)
    .flatMap((message) => message.text.match(new RegExp(`${pathname}\\?token=\\S+`)) ?? [])
    .at(0);
}

export async function requestSignInLink(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

export async function signInOnWebsite(page: Page, email: string) {
  await page.context().clearCookies();
  await page.goto('/sign-in');
  await requestSignInLink(page, email);
  await page.goto(await findMailedLink(page, email, '/sign-in'));
  await page.getByRole('button', { name: 'Continue on the web' }).click();
  await expect(page.getByRole('heading', { name: 'My Brief' })).toBeVisible();
}

/** Shows the loaded page in `theme`, which also works where there is no account to change. */
export async function applyTheme(page: Page, theme: string) {
  await page.locator('html').evaluate((root, name) => root.setAttribute('data-theme', name), theme);
}

import { expect, type Page } from '@playwright/test';

import { DevServerClient } from '../../dev/dev-server-client';
import { TEST_LOCALE } from '../../test/support/accounts';
import { SERVER_URL } from './settings';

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

export async function signInByEmail(page: Page, email: string) {
  await page.goto('/sign-in');
  await requestSignInLink(page, email);
  await page.goto(await findMailedLink(page, email, '/sign-in'));
  await page.getByRole('button', { name: 'Continue on the web' }).click();
}

/** Opens `path` in a new session of `email`, without loading the sign-in pages. */
export async function openSignedIn(page: Page, email: string, path: string) {
  const token = await new DevServerClient(SERVER_URL).createSignInToken(email);
  const response = await page.request.post('/api/v1/auth/sessions', {
    data: { token, ...TEST_LOCALE },
  });
  const { sessionToken } = await response.json();
  await page
    .context()
    .addCookies([{ name: 'morrow-session', value: sessionToken, url: SERVER_URL }]);
  await page.goto(path);
}

/** Shows the loaded page in `theme`, which also works where there is no account to change. */
export async function applyTheme(page: Page, theme: string) {
  await page.evaluate((name) => document.documentElement.setAttribute('data-theme', name), theme);
}

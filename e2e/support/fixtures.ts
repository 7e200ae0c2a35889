import { test as baseTest, expect, type ConsoleMessage, type Page } from '@playwright/test';

import type { UserUpdate } from '@/lib/api/generated';

import { createAccount, signInAccount } from '../../test/support/accounts';
import { completeLayout } from './page-clock';
import {
  DEFAULT_WIDTHS,
  FILE_NAME_SUFFIX,
  FONT_SCALE,
  PHONE_INSETS,
  PHONE_VIEWPORT,
  SERVER_URL,
} from './settings';

// Reads, and the writes that signing in and switching the theme need.
const ALLOWED_REQUEST_PATTERN = /^(GET |POST \/auth\/|PUT \/devices\/|PATCH \/me$)/;

/** Drives the dev entry in a browser page, through the controls in dev/dev-controls.ts. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  createAccount(update?: UserUpdate) {
    return createAccount(SERVER_URL, update);
  }

  getAccount(email: string) {
    return signInAccount(SERVER_URL, email);
  }

  /** Loads the app, signed out. Nothing else in this class loads a page. */
  async launch() {
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
    if (FONT_SCALE) {
      await this.page.addInitScript(
        (value) => localStorage.setItem('fontScale', value),
        FONT_SCALE,
      );
    }
    // It runs at normal speed until `completeLayout` advances it.
    await this.page.clock.install();
    await this.page.goto('/');
    await this.page.evaluate(() => devControls.hideMenuButton());
  }

  /** Loads the app as `email`, or as a new account, and returns that account. */
  async launchSignedIn(email?: string) {
    const account = await (email ? this.getAccount(email) : this.createAccount());
    await this.launch();
    await this.page.evaluate((address) => devControls.signIn(address), account.email);
    return account;
  }

  /** Loads the app as a sample account. Scenes share those, so a write to it fails the test. */
  async launchReadOnly(email: string) {
    await this.page.route('**/api/v1/**', (route, request) => {
      const endpoint = `${request.method()} ${request.url().split('/api/v1')[1]}`;
      if (endpoint === 'PUT /feed/read-marker') return route.fulfill({ status: 204 });
      expect(endpoint, `Write to the sample account ${email}`).toMatch(ALLOWED_REQUEST_PATTERN);
      return route.fallback();
    });
    return this.launchSignedIn(email);
  }

  async openLink(url: string) {
    await this.page.evaluate((link) => devControls.fakes.incomingLinks.openUrl(link), url);
  }

  async setOnline(isOnline: boolean) {
    await this.page.evaluate((value) => devControls.fakes.connectivity.setOnline(value), isOnline);
  }

  /** Empties the query cache, so that screens show their loading state. */
  async resetQueries() {
    await this.page.evaluate(async () => {
      const { queryClient } = await devControls.runtime.sessionManager.getSession();
      void queryClient.resetQueries();
    });
  }

  /** Fails the prefetch, so that lists, months and shows come only from their own requests. */
  async disableOfflineCopies() {
    await this.page.route('**/api/v1/offline-copies?*', (route) => route.fulfill({ status: 500 }));
  }

  /** Holds the API requests that match `pathPattern`. The returned function fails them all. */
  async holdRequests(pathPattern: string) {
    let failRequests;
    const failure = new Promise((resolve) => (failRequests = resolve));
    await this.page.route(`**/api/v1${pathPattern}`, async (route) => {
      await failure;
      await route.fulfill({ status: 500 });
    });
    return failRequests;
  }

  /** Saves `screenshots/<name>-<theme>-<width>.png`. Signed out, the app has only its dark theme. */
  async saveScreenshots(name: string, widths = DEFAULT_WIDTHS, advanceMs?: number) {
    const { page } = this;
    const isSignedIn = await page.evaluate(async () =>
      Boolean(await devControls.runtime.sessionManager.getSession()),
    );
    for (const width of widths) {
      await page.setViewportSize({ ...PHONE_VIEWPORT, width });
      for (const theme of isSignedIn ? ['light', 'dark'] : ['dark']) {
        await page.evaluate((themeName) => devControls.setTheme(themeName), theme);
        await completeLayout(page, advanceMs);
        await page.screenshot({
          path: `screenshots/${name}-${theme}-${width}${FILE_NAME_SUFFIX}.png`,
        });
      }
    }
    await page.setViewportSize(PHONE_VIEWPORT);
    // A two-column page moves its rows and restores their position when it returns to one column.
    if (widths.at(-1) !== PHONE_VIEWPORT.width) await completeLayout(page);
  }
}

/**
 * The browser logs a failed request itself, without arguments, and Reanimated warns about the toast
 * library's animations, which run only on a phone.
 */
function isAppWarning(message: ConsoleMessage) {
  return (
    ['error', 'warning'].includes(message.type()) &&
    message.args().length > 0 &&
    !message.text().startsWith('[Reanimated]')
  );
}

/** Fails if the app in `page` logs a warning or an error during `runTest`. */
export async function expectNoWarnings(page: Page, runTest: () => Promise<void>) {
  const pageErrors = [];
  const handleError = (error: Error) => pageErrors.push(error.message);
  const handleMessage = (message: ConsoleMessage) =>
    isAppWarning(message) && pageErrors.push(message.text());
  page.on('pageerror', handleError).on('console', handleMessage);
  await runTest();
  page.off('pageerror', handleError).off('console', handleMessage);
  expect(pageErrors).toEqual([]);
}

export const test = baseTest.extend<{ app: AppDriver }>({
  app: ({ page }, runTest) => expectNoWarnings(page, () => runTest(new AppDriver(page))),
});

export { expect };

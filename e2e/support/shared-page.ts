import { test as baseTest, expect, type Page } from '@playwright/test';

import { AppDriver, expectNoWarnings } from './fixtures';
import { PHONE_VIEWPORT } from './settings';

class LoadedAppDriver extends AppDriver {
  /** The page already has the app, signed out. */
  async launch() {}
}

async function resetPage(page: Page) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.evaluate(async () => {
    const { runtime, fakes, devServer } = devControls;
    await runtime.sessionManager.signOut();
    // `completeLayout` has moved the page's clock ahead of the server's.
    fakes.clock.setNow(await devServer.getNow());
  });
  await expect(page.getByLabel('Email address')).toBeVisible();
  await page.setViewportSize(PHONE_VIEWPORT);
}

/**
 * Runs tests in one page and signs out between them, because loading the app costs more than most
 * tests. Playwright starts a new worker, and so a new page, after a failure.
 */
export const test = baseTest.extend<{ app: AppDriver }, { loadedPage: Page }>({
  loadedPage: [
    async ({ browser }, runTests) => {
      const page = await browser.newPage();
      await new AppDriver(page).launch();
      await runTests(page);
      await page.close();
    },
    { scope: 'worker' },
  ],
  page: async ({ loadedPage }, runTest) => {
    await runTest(loadedPage);
    await resetPage(loadedPage);
  },
  app: ({ page }, runTest) => expectNoWarnings(page, () => runTest(new LoadedAppDriver(page))),
});

export { expect };

import { expect, test } from '../support/fixtures';

test('exact-alarms', async ({ app, page }) => {
  await app.launchSignedIn();
  await page.evaluate(() => (devControls.fakes.exactAlarms.isGranted = false));
  await app.openLink('morrow://settings');
  await page.getByText('Get alerts on time').scrollIntoViewIfNeeded();
  await app.saveScreenshots('settings-exact-alarms');
});

test('unconfigured-categories', async ({ app, page }) => {
  await page.route('**/api/v1/search?*', async (route) => {
    const body = await (await route.fetch()).json();
    await route.fulfill({ json: { ...body, unconfiguredCategories: ['movie', 'game', 'event'] } });
  });
  await app.launchSignedIn();
  for (const query of ['halcyon', 'zzzz']) {
    await app.openLink(`morrow://brief?query=${query}`);
    await page.waitForResponse(new RegExp(`query=${query}&scope=all`));
    await expect(page.getByText(/^This server isn’t set up/)).toBeVisible();
    await app.saveScreenshots(`search-unconfigured-${query}`);
  }
});

test('private-server', async ({ app, page }) => {
  await page.route('**/auth/sign-in-links', (route) =>
    route.fulfill({ status: 403, json: { code: 'email_not_allowed', message: '' } }),
  );
  await app.launch();
  await page.getByPlaceholder('Email address').fill('robin@example.com');
  await page.keyboard.press('Enter');
  await expect(page.getByText(/^This Morrow server is private/)).toBeVisible();
  await app.saveScreenshots('sign-in-private-server');
});

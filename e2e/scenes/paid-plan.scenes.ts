import { createAccountAtLimit } from '../../test/support/billing';
import { expect, test } from '../support/fixtures';
import { clickButton, closeSheet, saveScreenshotsWithText } from '../support/interactions';
import { ALL_WIDTHS } from '../support/settings';

function setBillingMode(page, mode) {
  return page.evaluate(
    (value) => devControls.fakes.billingGateway.store.setState({ mode: value }),
    mode,
  );
}

/** The dev entry logs each reported error, which would fail a scene that causes one on purpose. */
function muteErrorReporter(page) {
  return page.evaluate(() => {
    devControls.runtime.services.errorReporter.reportError = () => undefined;
  });
}

async function scrollDown(page, distance) {
  await page.mouse.move(8, 500);
  await page.mouse.wheel(0, distance);
}

test('paywall', async ({ app, page }) => {
  await app.launchSignedIn((await createAccountAtLimit(app)).email);
  await page.getByLabel('Quick Add').fill('second witness');
  await page.getByRole('button', { name: 'Follow The Second Witness' }).click();
  const continueButton = page.getByRole('button', { name: 'Continue with Annual' });
  await expect(continueButton).toBeVisible();
  await app.saveScreenshots('paywall', ALL_WIDTHS);

  await app.setOnline(false);
  await app.saveScreenshots('paywall-offline');
  await app.setOnline(true);

  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await app.saveScreenshots('paywall-nothing-to-restore');

  await setBillingMode(page, 'cancel');
  await continueButton.click();
  await app.saveScreenshots('paywall-canceled');

  await muteErrorReporter(page);
  await setBillingMode(page, 'fail');
  await continueButton.click();
  await app.saveScreenshots('paywall-failed');

  await setBillingMode(page, 'succeed');
  await continueButton.click();
  await expect(page.getByText('Welcome to Morrow Plus')).toBeVisible();
  await app.saveScreenshots('paywall-success');
});

test('paywall-unavailable-at-limit', async ({ app, page }) => {
  await app.launchReadOnly('limit@example.com');
  await setBillingMode(page, 'unavailable');
  await clickButton(page, 'Account');
  await clickButton(page, 'See Morrow Plus');
  await page.getByRole('button', { name: 'Open My List' }).scrollIntoViewIfNeeded();
  await app.saveScreenshots('paywall-unavailable-at-limit');
});

test('paywall-states', async ({ app, page }) => {
  await app.launchSignedIn();
  await muteErrorReporter(page);
  const plansRequest = await page.evaluateHandle(() => {
    const request = Promise.withResolvers();
    devControls.fakes.billingGateway.getPlans = () => request.promise;
    return request;
  });
  await clickButton(page, 'Account');
  await clickButton(page, 'See Morrow Plus');
  await app.saveScreenshots('paywall-loading');

  await plansRequest.evaluate((request) => request.reject(new Error('Simulated failure')));
  await page.getByText('Couldn’t load the prices').scrollIntoViewIfNeeded();
  await app.saveScreenshots('paywall-error');
});

test('plus-locked', async ({ app, page }) => {
  await app.launchSignedIn();
  await app.openLink('morrow://settings');
  await page.getByRole('button', { name: 'Digest' }).click();
  await app.saveScreenshots('settings-digest');
  await page.getByRole('radio', { name: 'Weekly' }).click();

  await app.openLink('morrow://weekly-brief');
  await app.saveScreenshots('weekly-brief-locked', ALL_WIDTHS);

  await setBillingMode(page, 'unavailable');
  await page.getByRole('button', { name: 'Unlock with Morrow Plus' }).click();
  await app.saveScreenshots('paywall-unavailable');
});

test('plus-settings', async ({ app, page }) => {
  await app.launchReadOnly('plus@example.com');
  await app.openLink('morrow://settings');
  await app.saveScreenshots('settings-plus', ALL_WIDTHS);

  await clickButton(page, /^Trailers/);
  await app.saveScreenshots('settings-alert-kind-time');
  await closeSheet(page);

  const syncSwitch = page.getByRole('switch', { name: 'Calendar sync' });
  await syncSwitch.click();
  await saveScreenshotsWithText({ app, page }, 'in your Morrow calendar', 'settings-calendar');
  // A click so soon before the next one would make that a double tap.
  await syncSwitch.press('Enter');

  await page.evaluate(() =>
    devControls.fakes.deviceCalendar.store.setState({ isPermissionDenied: true }),
  );
  await syncSwitch.click();
  await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded();
  await app.saveScreenshots('settings-calendar-denied');

  const deleteButton = page.getByRole('button', { name: 'Delete my account' });
  await deleteButton.scrollIntoViewIfNeeded();
  await app.saveScreenshots('settings-account');

  await deleteButton.click();
  await app.saveScreenshots('settings-delete-account');
});

test('weekly-brief', async ({ app, page }) => {
  await app.launchReadOnly('plus@example.com');
  await app.openLink('morrow://weekly-brief');
  await expect(page.getByText(/releases? this week/)).toBeVisible();
  await app.saveScreenshots('weekly-brief', ALL_WIDTHS);

  await scrollDown(page, 750);
  await app.saveScreenshots('weekly-brief-middle');

  await scrollDown(page, 3000);
  await app.saveScreenshots('weekly-brief-end');
});

test('paywall-finished', async ({ app, page }) => {
  await app.launchReadOnly('limit@example.com');
  await app.openLink('morrow://settings');
  await clickButton(page, /^Subscription/);
  await expect(page.getByText(/^Unfollow \d+ finished/)).toBeVisible();
  await app.saveScreenshots('paywall-finished');
  await clickButton(page, /^Unfollow \d+ finished/);
  await app.saveScreenshots('paywall-finished-sheet');
});

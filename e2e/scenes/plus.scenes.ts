import { createAccountAtLimit } from '../../test/support/billing';
import { expect, test } from '../support/fixtures';
import { clickButton, closeSheet } from '../support/interactions';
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

test('plus-locked', async ({ app, page }) => {
  await app.launchSignedIn();
  await app.openLink('morrow://settings');
  await app.saveScreenshots('settings-locked');

  await page.getByRole('button', { name: 'Digest' }).click();
  await app.saveScreenshots('settings-digest');
  await page.getByRole('radio', { name: 'Weekly' }).click();

  await app.openLink('morrow://weekly-brief');
  await app.saveScreenshots('weekly-brief-locked');

  await setBillingMode(page, 'unavailable');
  await page.getByRole('button', { name: 'Unlock with Morrow Plus' }).click();
  await app.saveScreenshots('paywall-unavailable');
});

test('plus-settings', async ({ app, page }) => {
  await app.launchReadOnly('plus@example.com');
  await app.openLink('morrow://settings');
  await app.saveScreenshots('settings-plus');

  await clickButton(page, /^Trailers/);
  await app.saveScreenshots('settings-alert-kind-time');
  await closeSheet(page);

  await page.evaluate(() =>
    devControls.fakes.deviceCalendar.store.setState({ isPermissionDenied: true }),
  );
  await page.getByRole('switch', { name: 'Calendar sync' }).click();
  await scrollDown(page, 2000);
  await app.saveScreenshots('settings-calendar-denied');

  await page.getByRole('button', { name: 'Delete my account' }).click();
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

import { screen } from '@testing-library/react-native';

import { redeemReceipt } from '@/lib/api/generated';
import { UnavailableBillingGateway } from '@/services/device/unavailable-billing-gateway';

import { getSession } from './support/alerts';
import { setUpApp } from './support/app-harness';
import { fetchUser, setSubscriptionState } from './support/billing';
import { searchAtLimit, waitForServerUser } from './support/billing-screens';
import { returnToForeground } from './support/device';
import { pressButton, pressControl } from './support/interactions';

const SUCCESS_TITLE = 'Welcome to Morrow Plus';

const app = setUpApp();

async function replayInBackground() {
  app.terminate();
  app.setOnline(true);
  await app.launchHeadless();
  await app.services.backgroundTask.runTask();
}

async function openPaywall(email?: string) {
  const account = await app.launchSignedIn(email);
  app.openLink('morrow://settings');
  await pressButton(/^Subscription/);
  return account;
}

describe('the free limit', () => {
  it('completes an offline follow that was refused at replay, after a purchase', async () => {
    const account = await searchAtLimit(app);
    app.setOnline(false);
    await pressButton('Follow The Second Witness');
    await replayInBackground();
    await app.launch();

    await pressButton('Continue with Annual');

    expect(await screen.findByText('You now follow The Second Witness.')).toBeOnTheScreen();
    await waitForServerUser(account, { followCount: 26 });
  });

  it('forgets a refused follow that was undone offline', async () => {
    await searchAtLimit(app);
    app.setOnline(false);
    await pressButton('Follow The Second Witness');
    await pressButton('Unfollow The Second Witness');

    await replayInBackground();

    expect(getSession(app).mutationQueue.takeRefusals()).toEqual([]);
  });
});

describe('the Paywall', () => {
  it('shows a skeleton while the plans load', async () => {
    jest.spyOn(app.services.billingGateway, 'getPlans').mockReturnValue(new Promise(() => {}));

    await openPaywall();

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('buys the selected plan', async () => {
    await openPaywall();

    await pressControl('radio', /^Monthly/);
    await pressButton('Continue with Monthly');

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
    expect(await screen.findByText(/^Monthly, renews/)).toBeOnTheScreen();
  });

  it.each([
    ['cancel', 'Purchase cancelled'],
    ['fail', 'Purchase failed'],
  ])('keeps the free plan in mode %s', async (mode, expectedNotice) => {
    app.services.billingGateway.store.setState({ mode });
    app.services.errorReporter.reportError = jest.fn();
    const account = await openPaywall();

    await pressButton('Continue with Annual');

    expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
    expect((await fetchUser(account)).plan).toBe('free');
  });

  it('sends an unconfirmed receipt again on foreground', async () => {
    await openPaywall();
    const endFailure = app.requests.fail('POST /purchases', { status: 503 });
    await pressButton('Continue with Annual');
    await screen.findByText('Purchase not confirmed yet');

    endFailure();
    returnToForeground();

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  it('restores a purchase', async () => {
    await openPaywall();
    await app.services.billingGateway.purchase('annual');

    await pressButton('Restore purchases');

    expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchases');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('says when the purchase belongs to another account', async () => {
    const { client } = await app.createAccount();
    const receipt = await app.services.billingGateway.purchase('annual');
    await redeemReceipt({ client, body: { receipt } });
    await openPaywall();

    await pressButton('Restore purchases');

    expect(await screen.findByText(/belongs to another Morrow account/)).toBeOnTheScreen();
  });

  it('sells nothing with the production gateway', async () => {
    app.services.billingGateway = new UnavailableBillingGateway();

    await openPaywall();

    expect(await screen.findByText('Plus isn’t on sale in this version')).toBeOnTheScreen();
  });

  it('leads to My List at the limit when nothing is on sale', async () => {
    app.services.billingGateway = new UnavailableBillingGateway();
    await openPaywall('limit@example.com');

    await pressButton('Open My List');

    expect(await screen.findByRole('heading', { name: 'My List' })).toBeOnTheScreen();
  });

  it('shows a subscriber their renewal date', async () => {
    const account = await app.createAccount();
    await setSubscriptionState(account, 'renewing');

    await openPaywall(account.email);

    expect(await screen.findByText('You have Morrow Plus')).toBeOnTheScreen();
    expect(await screen.findByText(/^Annual, renews/)).toBeOnTheScreen();
  });
});

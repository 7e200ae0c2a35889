import { act, screen } from '@testing-library/react-native';

import { createFollowMutation } from '@/lib/offline/mutations/follow';
import { UnavailableBillingGateway } from '@/services/device/unavailable-billing-gateway';

import { getSession } from '../../../test/support/alerts';
import { returnToForeground } from '../../../test/support/device';
import { createSubscription, PAID_USER_FIELDS } from '../../../test/support/factories/accounts';
import { createItem } from '../../../test/support/factories/catalog';
import { pressButton, pressControl } from '../../../test/support/interactions';
import { createItemResponses } from '../../../test/support/item-responses';
import { setUpScreens } from '../../../test/support/screen-harness';
import { waitForSync } from '../../../test/support/tracking-screens';

const SUCCESS_TITLE = 'Welcome to Morrow Plus';

const app = setUpScreens();

function redeemReceipt({ body }) {
  const period = new URLSearchParams(body.receipt).get('period');
  app.api.setResponses({ 'GET /subscription': createSubscription(period) });
  return app.updateUser(PAID_USER_FIELDS);
}

function renderPaywall(user = {}) {
  return app.renderScreen('Paywall', { user, responses: { 'POST /purchases': redeemReceipt } });
}

it('shows a skeleton while the plans load', async () => {
  jest.spyOn(app.services.billingGateway, 'getPlans').mockReturnValue(new Promise(() => {}));

  await renderPaywall();

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

it('buys the selected plan', async () => {
  await renderPaywall();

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
  await renderPaywall();

  await pressButton('Continue with Annual');

  expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
  expect(app.api.listRequests('POST /purchases')).toEqual([]);
});

it('sends an unconfirmed receipt again on foreground', async () => {
  await renderPaywall();
  const endFailure = app.requests.fail('POST /purchases', { status: 503 });
  await pressButton('Continue with Annual');
  await screen.findByText('Purchase not confirmed yet');

  endFailure();
  returnToForeground();

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

it('remembers an unconfirmed purchase and its refused follow when it is opened again', async () => {
  const book = createItem('How Rivers Think');
  const purchase = jest.spyOn(app.services.billingGateway, 'purchase');
  const endLimit = app.requests.fail('PUT /follows', { status: 403, code: 'follow_limit_reached' });
  const endOutage = app.requests.fail('POST /purchases', { status: 503 });
  await app.renderScreen('Settings', {
    responses: { ...createItemResponses([book]), 'POST /purchases': redeemReceipt },
  });
  await act(() => getSession(app).mutationQueue.enqueue(createFollowMutation(book, true)));
  await pressButton('Continue with Annual');
  await screen.findByText(/You won’t pay twice/);
  await pressButton('Close');
  await pressButton(/^Subscription/);
  endLimit();
  endOutage();

  await pressButton('Check again');

  expect(await screen.findByText(`You now follow ${book.title}.`)).toBeOnTheScreen();
  await waitForSync(app);
  expect(app.api.listRequests(`PUT /follows/item/${book.id}`)).toHaveLength(1);
  expect(purchase).toHaveBeenCalledTimes(1);
});

it('restores a purchase', async () => {
  await renderPaywall();
  await app.services.billingGateway.purchase('annual');

  await pressButton('Restore purchases');

  expect(await screen.findByText(SUCCESS_TITLE)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await renderPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

it('says when the purchase belongs to another account', async () => {
  await app.services.billingGateway.purchase('annual');
  app.requests.fail('POST /purchases', { status: 409, code: 'purchase_already_redeemed' });
  await renderPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/belongs to another Morrow account/)).toBeOnTheScreen();
});

it('sells nothing with the production gateway', async () => {
  app.services.billingGateway = new UnavailableBillingGateway();

  await renderPaywall();

  expect(await screen.findByText('Plus isn’t on sale in this version')).toBeOnTheScreen();
});

it('leads to My List at the limit when nothing is on sale', async () => {
  app.services.billingGateway = new UnavailableBillingGateway();
  await renderPaywall({ followCount: 25 });

  await pressButton('Open My List');

  expect(await screen.findByRole('heading', { name: 'My List' })).toBeOnTheScreen();
});

it('opens from Settings and shows a subscriber their renewal date', async () => {
  await app.renderScreen('Settings', {
    user: PAID_USER_FIELDS,
    responses: { 'GET /subscription': createSubscription('annual') },
  });

  await pressButton(/^Subscription/);

  expect(await screen.findByText('You have Morrow Plus')).toBeOnTheScreen();
  expect(await screen.findByText(/^Annual, renews/)).toBeOnTheScreen();
});

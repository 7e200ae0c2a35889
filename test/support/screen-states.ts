import { screen, waitFor } from '@testing-library/react-native';

import type { ItemDetails } from '@/lib/api/generated';

import { getSession } from './alerts';
import type { Responses } from './api-stub';
import { returnToForeground } from './device';
import { findButton } from './interactions';
import { createItemResponses } from './item-responses';
import { UNAUTHENTICATED } from './request-interceptor';
import { waitForSync } from './tracking-screens';

/** Renders the Title page of `item` and waits until it has loaded. */
export async function renderItemScreen(app, item: ItemDetails, responses: Responses = {}) {
  await app.renderScreen('Item', {
    params: { itemId: item.id },
    responses: { ...createItemResponses([item]), ...responses },
  });
  await findButton('More options');
}

/** Renders My List with `items` followed and waits until it has loaded. */
export async function renderMyList(app, items: ItemDetails[]) {
  const followedItems = items.map((item) => ({ ...item, isFollowed: true }));
  await app.renderScreen('MyList', { responses: createItemResponses(followedItems) });
  await waitForSync(app);
}

/** Refuses the session, as after its expiry, until the returned function is called. */
export async function expireSession(app) {
  await waitFor(() => expect(getSession(app).queryClient.isFetching()).toBe(0));
  const stopFailing = app.requests.fail('GET', UNAUTHENTICATED);
  returnToForeground();
  await screen.findByText('Sign in again');
  return stopFailing;
}

/** Returns every stored value in one string. */
export async function readStorage({ services: { storage } }) {
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map((key) => storage.getItem(key)))).join();
}

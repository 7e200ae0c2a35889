import { randomUUID } from 'node:crypto';

import { getCurrentUser, getMyList, redeemReceipt, setFollow } from '@/lib/api/generated';

import { START_INSTANT } from './start-time';

export function setSubscriptionState(account, state: 'renewing' | 'expired') {
  const receipt = `id=${account.id}&period=annual&purchasedAt=${START_INSTANT}&state=${state}`;
  return redeemReceipt({ client: account.client, body: { receipt } });
}

export async function fetchUser({ client }) {
  return (await getCurrentUser({ client })).data;
}

/** Returns a new account with the 25 follows of the sample account `limit`. */
export async function createAccountAtLimit(app) {
  const sampleAccount = await app.getAccount('limit@example.com');
  const account = await app.createAccount();
  for (const category of ['tv', 'movie', 'game']) {
    const { data } = await getMyList({ client: sampleAccount.client, query: { category } });
    for (const { item } of data.entries) {
      await setFollow({
        client: account.client,
        path: { targetType: 'item', id: item.id },
        body: { isFollowed: true, mutationId: randomUUID(), updatedAt: new Date(0).toISOString() },
      });
    }
  }
  return account;
}

import { describe, expect, it, vi } from 'vitest';

import { FakePurchaseVerifier } from '../../../dev/fake-purchase-verifier.js';
import {
  createFollowedItem,
  createItem,
  createUser,
  followTarget,
} from '../../../test/factories.js';
import { getBody } from '../../../test/social.js';
import { startTestServer } from '../../../test/test-server.js';
import { setPlanGrant } from '../../commands/accounts/update-plan.js';
import { routes } from '../index.js';

const PURCHASED_AT = '2027-02-01T12:00:00Z';
const EXPIRES_AT = '2027-03-03T12:00:00.000Z';

function createReceipt(state = 'renewing') {
  return `id=purchase-1&period=monthly&purchasedAt=${Date.parse(PURCHASED_AT)}&state=${state}`;
}

async function createCustomer() {
  const server = await startTestServer({ now: PURCHASED_AT });
  server.context.purchaseVerifier = new FakePurchaseVerifier(server.context.clock);
  return createUser(server);
}

function postReceipt(user, receipt = createReceipt()) {
  return user.api.post('/purchases').send({ receipt });
}

async function getPlan(user) {
  return (await getBody(user, '/me')).plan;
}

function spyOnVerifier({ server }) {
  return vi.spyOn(server.context.purchaseVerifier, 'verifyReceipt');
}

describe('POST /purchases', () => {
  it('upgrades the account and reports the subscription', async () => {
    const user = await createCustomer();

    const response = await postReceipt(user).expect(200);

    expect(response.body).toMatchObject({ plan: 'paid', followLimit: null });
    expect(await getBody(user, '/subscription')).toEqual({
      isGranted: false,
      purchase: { period: 'monthly', expiresAt: EXPIRES_AT, isRenewing: true },
    });
  });

  it('accepts the same receipt again from the same account', async () => {
    const user = await createCustomer();
    await postReceipt(user);

    expect((await postReceipt(user)).body.plan).toBe('paid');
  });

  it('upgrades one of two accounts that send the same receipt concurrently', async () => {
    const user = await createCustomer();
    const users = [user, await createUser(user.server)];

    const responses = await Promise.all(users.map((customer) => postReceipt(customer)));

    expect(responses.map(({ body }) => body.code)).toContain('purchase_already_redeemed');
    expect((await Promise.all(users.map(getPlan))).sort()).toEqual(['free', 'paid']);
  });

  it('restores the purchase of a deleted account to a new one', async () => {
    const user = await createCustomer();
    await postReceipt(user);
    await user.api.delete('/me').expect(204);

    expect((await postReceipt(await createUser(user.server))).body.plan).toBe('paid');
  });

  it('does not upgrade for an expired receipt', async () => {
    const user = await createCustomer();

    expect((await postReceipt(user, createReceipt('expired'))).body.plan).toBe('free');
  });

  it('keeps the plan while the verifier is unreachable', async () => {
    const user = await createCustomer();
    await postReceipt(user);
    spyOnVerifier(user).mockRejectedValue(new Error('ETIMEDOUT'));

    expect((await postReceipt(user)).body.code).toBe('billing_unavailable');
    expect(await getPlan(user)).toBe('paid');
  });
});

describe('the verification job', () => {
  it('extends a renewing subscription', async () => {
    const user = await createCustomer();
    await postReceipt(user);

    await user.server.runJobsAt(EXPIRES_AT);

    const { purchase } = await getBody(user, '/subscription');
    expect(purchase.expiresAt).toBe('2027-04-02T12:00:00.000Z');
  });

  it('downgrades at expiry, keeps every follow and refuses a new one', async () => {
    const user = await createCustomer();
    await postReceipt(user, createReceipt('canceled'));
    for (let index = 0; index < 26; index++) await createFollowedItem(user);

    await user.server.runJobsAt(EXPIRES_AT);

    expect(await getBody(user, '/me')).toMatchObject({ plan: 'free', followCount: 26 });
    await followTarget(user, await createItem(user.server)).expect(403);
  });

  it('downgrades within a day of a refund', async () => {
    const user = await createCustomer();
    await postReceipt(user);
    spyOnVerifier(user).mockResolvedValue(null);

    await user.server.runJobsAt('2027-02-02T12:00:00Z');

    expect(await getPlan(user)).toBe('free');
  });

  it('keeps the plan past expiry until the verifier answers', async () => {
    const user = await createCustomer();
    await postReceipt(user, createReceipt('canceled'));
    spyOnVerifier(user).mockRejectedValueOnce(new Error('ETIMEDOUT'));

    await user.server.runJobsAt(EXPIRES_AT);
    expect(await getPlan(user)).toBe('paid');

    await user.server.runJobsAt('2027-03-03T13:00:00Z');
    expect(await getPlan(user)).toBe('free');
  });
});

describe('setPlanGrant', () => {
  it('outlasts an expired purchase and an expired receipt', async () => {
    const user = await createCustomer();
    await postReceipt(user, createReceipt('canceled'));
    await setPlanGrant(user.server.context, user.id, true);

    await user.server.runJobsAt(EXPIRES_AT);
    await postReceipt(user, createReceipt('expired'));

    expect(await getPlan(user)).toBe('paid');
  });

  it('downgrades when withdrawn', async () => {
    const user = await createCustomer();
    await setPlanGrant(user.server.context, user.id, true);

    await setPlanGrant(user.server.context, user.id, false);

    expect(await getPlan(user)).toBe('free');
  });
});

describe('with the production verifier', () => {
  it('refuses a well-formed receipt', async () => {
    const user = await createUser(await startTestServer());

    expect((await postReceipt(user)).body.code).toBe('receipt_invalid');
  });

  it('has no route that upgrades an account', async () => {
    const server = await startTestServer();
    const fields = { plan: 'paid', isGranted: true, receipt: createReceipt() };

    for (const { method, path } of routes) {
      const user = await createUser(server);
      await user.api[method](path.replace(/{\w+}/g, user.id)).query(fields).send(fields);
    }

    expect(await server.context.database.models.User.count({ where: { plan: 'paid' } })).toBe(0);
  });

  it.each([
    ['get', '/weekly-brief', undefined],
    ['get', '/calendar/events', undefined],
    ['post', '/calendar/exports', undefined],
    ['patch', '/me', { alertKinds: ['delay'] }],
    ['patch', '/me', { alertKinds: ['tickets'] }],
    ['patch', '/me', { alertKinds: ['trailer'] }],
    ['patch', '/me', { alertKinds: ['weekly_brief'] }],
    ['patch', '/me', { alertHoursByKind: { release: 9 } }],
    ['post', '/event-locations', { name: 'Leeds', latitude: 53.8, longitude: -1.5, radiusKm: 100 }],
  ])('refuses %s %s %j on the free plan', async (method, path, body) => {
    const user = await createUser(await startTestServer());

    expect((await user.api[method](path).send(body)).body.code).toBe('paid_plan_required');
  });
});

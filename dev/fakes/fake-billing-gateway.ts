import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import type { BillingPeriod } from '@/lib/api/generated';
import type { BillingGateway, BillingPlan } from '@/services/billing-gateway';
import type { Clock } from '@/services/clock';
import type { KeyValueStorage } from '@/services/key-value-storage';

const STORAGE_KEY = 'dev-billing-receipt';

const PLANS: BillingPlan[] = [
  { id: 'annual', price: '$24.99', monthlyPrice: '$2.08' },
  { id: 'monthly', price: '$2.99', monthlyPrice: '$2.99' },
];

export type BillingMode = 'succeed' | 'cancel' | 'fail' | 'unavailable';

/** Issues the receipts that the server's `FakePurchaseVerifier` accepts. */
export class FakeBillingGateway implements BillingGateway {
  readonly store = createStore<{ mode: BillingMode }>(() => ({ mode: 'succeed' }));
  private readonly clock: Clock;
  private readonly storage: KeyValueStorage;

  constructor(clock: Clock, storage: KeyValueStorage) {
    this.clock = clock;
    this.storage = storage;
  }

  async getPlans(): Promise<BillingPlan[]> {
    return this.store.getState().mode === 'unavailable' ? [] : PLANS;
  }

  async purchase(planId: BillingPeriod): Promise<string | null> {
    const { mode } = this.store.getState();
    if (mode === 'cancel') return null;
    if (mode !== 'succeed') throw new Error(`Purchase failed in mode "${mode}"`);

    const receipt = `id=${randomUUID()}&period=${planId}&purchasedAt=${this.clock.getNow()}&state=renewing`;
    await this.storage.setItem(STORAGE_KEY, receipt);
    return receipt;
  }

  restore(): Promise<string | null> {
    return this.entitlement();
  }

  entitlement(): Promise<string | null> {
    return this.storage.getItem(STORAGE_KEY);
  }

  async setSubscriptionState(state: 'canceled' | 'expired'): Promise<void> {
    const receipt = await this.entitlement();
    if (receipt)
      await this.storage.setItem(STORAGE_KEY, receipt.replace(/state=\w+/, `state=${state}`));
  }
}

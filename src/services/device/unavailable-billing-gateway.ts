import type { BillingPeriod } from '@/lib/api/generated';

import type { BillingGateway, BillingPlan } from '../billing-gateway';

/** For a build without a billing vendor. */
export class UnavailableBillingGateway implements BillingGateway {
  async getPlans(): Promise<BillingPlan[]> {
    return [];
  }

  async purchase(planId: BillingPeriod): Promise<never> {
    throw new Error(`planId "${planId}" cannot be purchased without a billing vendor`);
  }

  async restore(): Promise<null> {
    return null;
  }

  async entitlement(): Promise<null> {
    return null;
  }
}

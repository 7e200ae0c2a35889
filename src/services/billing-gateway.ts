import type { BillingPeriod } from '@/lib/api/generated';

/** Prices are formatted by the store, in the user's currency. */
export interface BillingPlan {
  id: BillingPeriod;
  price: string;
  monthlyPrice: string;
}

/** The phone's store. A receipt is opaque to the app; only the server decides what it unlocks. */
export interface BillingGateway {
  /** Returns no plans where nothing can be bought. */
  getPlans(): Promise<BillingPlan[]>;
  /** Returns the receipt, or null if the user cancels. Rejects if the payment fails. */
  purchase(planId: BillingPeriod): Promise<string | null>;
  /** Asks the store for the latest receipt, which may prompt the user to sign in to it. */
  restore(): Promise<string | null>;
  /** Returns the latest receipt that the device holds, without any prompt. */
  entitlement(): Promise<string | null>;
}

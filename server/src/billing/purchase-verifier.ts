export const BILLING_PERIODS = ['monthly', 'annual'] as const;

export interface VerifiedPurchase {
  /** The store's id of the subscription, which stays the same across renewals. */
  id: string;
  period: (typeof BILLING_PERIODS)[number];
  expiresAt: number;
  isRenewing: boolean;
}

export interface PurchaseVerifier {
  /**
   * Returns the current state of the subscription behind `receipt`, or null if the store refuses
   * it. Rejects if the store is unreachable.
   */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}

/** For a deployment without a billing vendor. */
export const refusingPurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: () => Promise.resolve(null),
};

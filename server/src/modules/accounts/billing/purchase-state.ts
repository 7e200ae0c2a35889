import type { VerifiedPurchase } from '../../../billing/purchase-verifier.js';
import type { Purchase } from '../../../database/models/accounts.js';
import { DAY_MS } from '../../../lib/time.js';

/** Bounds the time for which a refund or cancellation goes unnoticed. */
const VERIFICATION_INTERVAL_MS = DAY_MS;

/** Returns the columns that a verification at `now` sets. */
export function createPurchaseState(
  { period, expiresAt, isRenewing }: VerifiedPurchase,
  now: number,
): Omit<Purchase, 'id' | 'userId' | 'receipt'> {
  return {
    period,
    expiresAt,
    isRenewing,
    isActive: expiresAt > now,
    verifyAt: Math.min(expiresAt, now + VERIFICATION_INTERVAL_MS),
  };
}

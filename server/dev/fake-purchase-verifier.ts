import { z } from 'zod';

import {
  BILLING_PERIODS,
  type PurchaseVerifier,
  type VerifiedPurchase,
} from '../src/billing/purchase-verifier.js';
import type { Clock } from '../src/lib/clock.js';
import { DAY_MS } from '../src/lib/time.js';

const PERIOD_DURATIONS_MS = { monthly: 30 * DAY_MS, annual: 365 * DAY_MS };

const receiptSchema = z.object({
  id: z.string(),
  period: z.enum(BILLING_PERIODS),
  purchasedAt: z.coerce.number().int(),
  state: z.enum(['renewing', 'canceled', 'expired']),
});

/** Accepts the receipts of the app's `FakeBillingGateway`, which are query strings. */
export class FakePurchaseVerifier implements PurchaseVerifier {
  constructor(private readonly clock: Clock) {}

  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null> {
    const { data } = receiptSchema.safeParse(Object.fromEntries(new URLSearchParams(receipt)));
    if (!data) return Promise.resolve(null);

    const { id, period, purchasedAt, state } = data;
    const now = this.clock.getNow();
    const durationMs = PERIOD_DURATIONS_MS[period];
    const isRenewing = state === 'renewing';
    const renewalCount = isRenewing ? Math.max(0, Math.floor((now - purchasedAt) / durationMs)) : 0;
    const expiresAt = state === 'expired' ? now : purchasedAt + (renewalCount + 1) * durationMs;
    return Promise.resolve({ id, period, expiresAt, isRenewing });
  }
}

import { lightFormat, parseISO } from 'date-fns';

import type { BillingPeriod, Plan, Subscription } from '@/lib/api/generated';

import { type DateContext, formatDate } from './dates';

export const PLAN_LABELS: Record<Plan, string> = { free: 'Free plan', paid: 'Morrow Plus' };
export const PERIOD_LABELS: Record<BillingPeriod, string> = {
  monthly: 'Monthly',
  annual: 'Annual',
};

/** Returns "Annual, renews 9 Jan 2028" or "Complimentary", or undefined on the free plan. */
export function formatSubscription(
  { isGranted, purchase }: Subscription,
  context: DateContext,
): string | undefined {
  if (isGranted && !purchase?.isRenewing) return 'Complimentary';
  if (!purchase) return undefined;

  const date = formatDate(lightFormat(parseISO(purchase.expiresAt), 'yyyy-MM-dd'), context);
  return `${PERIOD_LABELS[purchase.period]}, ${purchase.isRenewing ? 'renews' : 'ends'} ${date}`;
}

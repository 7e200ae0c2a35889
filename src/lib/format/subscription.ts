import type { BillingPeriod, CurrentUser, Plan, Subscription } from '@/lib/api/generated';
import { getDeviceDateTime } from '@/lib/time-zone';

import { type DateContext, formatDate } from './dates';
import { formatCount } from './text';

type FollowUsage = Pick<CurrentUser, 'followCount' | 'followLimit'>;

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

  const date = formatDate(getDeviceDateTime(Date.parse(purchase.expiresAt)).date, context);
  return `${PERIOD_LABELS[purchase.period]}, ${purchase.isRenewing ? 'renews' : 'ends'} ${date}`;
}

/** Returns "18 of 25 follows used". A downgrade can leave `followCount` above `followLimit`. */
export function formatFollowUsage({ followCount, followLimit }: FollowUsage): string {
  if (followLimit === null) return `${formatCount(followCount, 'follow')}, no limit`;
  return followCount > followLimit
    ? `${followCount} follows, ${followCount - followLimit} over the limit`
    : `${followCount} of ${followLimit} follows used`;
}

/** `refusedNames` names the follows that the limit refused, and is empty if there are none. */
export function formatPaywallReason(
  { followCount, followLimit }: FollowUsage,
  refusedNames: string,
): string | undefined {
  if (followLimit === null) return undefined;
  if (followCount > followLimit) {
    const unfollowCount = followCount - followLimit + 1;
    const refusal = refusedNames && `, but there is no room for ${refusedNames}`;
    return `You keep all ${followCount} follows${refusal}. To add another on the free plan, unfollow ${unfollowCount}.`;
  }
  // `followCount` lags behind queued follows, so a refusal means that the limit is reached.
  if (refusedNames) {
    return `You have used all ${followLimit} free follows, so there is no room for ${refusedNames}.`;
  }
  if (followCount === 0) return `The free plan includes ${followLimit} follows.`;
  const usedCount = followCount < followLimit ? `${followCount} of` : 'all';
  return `You have used ${usedCount} ${followLimit} free follows.`;
}

import type { BillingPeriod, CurrentUser, Subscription } from '@/lib/api/generated';

export function createUser(fields: Partial<CurrentUser> = {}): CurrentUser {
  return {
    id: 'alex',
    email: 'alex@example.com',
    displayName: 'Alex',
    plan: 'free',
    timeZone: 'Europe/London',
    region: 'GB',
    language: 'en',
    theme: 'dark',
    alertHour: 8,
    alertKinds: ['release', 'did_you_watch'],
    alertHoursByKind: {},
    digest: 'off',
    familyChannel: 'push',
    isFeedEnabled: true,
    isReleaseEmailEnabled: true,
    followCount: 0,
    followLimit: 25,
    isSetupPending: false,
    completedSetupSteps: [],
    restrictedCategories: [],
    isHouseholdMember: false,
    ...fields,
  };
}

export const PAID_USER_FIELDS: Partial<CurrentUser> = {
  plan: 'paid',
  followLimit: null,
  alertKinds: ['release', 'did_you_watch', 'delay', 'tickets', 'trailer', 'weekly_brief'],
};

/** Without `period`, the account has no purchase. */
export function createSubscription(period?: BillingPeriod): Subscription {
  return {
    isGranted: false,
    purchase: period ? { period, expiresAt: '2039-01-08T12:00:00.000Z', isRenewing: true } : null,
  };
}

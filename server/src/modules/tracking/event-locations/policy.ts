import type { User } from '../../../database/models/accounts.js';
import {
  FREE_EVENT_LOCATION_LIMIT,
  FREE_EVENT_RADIUS_KM,
  PAID_EVENT_LOCATION_LIMIT,
} from '../../../lib/plan-limits.js';
import { assertPaidPlan } from '../../accounts/users/policy.js';

export function getEventLocationLimit(user: Pick<User, 'plan'>): number {
  return user.plan === 'paid' ? PAID_EVENT_LOCATION_LIMIT : FREE_EVENT_LOCATION_LIMIT;
}

export function assertRadiusAllowed(
  user: Pick<User, 'plan'>,
  radiusKm = FREE_EVENT_RADIUS_KM,
): void {
  if (radiusKm !== FREE_EVENT_RADIUS_KM) assertPaidPlan(user, `radiusKm ${radiusKm}`);
}

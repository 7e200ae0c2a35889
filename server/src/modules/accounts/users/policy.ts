import type { User } from '../../../database/models/accounts.js';
import { HttpError } from '../../../http/errors.js';
import { FREE_FOLLOW_LIMIT } from '../../../lib/plan-limits.js';
import { PAID_ALERT_KINDS, type SwitchableAlertKind } from '../../../lib/user-enums.js';

export function assertPaidPlan(user: Pick<User, 'plan'>, featureName: string): void {
  if (user.plan !== 'paid') {
    throw new HttpError('paid_plan_required', `${featureName} requires plan "paid"`);
  }
}

export function getFollowLimit(user: Pick<User, 'plan'>): number | null {
  return user.plan === 'paid' ? null : FREE_FOLLOW_LIMIT;
}

export function isPaidAlertKind(kind: SwitchableAlertKind): boolean {
  return PAID_ALERT_KINDS.some((paidKind) => paidKind === kind);
}

/** Returns the kinds that `user` has switched on and that their plan includes. */
export function getEnabledAlertKinds(
  user: Pick<User, 'plan' | 'alertKinds'>,
): SwitchableAlertKind[] {
  return user.alertKinds.filter((kind) => user.plan === 'paid' || !isPaidAlertKind(kind));
}

/** Returns the per-kind hours that are in effect on the plan of `user`. */
export function getAlertHoursByKind(
  user: Pick<User, 'plan' | 'alertHoursByKind'>,
): User['alertHoursByKind'] {
  return user.plan === 'paid' ? user.alertHoursByKind : {};
}

/** Throws for a managed user, who has no session and is sent no email. */
export function getAccountEmail({ id, email }: Pick<User, 'id' | 'email'>): string {
  if (email === null) throw new Error(`User ${id} is a managed user and has no email`);
  return email;
}

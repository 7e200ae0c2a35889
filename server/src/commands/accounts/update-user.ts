import type { AppContext } from '../../context.js';
import type { User } from '../../database/models/accounts.js';
import type { SwitchableAlertKind } from '../../lib/user-enums.js';
import { assertPaidPlan, isPaidAlertKind } from '../../modules/accounts/users/policy.js';
import { getUser } from '../../modules/accounts/users/queries.js';
import type { UserUpdate } from '../../modules/accounts/users/schemas.js';
import { runUserWrite } from '../run-user-write.js';

/** A free user cannot switch the paid kinds, so their stored state is kept for a later upgrade. */
function mergeAlertKinds(user: User, requestedKinds: SwitchableAlertKind[]): SwitchableAlertKind[] {
  const lockedKinds = user.plan === 'paid' ? [] : user.alertKinds.filter(isPaidAlertKind);
  return [...new Set([...requestedKinds, ...lockedKinds])];
}

export function updateUser(
  { database }: AppContext,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  return runUserWrite(database, userId, async () => {
    const user = await getUser(database, userId);
    if (update.alertKinds?.some(isPaidAlertKind)) assertPaidPlan(user, 'A paid alert kind');
    if (Object.keys(update.alertHoursByKind ?? {}).length > 0) {
      assertPaidPlan(user, 'alertHoursByKind');
    }

    const alertKinds = update.alertKinds
      ? mergeAlertKinds(user, update.alertKinds)
      : user.alertKinds;
    await database.models.User.update({ ...update, alertKinds }, { where: { id: userId } });
    return getUser(database, userId);
  });
}

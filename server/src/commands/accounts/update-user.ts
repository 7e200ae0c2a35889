import type { AppContext } from '../../context.js';
import type { User } from '../../database/models/accounts.js';
import type { SwitchableAlertKind } from '../../lib/user-enums.js';
import {
  redeemSignInToken,
  type SignInResult,
} from '../../modules/accounts/auth/sign-in-service.js';
import { assertPaidPlan, isPaidAlertKind } from '../../modules/accounts/users/policy.js';
import { getUser } from '../../modules/accounts/users/queries.js';
import type { Locale, UserUpdate } from '../../modules/accounts/users/schemas.js';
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

/** The device decides the time zone and language. An existing account keeps its editable region. */
export function signInDevice(
  context: AppContext,
  token: string,
  locale: Locale,
): Promise<SignInResult> {
  return context.database.runWriteTransaction(async () => {
    const { sessionToken, user } = await redeemSignInToken(context, token, locale);
    const { timeZone, language } = locale;
    return { sessionToken, user: await updateUser(context, user.id, { timeZone, language }) };
  });
}

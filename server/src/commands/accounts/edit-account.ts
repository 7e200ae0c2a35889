import { col, Op } from 'sequelize';

import type { AppContext } from '../../context.js';
import type { User } from '../../database/models/accounts.js';
import type { Models } from '../../database/models/index.js';
import { applySelectionChanges } from '../../lib/collections.js';
import { SWITCHABLE_ALERT_KINDS, type SwitchableAlertKind } from '../../lib/user-enums.js';
import {
  redeemSignInToken,
  type SignInResult,
} from '../../modules/accounts/auth/sign-in-service.js';
import {
  assertPaidPlan,
  getAccountEmail,
  isPaidAlertKind,
} from '../../modules/accounts/users/policy.js';
import { getUser } from '../../modules/accounts/users/queries.js';
import type { Locale, UserUpdate } from '../../modules/accounts/users/schemas.js';
import { removeUserFromRowChanges } from '../../modules/tracking/mutations/mutations-sql.js';
import { runUserWrite } from '../run-user-write.js';
import { leaveHousehold } from '../social/leave-household.js';

/** A free user cannot switch the paid kinds, so their stored state is kept for a later upgrade. */
function mergeAlertKinds(user: User, requestedKinds: SwitchableAlertKind[]): SwitchableAlertKind[] {
  const lockedKinds = user.plan === 'paid' ? [] : user.alertKinds.filter(isPaidAlertKind);
  return [...new Set([...requestedKinds, ...lockedKinds])];
}

function assertPreferencesAllowed(user: User, update: UserUpdate): void {
  const { alertKinds = [], alertKindChanges, alertHoursByKind, alertHourChanges } = update;
  const enabledKinds = applySelectionChanges(SWITCHABLE_ALERT_KINDS, alertKinds, alertKindChanges);
  if (enabledKinds.some(isPaidAlertKind)) assertPaidPlan(user, 'A paid alert kind');
  if (Object.keys({ ...alertHoursByKind, ...alertHourChanges }).length > 0) {
    assertPaidPlan(user, 'alertHoursByKind');
  }
}

function applyAlertChanges(
  user: User,
  update: UserUpdate,
): Pick<User, 'alertKinds' | 'alertHoursByKind'> {
  const kinds = update.alertKinds ? mergeAlertKinds(user, update.alertKinds) : user.alertKinds;
  const hours = {
    ...(update.alertHoursByKind ?? user.alertHoursByKind),
    ...update.alertHourChanges,
  };
  return {
    alertKinds: applySelectionChanges(SWITCHABLE_ALERT_KINDS, kinds, update.alertKindChanges),
    alertHoursByKind: Object.fromEntries(Object.entries(hours).filter(([, hour]) => hour !== null)),
  };
}

export function updateUser(
  { database }: AppContext,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  return runUserWrite(database, userId, async () => {
    const user = await getUser(database, userId);
    assertPreferencesAllowed(user, update);
    const values = { ...update, ...applyAlertChanges(user, update) };
    await database.models.User.update(values, { where: { id: userId } });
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

/** A mark that `userId` set for a co-viewer becomes that co-viewer's own. */
async function transferSharedMarks(models: Models, userId: string): Promise<void> {
  const values = { markedByUserId: col('user_id') };
  const where = { markedByUserId: { [Op.eq]: userId, [Op.ne]: col('user_id') } };
  await models.EpisodeMark.update(values, { where });
  await models.ItemMark.update(values, { where });
}

/** Deletes the user and, through cascading foreign keys, every row that belongs to them. */
export function deleteAccount(context: AppContext, user: User): Promise<void> {
  const { id } = user;
  const email = getAccountEmail(user);
  return context.database.runWriteTransaction(async () => {
    const { models } = context.database;
    await models.SignInToken.destroy({ where: { email } });
    await models.Invite.update({ email: null }, { where: { email } });
    await transferSharedMarks(models, id);
    await leaveHousehold(context, id);
    const sessions = await models.Session.findAll({ where: { userId: id }, raw: true });
    await models.DeletedAccountSession.bulkCreate(sessions);
    await models.User.destroy({ where: { id } });
    await removeUserFromRowChanges(context.database, id);
  });
}

import { Op, type FindOptions } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { findRows } from '../../../database/find-rows.js';
import type { User } from '../../../database/models/accounts.js';
import { HttpError } from '../../../http/errors.js';
import { listRestrictedCategories } from '../../../lib/release-preferences.js';
import { SETUP_STEPS, type SetupStep } from '../../../lib/user-enums.js';
import { presentPerson } from './person.js';
import {
  getAccountEmail,
  getAlertHoursByKind,
  getEnabledAlertKinds,
  getFollowLimit,
} from './policy.js';
import type { CurrentUser, Person } from './schemas.js';

export async function getUser(database: Database, userId: string): Promise<User> {
  const user = await database.models.User.findByPk(userId);
  if (!user) throw new HttpError('not_found', `User ${userId} does not exist`);
  return user.get();
}

export function listUsers(database: Database, options: FindOptions<User>): Promise<User[]> {
  return findRows(database.models.User, options);
}

/** False for an unknown id and for a managed user. */
export async function hasAccount({ models }: Database, userId: string): Promise<boolean> {
  return (await models.User.count({ where: { id: userId, email: { [Op.not]: null } } })) > 0;
}

/** Returns those of `userIds` that are managed users. */
export async function filterManagedUserIds(
  { models }: Database,
  userIds: string[],
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const users = await models.User.findAll({
    attributes: ['id', 'email'],
    where: { id: userIds },
    raw: true,
  });
  return users.filter(({ email }) => email === null).map(({ id }) => id);
}

export async function getPerson(database: Database, userId: string): Promise<Person> {
  return presentPerson(await getUser(database, userId));
}

/** Counts the follows to which the plan's limit applies. */
export function countFollows(database: Database, userId: string): Promise<number> {
  return database.models.Follow.count({ where: { userId, isFollowed: true } });
}

/** Returns nothing once the user's setup is no longer pending. */
async function listCompletedSetupSteps({ models }: Database, user: User): Promise<SetupStep[]> {
  if (!user.isSetupPending) return [];
  const where = { userId: user.id };
  const isCompletedByStep: Record<SetupStep, boolean> = {
    import: user.hasImported,
    release_preferences: listRestrictedCategories(user.releasePreferences).length > 0,
    event_location: (await models.EventLocation.count({ where })) > 0,
    household: (await models.HouseholdMember.count({ where })) > 0,
  };
  return SETUP_STEPS.filter((step) => isCompletedByStep[step]);
}

export async function getCurrentUser(database: Database, user: User): Promise<CurrentUser> {
  return {
    id: user.id,
    email: getAccountEmail(user),
    displayName: user.displayName,
    plan: user.plan,
    timeZone: user.timeZone,
    region: user.region,
    language: user.language,
    theme: user.theme,
    alertHour: user.alertHour,
    alertKinds: getEnabledAlertKinds(user),
    alertHoursByKind: getAlertHoursByKind(user),
    digest: user.digest,
    familyChannel: user.familyChannel,
    isFeedEnabled: user.isFeedEnabled,
    isReleaseEmailEnabled: user.isReleaseEmailEnabled,
    isSetupPending: user.isSetupPending,
    completedSetupSteps: await listCompletedSetupSteps(database, user),
    restrictedCategories: listRestrictedCategories(user.releasePreferences),
    isHouseholdMember:
      (await database.models.HouseholdMember.count({ where: { userId: user.id } })) > 0,
    followCount: await countFollows(database, user.id),
    followLimit: getFollowLimit(user),
  };
}

import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import { HttpError } from '../../../http/errors.js';
import { MAX_HOUSEHOLD_MEMBER_COUNT } from '../../../lib/shared-limits.js';
import { HOUR_MS } from '../../../lib/time.js';
import { hasBlockBetween } from '../moderation/queries.js';
import { getHousehold } from './item-queries.js';
import { createJoinCode, normalizeJoinCode } from './join-code.js';
import {
  assertManagedUser,
  getMembership,
  getOwnedHouseholdId,
  listAccountIds,
} from './queries.js';
import type { HouseholdDetails } from './schemas.js';

const MAX_JOIN_ATTEMPTS_PER_HOUR = 10;

async function createUnusedJoinCode(database: Database): Promise<string> {
  const joinCode = createJoinCode();
  const isUsed = (await database.models.Household.count({ where: { joinCode } })) > 0;
  return isUsed ? createUnusedJoinCode(database) : joinCode;
}

async function insertMember(
  database: Database,
  householdId: string,
  userId: string,
): Promise<void> {
  const { HouseholdMember } = database.models;
  if ((await HouseholdMember.count({ where: { userId } })) > 0) {
    throw new HttpError('already_in_household', `User ${userId} already has a household`);
  }
  if ((await HouseholdMember.count({ where: { householdId } })) >= MAX_HOUSEHOLD_MEMBER_COUNT) {
    throw new HttpError(
      'household_full',
      `memberCount has reached limit ${MAX_HOUSEHOLD_MEMBER_COUNT}`,
    );
  }
  await HouseholdMember.create({ householdId, userId });
}

export function createHousehold(
  { database }: AppContext,
  userId: string,
  name: string,
): Promise<HouseholdDetails> {
  return database.runWriteTransaction(async () => {
    const joinCode = await createUnusedJoinCode(database);
    const { id } = await database.models.Household.create({ name, joinCode });
    await insertMember(database, id, userId);
    return getHousehold(database, userId);
  });
}

/** Commits on its own, so that the rollback of a refused join does not erase the attempt. */
function recordJoinAttempt({ database, clock }: AppContext, userId: string): Promise<void> {
  const now = clock.getNow();
  return database.runWriteTransaction(async () => {
    const { HouseholdJoinAttempt } = database.models;
    await HouseholdJoinAttempt.destroy({
      where: { userId, attemptedAt: { [Op.lte]: now - HOUR_MS } },
    });
    if ((await HouseholdJoinAttempt.count({ where: { userId } })) >= MAX_JOIN_ATTEMPTS_PER_HOUR) {
      throw new HttpError(
        'rate_limited',
        `attemptCount has reached the hourly limit ${MAX_JOIN_ATTEMPTS_PER_HOUR}`,
      );
    }
    await HouseholdJoinAttempt.create({ userId, attemptedAt: now });
  });
}

/** A block between `userId` and the owner is indistinguishable from a wrong code. */
export async function joinHousehold(
  context: AppContext,
  userId: string,
  typedCode: string,
): Promise<HouseholdDetails> {
  const { database } = context;
  await recordJoinAttempt(context, userId);
  return database.runWriteTransaction(async () => {
    const joinCode = normalizeJoinCode(typedCode);
    const household = await database.models.Household.findOne({ where: { joinCode } });
    const [ownerId] = household ? await listAccountIds(database, household.id) : [];
    if (!household || !ownerId || (await hasBlockBetween(database, [userId, ownerId]))) {
      throw new HttpError('join_code_invalid', 'No household has this joinCode');
    }
    const where = { householdId: household.id, userId };
    const isMember = (await database.models.HouseholdMember.count({ where })) > 0;
    if (!isMember) await insertMember(database, household.id, userId);
    return getHousehold(database, userId);
  });
}

export function renameHousehold(
  database: Database,
  ownerId: string,
  name: string,
): Promise<HouseholdDetails> {
  return database.runWriteTransaction(async () => {
    const id = await getOwnedHouseholdId(database, ownerId);
    await database.models.Household.update({ name }, { where: { id } });
    return getHousehold(database, ownerId);
  });
}

/** Keeps a code that is no longer `previousJoinCode`, so a repeat leaves the new code valid. */
export function replaceJoinCode(
  { database }: AppContext,
  ownerId: string,
  previousJoinCode?: string,
): Promise<HouseholdDetails> {
  return database.runWriteTransaction(async () => {
    const id = await getOwnedHouseholdId(database, ownerId);
    await database.models.Household.update(
      { joinCode: await createUnusedJoinCode(database) },
      { where: { id, ...(previousJoinCode && { joinCode: previousJoinCode }) } },
    );
    return getHousehold(database, ownerId);
  });
}

/** Adds nobody if a managed user of the household has `displayName`, so a repeat is harmless. */
export function createManagedUser(
  { database, clock }: AppContext,
  { id: userId, timeZone, region, language }: User,
  displayName: string,
): Promise<HouseholdDetails> {
  return database.runWriteTransaction(async () => {
    const { household, managedUserIds } = await getMembership(database, userId);
    const where = { id: managedUserIds, displayName };
    if ((await database.models.User.count({ where })) > 0) return getHousehold(database, userId);

    const { id } = await database.models.User.create({
      email: null,
      displayName,
      timeZone,
      region,
      language,
      createdAt: clock.getNow(),
    });
    await insertMember(database, household.id, id);
    return getHousehold(database, userId);
  });
}

export function renameManagedUser(
  database: Database,
  userId: string,
  managedUserId: string,
  displayName: string,
): Promise<HouseholdDetails> {
  return database.runWriteTransaction(async () => {
    await assertManagedUser(database, userId, managedUserId);
    await database.models.User.update({ displayName }, { where: { id: managedUserId } });
    return getHousehold(database, userId);
  });
}

import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import { HttpError } from '../../../http/errors.js';
import { HOUR_MS } from '../../../lib/time.js';
import { hasBlockBetween } from '../moderation/queries.js';
import { getHousehold } from './item-queries.js';
import { createJoinCode, normalizeJoinCode } from './join-code.js';
import { getOwnedHouseholdId, listMemberIds } from './queries.js';
import type { HouseholdDetails } from './schemas.js';

const MAX_MEMBER_COUNT = 10;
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
): Promise<HouseholdDetails> {
  const { HouseholdMember } = database.models;
  if ((await HouseholdMember.count({ where: { userId } })) > 0) {
    throw new HttpError('already_in_household', `User ${userId} already has a household`);
  }
  if ((await HouseholdMember.count({ where: { householdId } })) >= MAX_MEMBER_COUNT) {
    throw new HttpError('household_full', `memberCount has reached limit ${MAX_MEMBER_COUNT}`);
  }
  await HouseholdMember.create({ householdId, userId });
  return getHousehold(database, userId);
}

export function createHousehold(
  { database }: AppContext,
  userId: string,
  name: string,
): Promise<HouseholdDetails> {
  return database.runWriteTransaction(async () => {
    const joinCode = await createUnusedJoinCode(database);
    const { id } = await database.models.Household.create({ name, joinCode });
    return insertMember(database, id, userId);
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
    const [ownerId] = household ? await listMemberIds(database, household.id) : [];
    if (!household || !ownerId || (await hasBlockBetween(database, [userId, ownerId]))) {
      throw new HttpError('join_code_invalid', 'No household has this joinCode');
    }
    return insertMember(database, household.id, userId);
  });
}

export function updateOwnedHousehold(
  database: Database,
  ownerId: string,
  update: Partial<Pick<HouseholdDetails, 'name' | 'joinCode'>>,
): Promise<HouseholdDetails> {
  return database.runWriteTransaction(async () => {
    const id = await getOwnedHouseholdId(database, ownerId);
    await database.models.Household.update(update, { where: { id } });
    return getHousehold(database, ownerId);
  });
}

export function replaceJoinCode(
  { database }: AppContext,
  ownerId: string,
): Promise<HouseholdDetails> {
  return database.runWriteTransaction(async () =>
    updateOwnedHousehold(database, ownerId, { joinCode: await createUnusedJoinCode(database) }),
  );
}

/** Returns the ids of the remaining members. The household is deleted with its last member. */
export async function deleteMember(database: Database, userId: string): Promise<string[]> {
  const { Household, HouseholdMember } = database.models;
  const member = await HouseholdMember.findOne({ where: { userId } });
  if (!member) return [];

  const { householdId } = member;
  await member.destroy();
  const remainingIds = await listMemberIds(database, householdId);
  if (remainingIds.length === 0) await Household.destroy({ where: { id: householdId } });
  return remainingIds;
}

import type { AppContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { HttpError } from '../../http/errors.js';
import { getHousehold } from '../../modules/social/households/item-queries.js';
import {
  assertManagedUser,
  findMembership,
  getOwnedHouseholdId,
  listAccountIds,
} from '../../modules/social/households/queries.js';
import type { HouseholdDetails } from '../../modules/social/households/schemas.js';
import { replaceJoinCode } from '../../modules/social/households/service.js';
import { endHouseholdPairings } from '../../modules/social/viewing-groups/pairing-service.js';
import { removeUserFromRowChanges } from '../../modules/tracking/mutations/mutations-sql.js';

/** Their membership, groups and marks are deleted with them through cascading foreign keys. */
async function deleteManagedUsers(database: Database, userIds: string[]): Promise<void> {
  await database.models.User.destroy({ where: { id: userIds } });
  for (const userId of userIds) await removeUserFromRowChanges(database, userId);
}

/**
 * Does nothing for a user without a household. Ownership passes to the earliest other account.
 * Without one, the household is deleted with its managed users.
 */
export function leaveHousehold({ database }: AppContext, userId: string): Promise<void> {
  return database.runWriteTransaction(async () => {
    const membership = await findMembership(database, userId);
    if (!membership) return;

    const { household, memberIds, managedUserIds } = membership;
    const remainingIds = memberIds.filter((id) => id !== userId);
    await database.models.HouseholdMember.destroy({ where: { userId } });
    await endHouseholdPairings(database, userId, remainingIds);
    if (remainingIds.length === managedUserIds.length) {
      await deleteManagedUsers(database, managedUserIds);
      await database.models.Household.destroy({ where: { id: household.id } });
    }
  });
}

export function removeManagedUser(
  { database }: AppContext,
  userId: string,
  managedUserId: string,
): Promise<HouseholdDetails> {
  return database.runWriteTransaction(async () => {
    await assertManagedUser(database, userId, managedUserId);
    await deleteManagedUsers(database, [managedUserId]);
    return getHousehold(database, userId);
  });
}

/** Also replaces the join code, with which the removed member could otherwise join again. */
export function removeHouseholdMember(
  context: AppContext,
  ownerId: string,
  memberId: string,
): Promise<HouseholdDetails> {
  const { database } = context;
  return database.runWriteTransaction(async () => {
    const memberIds = await listAccountIds(database, await getOwnedHouseholdId(database, ownerId));
    if (memberId === ownerId || !memberIds.includes(memberId)) {
      throw new HttpError('not_found', `No other member of the household has id ${memberId}`);
    }
    await leaveHousehold(context, memberId);
    return replaceJoinCode(context, ownerId);
  });
}

/**
 * Replaces the join code and removes the members whom a block hides from `ownerId`, who cannot
 * select them for removal. The result is the same whether or not there were any.
 */
export function resetHouseholdAccess(
  context: AppContext,
  ownerId: string,
  previousJoinCode?: string,
): Promise<HouseholdDetails> {
  const { database } = context;
  return database.runWriteTransaction(async () => {
    const household = await replaceJoinCode(context, ownerId, previousJoinCode);
    for (const userId of await listAccountIds(database, household.id)) {
      if (!household.members.some(({ id }) => id === userId)) await leaveHousehold(context, userId);
    }
    return household;
  });
}

import type { AppContext } from '../../context.js';
import { HttpError } from '../../http/errors.js';
import { getOwnedHouseholdId, listMemberIds } from '../../modules/social/households/queries.js';
import type { HouseholdDetails } from '../../modules/social/households/schemas.js';
import { deleteMember, replaceJoinCode } from '../../modules/social/households/service.js';
import { endHouseholdPairings } from '../../modules/social/viewing-groups/pairing-service.js';

/** Does nothing for a user without a household. Ownership passes to the earliest other member. */
export function leaveHousehold({ database }: AppContext, userId: string): Promise<void> {
  return database.runWriteTransaction(async () => {
    const remainingMemberIds = await deleteMember(database, userId);
    await endHouseholdPairings(database, userId, remainingMemberIds);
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
    const memberIds = await listMemberIds(database, await getOwnedHouseholdId(database, ownerId));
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
): Promise<HouseholdDetails> {
  const { database } = context;
  return database.runWriteTransaction(async () => {
    const household = await replaceJoinCode(context, ownerId);
    for (const userId of await listMemberIds(database, household.id)) {
      if (!household.members.some(({ id }) => id === userId)) await leaveHousehold(context, userId);
    }
    return household;
  });
}

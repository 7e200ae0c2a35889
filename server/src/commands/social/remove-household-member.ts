import type { AppContext } from '../../context.js';
import { HttpError } from '../../http/errors.js';
import { getOwnedHousehold } from '../../modules/social/households/queries.js';
import type { HouseholdDetails } from '../../modules/social/households/schemas.js';
import { replaceJoinCode } from '../../modules/social/households/service.js';
import { leaveHousehold } from './leave-household.js';

/** Also replaces the join code, with which the removed member could otherwise join again. */
export function removeHouseholdMember(
  context: AppContext,
  ownerId: string,
  memberId: string,
): Promise<HouseholdDetails> {
  const { database } = context;
  return database.runWriteTransaction(async () => {
    const household = await getOwnedHousehold(database, ownerId);
    const where = { householdId: household.id, userId: memberId };
    if (memberId === ownerId || (await database.models.HouseholdMember.count({ where })) === 0) {
      throw new HttpError('not_found', `No other member of the household has id ${memberId}`);
    }
    await leaveHousehold(context, memberId);
    return replaceJoinCode(context, ownerId);
  });
}

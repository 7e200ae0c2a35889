import { Op } from 'sequelize';

import type { AppContext } from '../../context.js';
import type { HouseholdDetails } from '../../modules/social/households/schemas.js';
import { replaceJoinCode } from '../../modules/social/households/service.js';
import { leaveHousehold } from './leave-household.js';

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
    const visibleIds = household.members.map(({ id }) => id);
    const hiddenMembers = await database.models.HouseholdMember.findAll({
      where: { householdId: household.id, userId: { [Op.notIn]: visibleIds } },
    });
    for (const { userId } of hiddenMembers) await leaveHousehold(context, userId);
    return household;
  });
}

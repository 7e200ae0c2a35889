import type { AppContext } from '../../context.js';
import { deleteMember } from '../../modules/social/households/service.js';
import { endInvalidPairings } from '../../modules/social/viewing-groups/service.js';

/** Does nothing for a user without a household. Ownership passes to the earliest other member. */
export function leaveHousehold({ database }: AppContext, userId: string): Promise<void> {
  return database.runWriteTransaction(async () => {
    const remainingMemberIds = await deleteMember(database, userId);
    await endInvalidPairings(database, userId, remainingMemberIds);
  });
}

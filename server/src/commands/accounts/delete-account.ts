import type { AppContext } from '../../context.js';
import type { User } from '../../database/models/accounts.js';
import { removeUserReferences } from '../../modules/reports/account-export/service.js';
import { leaveHousehold } from '../social/leave-household.js';

/** Deletes `user` and, through cascading foreign keys, every row that belongs to them. */
export function deleteAccount(context: AppContext, user: User): Promise<void> {
  const { database } = context;
  return database.runWriteTransaction(async () => {
    await removeUserReferences(database, user);
    await leaveHousehold(context, user.id);
    // In a cascade, SQLite would also look up the user and the episode of each mark.
    await database.models.EpisodeMark.destroy({ where: { userId: user.id } });
    await database.models.User.destroy({ where: { id: user.id } });
  });
}

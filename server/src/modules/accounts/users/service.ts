import type { Database } from '../../../database/database.js';
import { REPLAN_IN_NEXT_RUN } from '../../../database/models/accounts.js';

/** Has the alerts of `userIds` planned again. A command calls it through `runUserWrite`. */
export async function resetNextAlertAt(database: Database, userIds: string[]): Promise<void> {
  await database.models.User.update(
    { nextAlertAt: REPLAN_IN_NEXT_RUN },
    { where: { id: userIds } },
  );
}

import type { Database } from '../database/database.js';
import { resetNextAlertAt } from '../modules/accounts/users/service.js';
import { listGroupMembers } from '../modules/social/viewing-groups/queries.js';

/**
 * The transaction of a command that changes a user's follows, marks, locations, settings or plan.
 * It has the alerts of `userId` planned again, and those of their co-viewers, with whom a command
 * shares marks and follows.
 */
export function runUserWrite<Result>(
  database: Database,
  userId: string,
  write: () => Promise<Result>,
): Promise<Result> {
  return database.runWriteTransaction(async () => {
    const result = await write();
    const members = await listGroupMembers(database, { userId });
    await resetNextAlertAt(database, [userId, ...members.map((member) => member.userId)]);
    return result;
  });
}

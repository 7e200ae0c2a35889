import type { Database } from '../database/database.js';
import { resetNextAlertAt } from '../modules/accounts/users/service.js';

async function listCoViewerIds({ models }: Database, userId: string): Promise<string[]> {
  const groups = await models.ViewingGroupMember.findAll({
    attributes: ['groupId'],
    where: { userId },
    raw: true,
  });
  if (groups.length === 0) return [];

  const members = await models.ViewingGroupMember.findAll({
    attributes: ['userId'],
    where: { groupId: groups.map(({ groupId }) => groupId) },
    group: 'userId',
    raw: true,
  });
  return members.map((member) => member.userId);
}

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
    await resetNextAlertAt(database, [userId, ...(await listCoViewerIds(database, userId))]);
    return result;
  });
}

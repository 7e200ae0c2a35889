import type { AppContext } from '../context.js';
import type { Database } from '../database/database.js';
import type { Mutation } from '../http/schemas.js';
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

/**
 * Runs `write` in a transaction that also records `mutationId`, so a replay changes nothing.
 * `write` receives `updatedAt` in epoch milliseconds, clamped to the server's time.
 */
export function applyMutation(
  { database, clock }: AppContext,
  userId: string,
  { mutationId, updatedAt }: Mutation,
  write: (updatedAt: number) => Promise<void>,
): Promise<void> {
  return runUserWrite(database, userId, async () => {
    const { AppliedMutation } = database.models;
    if (await AppliedMutation.findOne({ where: { userId, mutationId } })) return;

    const now = clock.getNow();
    await AppliedMutation.create({ userId, mutationId, appliedAt: now });
    await write(Math.min(Date.parse(updatedAt), now));
  });
}

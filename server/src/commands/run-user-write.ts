import type { AppContext } from '../context.js';
import type { Database } from '../database/database.js';
import { UNDO_PERIOD_MS } from '../database/models/tracking.js';
import type { Mutation } from '../http/schemas.js';
import { resetNextAlertAt } from '../modules/accounts/users/service.js';
import { listGroupMembers } from '../modules/social/viewing-groups/queries.js';
import {
  openMutation,
  replanAffectedUsers,
  setMutationState,
} from '../modules/tracking/mutations/mutations-sql.js';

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
 * Runs `write` in a transaction that records `mutationId`, so a replay changes nothing, and every
 * row that `write` changes, so `undoMutation` can restore it. `write` receives `updatedAt` in epoch
 * milliseconds, clamped to the server's time, which is also its default.
 */
export function applyMutation(
  { database, clock }: AppContext,
  userId: string,
  { mutationId, updatedAt }: Pick<Mutation, 'mutationId'> & Partial<Mutation>,
  write: (updatedAt: number) => Promise<void>,
  undoPeriodMs = UNDO_PERIOD_MS,
): Promise<void> {
  const key = { userId, mutationId };
  return database.runWriteTransaction(async () => {
    const now = clock.getNow();
    if (!(await openMutation(database, key, now, undoPeriodMs))) return;

    await write(updatedAt ? Math.min(Date.parse(updatedAt), now) : now);
    await setMutationState(database, key, 'applied');
    await replanAffectedUsers(database, key);
  });
}

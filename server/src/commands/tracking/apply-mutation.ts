import type { AppContext } from '../../context.js';
import type { Mutation } from '../../http/schemas.js';
import { runUserWrite } from '../run-user-write.js';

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

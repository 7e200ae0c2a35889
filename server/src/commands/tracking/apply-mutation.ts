import type { AppContext } from '../../context.js';
import type { Mutation } from '../../http/schemas.js';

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
  return database.runWriteTransaction(async () => {
    const { AppliedMutation } = database.models;
    if ((await AppliedMutation.count({ where: { userId, mutationId } })) > 0) return;

    const now = clock.getNow();
    await write(Math.min(Date.parse(updatedAt), now));
    await AppliedMutation.create({ userId, mutationId, appliedAt: now });
  });
}

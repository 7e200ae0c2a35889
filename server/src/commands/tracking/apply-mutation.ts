import { UniqueConstraintError } from 'sequelize';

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
    const now = clock.getNow();
    try {
      await database.models.AppliedMutation.create({ userId, mutationId, appliedAt: now });
    } catch (error) {
      if (error instanceof UniqueConstraintError) return;
      throw error;
    }
    await write(Math.min(Date.parse(updatedAt), now));
  });
}

import type { AppContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { getSubscription } from '../../modules/accounts/billing/queries.js';
import { runUserWrite } from '../run-user-write.js';

/** Derives the plan of `userId` from their grant and purchases. Nothing else writes `plan`. */
export function updatePlan(database: Database, userId: string): Promise<void> {
  return runUserWrite(database, userId, async () => {
    const { isGranted, purchase } = await getSubscription(database, userId);
    const plan = isGranted || purchase ? 'paid' : 'free';
    await database.models.User.update({ plan }, { where: { id: userId } });
  });
}

/** Gives or withdraws the operator's grant of the paid plan. No route calls it. */
export function setPlanGrant(
  { database, clock }: Pick<AppContext, 'database' | 'clock'>,
  userId: string,
  isGranted: boolean,
): Promise<void> {
  return database.runWriteTransaction(async () => {
    const { PlanGrant } = database.models;
    if (isGranted) await PlanGrant.upsert({ userId, createdAt: clock.getNow() });
    else await PlanGrant.destroy({ where: { userId } });
    await updatePlan(database, userId);
  });
}

import type { AppContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import type { User } from '../../database/models/accounts.js';
import { HttpError } from '../../http/errors.js';
import { createPurchaseState } from '../../modules/accounts/billing/purchase-state.js';
import { getSubscription } from '../../modules/accounts/billing/queries.js';
import { getUser } from '../../modules/accounts/users/queries.js';
import { runUserWrite } from '../run-user-write.js';

/** Derives the plan of `userId` from their grant and purchases. Nothing else changes `plan`. */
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

/** Binds the purchase behind `receipt` to `userId`. An expired purchase is stored as inactive. */
export async function redeemReceipt(
  { database, clock, logger, purchaseVerifier }: AppContext,
  userId: string,
  receipt: string,
): Promise<User> {
  const purchase = await purchaseVerifier.verifyReceipt(receipt).catch((error: unknown) => {
    logger.warn({ err: error }, 'Receipt verification failed');
    throw new HttpError('billing_unavailable', 'The purchase verifier is unreachable');
  });
  if (!purchase) throw new HttpError('receipt_invalid', 'The purchase verifier refused receipt');

  return database.runWriteTransaction(async () => {
    const { Purchase } = database.models;
    const storedPurchase = await Purchase.findByPk(purchase.id);
    if (storedPurchase?.isActive && storedPurchase.userId !== userId) {
      throw new HttpError('purchase_already_redeemed', 'receipt is active for another user');
    }
    const state = createPurchaseState(purchase, clock.getNow());
    await Purchase.upsert({ id: purchase.id, userId, receipt, ...state });
    await updatePlan(database, userId);
    return getUser(database, userId);
  });
}

import type { AppContext } from '../../context.js';
import type { User } from '../../database/models/accounts.js';
import { HttpError } from '../../http/errors.js';
import { createPurchaseState } from '../../modules/accounts/billing/purchase-state.js';
import { getUser } from '../../modules/accounts/users/queries.js';
import { updatePlan } from './update-plan.js';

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

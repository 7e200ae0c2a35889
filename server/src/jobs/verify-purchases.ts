import { Op } from 'sequelize';

import { updatePlan } from '../commands/accounts/update-plan.js';
import type { AppContext } from '../context.js';
import type { Purchase } from '../database/models/accounts.js';
import { HOUR_MS, MINUTE_MS } from '../lib/time.js';
import { createPurchaseState } from '../modules/accounts/billing/purchase-state.js';
import { createBatchJob } from './job-runner.js';

const PURCHASE_BATCH_SIZE = 20;
const RETRY_DELAY_MS = HOUR_MS;

async function fetchPurchaseUpdate(
  { clock, logger, purchaseVerifier }: AppContext,
  { receipt }: Purchase,
): Promise<Partial<Purchase>> {
  try {
    const purchase = await purchaseVerifier.verifyReceipt(receipt);
    return purchase ? createPurchaseState(purchase, clock.getNow()) : { isActive: false };
  } catch (error) {
    logger.warn({ err: error }, 'Receipt verification failed; the plan is unchanged');
    return { verifyAt: clock.getNow() + RETRY_DELAY_MS };
  }
}

async function verifyPurchaseBatch(context: AppContext): Promise<number> {
  const { database, clock } = context;
  const purchases = await database.models.Purchase.findAll({
    where: { isActive: true, verifyAt: { [Op.lte]: clock.getNow() } },
    limit: PURCHASE_BATCH_SIZE,
  });
  if (purchases.length === 0) return 0;

  const results = await Promise.all(
    purchases.map(async (purchase) => ({
      purchase,
      update: await fetchPurchaseUpdate(context, purchase),
    })),
  );
  await database.runWriteTransaction(async () => {
    for (const { purchase, update } of results) {
      // Matching verifyAt skips a purchase that was redeemed again during the verification.
      const where = { id: purchase.id, verifyAt: purchase.verifyAt };
      const [rowCount] = await database.models.Purchase.update(update, { where });
      if (rowCount > 0 && update.isActive === false) await updatePlan(database, purchase.userId);
    }
  });
  return purchases.length;
}

export const verifyPurchasesJob = createBatchJob(
  'verify-purchases',
  MINUTE_MS,
  verifyPurchaseBatch,
);
